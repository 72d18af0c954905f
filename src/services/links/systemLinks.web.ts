import { isAvailableAsync, shareAsync } from "expo-sharing";

/** Opens a new tab: on the web, expo-linking would replace the app with the page. */
export async function openExternally(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer");
}

export async function shareLink(url: string, title: string): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  return shareAsync(url, { dialogTitle: title }).then(
    () => true,
    // The browser reports a dismissed share sheet as an AbortError.
    (error: unknown) => error instanceof Error && error.name === "AbortError",
  );
}
