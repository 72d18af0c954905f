import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { parseXmlInSteps, XmlDepthError, type XmlElement } from "@/domain/feeds/parseXml";
import { limitUrl } from "@/domain/providers/limitContent";
import { MAX_NAME_LENGTH } from "@/domain/records/limits";
import { runSteps, type Steps } from "@/domain/steps";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { truncateText } from "@/domain/text/truncateText";
import { normalizeAddress, resolveUrl } from "@/domain/urls";

export const MAX_OPML_BYTES = 5 * 1024 * 1024;
export const MAX_OPML_FEED_COUNT = 5_000;

/** A text attribute whose closing quote is followed by another attribute or the end of the outline. */
const TEXT_ATTRIBUTE_PATTERN =
  /(\s(?:text|title|description)=")((?:(?!<outline|xmlUrl=).){0,2000}?)(?="(?:\s*\b(?!href|src|rel|target|class|style|alt)[\w:-]+\s*=|\s*\/?>\s*(?:$|<(?:\/?outline|\/body|!--))))/gim;

export interface OpmlFeed {
  /** Null when the outline has no name; the feed's own title is then used. */
  title: string | null;
  feedUrl: string;
  siteUrl: string | null;
  /** The name of the innermost outline that contains the feed. */
  groupName: string | null;
  /** True for a source that was added by its site's address. Only Endpaper's exports say so. */
  isSite: boolean;
}

type OpmlErrorCode = "tooLarge" | "tooManyFeeds" | "tooDeep" | "notOpml";

/** The interface translates `code`; `message` is for developers. */
export class OpmlError extends Error {
  constructor(
    readonly code: OpmlErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "OpmlError";
  }
}

/**
 * Returns the feeds of an OPML file in document order, repeats included, and calls `onSkip` for
 * each feed outline without a usable address. Throws `OpmlError`.
 */
export function* parseOpmlInSteps(bytes: Uint8Array, onSkip?: () => void): Steps<OpmlFeed[]> {
  if (bytes.length > MAX_OPML_BYTES) {
    throw new OpmlError("tooLarge", `bytes.length ${bytes.length} exceeds ${MAX_OPML_BYTES}.`);
  }
  // This is the library's decodeBuffer, whose module imports node:stream and cannot be bundled.
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" })).decode(bytes);
  if (!/<(?:opml|outline)[\s>]/i.test(text)) {
    throw new OpmlError("notOpml", "The document has no opml or outline element.");
  }
  const feeds: OpmlFeed[] = [];
  yield* collectFeeds(yield* parseElements(text), null, feeds, onSkip);
  return feeds;
}

export function parseOpml(bytes: Uint8Array, onSkip?: () => void): OpmlFeed[] {
  return runSteps(parseOpmlInSteps(bytes, onSkip));
}

function* parseElements(text: string): Steps<XmlElement[]> {
  try {
    // Text that was copied from a web page has no-break spaces between its attributes.
    const spacedText = text.replaceAll("\u00a0", " ");
    return yield* parseXmlInSteps(spacedText.replace(TEXT_ATTRIBUTE_PATTERN, escapeQuotes));
  } catch (error) {
    throw error instanceof XmlDepthError ? new OpmlError("tooDeep", error.message) : error;
  }
}

/** Some exporters copy a description into its attribute without escaping its quotes. */
function escapeQuotes(_match: string, prefix: string, value: string): string {
  return prefix + value.replaceAll('"', "&quot;");
}

function* collectFeeds(
  elements: XmlElement[],
  groupName: string | null,
  feeds: OpmlFeed[],
  onSkip?: () => void,
): Steps<void> {
  for (const { name, attributes, children } of elements) {
    const isOutline = name === "outline";
    const title = isOutline ? (readName(attributes.title) ?? readName(attributes.text)) : null;
    const isFeedType = /^(?:rss|atom)$/i.test(attributes.type ?? "");
    const address = isOutline ? (attributes.xmlurl ?? (isFeedType ? attributes.url : "")) : "";
    const feedUrl = readUrl(address);
    if (feedUrl === null) {
      if (address || (isFeedType && children.length === 0)) onSkip?.();
    } else {
      if (feeds.length === MAX_OPML_FEED_COUNT) {
        throw new OpmlError("tooManyFeeds", `The feed count exceeds ${MAX_OPML_FEED_COUNT}.`);
      }
      feeds.push({
        title: title === feedUrl ? null : title,
        feedUrl,
        siteUrl: readUrl(attributes.htmlurl),
        groupName,
        isSite: attributes["endpaper:kind"] === "site",
      });
    }
    yield;
    yield* collectFeeds(
      children,
      feedUrl === null ? (title ?? groupName) : groupName,
      feeds,
      onSkip,
    );
  }
}

function readName(value = ""): string | null {
  return truncateText(collapseWhitespace(value), MAX_NAME_LENGTH) || null;
}

function readUrl(value = ""): string | null {
  return value === "" ? null : limitUrl(resolveUrl(value) ?? normalizeAddress(value));
}
