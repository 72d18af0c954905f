import { collapseWhitespace } from "@/domain/text/collapseWhitespace";

/**
 * A light element tree with the measurements that extraction needs.
 *
 * Traversals recurse directly, never through array callbacks: Hermes allows only a few hundred
 * nested native frames, which is fewer than the depth limit.
 */
export interface HtmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  parent: HtmlElement | null;
  children: (HtmlElement | string)[];
  isBlock: boolean;
  /** Position in document order. Descendants occupy `index + 1` to `lastIndex`. */
  index: number;
  lastIndex: number;
  /** Total length of the text that precedes the element. */
  textOffset: number;
  textLength: number;
  linkTextLength: number;
  /** Length of the text whose nearest block ancestor is this element. */
  ownTextLength: number;
  ownLinkTextLength: number;
  imageCount: number;
  isRemoved: boolean;
}

export interface HtmlDocument {
  root: HtmlElement;
  /** Every element in document order, so that `elements[element.index] === element`. */
  elements: HtmlElement[];
  title: string;
  jsonLdTexts: string[];
}

const MAX_SMALL_DESCENDANT_COUNT = 60;

export function containsElement(ancestor: HtmlElement, element: HtmlElement): boolean {
  return ancestor.index <= element.index && element.index <= ancestor.lastIndex;
}

export function isHeading({ name }: HtmlElement): boolean {
  return name.length === 2 && name >= "h1" && name <= "h6";
}

export function getLinkDensity(element: HtmlElement): number {
  return element.textLength === 0 ? 0 : element.linkTextLength / element.textLength;
}

export function getChildElements(element: HtmlElement): HtmlElement[] {
  return element.children.filter((child) => typeof child !== "string");
}

export function findDescendant(
  element: HtmlElement,
  isMatch: (descendant: HtmlElement) => boolean,
): HtmlElement | null {
  for (const child of element.children) {
    if (typeof child === "string") continue;
    const match = isMatch(child) ? child : findDescendant(child, isMatch);
    if (match) return match;
  }
  return null;
}

export function getRawText(element: HtmlElement): string {
  let text = "";
  for (const child of element.children) {
    if (typeof child === "string") text += child;
    else if (child.name === "br") text += "\n";
    else text += child.isBlock ? `${getRawText(child)}\n` : getRawText(child);
  }
  return text;
}

export function getText(element: HtmlElement): string {
  return collapseWhitespace(getRawText(element));
}

/** Guards searches that run on every level of a subtree, which would otherwise be quadratic. */
export function isSmall(element: HtmlElement): boolean {
  return element.lastIndex - element.index <= MAX_SMALL_DESCENDANT_COUNT;
}
