import { getRole, isBoilerplateRole } from "./elementRoles";
import {
  containsElement,
  getLinkDensity,
  isHeading,
  type HtmlDocument,
  type HtmlElement,
} from "./htmlTree";

const MIN_PROSE_LENGTH = 30;
const NESTING_DECAY = 0.65;
const BOILERPLATE_WEIGHT = 0.3;
const COMMENTS_WEIGHT = 0.05;
const BODY_ROLE_WEIGHT = 1.25;
const TEXT_GROUPS = new Set(["ul", "ol", "blockquote", "dl", "tbody", "tr"]);

export function getProseLength(element: HtmlElement): number {
  if (!element.isBlock || isHeading(element)) return 0;
  const plainLength = element.ownTextLength - element.ownLinkTextLength;
  return plainLength >= MIN_PROSE_LENGTH && plainLength > element.ownLinkTextLength
    ? plainLength
    : 0;
}

export function findMainContent(document: HtmlDocument, headline: HtmlElement | null): HtmlElement {
  let best = document.root;
  let bestScore = 0;

  function scoreElement(element: HtmlElement, outerWeight: number): number {
    const role = getRole(element);
    const isBoilerplate =
      (isBoilerplateRole(role) || role === "caption") &&
      !(headline && containsElement(element, headline));
    const roleWeight = role === "comments" ? COMMENTS_WEIGHT : BOILERPLATE_WEIGHT;
    const weight = isBoilerplate ? Math.min(outerWeight, roleWeight) : outerWeight;
    let score = getProseLength(element);
    for (const child of element.children) {
      if (typeof child === "string" || !child.isBlock || child.textLength < MIN_PROSE_LENGTH)
        continue;
      const childScore = scoreElement(child, weight);
      const isFlat =
        childScore <= getLongestParagraph(child) ||
        child.textLength === element.textLength ||
        TEXT_GROUPS.has(child.name);
      score += isFlat ? childScore : childScore * NESTING_DECAY;
    }
    let rank = score * weight * (1 - getLinkDensity(element));
    if (role === "body") rank *= BODY_ROLE_WEIGHT;
    if (headline) {
      const gap = element.textOffset - headline.textOffset;
      if (element.lastIndex < headline.index) rank *= 0.4;
      else if (gap > 0) rank /= 1 + gap / 8000;
    }
    if (rank > bestScore && element.name !== "p") {
      best = element;
      bestScore = rank;
    }
    return isBoilerplate ? 0 : score;
  }

  function getLongestParagraph(element: HtmlElement): number {
    return element.name === "p" ? Infinity : element.textLength < 600 ? 600 : 0;
  }

  scoreElement(document.root, 1);
  return best;
}
