import stopWordsByLanguage from "stopwords-iso";

import { getFeatureId, getStemKey, getStopWordKey } from "@/domain/grouping/keyIndex";

import { addCount, type Counts } from "./counts";
import { TRANSLATIONS_PER_ROW, type Lexicon } from "./lexicon";

/** Concept 0 is reserved, and concept indexes have 16 bits. */
const MAX_CONCEPT_COUNT = 2 ** 16 - 1;
const STOP_WORD_PROBABILITY = 3e-3;
const RARE_WORD_PROBABILITY = 3e-7;
const IDF_EXPONENT = 0.7;

/** A concept is an English stem. A row maps one stem of one language to concepts. */
export interface ModelTables {
  rowKeys: Uint32Array;
  rowConcepts: Uint16Array;
  /** Each translation's share of the row, from 0 to 255. */
  rowShares: Uint8Array;
  conceptFeatureIds: Int32Array;
  conceptIdfs: Float32Array;
}

/** Returns an inverse document frequency from 0 (a stop word) to 1 (a rare or unknown word). */
function getIdf(probability: number): number {
  const rarity = Math.log(STOP_WORD_PROBABILITY / Math.max(probability, RARE_WORD_PROBABILITY));
  const maxRarity = Math.log(STOP_WORD_PROBABILITY / RARE_WORD_PROBABILITY);
  return (Math.max(0, rarity) / maxRarity) ** IDF_EXPONENT;
}

/** Keeps every stem of known frequency, then those that the most rows translate to. */
function selectConcepts(lexicons: Map<string, Lexicon>, englishProbabilities: Counts): string[] {
  const priorities: Counts = new Map([...englishProbabilities.keys()].map((stem) => [stem, 1e6]));
  for (const lexicon of lexicons.values()) {
    for (const [foreign, translations] of lexicon) {
      // A stem that is spelled as in English matches without a row.
      for (const [english, share] of translations) {
        addCount(priorities, english, english === foreign ? 0 : share);
      }
    }
  }
  return [...priorities]
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_CONCEPT_COUNT)
    .map(([stem]) => stem);
}

export function createModelTables(
  lexicons: Map<string, Lexicon>,
  englishProbabilities: Counts,
): ModelTables {
  const concepts = ["", ...selectConcepts(lexicons, englishProbabilities)];
  const conceptIndexes = new Map(concepts.map((stem, index) => [stem, index]));

  const rows = new Map<number, [english: string, share: number][]>();
  for (const [language, lexicon] of lexicons) {
    for (const [stem, translations] of lexicon) {
      const retained = translations.filter(([english]) => conceptIndexes.has(english));
      if (retained.length > 0) rows.set(getStemKey(language, stem), retained);
    }
  }
  for (const stem of englishProbabilities.keys()) rows.set(getStemKey("en", stem), [[stem, 1]]);
  for (const [language, stopWords] of Object.entries(stopWordsByLanguage)) {
    // The English list includes content words, and English frequencies are known.
    if (language === "en") continue;
    for (const word of stopWords) rows.set(getStopWordKey(language, word.normalize("NFKC")), []);
  }

  const rowKeys = Uint32Array.from(rows.keys()).sort();
  const cellCount = (rowKeys.length + 1) * TRANSLATIONS_PER_ROW;
  const rowConcepts = new Uint16Array(cellCount);
  const rowShares = new Uint8Array(cellCount);
  rowKeys.forEach((key, keyIndex) => {
    rows.get(key)!.forEach(([english, share], column) => {
      const cell = (keyIndex + 1) * TRANSLATIONS_PER_ROW + column;
      rowConcepts[cell] = conceptIndexes.get(english)!;
      rowShares[cell] = Math.round(share * 255);
    });
  });
  return {
    rowKeys,
    rowConcepts,
    rowShares,
    conceptFeatureIds: Int32Array.from(concepts, getFeatureId),
    conceptIdfs: Float32Array.from(concepts, (stem, index) =>
      index === 0 ? 1 : getIdf(englishProbabilities.get(stem) ?? 0),
    ),
  };
}
