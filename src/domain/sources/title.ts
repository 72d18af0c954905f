import { getHostname } from "tldts";

/** Returns the host of `url` as a name to show, such as "example.org". */
export function getSiteName(url: string): string {
  return getHostname(url)?.replace(/^www\./, "") ?? url;
}

export function getSourceTitle(source: { title: string; url: string }): string {
  return source.title || getSiteName(source.url);
}
