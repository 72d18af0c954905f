const reducedMotionQuery = matchMedia("(prefers-reduced-motion: reduce)");

export function useIsMotionReduced(): boolean {
  return reducedMotionQuery.matches;
}
