import { Parser } from "htmlparser2";

import { MAX_URL_LENGTH } from "@/domain/records/limits";
import { getNewsroomKey, resolveUrl } from "@/domain/urls";

const MAX_LINK_COUNT = 6;
const FEED_TYPE_PATTERN = /^(?:application|text)\/(?:x[-.])?(?:rss|atom|rdf|feed)\+(?:xml|json)/i;
const GENERIC_TYPE_PATTERN = /^(?:application|text)\/(?:xml|json)\s*(?:;|$)/i;
const FEED_PATH_PATTERN =
  /(?:\/(?:feeds?|rss|atom)(?:\.xml|\.json|\.php)?\/?|\.(?:rss|atom|rdf)|\/(?:rss|feeds?)\/[^?#]*\.xml)(?:[?#]|$)|\/\/feeds\d?\./i;
const COMMENTS_PATTERN = /\b(?:comments|commentaires|coment[aá]rios|kommentar-?feed)\b/i;

/** Lower ranks are tried first. */
const RANKS = { feedLink: 0, genericLink: 1, anchor: 2 };

/** Returns the URLs in a web page that may be its feed, the likeliest first, without comment feeds. */
export function findFeedLinks(html: string, pageUrl: string): string[] {
  const links: { href: string; rank: number }[] = [];
  let baseUrl: string | null = null;
  new Parser({
    onopentag(name, { href, rel = "", type = "", title = "" }) {
      if (!href || href.length > MAX_URL_LENGTH) return;
      if (name === "base") baseUrl ??= resolveUrl(href, pageUrl);
      const rank = getRank(name, rel, type, href);
      const isComments = COMMENTS_PATTERN.test(`${title} ${href}`);
      if (rank !== null && !isComments) links.push({ href, rank });
    },
  }).end(html);

  const newsroomKey = getNewsroomKey(pageUrl);
  const urls = links
    .sort((first, second) => first.rank - second.rank)
    .flatMap(({ href, rank }) => {
      const url = resolveUrl(href.replace(/^feed:\/\//i, "//"), baseUrl ?? pageUrl);
      if (url === null) return [];
      // An anchor may lead to the feed of any site that the page mentions.
      const isOwnFeed = [newsroomKey, "feedburner.com"].includes(getNewsroomKey(url));
      return rank < RANKS.anchor || isOwnFeed ? [url] : [];
    });
  return [...new Set(urls)].slice(0, MAX_LINK_COUNT);
}

function getRank(tagName: string, rel: string, type: string, href: string): number | null {
  if (tagName === "a") return FEED_PATH_PATTERN.test(href) ? RANKS.anchor : null;
  if (tagName !== "link" || !/\b(?:alternate|feed)\b/i.test(rel)) return null;
  if (FEED_TYPE_PATTERN.test(type)) return RANKS.feedLink;
  return GENERIC_TYPE_PATTERN.test(type) || FEED_PATH_PATTERN.test(href) ? RANKS.genericLink : null;
}
