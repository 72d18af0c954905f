import { type RefObject, useEffect, useRef } from "react";
import type { View } from "react-native";

import { isOverlayOpen } from "../overlays/overlayStore";
import { useIsScreenFocused } from "../overlays/useIsScreenFocused";

/** Makes `element` focusable only until it loses the focus, so that clicks never focus it. */
function focusTemporarily(element: HTMLElement): void {
  element.tabIndex = -1;
  element.addEventListener("blur", () => element.removeAttribute("tabindex"), { once: true });
  element.focus({ preventScroll: true });
}

/** Focuses the heading of a screen that opens, and the last used control of one that returns. */
export function useScreenFocus(screenRef: RefObject<View | null>): void {
  const isScreenFocused = useIsScreenFocused();
  const lastControlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = screenRef.current as unknown as HTMLElement | null;
    if (!isScreenFocused || !screen) return;

    if (!screen.contains(document.activeElement) && !isOverlayOpen()) {
      lastControlRef.current?.focus({ preventScroll: true });
      if (document.activeElement !== lastControlRef.current) {
        focusTemporarily(screen.querySelector("h1") ?? screen);
      }
    }

    function rememberControl({ target }: FocusEvent): void {
      // Focusing a text field again would open the on-screen keyboard.
      lastControlRef.current = target instanceof HTMLButtonElement ? target : null;
    }
    screen.addEventListener("focusin", rememberControl);
    return () => screen.removeEventListener("focusin", rememberControl);
  }, [isScreenFocused, screenRef]);
}
