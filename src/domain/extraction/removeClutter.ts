import { getRole, isBoilerplateRole } from "./elementRoles";
import { findDescendant, getLinkDensity, getText, isSmall, type HtmlElement } from "./htmlTree";
import { AD_LABEL_PATTERN } from "./phrases";

const MAX_LABEL_LENGTH = 60;
const MAX_AD_LENGTH = 500;

function isSponsoredLink({ name, attributes }: HtmlElement): boolean {
  return name === "a" && attributes.rel?.includes("sponsored") === true;
}

/** Removes the label and the small box that it heads, if any. */
function removeLabelledBox(label: HtmlElement, root: HtmlElement): void {
  let box = label;
  while (
    box.parent &&
    box.parent !== root &&
    box.parent.textOffset === label.textOffset &&
    box.parent.textLength <= MAX_AD_LENGTH &&
    box.textLength === label.textLength
  ) {
    box = box.parent;
  }
  box.isRemoved = true;
}

function isAdLabel(element: HtmlElement): boolean {
  return (
    element.textLength > 0 &&
    element.textLength <= MAX_LABEL_LENGTH &&
    element.ownTextLength === element.textLength &&
    isSmall(element) &&
    (element.isBlock || element.parent?.ownTextLength === element.textLength) &&
    AD_LABEL_PATTERN.test(getText(element))
  );
}

function isClutter(element: HtmlElement, root: HtmlElement): boolean {
  if (element.name === "noscript") return element.textLength > 0;
  if (isSponsoredLink(element)) return element.imageCount > 0;
  const role = getRole(element);
  if (isBoilerplateRole(role)) {
    if (role === "hidden" || role === "advertisement") return true;
    const isInSentence =
      !element.isBlock && (element.parent?.ownTextLength ?? 0) > element.textLength * 2 + 20;
    if (isInSentence && element.name !== "button") return false;
    if (element.textLength === 0 && element.name === "button") return false;
    return element.textLength <= root.textLength / 2 || getLinkDensity(element) > 0.5;
  }
  return (
    element.ownTextLength > 0 &&
    isSmall(element) &&
    getLinkDensity(element) > 0.6 &&
    findDescendant(element, isSponsoredLink) !== null
  );
}

function visitChildren(element: HtmlElement, root: HtmlElement): void {
  for (const child of element.children) {
    if (typeof child === "string" || child.isRemoved) continue;
    if (isClutter(child, root)) child.isRemoved = true;
    else if (isAdLabel(child)) removeLabelledBox(child, root);
    else if (child.name !== "pre") visitChildren(child, root);
  }
}

/** Marks hidden elements, advertisements, merchant links and page furniture under `root` as removed. */
export function removeClutter(root: HtmlElement): void {
  visitChildren(root, root);
}
