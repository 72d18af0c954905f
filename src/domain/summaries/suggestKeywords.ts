import { isIdeographic } from "@/domain/language/tokenize";

import { collectKeys, countTerms, createTermExtractor, type Term } from "./terms";

const MAX_KEYWORD_COUNT = 4;
const MAX_TEXT_LENGTH = 8_000;
const MAX_PHRASE_LENGTH = 4;
const TITLE_FACTOR = 2;
const NAME_FACTOR = 2;
const PHRASE_FACTOR = 1.5;
/** A keyword that scores below this share of the best one would admit unrelated stories. */
const MIN_RELATIVE_SCORE = 0.3;

/** Returns every run of one to four adjacent terms that are all names or all common words. */
function listPhrases(terms: Term[], nameKeys: Set<string>): Term[][] {
  return terms.flatMap((first, startIndex) => {
    const phrases = [[first]];
    for (let length = 2; length <= MAX_PHRASE_LENGTH; length++) {
      const last = terms[startIndex + length - 1];
      if (last?.tokenIndex !== first.tokenIndex + length - 1) break;
      if (nameKeys.has(last.key) !== nameKeys.has(first.key)) break;
      phrases.push(terms.slice(startIndex, startIndex + length));
    }
    return phrases;
  });
}

function formatPhrase(phrase: Term[]): string {
  const words = phrase.map((term) => term.text);
  // Ideographic terms are overlapping pairs of characters.
  if (words.every(isIdeographic)) return words.reduce((text, pair) => text + pair.slice(1));
  return words.join(" ");
}

/** Returns up to four names or phrases that characterize an article, the most specific first. */
export function suggestKeywords(title: string, text: string, language: string | null): string[] {
  const extractTerms = createTermExtractor(language);
  const extractWords = (source: string) =>
    extractTerms(source).filter((term) => term.kind !== "number");
  const body = text.slice(0, MAX_TEXT_LENGTH);
  const titleTerms = extractWords(title);
  const bodyTerms = extractWords(body);
  const titleKeys = collectKeys(titleTerms);
  // Titles may capitalize every word, so only the body shows which words are names.
  const bodyCounts = countTerms(bodyTerms);
  const nameKeys = new Set(
    [...countTerms(bodyTerms.filter((term) => term.kind === "name"))]
      .filter(([key, count]) => count * 3 >= (bodyCounts.get(key) ?? 0))
      .map(([key]) => key),
  );

  const occurrences = new Map<string, { phrase: Term[]; count: number }>();
  for (const phrase of [bodyTerms, titleTerms].flatMap((terms) => listPhrases(terms, nameKeys))) {
    const id = phrase.map((term) => term.key).join(" ");
    const occurrence = occurrences.get(id) ?? { phrase, count: 0 };
    occurrence.count++;
    occurrences.set(id, occurrence);
  }

  const candidates = [...occurrences.values()]
    .map(({ phrase, count }) => {
      const isName = phrase.every((term) => nameKeys.has(term.key));
      const isInTitle = phrase.every((term) => titleKeys.has(term.key));
      const isEligible = count > 1 || (isInTitle && phrase.length === 1);
      const score =
        Math.log(1 + count) *
        (isInTitle ? TITLE_FACTOR : 1) *
        (isName ? NAME_FACTOR : 1) *
        (phrase.length > 1 ? PHRASE_FACTOR : 1);
      return { phrase, score: isEligible ? score : 0 };
    })
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) => second.score - first.score || second.phrase.length - first.phrase.length,
    );

  const minScore = (candidates[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const source = `${title}\n${body}`.toLowerCase();
  const keywords: string[] = [];
  const usedKeys = new Set<string>();
  for (const { phrase, score } of candidates) {
    if (score < minScore || keywords.length === MAX_KEYWORD_COUNT) break;
    const keyword = formatPhrase(phrase);
    // Tokens omit commas, so a phrase must also occur as written.
    const isContiguous = phrase.length === 1 || source.includes(keyword.toLowerCase());
    if (!isContiguous || phrase.some((term) => usedKeys.has(term.key))) continue;
    keywords.push(keyword);
    for (const term of phrase) usedKeys.add(term.key);
  }
  return keywords;
}
