/** The web build receives a shared page only as the `url` parameter of its route. */
export function useSharedText(): string {
  return "";
}
