import { useEffect } from "react";

/** Moves focus through the open menu's items with the up and down arrow keys. */
export function useArrowKeyFocus(): void {
  useEffect(() => {
    function moveFocus(event: KeyboardEvent) {
      if (event.key !== "ArrowDown" && event.key !== "ArrowUp") return;
      event.preventDefault();
      const items = Array.from(
        document.querySelectorAll<HTMLElement>('[role^="menuitem"]:not([aria-disabled="true"])'),
      );
      const index = items.findIndex((item) => item === document.activeElement);
      const nextIndex = event.key === "ArrowDown" ? index + 1 : Math.max(index, 0) - 1;
      items.at(nextIndex % items.length)?.focus();
    }
    document.addEventListener("keydown", moveFocus);
    return () => document.removeEventListener("keydown", moveFocus);
  }, []);
}
