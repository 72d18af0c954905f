import { SourceError } from "@/domain/sources/types";
import { mapInSteps, runSteps, type Steps } from "@/domain/steps";
import { getUrlKey } from "@/domain/urls";

import { findFirstImage } from "./feedImages";
import { convertHtmlToText, deriveTitle } from "./feedText";
import { parseJsonFeed } from "./parseJsonFeed";
import { XmlDepthError } from "./parseXml";
import { parseXmlFeed } from "./parseXmlFeed";
import type { Feed, FeedItem } from "./types";

const MAX_PROLOG_LENGTH = 20_000;
const MAX_TITLE_SOURCE_LENGTH = 3_000;
/** Finds the first element that decides between a feed and a web page. */
const ROOT_TAG_PATTERN = /<!--.*?(?:-->|$)|<(?:\w+:)?(rss|rdf|feed|channel|html|head|body)[\s>]/gis;

/**
 * Parses an RSS, Atom or JSON feed, and removes repeated entries. `feedUrl` is the base of
 * relative links. Returns null when `text` is not a feed, such as an error page with status 200.
 */
export function* parseFeedInSteps(text: string, feedUrl: string): Steps<Feed | null> {
  const feed = yield* parseDocument(text.trimStart(), feedUrl);
  if (feed === null) return null;
  return { ...feed, items: removeDuplicates(yield* mapInSteps(feed.items, completeItem)) };
}

export function parseFeed(text: string, feedUrl: string): Feed | null {
  return runSteps(parseFeedInSteps(text, feedUrl));
}

function* parseDocument(text: string, feedUrl: string): Steps<Feed | null> {
  if (text.startsWith("{")) return yield* parseJsonFeed(text, feedUrl);
  if (!hasFeedRoot(text)) return null;
  try {
    return yield* parseXmlFeed(text, feedUrl);
  } catch (error) {
    throw error instanceof XmlDepthError ? new SourceError("tooLarge", error.message) : error;
  }
}

function hasFeedRoot(text: string): boolean {
  for (const [, name] of text.slice(0, MAX_PROLOG_LENGTH).matchAll(ROOT_TAG_PATTERN)) {
    if (name !== undefined) return !/^(?:html|head|body)$/i.test(name);
  }
  return false;
}

/** Takes a missing title and image from the entry's content. */
function completeItem(item: FeedItem): FeedItem {
  const { summaryHtml, bodyHtml, baseUrl } = item;
  item.imageUrl ??= findFirstImage(summaryHtml, baseUrl) ?? findFirstImage(bodyHtml ?? "", baseUrl);
  item.title ||= deriveTitleFromHtml(summaryHtml) || deriveTitleFromHtml(bodyHtml ?? "");
  return item;
}

function deriveTitleFromHtml(html: string): string {
  return deriveTitle(convertHtmlToText(html.slice(0, MAX_TITLE_SOURCE_LENGTH)));
}

/** An entry repeats an earlier one that has its link and title, and either its date or its text. */
function removeDuplicates(items: FeedItem[]): FeedItem[] {
  const groups = new Map<string, { dates: Set<number | null>; texts: Set<string> }>();
  return items.filter((item) => {
    const key = `${item.url === null ? item.guid : getUrlKey(item.url)}\n${item.title}`;
    const text = item.summaryHtml || (item.bodyHtml ?? "");
    const group = groups.get(key) ?? { dates: new Set(), texts: new Set() };
    const hasSameDate = item.publishedAt !== null && group.dates.has(item.publishedAt);
    if (hasSameDate || group.texts.has(text)) return false;
    group.dates.add(item.publishedAt);
    group.texts.add(text);
    groups.set(key, group);
    return true;
  });
}
