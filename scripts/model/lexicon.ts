import { foldToAscii, stemWord } from "@/domain/language/stemming";
import { isIdeographic, tokenize } from "@/domain/language/tokenize";

import { addCount, addTranslation, sumValues, type Counts, type TranslationTable } from "./counts";
import { getEnglishStems } from "./englishFrequency";
import type { LanguageData } from "./translationPairs";
import { countAlignmentLinks, type SentencePair } from "./wordAlignment";

export const TRANSLATIONS_PER_ROW = 3;
const COGNATE_PREFIX_LENGTH = 4;
const MAX_SENTENCE_LENGTH = 80;
/** How many corpus occurrences weigh as much as the dictionaries. */
const DICTIONARY_PSEUDOCOUNT = 5;
const MIN_LINK_COUNT = 0.25;
const MIN_LINK_SHARE = 0.04;

/** Foreign stem to its most likely English stems, with shares that sum to at most 1. */
export type Lexicon = Map<string, [english: string, share: number][]>;

function createStemmer(language: string, knownWords: Set<string>): (text: string) => string[] {
  const stems = new Map<string, string>();
  return (text) =>
    tokenize(text.toLowerCase(), (word) => knownWords.has(word))
      .map((token) => token.text)
      .filter((word) => isIdeographic(word) || (word.length > 1 && !/^\d/.test(word)))
      .map((word) => {
        if (!stems.has(word)) stems.set(word, stemWord(word, language));
        return stems.get(word)!;
      })
      .filter(Boolean);
}

function areCognates(foreign: string, english: string): boolean {
  return (
    english.length >= COGNATE_PREFIX_LENGTH &&
    foldToAscii(foreign).startsWith(english.slice(0, COGNATE_PREFIX_LENGTH))
  );
}

/** Scores use this to favour common English stems, because a rare wrong translation would weigh the most. */
function getSmoothedProbability(english: string, englishProbabilities: Counts): number {
  return (englishProbabilities.get(english) ?? 0) + 1e-6;
}

/** Keeps the best translations. Their shares sum to less than 1 when the evidence is weak. */
function selectTranslations(scores: Counts, englishProbabilities: Counts): [string, number][] {
  const confidence = Math.min(1, 1.5 * sumValues(scores.values()));
  const topScores = [...scores]
    .map(([english, score]): [string, number] => [
      english,
      score * getSmoothedProbability(english, englishProbabilities) ** 0.2,
    ])
    .sort((left, right) => right[1] - left[1])
    .slice(0, TRANSLATIONS_PER_ROW);
  const total = sumValues(topScores.map(([, score]) => score));
  return topScores.map(([english, score]) => [english, (score / total) * confidence]);
}

/** Combines the dictionaries of one language with word alignments from its sentence pairs. */
export function buildLexicon(
  language: string,
  { terms, sentences }: LanguageData,
  englishProbabilities: Counts,
): Lexicon {
  const getStems = createStemmer(language, new Set(terms.map((term) => term.foreign)));
  const dictionary: TranslationTable = new Map();
  const sentencePairs = sentences
    .map(({ foreign, english }): SentencePair => [getStems(foreign), getEnglishStems(english)])
    .filter((pair) => pair.every((stems) => stems.length <= MAX_SENTENCE_LENGTH));

  for (const term of terms) {
    const [foreignStems, englishStems] = [getStems(term.foreign), getEnglishStems(term.english)];
    if (foreignStems.length > 1) sentencePairs.push([foreignStems, englishStems]);
    if (foreignStems.length !== 1) continue;
    for (const english of englishStems) {
      const frequencyFactor = getSmoothedProbability(english, englishProbabilities) ** 0.3;
      const score = (term.weight * frequencyFactor) / englishStems.length ** 2;
      addTranslation(dictionary, foreignStems[0]!, english, score);
    }
  }

  const isSeed = (foreign: string, english: string) =>
    dictionary.get(foreign)?.has(english) || areCognates(foreign, english);
  const occurrenceCounts: Counts = new Map();
  for (const [stems] of sentencePairs) stems.forEach((stem) => addCount(occurrenceCounts, stem, 1));

  const scores: TranslationTable = new Map();
  for (const [foreign, translations] of dictionary) {
    const occurrenceCount = occurrenceCounts.get(foreign) ?? 0;
    const weight = DICTIONARY_PSEUDOCOUNT / (DICTIONARY_PSEUDOCOUNT + occurrenceCount);
    const total = sumValues(translations.values());
    for (const [english, score] of translations) {
      addTranslation(scores, foreign, english, (weight * score) / total);
    }
  }
  for (const [foreign, links] of countAlignmentLinks(sentencePairs, isSeed)) {
    const occurrenceCount = occurrenceCounts.get(foreign)!;
    for (const [english, linkCount] of links) {
      if (linkCount < MIN_LINK_COUNT || linkCount / occurrenceCount < MIN_LINK_SHARE) continue;
      // A seeded pair usually has a dictionary score already.
      const smoothing = isSeed(foreign, english) ? 3 : 0.5;
      addTranslation(scores, foreign, english, linkCount / (occurrenceCount + smoothing));
    }
  }
  return new Map(
    [...scores].map(([foreign, counts]) => [
      foreign,
      selectTranslations(counts, englishProbabilities),
    ]),
  );
}
