import {
  findDescendant,
  getLinkDensity,
  getText,
  isHeading,
  isSmall,
  type HtmlElement,
} from "./htmlTree";
import { isSameSite } from "./links";
import { SOLICITATION_PATTERN } from "./phrases";

const MAX_BOX_LENGTH = 450;
const MIN_STORY_TITLE_LENGTH = 15;
const MIN_LINK_BOX_DENSITY = 0.6;
const BOX_ELEMENTS = new Set(["div", "section", "article", "li", "a"]);

function isLinkedTitle(element: HtmlElement): boolean {
  return (
    isHeading(element) &&
    element.linkTextLength >= MIN_STORY_TITLE_LENGTH &&
    getLinkDensity(element) > 0.8
  );
}

/** A box that advertises another page of the same site by its title. */
function isStoryCard(box: HtmlElement, pageUrl: string): boolean {
  if (box.linkTextLength < MIN_STORY_TITLE_LENGTH) return false;
  const isStoryLink = ({ attributes: { href } }: HtmlElement) =>
    !!href && isSameSite(href, pageUrl);
  if (!isStoryLink(box) && !findDescendant(box, isStoryLink)) return false;
  if (box.name !== "li" && getLinkDensity(box) >= MIN_LINK_BOX_DENSITY) return true;
  return findDescendant(box, isLinkedTitle) !== null;
}

/** A box of several parts, with a link or a form, that asks the reader to subscribe or follow. */
function isSignUpBox(box: HtmlElement): boolean {
  const hasAction =
    box.linkTextLength > 0 ||
    findDescendant(box, ({ name }) => name === "form" || name === "button");
  const isSingleParagraph =
    box.ownTextLength === box.textLength ||
    findDescendant(box, ({ ownTextLength }) => ownTextLength === box.textLength);
  return !!hasAction && !isSingleParagraph && SOLICITATION_PATTERN.test(getText(box));
}

function isBox(element: HtmlElement): boolean {
  return (
    element.isBlock &&
    BOX_ELEMENTS.has(element.name) &&
    element.textLength <= MAX_BOX_LENGTH &&
    isSmall(element)
  );
}

/** Marks the site's teasers and sign-up boxes under `root` as removed, whatever their class names. */
export function removePromotions(root: HtmlElement, pageUrl: string): void {
  for (const child of root.children) {
    if (typeof child === "string" || child.isRemoved || child.textLength === 0) continue;
    if (isBox(child) && (isStoryCard(child, pageUrl) || isSignUpBox(child))) child.isRemoved = true;
    else if (child.isBlock && child.name !== "blockquote" && child.name !== "figure")
      removePromotions(child, pageUrl);
  }
}
