import type { FigureBlock } from "@/domain/content/blocks";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { resolveUrl } from "@/domain/urls";

import { getChildElements, isSmall, type HtmlElement } from "./htmlTree";

/** Lazy loaders keep the real address in one of these, and a placeholder in `src`. */
const LAZY_SOURCE_ATTRIBUTES = ["data-src", "data-lazy-src", "data-original"];
const SOURCE_SET_ATTRIBUTES = ["data-srcset", "data-lazy-srcset", "srcset"];
const PREFERRED_WIDTH = 1200;
const MIN_WIDTH = 100;
const MIN_HEIGHT = 50;
const DECORATIVE_FILE_PATTERN =
  /\/(?:[^/?]*[-_])?(?:placeholder|spacer|blank|pixel|transparent|1x1|loading|spinner|lazy|avatar|icon)(?:[-_][^/?]{0,12})?\.(?:gif|png|svg|jpe?g|webp)(?:\?|$)|\/(?:emojis?|icons?|avatars?|smilies)\//i;
const TRACKER_PATTERN =
  /\/(?:track(?:ing)?|open|pixel|beacon|~r|~ff|~at?)(?:[/?]|\.(?:gif|php|aspx))/i;
const DECORATIVE_CLASS_PATTERN = /logo|avatar|emoji|smiley|(?:^|[\s_-])icon/i;
const LOGO_ALT_PATTERN = /^(?:\S+ ){0,2}(?:logo|icon)$|^logo\b.{0,20}$/i;
const EMOJI_PATTERN = /^[\u200d\u2190-\u2bff\ufe0f\u{1f000}-\u{1faff}]{1,10}$/u;
const MIN_PHOTO_WIDTH = 300;
const MAX_URL_LENGTH = 2048;

export interface ImageContext {
  baseUrl: string;
  /** Data URLs of a mail message's attachments, by content id. */
  inlineImages?: Record<string, string>;
}

/** Picks the narrowest candidate that is at least `PREFERRED_WIDTH` wide, or else the widest. */
function selectFromSourceSet(sourceSet: string): string | undefined {
  const candidates = sourceSet
    .split(/,\s+|(?<=\s[\d.]{1,6}[wx]),/)
    .map((candidate) => candidate.trim().split(/\s+/))
    .map(([url, descriptor]) => ({ url, size: parseFloat(descriptor ?? "") || 1 }))
    .sort((left, right) => left.size - right.size);
  return (candidates.find(({ size }) => size >= PREFERRED_WIDTH) ?? candidates.at(-1))?.url;
}

function listSourceSetUrls({ attributes }: HtmlElement): (string | undefined)[] {
  return SOURCE_SET_ATTRIBUTES.map((name) => {
    const sourceSet = attributes[name];
    return sourceSet && selectFromSourceSet(sourceSet);
  });
}

function findImageUrl(image: HtmlElement, baseUrl: string): string | null {
  const { attributes, parent } = image;
  const references = [
    ...listSourceSetUrls(image),
    ...LAZY_SOURCE_ATTRIBUTES.map((name) => attributes[name]),
    attributes.src,
  ];
  if (parent?.name === "picture" && isSmall(parent)) {
    references.push(...getChildElements(parent).flatMap(listSourceSetUrls));
  }
  for (const reference of references) {
    if (!reference || reference.length > MAX_URL_LENGTH) continue;
    const url = resolveUrl(reference, baseUrl);
    if (url && !DECORATIVE_FILE_PATTERN.test(url) && !TRACKER_PATTERN.test(url)) return url;
  }
  return null;
}

function findInlineImageUrl(source: string, inlineImages: Record<string, string>): string | null {
  const url = /^cid:/i.test(source) ? inlineImages[source.slice(4).replace(/%40/g, "@")] : source;
  return typeof url === "string" && /^data:image\/(?:png|jpeg|gif|webp);/i.test(url) ? url : null;
}

function readPixels(value: string | undefined): number | undefined {
  const match = /^\s*(\d+)(?:\.\d+)?(?:px)?\s*(?:!important\s*)?$/.exec(value ?? "");
  return match ? Number(match[1]) : undefined;
}

function readStylePixels(style: string | undefined, pattern: RegExp): number | undefined {
  return style ? readPixels(pattern.exec(style)?.[1]) : undefined;
}

/** Returns the character that an emoji picture stands for, or null for any other image. */
export function readEmoji({ attributes: { alt } }: HtmlElement): string | null {
  return alt && EMOJI_PATTERN.test(alt) ? alt : null;
}

/** Returns null for icons, logos, placeholders and tracking pixels. */
export function createFigure(image: HtmlElement, context: ImageContext): FigureBlock | null {
  const { attributes } = image;
  const { style } = attributes;
  const width = readPixels(attributes.width);
  const height = readPixels(attributes.height);
  const shownWidth = readStylePixels(style, /(?:^|[;\s])width\s*:([^;]*)/i) ?? width;
  const shownHeight = readStylePixels(style, /(?:^|[;\s])height\s*:([^;]*)/i) ?? height;
  if ((shownWidth ?? Infinity) < MIN_WIDTH || (shownHeight ?? Infinity) < MIN_HEIGHT) return null;
  const alt = collapseWhitespace(attributes.alt ?? "");
  if (DECORATIVE_CLASS_PATTERN.test(attributes.class ?? "")) return null;
  const isSmallImage = (shownWidth ?? 0) < MIN_PHOTO_WIDTH;
  if (isSmallImage && LOGO_ALT_PATTERN.test(alt)) return null;
  const url =
    (context.inlineImages && findInlineImageUrl(attributes.src ?? "", context.inlineImages)) ??
    findImageUrl(image, context.baseUrl);
  // A vector image without a declared size is an icon.
  if (!url || (!width && /\.svg(?:\?|$)/i.test(url))) return null;
  return { type: "figure", url, alt, caption: [], ...(width && height ? { width, height } : {}) };
}
