import { resolveUrl } from "@/domain/urls";

import { decodeEntities, type XmlElement } from "./parseXml";
import { readText } from "./xmlContent";

const MIN_IMAGE_WIDTH = 50;
const MAX_INSPECTED_IMAGE_COUNT = 5;
const IMAGE_EXTENSION_PATTERN = /\.(?:jpe?g|png|webp|avif|gif)(?:[?#]|$)/i;
/** Avatars, emoji, sharing buttons and counters. */
const DECORATIVE_URL_PATTERN =
  /gravatar\.com|\/emoji\/|\/smilies\/|\/~[rf]f?\/|feedburner|feedsportal|\/_\/stat|[/.](?:pixel|stats|tracker|tracking|spacer)[/.?]/i;
const SMALL_SIZE_PATTERN = /\s(?:width|height)\s*=\s*["']?[1-4]?\d(?:px)?["'\s/>]/i;
const LAZY_SOURCE_PATTERN = /\sdata-(?:lazy-)?src\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;
const SOURCE_PATTERN = /\ssrc\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;

function getImageReference(element: XmlElement): string | undefined {
  const { url, href, type, medium, rel } = element.attributes;
  const isImage = (reference = "") =>
    type || medium
      ? medium === "image" || type?.startsWith("image")
      : IMAGE_EXTENSION_PATTERN.test(reference) || element.name === "media:content";
  switch (element.name) {
    case "media:thumbnail":
      return url ?? readText(element);
    case "media:content":
    case "enclosure":
      return isImage(url) ? url : undefined;
    case "link":
      return rel === "enclosure" && isImage(href) ? href : undefined;
    case "itunes:image":
      return href;
    case "image":
      return url ?? /^https?:\S+$/.exec(readText(element.children[0] ?? element))?.[0];
    default:
      return undefined;
  }
}

/** Returns the widest image that Media RSS elements or enclosures among `elements` declare. */
export function findDeclaredImage(elements: XmlElement[], baseUrl: string): string | null {
  let bestReference = "";
  let bestWidth = 0;
  for (const element of elements) {
    const reference = getImageReference(element);
    if (!reference || DECORATIVE_URL_PATTERN.test(reference)) continue;
    // Without a declared width, a full image is assumed to be larger than a thumbnail.
    const width =
      Number(element.attributes.width) || (element.name === "media:thumbnail" ? 200 : 600);
    if (width >= MIN_IMAGE_WIDTH && width > bestWidth) {
      bestReference = reference;
      bestWidth = width;
    }
  }
  return resolveUrl(bestReference, baseUrl);
}

/** Returns the first content image of `html`, without parsing the whole fragment. */
export function findFirstImage(html: string, baseUrl: string): string | null {
  let end = 0;
  for (let count = 0; count < MAX_INSPECTED_IMAGE_COUNT; count++) {
    const start = html.indexOf("<img", end);
    end = start < 0 ? -1 : html.indexOf(">", start);
    if (end < 0) break;
    const tag = html.slice(start, end + 1);
    const match = LAZY_SOURCE_PATTERN.exec(tag) ?? SOURCE_PATTERN.exec(tag);
    const reference = match?.[1] ?? match?.[2] ?? match?.[3] ?? "";
    if (SMALL_SIZE_PATTERN.test(tag) || DECORATIVE_URL_PATTERN.test(reference)) continue;
    const url = resolveUrl(decodeEntities(reference), baseUrl);
    if (url !== null) return url;
  }
  return null;
}
