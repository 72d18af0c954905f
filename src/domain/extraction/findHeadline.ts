import { getText, isHeading, type HtmlDocument, type HtmlElement } from "./htmlTree";

const MAX_HEADLINE_LENGTH = 300;
const MIN_HEADLINE_SCORE = 0.55;
const TOP_LEVEL_BONUS = 0.3;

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

/** Finds the heading that best matches the title that the page declares. */
export function findHeadline(document: HtmlDocument, title: string | null): HtmlElement | null {
  const getSimilarity = createSimilarityScorer(title ?? "");
  let headline: HtmlElement | null = null;
  let bestScore = MIN_HEADLINE_SCORE;
  const topLevelHeadings: HtmlElement[] = [];
  for (const element of document.elements) {
    if (!isHeading(element) || element.name > "h3") continue;
    if (element.textLength === 0 || element.textLength > MAX_HEADLINE_LENGTH) continue;
    if (element.name === "h1" && element.linkTextLength === 0) topLevelHeadings.push(element);
    const score = getSimilarity(getText(element)) + (element.name === "h1" ? TOP_LEVEL_BONUS : 0);
    if (score > bestScore) {
      headline = element;
      bestScore = score;
    }
  }
  return headline ?? (topLevelHeadings.length === 1 ? (topLevelHeadings[0] ?? null) : null);
}
