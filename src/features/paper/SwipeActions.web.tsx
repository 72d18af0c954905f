import type { SwipeActionsProps } from "./SwipeActions";

/** Browsers reserve horizontal swipes for history navigation. */
export function SwipeActions({ children }: SwipeActionsProps) {
  return children;
}
