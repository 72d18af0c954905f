import { parseLanguageTag } from "@/domain/language/parseLanguageTag";
import { mapInSteps, type Steps } from "@/domain/steps";
import { resolveUrl } from "@/domain/urls";

import { findDeclaredImage } from "./feedImages";
import { convertTextToHtml } from "./feedText";
import { parseDate } from "./parseDate";
import { decodeEntities, parseXmlInSteps, type XmlElement } from "./parseXml";
import type { Feed, FeedItem } from "./types";
import { readHtml, readPlainText, readText } from "./xmlContent";

const ROOT_NAMES = new Set(["rss", "rdf:rdf", "rdf", "feed", "atom:feed", "channel"]);
const ITEM_NAMES = new Set(["item", "entry", "atom:entry"]);
const BODY_NAMES = ["content:encoded", "content", "atom:content", "xhtml:body", "body", "fulltext"];
const SUMMARY_NAMES = ["description", "summary", "atom:summary", "dc:description"];
const TITLE_NAMES = ["title", "atom:title", "dc:title", "media:title"];
const AUTHOR_NAMES = ["dc:creator", "author", "atom:author", "itunes:author"];
/** Publication dates come before modification dates. */
const DATE_NAMES = [
  ...["pubdate", "published", "atom:published", "issued", "dc:issued", "dc:date", "dc:created"],
  ...["created", "date", "updated", "atom:updated", "modified", "dc:modified"],
];
const OPAQUE_NAMES = new Set([...BODY_NAMES, ...SUMMARY_NAMES, ...TITLE_NAMES]);

/** Values that an item inherits from its feed. */
interface FeedContext {
  baseUrl: string;
  hasXmlBase: boolean;
  author: string | null;
  language: string | null;
}

/** The first non-empty child element of each name. */
type Fields = Map<string, XmlElement>;

/** Parses RSS 0.9x, 1.0 and 2.0 and Atom. Returns null when `text` has no feed root element. */
export function* parseXmlFeed(text: string, feedUrl: string): Steps<Feed | null> {
  const root = findRoot(yield* parseXmlInSteps(text, OPAQUE_NAMES));
  if (root === undefined) return null;
  const channel = root.children.find((child) => child.name === "channel") ?? root;
  const itemElements = collectItems(root, []);
  if (channel === root && !root.name.endsWith("feed") && itemElements.length === 0) return null;

  const fields = indexFields(channel.children);
  const baseUrl = applyXmlBase(channel, applyXmlBase(channel === root ? undefined : root, feedUrl));
  const siteUrl = findLink(channel, baseUrl);
  const hasXmlBase = baseUrl !== feedUrl;
  const isAtom = root.name.endsWith("feed");
  const context: FeedContext = {
    // RSS defines no base URL, and a feed is often hosted apart from its site.
    baseUrl: (isAtom || hasXmlBase) && baseUrl !== "" ? baseUrl : (siteUrl ?? baseUrl),
    hasXmlBase,
    author: isAtom ? readAuthor(fields) : null,
    language: readLanguage(root, fields),
  };
  return {
    title: readPlainText(findField(fields, TITLE_NAMES)),
    siteUrl,
    items: yield* mapInSteps(itemElements, (element) => readItem(element, context)),
  };
}

/** Searches below the top level too, since a server warning before the root leaves tags open. */
function findRoot(elements: XmlElement[]): XmlElement | undefined {
  for (const element of elements) {
    const root = ROOT_NAMES.has(element.name) ? element : findRoot(element.children);
    if (root) return root;
  }
  return undefined;
}

/** Searches all descendants, since an unclosed element makes the later items its children. */
function collectItems(parent: XmlElement, items: XmlElement[]): XmlElement[] {
  for (const child of parent.children) {
    if (child.children.length === 0) continue;
    if (ITEM_NAMES.has(child.name)) items.push(child);
    collectItems(child, items);
  }
  return items;
}

/** Returns the item's children together with the contents of Media RSS containers. */
function collectItemElements(parent: XmlElement, elements: XmlElement[]): XmlElement[] {
  for (const child of parent.children) {
    elements.push(child);
    // The title and description inside an image belong to the image, not to the item.
    const isContainer = child.name.startsWith("media:") && child.attributes.medium !== "image";
    if (child.children.length > 0 && isContainer) collectItemElements(child, elements);
  }
  return elements;
}

function indexFields(elements: XmlElement[]): Fields {
  const fields: Fields = new Map();
  for (const element of elements) {
    const isEmpty =
      element.rawContent === "" && element.children.length === 0 && !element.attributes.url;
    if (!isEmpty && !fields.has(element.name)) fields.set(element.name, element);
  }
  return fields;
}

