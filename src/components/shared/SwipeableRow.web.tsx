import type { SwipeableRowProps } from "./SwipeableRow";

/** Browsers reserve horizontal swipes for history navigation. */
export function SwipeableRow({ children }: SwipeableRowProps) {
  return children;
}
