/** The web build has no built-in browser. */
export function HiddenWebViewHost() {
  return null;
}
