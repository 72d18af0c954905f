import { z } from "zod";

import { parseLanguageTag } from "@/domain/language/parseLanguageTag";
import { mapInSteps, type Steps } from "@/domain/steps";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { resolveUrl } from "@/domain/urls";

import { convertTextToHtml } from "./feedText";
import { createListSchema, optionalText, parseJson } from "./parseJson";
import { parseDate } from "./parseDate";
import { decodeEntities } from "./parseXml";
import type { Feed, FeedItem } from "./types";

const authorSchema = z.object({ name: optionalText });
const inheritedFields = {
  author: authorSchema.optional().catch(undefined),
  authors: createListSchema(authorSchema).catch([]),
  language: optionalText,
};
const itemSchema = z.object({
  ...inheritedFields,
  id: z.union([z.string(), z.number().transform(String)]).catch(""),
  url: optionalText,
  external_url: optionalText,
  title: optionalText,
  summary: optionalText,
  content_html: optionalText,
  content_text: optionalText,
  image: optionalText,
  banner_image: optionalText,
  attachments: createListSchema(z.object({ url: optionalText })).catch([]),
  date_published: optionalText,
  date_modified: optionalText,
});
const feedSchema = z.object({
  ...inheritedFields,
  version: z.string().includes("jsonfeed.org"),
  title: optionalText,
  home_page_url: optionalText,
  items: createListSchema(itemSchema),
});

type JsonFeed = z.infer<typeof feedSchema>;

/** Parses JSON Feed 1.0 and 1.1. Returns null for other JSON and for invalid JSON. */
export function* parseJsonFeed(text: string, feedUrl: string): Steps<Feed | null> {
  const feed = parseJson(text, feedSchema);
  if (feed === null) return null;
  const siteUrl = resolveUrl(feed.home_page_url, feedUrl);
  return {
    title: readTitle(feed.title),
    siteUrl,
    items: yield* mapInSteps(feed.items, (item) =>
      readItem(item, feed, feedUrl || (siteUrl ?? "")),
    ),
  };
}

function readTitle(title: string): string {
  return collapseWhitespace(decodeEntities(title));
}

function readAuthor({ author, authors }: Pick<JsonFeed, "author" | "authors">): string | null {
  return (authors[0] ?? author)?.name.trim() || null;
}

function readItem(item: JsonFeed["items"][number], feed: JsonFeed, baseUrl: string): FeedItem {
  const url = resolveUrl(item.url || item.external_url, baseUrl) ?? resolveUrl(item.id);
  return {
    guid: item.id || null,
    url,
    title: readTitle(item.title),
    author: readAuthor(item) ?? readAuthor(feed),
    publishedAt: parseDate(item.date_published) ?? parseDate(item.date_modified),
    language: parseLanguageTag(item.language || feed.language),
    imageUrl: resolveUrl(item.image || item.banner_image, baseUrl),
    embedUrl: null,
    mediaUrl: resolveUrl(item.attachments[0]?.url ?? "", baseUrl),
    summaryHtml: convertTextToHtml(item.summary),
    bodyHtml: item.content_html || convertTextToHtml(item.content_text) || null,
    baseUrl: url ?? baseUrl,
  };
}