function findField(fields: Fields, names: string[]): XmlElement | undefined {
  for (const name of names) {
    const element = fields.get(name);
    if (element) return element;
  }
  return undefined;
}

function applyXmlBase(element: XmlElement | undefined, baseUrl: string): string {
  const xmlBase = element?.attributes["xml:base"];
  return (xmlBase && resolveUrl(xmlBase, baseUrl)) || baseUrl;
}

/** Prefers an RSS link, then an Atom link to an HTML page, then any other alternate link. */
function findLink(parent: XmlElement, baseUrl: string): string | null {
  let pageUrl: string | null = null;
  let otherUrl: string | null = null;
  for (const child of parent.children) {
    if (child.name !== "link" && child.name !== "atom:link") continue;
    const { href, rel = "alternate", type = "text/html" } = child.attributes;
    if (href === undefined) {
      const url = resolveUrl(decodeEntities(readText(child)), baseUrl);
      if (url !== null) return url;
    } else if (rel === "alternate") {
      if (type.includes("html")) pageUrl ??= resolveUrl(href, applyXmlBase(child, baseUrl));
      else otherUrl ??= resolveUrl(href, applyXmlBase(child, baseUrl));
    }
  }
  return pageUrl ?? otherUrl;
}

function findMediaUrl(elements: XmlElement[], baseUrl: string): string | null {
  const enclosure = elements.find(
    ({ name, attributes: { rel, type = "" } }) =>
      (name === "enclosure" || rel === "enclosure") && /^(?:audio|video)\//.test(type),
  );
  return resolveUrl(enclosure?.attributes.url ?? enclosure?.attributes.href ?? "", baseUrl);
}

function readAuthor(fields: Fields): string | null {
  const element = findField(fields, AUTHOR_NAMES);
  const nameElement = element?.children.find((child) => child.name.endsWith("name"));
  const author = readPlainText(nameElement ?? element);
  if (!author.includes("@")) return author || null;
  // RSS writes "address (Name)". An address alone is no byline.
  return /\(([^()]+)\)$/.exec(author)?.[1] ?? (/^[^\s@]+@\S+$/.test(author) ? null : author);
}

function readLanguage(element: XmlElement, fields: Fields): string | null {
  const field = fields.get("language") ?? fields.get("dc:language");
  const tag = field ? readText(field) : element.attributes["xml:lang"];
  return tag ? parseLanguageTag(tag) : null;
}

function readDate(fields: Fields): number | null {
  for (const name of DATE_NAMES) {
    const element = fields.get(name);
    const date = element ? parseDate(readText(element)) : null;
    if (date !== null) return date;
  }
  return null;
}

function readSummary(fields: Fields): string {
  const summaryHtml = readHtml(findField(fields, SUMMARY_NAMES));
  if (summaryHtml !== "") return summaryHtml;
  const description = fields.get("media:description") ?? fields.get("itunes:summary");
  const text = readText(description);
  return description?.attributes.type === "html" ? text : convertTextToHtml(text);
}

function readItem(element: XmlElement, context: FeedContext): FeedItem {
  const elements = collectItemElements(element, []);
  const fields = indexFields(elements);
  const baseUrl = applyXmlBase(element, context.baseUrl);
  const guidElement = findField(fields, ["guid", "id", "atom:id"]);
  const guid = readText(guidElement) || element.attributes["rdf:about"] || null;
  const isPermalink = guidElement?.attributes.ispermalink?.toLowerCase() !== "false";
  const url = findLink(element, baseUrl) ?? (guid && isPermalink ? resolveUrl(guid) : null);
  const bodyElement = findField(fields, BODY_NAMES);
  const hasXmlBase = context.hasXmlBase || baseUrl !== context.baseUrl;
  const player = fields.get("media:embed") ?? fields.get("media:player");
  return {
    guid,
    url,
    title: readPlainText(findField(fields, TITLE_NAMES)),
    author: readAuthor(fields) ?? context.author,
    publishedAt: readDate(fields),
    language: readLanguage(element, fields) ?? context.language,
    imageUrl: findDeclaredImage(elements, baseUrl),
    embedUrl: resolveUrl(player?.attributes.url ?? "", baseUrl),
    mediaUrl: findMediaUrl(elements, baseUrl),
    summaryHtml: readSummary(fields),
    bodyHtml: readHtml(bodyElement) || null,
    baseUrl: applyXmlBase(bodyElement, hasXmlBase ? baseUrl : (url ?? baseUrl)),
  };
}
