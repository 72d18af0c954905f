import { parseDate } from "@/domain/feeds/parseDate";
import { resolveUrl } from "@/domain/urls";

import { cleanByline } from "./findByline";
import { collapseWhitespace, type HtmlDocument } from "./htmlTree";
import type { StructuredData } from "./readStructuredData";

export interface PageMetadata {
  title: string | null;
  byline: string | null;
  siteName: string | null;
  description: string | null;
  leadImageUrl: string | null;
  publishedAt: number | null;
}

function readMetaTags({ elements }: HtmlDocument): Map<string, string> {
  const contentByName = new Map<string, string>();
  for (const { name, attributes } of elements) {
    if (name !== "meta" || !attributes.content) continue;
    const key = (attributes.property ?? attributes.name ?? attributes.itemprop)?.toLowerCase();
    const content = collapseWhitespace(attributes.content);
    if (key && content && !contentByName.has(key)) contentByName.set(key, content);
  }
  return contentByName;
}

/** Reads what the page declares about itself in its title, meta tags and JSON-LD. */
export function readMetadata(
  document: HtmlDocument,
  data: StructuredData,
  baseUrl: string,
): PageMetadata {
  const meta = readMetaTags(document);
  const imageReference = meta.get("og:image") ?? meta.get("twitter:image");
  const dateText =
    data.datePublished ??
    meta.get("article:published_time") ??
    meta.get("datepublished") ??
    meta.get("date");
  const authorNames = [...new Set(data.authorNames)].join(", ");
  return {
    title: meta.get("og:title") ?? data.headline ?? (collapseWhitespace(document.title) || null),
    byline: cleanByline(authorNames) ?? cleanByline(meta.get("author") ?? ""),
    siteName: meta.get("og:site_name") ?? data.publisherName,
    description: meta.get("og:description") ?? meta.get("description") ?? null,
    leadImageUrl: imageReference ? resolveUrl(imageReference, baseUrl) : null,
    publishedAt: dateText ? parseDate(dateText) : null,
  };
}
