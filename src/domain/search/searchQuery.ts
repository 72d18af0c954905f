import { foldText } from "@/domain/text/foldText";

export const MAX_QUERY_LENGTH = 200;

/** Whitespace, and the punctuation that stands in for it in Chinese and Arabic. */
const WORD_SEPARATORS = /[\s，。、；：！？،؛]+/;
/** The Arabic article, alone and joined to "and", "with", "like", "so" and "for". */
const ARABIC_ARTICLES = ["ال", "وال", "بال", "كال", "فال", "لل"];
const LEADING_ARABIC_ARTICLE = new RegExp(`^(?:${ARABIC_ARTICLES.join("|")})(?=\\S{2})`);
const ARABIC_WORD = /^[\u0621-\u064a]{2}/;

/** The folded spellings of one typed word. A text matches when a word starts with any of them. */
export type SearchTerm = string[];

function getSpellings(phrase: string): SearchTerm {
  if (!ARABIC_WORD.test(phrase)) return [phrase];
  const stem = phrase.replace(LEADING_ARABIC_ARTICLE, "");
  // A stem of two letters is a prefix of too many unrelated words, and may not be a stem at all.
  const bareStems = stem.length > 2 ? [stem] : [];
  return [...new Set([phrase, ...bareStems, ...ARABIC_ARTICLES.map((article) => article + stem)])];
}

/**
 * Splits `query` into terms, all of which a result must contain. A word that folds to several
 * tokens, such as "covid-19" or a run of Chinese characters, stays one phrase.
 */
export function parseSearchQuery(query: string): SearchTerm[] {
  const phrases = query.slice(0, MAX_QUERY_LENGTH).split(WORD_SEPARATORS).map(foldText);
  return [...new Set(phrases)].filter(Boolean).map(getSpellings);
}

/** Returns an FTS5 query. Folded text has no punctuation, so it cannot close its quotes. */
export function createMatchExpression(terms: SearchTerm[]): string {
  return terms
    .map((spellings) => `(${spellings.map((spelling) => `"${spelling}"*`).join(" OR ")})`)
    .join(" AND ");
}

/** Returns an FTS5 query for any of `phrases` as whole words, or "" when none has a word. */
export function createAnyPhraseExpression(phrases: string[]): string {
  return phrases
    .map(foldText)
    .filter(Boolean)
    .map((phrase) => `"${phrase}"`)
    .join(" OR ");
}

export function countMatchingTerms(text: string, terms: SearchTerm[]): number {
  const paddedText = ` ${foldText(text)}`;
  return terms.filter((spellings) =>
    spellings.some((spelling) => paddedText.includes(` ${spelling}`)),
  ).length;
}

export function matchesAllTerms(text: string, terms: SearchTerm[]): boolean {
  return countMatchingTerms(text, terms) === terms.length;
}
