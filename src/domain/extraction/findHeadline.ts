import { getText, isHeading, isSmall, type HtmlDocument, type HtmlElement } from "./htmlTree";
import type { PageMetadata } from "./readMetadata";

const MAX_HEADLINE_LENGTH = 300;
const MIN_HEADLINE_SCORE = 0.55;
const TOP_LEVEL_BONUS = 0.3;
const NON_HEADING_PENALTY = 0.25;

function listTrigrams(text: string): Set<string> {
  const normalizedText = text.slice(0, MAX_HEADLINE_LENGTH).toLowerCase();
  const trigrams = new Set<string>();
  for (let index = 0; index + 3 <= normalizedText.length; index++) {
    trigrams.add(normalizedText.slice(index, index + 3));
  }
  return trigrams;
}

/** Returns a function that gives a text's Dice similarity to `reference`, from 0 to 1. */
export function createSimilarityScorer(reference: string): (text: string) => number {
  const referenceTrigrams = listTrigrams(reference);
  return (text) => {
    const trigrams = listTrigrams(text);
    let sharedCount = 0;
    for (const trigram of trigrams) if (referenceTrigrams.has(trigram)) sharedCount++;
    return (2 * sharedCount) / (trigrams.size + referenceTrigrams.size || 1);
  };
}

function isTitleElement(element: HtmlElement): boolean {
  if (element.textLength === 0 || element.textLength > MAX_HEADLINE_LENGTH || !isSmall(element))
    return false;
  if (isHeading(element)) return element.name <= "h3";
  return (
    element.isBlock &&
    element.linkTextLength === 0 &&
    element.ownTextLength > 0 &&
    /title|headline/i.test(element.attributes.class ?? "")
  );
}

/** Finds the element that best matches the declared title, or else the page's only `h1`. */
export function findHeadline(
  document: HtmlDocument,
  { title, siteName }: PageMetadata,
): HtmlElement | null {
  const getSimilarity = createSimilarityScorer(title ?? "");
  let headline: HtmlElement | null = null;
  let bestScore = MIN_HEADLINE_SCORE;
  const topLevelHeadings: HtmlElement[] = [];
  for (const element of document.elements.filter(isTitleElement)) {
    const text = getText(element);
    if (text === siteName) continue;
    const isTopLevel = element.name === "h1";
    if (isTopLevel && element.linkTextLength === 0) topLevelHeadings.push(element);
    const score =
      getSimilarity(text) +
      (isTopLevel ? TOP_LEVEL_BONUS : 0) -
      (isHeading(element) ? 0 : NON_HEADING_PENALTY);
    if (score > bestScore) {
      headline = element;
      bestScore = score;
    }
  }
  return headline ?? (topLevelHeadings.length === 1 ? (topLevelHeadings[0] ?? null) : null);
}
