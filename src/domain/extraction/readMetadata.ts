import { parseDate } from "@/domain/feeds/parseDate";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { getDisplayHost, resolveUrl } from "@/domain/urls";

import { cleanByline } from "./findByline";
import { type HtmlDocument } from "./htmlTree";
import type { StructuredData } from "./readStructuredData";

export interface PageMetadata {
  title: string | null;
  byline: string | null;
  siteName: string | null;
  description: string | null;
  leadImageUrl: string | null;
  publishedAt: number | null;
}

const TITLE_SUFFIX_PATTERN = / ([-–—|·»]) ([^–—|·»]{1,40})$/;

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

/** Removes a slogan after the name. Returns null for an address in place of a name. */
function cleanSiteName(text: string | null): string | null {
  return text === null || /^https?:/.test(text) ? null : (text.split(/ [-–—|] /, 1)[0] ?? null);
}

function isSiteName(text: string, siteName: string | null, url: string): boolean {
  const name = text.toLowerCase();
  const host = getDisplayHost(url);
  return (
    name === siteName?.toLowerCase() || [host, ...host.split(".")].includes(name.replace(/ /g, ""))
  );
}

function removeSiteName(title: string, siteName: string | null, url: string): string {
  const suffix = TITLE_SUFFIX_PATTERN.exec(title);
  if (!suffix) return title;
  const [, separator, name = ""] = suffix;
  return separator === "|" || isSiteName(name, siteName, url)
    ? title.slice(0, suffix.index)
    : title;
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
  const siteName = cleanSiteName(meta.get("og:site_name") ?? data.publisherName);
  const title = meta.get("og:title") ?? data.headline ?? collapseWhitespace(document.title);
  const bylines = [[...new Set(data.authorNames)].join(", "), meta.get("author") ?? ""].map(
    cleanByline,
  );
  return {
    title: removeSiteName(title, siteName, baseUrl) || null,
    byline: bylines.find((byline) => byline && !isSiteName(byline, siteName, baseUrl)) ?? null,
    siteName,
    description: meta.get("og:description") ?? meta.get("description") ?? null,
    leadImageUrl: imageReference ? resolveUrl(imageReference, baseUrl) : null,
    publishedAt: dateText ? parseDate(dateText) : null,
  };
}
