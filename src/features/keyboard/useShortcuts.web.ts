import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";

import { isOverlayOpen } from "@/components";

import type { Shortcuts } from "./useShortcuts";

const TEXT_ENTRY_SELECTOR = "input:not([type=range]), textarea, select, [contenteditable]";

/** Handles keys while the calling screen is focused, nothing covers it and nobody is typing. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const navigation = use(NavigationContext);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // Caps Lock must not disable the letter keys.
    const handler = shortcuts[event.key.length === 1 ? event.key.toLowerCase() : event.key];
    const hasModifier = event.metaKey || event.ctrlKey || event.altKey;
    const isTyping = event.target instanceof Element && event.target.matches(TEXT_ENTRY_SELECTOR);
    if (!handler || hasModifier || isTyping || event.defaultPrevented) return;
    if (isOverlayOpen() || navigation?.isFocused() === false) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, []);
}
