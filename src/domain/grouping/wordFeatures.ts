import { getConsonantSkeleton } from "@/domain/language/consonantSkeleton";
import { getAlternativeStems, stemWord } from "@/domain/language/stemming";
import { isIdeographic } from "@/domain/language/tokenize";

import { getFeatureId, getStemKey, getStopWordKey, UNKNOWN_ROW, type KeyIndex } from "./keyIndex";
import { getNumberFeatureId, getNumberWeight } from "./numberFeatures";

/** One contribution of a word to the embedding. */
export interface Term {
  /** The model row that gives the term's translations and inverse document frequency. */
  row: number;
  /** The term's own feature, or `TRANSLATED` to stand for the row's translations. */
  featureId: number;
  weight: number;
}

export const TRANSLATED = -1;

const WEIGHTS = {
  unknownWord: 0.2,
  shortUnknownWordFactor: 0.2,
  translatedNameSpelling: 0.3,
  /** A name of two letters is usually a particle, a title or one syllable of a longer name. */
  shortNameFactor: 0.5,
  nameSkeleton: 0.6,
  /** An unknown word of a script without capitals is often, but not always, a name. */
  caselessSkeleton: 0.55,
  shortSkeletonFactor: 0.5,
};

const NON_LATIN_LANGUAGES = new Set(["am", "ar", "hi", "ja", "zh"]);
const LATIN_PATTERN = /^[a-z\u00df-\u024f]/;
const CASELESS_PATTERN = /^\p{Lo}/u;

export function getNumberTerms(digits: string): Term[] {
  const value = Number(digits);
  return [
    { row: UNKNOWN_ROW, featureId: getNumberFeatureId(value), weight: getNumberWeight(value) },
  ];
}

function getSkeletonTerms(word: string, row: number, weight: number): Term[] {
  const skeleton = getConsonantSkeleton(word);
  if (skeleton.length < 2) return [];
  const factor = skeleton.length === 2 ? WEIGHTS.shortSkeletonFactor : 1;
  return [{ row, featureId: getFeatureId(`~${skeleton}`), weight: weight * factor }];
}

/** Reads `word` as English, which also matches cognates and names in other languages. */
function getSpellingTerm(keyIndex: KeyIndex, word: string, weight: number): Term {
  const stem = stemWord(word, "en");
  return { row: keyIndex.findRow(getStemKey("en", stem)), featureId: getFeatureId(stem), weight };
}

function findLexiconRow(keyIndex: KeyIndex, word: string, language: string): number {
  const findRow = (stem: string) => keyIndex.findRow(getStemKey(language, stem));
  const row = findRow(stemWord(word, language));
  if (row !== UNKNOWN_ROW) return row;
  const alternativeRows = getAlternativeStems(word, language).map(findRow);
  return alternativeRows.find((alternative) => alternative !== UNKNOWN_ROW) ?? UNKNOWN_ROW;
}

function getUnscaledTerms(
  keyIndex: KeyIndex,
  word: string,
  language: string,
  isName: boolean,
): Term[] {
  if (word.length < 2 && !isIdeographic(word)) return [];
  if (keyIndex.findRow(getStopWordKey(language, word)) !== UNKNOWN_ROW) return [];

  const isEnglish =
    language === "en" || (NON_LATIN_LANGUAGES.has(language) && LATIN_PATTERN.test(word));
  const row = isEnglish ? UNKNOWN_ROW : findLexiconRow(keyIndex, word, language);
  if (row !== UNKNOWN_ROW) {
    const translation = { row, featureId: TRANSLATED, weight: 1 };
    // German capitalises every noun.
    if (!isName || language === "de") return [translation];
    const spelling = getSpellingTerm(keyIndex, word, WEIGHTS.translatedNameSpelling);
    return [
      translation,
      // "Noord" is unknown in English, but it is only as rare as its translation "north".
      { ...spelling, row: spelling.row === UNKNOWN_ROW ? row : spelling.row },
      ...getSkeletonTerms(word, row, WEIGHTS.nameSkeleton),
    ];
  }

  if (isIdeographic(word)) {
    return [{ row, featureId: getFeatureId(word), weight: WEIGHTS.unknownWord }];
  }
  if (CASELESS_PATTERN.test(word)) return getSkeletonTerms(word, row, WEIGHTS.caselessSkeleton);

  const spelling = getSpellingTerm(keyIndex, word, 1);
  if (isName) return [spelling, ...getSkeletonTerms(word, spelling.row, WEIGHTS.nameSkeleton)];
  if (isEnglish) return [spelling];
  const certainty = spelling.row === UNKNOWN_ROW ? WEIGHTS.unknownWord : 1;
  const lengthFactor = word.length <= 3 ? WEIGHTS.shortUnknownWordFactor : 1;
  return [{ ...spelling, weight: certainty * lengthFactor }];
}

/** Returns the terms of the lowercase `word`. `isName` tells whether the text capitalises it. */
export function getWordTerms(
  keyIndex: KeyIndex,
  word: string,
  language: string,
  isName: boolean,
): Term[] {
  const terms = getUnscaledTerms(keyIndex, word, language, isName);
  if (!isName || word.length > 2) return terms;
  return terms.map((term) => ({ ...term, weight: term.weight * WEIGHTS.shortNameFactor }));
}
