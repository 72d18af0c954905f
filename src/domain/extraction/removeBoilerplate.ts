import { getRole, isBoilerplateRole } from "./elementRoles";
import { findDescendant, getLinkDensity, getText, isSmall, type HtmlElement } from "./htmlTree";
import { AD_LABEL_PATTERN } from "./phrases";

const MAX_LABEL_LENGTH = 60;
const MAX_LABELLED_AD_LENGTH = 500;
const MAX_FRAGMENT_AD_LENGTH = 1000;
const MIN_BOILERPLATE_LINK_DENSITY = 0.5;
const MIN_SURROUNDING_TEXT_LENGTH = 20;

type ElementTest = (element: HtmlElement) => boolean;

function isSponsoredLink({ name, attributes }: HtmlElement): boolean {
  return name === "a" && attributes.rel?.includes("sponsored") === true;
}

/** A merchant's logo or a "buy" line. A sponsored link within a sentence stays. */
function isMerchantLink(element: HtmlElement): boolean {
  if (isSponsoredLink(element)) return element.imageCount > 0;
  return (
    element.ownTextLength > 0 &&
    getLinkDensity(element) > MIN_BOILERPLATE_LINK_DENSITY &&
    element.isBlock &&
    isSmall(element) &&
    findDescendant(element, isSponsoredLink) !== null
  );
}

function isAdLabel(element: HtmlElement): boolean {
  const { textLength } = element;
  return (
    textLength > 0 &&
    textLength <= MAX_LABEL_LENGTH &&
    element.ownTextLength === textLength &&
    (element.isBlock || element.parent?.ownTextLength === textLength) &&
    isSmall(element) &&
    AD_LABEL_PATTERN.test(getText(element))
  );
}

/** Returns the small box that the label heads, or else the label with its wrappers. */
function findLabelledBox(label: HtmlElement, root: HtmlElement): HtmlElement {
  let box = label;
  while (
    box.textLength === label.textLength &&
    box.parent &&
    box.parent !== root &&
    box.parent.textOffset === label.textOffset &&
    box.parent.textLength <= MAX_LABELLED_AD_LENGTH
  ) {
    box = box.parent;
  }
  return box;
}

/** Fallback text and button labels. Either element may also wrap a picture, which stays. */
function isControl({ name, imageCount, textLength }: HtmlElement): boolean {
  return name === "noscript" ? textLength > 0 : name === "button" && imageCount === 0;
}

function removeElements(root: HtmlElement, isBoilerplate: ElementTest): void {
  function visitChildren(element: HtmlElement): void {
    for (const child of element.children) {
      if (typeof child === "string" || child.isRemoved) continue;
      if (isControl(child) || isMerchantLink(child) || isBoilerplate(child)) child.isRemoved = true;
      else if (isAdLabel(child)) findLabelledBox(child, root).isRemoved = true;
      else if (child.name !== "pre") visitChildren(child);
    }
  }
  visitChildren(root);
}

function isWithinSentence({ isBlock, parent, textLength }: HtmlElement): boolean {
  return !isBlock && (parent?.ownTextLength ?? 0) > textLength + MIN_SURROUNDING_TEXT_LENGTH;
}

function isEmbeddedPost(element: HtmlElement): boolean {
  if (element.name === "aside" || !isSmall(element)) return false;
  const quote = findDescendant(element, ({ name }) => name === "blockquote");
  return quote !== null && quote.textLength > element.textLength / 2;
}

/** Marks hidden elements, advertisements, merchant links and the site template as removed. */
export function removePageBoilerplate(root: HtmlElement): void {
  removeElements(root, (element) => {
    const role = getRole(element);
    if (role === "hidden" || role === "advertisement") return true;
    if (!isBoilerplateRole(role) || element.name === "button") return false;
    if (isWithinSentence(element) || isEmbeddedPost(element)) return false;
    // An element with most of the text is the article, whatever its class says.
    return (
      element.textLength <= root.textLength / 2 ||
      getLinkDensity(element) > MIN_BOILERPLATE_LINK_DENSITY
    );
  });
}

/** The same for a feed body or a newsletter, where nearly everything is content. */
export function removeFragmentBoilerplate(root: HtmlElement): void {
  removeElements(root, (element) => {
    const role = getRole(element);
    if (role === "hidden") return true;
    if (role === "advertisement") return element.textLength <= MAX_FRAGMENT_AD_LENGTH;
    if (role !== "siteTemplate" || /newsletter/i.test(element.attributes.class ?? "")) return false;
    return getLinkDensity(element) > MIN_BOILERPLATE_LINK_DENSITY && !isWithinSentence(element);
  });
}
