import { findFeedLinks } from "@/domain/feeds/findFeedLinks";
import type { FetchResource } from "@/domain/fetching";
import { type ResolvedSource, SourceError } from "@/domain/sources/types";

import { loadSource } from "./loadSource";
import { ABSENT_RESOURCE_CODES, fetchDocument, ignoreErrors } from "./requests";

const WELL_KNOWN_PATHS = [
  "feed",
  "rss",
  "feed.xml",
  "rss.xml",
  "atom.xml",
  "index.xml",
  "feed.json",
];
const SECTION_PATH_COUNT = 2;
/** A page may link to a feed on a host that no longer exists. */
const CANDIDATE_FAILURE_CODES = [
  ...ABSENT_RESOURCE_CODES,
  "connectionFailed",
  "addressNotAllowed",
  "invalidUrl",
  "tooLarge",
] as const;

/**
 * Finds the feed of the web page at `address`: in the page's links, in the home page's links,
 * under the page's path, then at well-known paths. A feed with entries is preferred to an empty one.
 */
export async function discoverFeed(
  address: string,
  fetchResource: FetchResource,
): Promise<ResolvedSource> {
  const triedUrls = new Set([address]);
  let emptySource: ResolvedSource | null = null;

  async function loadFirstFeed(urls: string[]): Promise<ResolvedSource | null> {
    for (const url of urls) {
      if (triedUrls.has(url)) continue;
      triedUrls.add(url);
      const source = await ignoreErrors(loadSource(url, fetchResource), CANDIDATE_FAILURE_CODES);
      if (source?.entries.length) return source;
      emptySource ??= source;
    }
    return null;
  }

  const fetchPage = (url: string) =>
    ignoreErrors(fetchDocument({ url }, fetchResource), ABSENT_RESOURCE_CODES);

  async function searchPageLinks(url: string): Promise<ResolvedSource | null> {
    const page = await fetchPage(url);
    return page && loadFirstFeed(findFeedLinks(page.body, page.url));
  }

  const { origin, pathname } = new URL((await fetchPage(address))?.url ?? address);
  const sectionUrl = `${origin}${pathname.replace(/\/$/, "")}/`;
  const sectionPaths = pathname === "/" ? [] : WELL_KNOWN_PATHS.slice(0, SECTION_PATH_COUNT);
  const source =
    (await searchPageLinks(address)) ??
    (await searchPageLinks(`${origin}/`)) ??
    (await loadFirstFeed(sectionPaths.map((path) => sectionUrl + path))) ??
    (await loadFirstFeed(WELL_KNOWN_PATHS.map((path) => `${origin}/${path}`))) ??
    emptySource;
  if (source === null) throw new SourceError("noFeed", "No candidate address is a feed.");
  return source.kind === "feed" ? { ...source, kind: "site" } : source;
}
