/** A phone has no page to unload. */
export function guardPageUnload(): () => void {
  return () => undefined;
}
