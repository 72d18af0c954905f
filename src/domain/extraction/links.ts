import { getDisplayHost, resolveUrl } from "@/domain/urls";

/** Returns an http, https or mailto URL, or null for any other link and for one within the page. */
export function resolveLink(reference: string, baseUrl: string): string | null {
  const trimmedReference = reference.trim();
  if (trimmedReference.startsWith("#")) return null;
  if (/^mailto:\S+$/i.test(trimmedReference)) return `mailto:${trimmedReference.slice(7)}`;
  return resolveUrl(trimmedReference, baseUrl);
}

/** Tests whether a link leads to another page of the site that `pageUrl` belongs to. */
export function isSameSite(reference: string, pageUrl: string): boolean {
  if (/^#|^mailto:|\.(?:pdf|docx?|xlsx?|zip|jpe?g|png)$/i.test(reference)) return false;
  const url = reference.replace(/^\/\//, "https://");
  return !/^https?:/i.test(url) || getDisplayHost(url) === getDisplayHost(pageUrl);
}
