/** Makes the browser ask before it leaves the page. Returns the function that removes the guard. */
export function guardPageUnload(): () => void {
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}
