import { truncateText } from "@/domain/text/truncateText";

import { findMatches } from "./findMatches";
import { countMatchingTerms, type SearchTerm } from "./searchQuery";

const MAX_EXCERPT_LENGTH = 220;
/** The context before the first match, short enough to keep the match on the first two lines. */
const LEADING_LENGTH = 40;
const UNSPACED_LEADING_LENGTH = 12;

/** Returns the first of the paragraphs that contain the most terms. */
function selectParagraph(text: string, terms: SearchTerm[]): string {
  const paragraphs = text.split("\n").filter(Boolean);
  let best = { paragraph: paragraphs[0] ?? "", termCount: 0 };
  for (const paragraph of paragraphs) {
    const termCount = countMatchingTerms(paragraph, terms);
    if (termCount === terms.length) return paragraph;
    if (termCount > best.termCount) best = { paragraph, termCount };
  }
  return best.paragraph;
}

function findExcerptStart(paragraph: string, matchStart: number): number {
  if (matchStart <= LEADING_LENGTH / 2) return 0;
  const spaceIndex = paragraph.indexOf(" ", matchStart - LEADING_LENGTH);
  const hasSpace = spaceIndex !== -1 && spaceIndex < matchStart;
  if (!hasSpace) return matchStart - UNSPACED_LEADING_LENGTH;
  return matchStart <= LEADING_LENGTH ? 0 : spaceIndex + 1;
}

/** Returns the passage around the best match, or the opening of a text without a match. */
export function createExcerpt(text: string, terms: SearchTerm[]): string {
  const paragraph = selectParagraph(text, terms);
  const start = findExcerptStart(paragraph, findMatches(paragraph, terms)[0]?.start ?? 0);
  const passage = paragraph.slice(start).replace(/^[\udc00-\udfff]/, "");
  return truncateText(start > 0 ? `…${passage}` : passage, MAX_EXCERPT_LENGTH);
}
