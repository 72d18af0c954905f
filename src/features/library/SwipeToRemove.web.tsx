import type { SwipeToRemoveProps } from "./SwipeToRemove";

/** Browsers reserve horizontal swipes for history navigation. */
export function SwipeToRemove({ children }: SwipeToRemoveProps) {
  return children;
}
