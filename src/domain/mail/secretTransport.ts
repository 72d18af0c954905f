const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/**
 * Returns whether the mail password may be sent to the Endpaper server at `serverUrl`: over TLS,
 * over loopback, or to the origin of `trustedServerUrl`, which only the dev entry provides.
 */
export function canSendSecret(serverUrl: string, trustedServerUrl: string | null): boolean {
  const { protocol, hostname, origin } = new URL(serverUrl);
  if (protocol === "https:") return true;
  if (protocol !== "http:") return false;
  if (LOOPBACK_HOST_PATTERN.test(hostname)) return true;
  return trustedServerUrl !== null && new URL(trustedServerUrl).origin === origin;
}
