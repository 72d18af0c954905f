import { getRole } from "./elementRoles";
import { findDescendant, getChildElements, isHeading, isSmall, type HtmlElement } from "./htmlTree";

const MAX_LABEL_LENGTH = 40;
const MIN_PARAGRAPH_SHARE = 0.7;
const MIN_CLUSTER_LINK_COUNT = 3;
const MIN_CLUSTER_LENGTH = 100;
const STRUCTURE_ELEMENTS = new Set(["blockquote", "figure", "table", "ul", "ol", "dl", "pre"]);
const TEXT_ELEMENTS = new Set(["p", "b", "strong", "img", "iframe", ...STRUCTURE_ELEMENTS]);

function measureParagraphs(element: HtmlElement): number {
  if (element.isRemoved) return 0;
  if (element.name === "p" || STRUCTURE_ELEMENTS.has(element.name)) return element.textLength;
  let length = 0;
  for (const child of element.children)
    if (typeof child !== "string") length += measureParagraphs(child);
  return length;
}

function isText(element: HtmlElement): boolean {
  return (
    TEXT_ELEMENTS.has(element.name) ||
    isHeading(element) ||
    /head|title/i.test(element.attributes.class ?? "")
  );
}

function isLabel(element: HtmlElement): boolean {
  if (element.name !== "div" || element.textLength === 0 || element.textLength > MAX_LABEL_LENGTH)
    return false;
  return (
    isSmall(element) &&
    getRole(element) !== "caption" &&
    !isText(element) &&
    !findDescendant(element, isText)
  );
}

/** Long links with no words between them, inside a sentence, are a card that appears on hover. */
function isHoverCard(element: HtmlElement): boolean {
  if (
    element.isBlock ||
    element.textLength < MIN_CLUSTER_LENGTH ||
    element.linkTextLength < element.textLength
  )
    return false;
  return (
    getChildElements(element).filter(({ name }) => name === "a").length >= MIN_CLUSTER_LINK_COUNT
  );
}

function visitChildren(element: HtmlElement, hasParagraphMarkup: boolean): void {
  for (const child of element.children) {
    if (typeof child === "string" || child.isRemoved || STRUCTURE_ELEMENTS.has(child.name))
      continue;
    if (isHoverCard(child) || (hasParagraphMarkup && isLabel(child))) child.isRemoved = true;
    else visitChildren(child, hasParagraphMarkup);
  }
}

/**
 * Marks the labels of players, galleries and other widgets under `root` as removed. Where an article
 * keeps its text in paragraphs, a few words in a bare `div` are not part of it.
 */
export function removeWidgetLabels(root: HtmlElement): void {
  visitChildren(root, measureParagraphs(root) >= root.textLength * MIN_PARAGRAPH_SHARE);
}
