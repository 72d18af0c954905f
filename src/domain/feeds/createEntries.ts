import { createStableId } from "@/domain/hashing";
import type { SourceEntry } from "@/domain/sources/types";
import { mapInSteps, type Steps } from "@/domain/steps";
import { cleanUrl, createItemId, getDisplayHost, getNewsroomKey, getUrlKey } from "@/domain/urls";

import type { Feed, FeedItem } from "./types";

/** Hosts that serve or redirect other publishers' feeds and links. */
const FEED_PROXY_PATTERN = /^feedproxy\.google\.com$|(?:^|\.)(?:feedburner|feedblitz)\.com$/;

const MIN_SHARED_IMAGE_COUNT = 3;
/** An updated article may be listed twice. A link that more entries share is an index page. */
const MAX_ENTRIES_PER_ARTICLE = 2;

interface FeedLocation {
  sourceId: string;
  feedUrl: string;
}

/** Converts feed items to entries with ids that are equal on every device and every fetch. */
export function* createEntries(
  feed: Feed,
  { sourceId, feedUrl }: FeedLocation,
): Steps<SourceEntry[]> {
  const homeUrl = feed.siteUrl ?? feedUrl;
  const linkCounts = countLinks(feed, feedUrl);
  const sharedImageUrl = findSharedImage(feed);
  const usedIds = new Set<string>();

  function createId(item: FeedItem, linkKey: string | null): string {
    if (item.url !== null && linkCounts.get(linkKey) === 1) return createItemId(item.url);
    const scope = linkKey ?? sourceId;
    const guidKey = item.guid === null ? linkKey : getUrlKey(item.guid);
    if (guidKey !== null && guidKey !== linkKey) {
      const guidId = createStableId("guid", scope, guidKey);
      if (!usedIds.has(guidId)) return guidId;
    }
    const text = item.summaryHtml || (item.bodyHtml ?? "");
    return createStableId("content", scope, item.title, text);
  }

  return yield* mapInSteps(feed.items.filter(hasContent), (item): SourceEntry => {
    const linkKey = item.url === null ? null : getUrlKey(item.url);
    const id = createId(item, linkKey);
    usedIds.add(id);
    const isPublisherLink = item.url !== null && !FEED_PROXY_PATTERN.test(getDisplayHost(item.url));
    const hasOwnPage = (linkCounts.get(linkKey) ?? Infinity) <= MAX_ENTRIES_PER_ARTICLE;
    const url = hasOwnPage ? item.url : (item.mediaUrl ?? item.url);
    const { summaryHtml, bodyHtml, baseUrl } = item;
    return {
      id,
      kind: "article",
      url: url === null ? null : cleanUrl(url),
      title: item.title,
      author: item.author,
      publishedAt: item.publishedAt,
      declaredLanguage: item.language,
      imageUrl: item.imageUrl === sharedImageUrl ? null : item.imageUrl,
      newsroomKey: getNewsroomKey((isPublisherLink && item.url) || homeUrl),
      contentWarning: null,
      content: { type: "html", summaryHtml, bodyHtml, baseUrl, hasOwnPage },
    };
  });
}

function hasContent(item: FeedItem): boolean {
  return item.url !== null || item.title !== "" || item.imageUrl !== null;
}

/** Returns the image that most entries carry: the site's logo or a podcast's cover. */
function findSharedImage({ items }: Feed): string | null {
  const counts = new Map<string | null, number>();
  for (const { imageUrl } of items) {
    const count = (counts.get(imageUrl) ?? 0) + 1;
    if (count >= MIN_SHARED_IMAGE_COUNT && count > items.length / 2) return imageUrl;
    counts.set(imageUrl, count);
  }
  return null;
}

/** Counts the entries by link key. The feed's own address and its site's count as infinite. */
function countLinks(feed: Feed, feedUrl: string): Map<string | null, number> {
  const counts = new Map<string | null, number>(
    [feedUrl, feed.siteUrl ?? feedUrl].map((url) => [getUrlKey(url), Infinity]),
  );
  for (const { url } of feed.items) {
    if (url === null) continue;
    const key = getUrlKey(url);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}
