import { parseDate } from "@/domain/feeds/parseDate";
import { collapseWhitespace } from "@/domain/text/collapseWhitespace";

import { getRawText, isSmall, type HtmlDocument, type HtmlElement } from "./htmlTree";
import { BYLINE_PREFIX_PATTERN } from "./phrases";

const MAX_DISTANCE_BEFORE_HEADLINE = 100;
const MAX_DISTANCE_AFTER_HEADLINE = 1000;
const MAX_ELEMENT_LENGTH = 200;
const MAX_BYLINE_LENGTH = 100;
const AUTHOR_PATTERN = /byline|auth?or(?!i)|auteur/i;
/** Addresses, photo credits and the default accounts of publishing systems. */
const NON_AUTHOR_PATTERN = /^(?:https?:|www\.|(?:photos?|fotos?|фото)[\s:]|admin(?:istrator)?$)/i;
/** Dates, handles and job descriptions follow the names after one of these. */
const NAMES_END_PATTERN =
  /\n|[|•·@]| [-–—/] |\b(?:published|updated|posted)(?: |$)|(?:^|[\s,(])(?:on|am)(?: |$)|(?:^| )\S{0,20}\d/i;

function listNearHeadline({ elements }: HtmlDocument, headline: HtmlElement): HtmlElement[] {
  return elements.filter(({ textOffset }) => {
    const distance = textOffset - headline.textOffset;
    return distance >= -MAX_DISTANCE_BEFORE_HEADLINE && distance <= MAX_DISTANCE_AFTER_HEADLINE;
  });
}

function isAuthorElement(element: HtmlElement): boolean {
  if (element.textLength === 0 || element.textLength > MAX_ELEMENT_LENGTH) return false;
  const { class: className, rel, itemprop } = element.attributes;
  return isSmall(element) && AUTHOR_PATTERN.test(`${className} ${rel} ${itemprop}`);
}

/** Reduces a credit such as "By Ada Obi | 10 March" to its names. Returns null if there are none. */
export function cleanByline(text: string): string | null {
  if (NON_AUTHOR_PATTERN.test(text.trim())) return null;
  const [names = ""] = text.trim().replace(BYLINE_PREFIX_PATTERN, "").split(NAMES_END_PATTERN, 1);
  const byline = collapseWhitespace(names).replace(/[ ,;:(–—-]{1,5}$/, "");
  return byline.length > 1 && byline.length <= MAX_BYLINE_LENGTH ? byline : null;
}

/** Reads the author's name from the text around the headline. */
export function findByline(document: HtmlDocument, headline: HtmlElement): string | null {
  const authorElements = listNearHeadline(document, headline).filter(isAuthorElement);
  const [first] = authorElements;
  if (!first) return null;
  // A link or nested author element holds the name without the words around it.
  const innerLink = document.elements
    .slice(first.index, first.lastIndex + 1)
    .find((element) => element.name === "a" && element.textLength > 0 && isAuthorElement(element));
  return cleanByline(getRawText(innerLink ?? first));
}

export function findPublicationTime(document: HtmlDocument, headline: HtmlElement): number | null {
  const time = listNearHeadline(document, headline).find(({ attributes }) => attributes.datetime);
  return time?.attributes.datetime ? parseDate(time.attributes.datetime) : null;
}
