import { getDisplayHost } from "@/domain/urls";

import { findDescendant, getLinkDensity, isHeading, isSmall, type HtmlElement } from "./htmlTree";

const MAX_CARD_LENGTH = 450;
const MIN_STORY_TITLE_LENGTH = 15;
const MIN_LINK_BOX_DENSITY = 0.6;
const BOX_ELEMENTS = new Set(["div", "section", "article", "li"]);

function isInternalLink({ name, attributes: { href } }: HtmlElement, host: string): boolean {
  if (name !== "a" || !href || href.startsWith("#")) return false;
  return !/^https?:/i.test(href) || getDisplayHost(href) === host;
}

function isLinkedTitle(element: HtmlElement): boolean {
  return (
    isHeading(element) &&
    element.linkTextLength >= MIN_STORY_TITLE_LENGTH &&
    getLinkDensity(element) > 0.8
  );
}

/** A small box that advertises another page of the same site by its title or its picture. */
function isStoryCard(element: HtmlElement, host: string): boolean {
  if (!BOX_ELEMENTS.has(element.name) && element.name !== "a") return false;
  if (element.linkTextLength < MIN_STORY_TITLE_LENGTH || element.textLength > MAX_CARD_LENGTH)
    return false;
  if (!element.isBlock || !isSmall(element)) return false;
  if (
    !isInternalLink(element, host) &&
    !findDescendant(element, (link) => isInternalLink(link, host))
  )
    return false;
  if (element.name !== "li" && getLinkDensity(element) >= MIN_LINK_BOX_DENSITY) return true;
  return findDescendant(element, isLinkedTitle) !== null;
}

function visitChildren(element: HtmlElement, host: string): void {
  for (const child of element.children) {
    if (typeof child === "string" || child.isRemoved || child.linkTextLength === 0) continue;
    if (isStoryCard(child, host)) child.isRemoved = true;
    else if (child.name !== "blockquote" && child.name !== "figure") visitChildren(child, host);
  }
}

/** Marks the teasers of other stories under `root` as removed, by their structure alone. */
export function removeStoryLinks(root: HtmlElement, pageUrl: string): void {
  visitChildren(root, getDisplayHost(pageUrl));
}
