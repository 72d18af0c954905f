import { HOUR } from "@/domain/time";

import { getCosine } from "./sparseVector";
import type { EmbeddedText } from "./types";

export const SIMILARITY_WINDOW = 48 * HOUR;
/** The calibrated cosine at which reports belong to one story. */
export const MIN_STORY_COSINE = 0.85;
/** The raw similarity that calibration maps to `MIN_STORY_COSINE`. */
export const RAW_BOUNDARY = 0.31;

const MIN_TRANSLATION_SIMILARITY = 0.5;
const OPENING_SHARE = 0.2;
/** Two openings on one event have fewer words in common than two full texts. */
const OPENING_ONLY_FACTOR = 1.12;
/**
 * Translation through the lexicon loses features, which lowers the cosine between languages.
 * These factors undo that loss. Distant languages have a thin lexicon or share few spellings.
 */
const TRANSLATION_FACTORS = { close: 1.2, distant: 1.68 };
/** Two texts in one language other than English share the lexicon's errors and unknown words. */
const SAME_LANGUAGE_FACTOR = 0.85;
/** English needs no lexicon, and the others score lower because their names have no capitals. */
const UNCORRECTED_LANGUAGES = new Set<string | null>(["am", "ar", "en", "ja", "zh"]);
const DISTANT_LANGUAGES = new Set(["am", "ar", "hi", "ja", "ru", "yo", "zh"]);
/** The most by which a raw similarity can exceed the larger of its two cosines. */
export const MAX_COSINE_FACTOR = OPENING_ONLY_FACTOR * TRANSLATION_FACTORS.distant ** 2;

function getTranslationFactor(language: string | null): number {
  if (language === "en" || language === null) return 1;
  return TRANSLATION_FACTORS[DISTANT_LANGUAGES.has(language) ? "distant" : "close"];
}

/** Combines the cosines of two items' vectors into their raw similarity. */
export function combineCosines(
  left: EmbeddedText,
  right: EmbeddedText,
  openingCosine: number,
  bodyCosine: number,
): number {
  const cosine =
    left.hasFullText && right.hasFullText
      ? OPENING_SHARE * openingCosine + (1 - OPENING_SHARE) * bodyCosine
      : openingCosine * OPENING_ONLY_FACTOR;
  if (left.language === right.language) {
    return UNCORRECTED_LANGUAGES.has(left.language) ? cosine : cosine * SAME_LANGUAGE_FACTOR;
  }
  return cosine * getTranslationFactor(left.language) * getTranslationFactor(right.language);
}

/** Returns the raw similarity regardless of publication times, or null without two embeddings. */
export function getTextSimilarity(left: EmbeddedText, right: EmbeddedText): number | null {
  if (!left.embedding || !right.embedding) return null;
  return combineCosines(
    left,
    right,
    getCosine(left.embedding.opening, right.embedding.opening),
    getCosine(left.embedding.body, right.embedding.body),
  );
}

export function areInSimilarityWindow(left: EmbeddedText, right: EmbeddedText): boolean {
  return Math.abs(left.publishedAt - right.publishedAt) <= SIMILARITY_WINDOW;
}

/** Returns null when an embedding is missing or the items are more than 48 hours apart. */
export function getRawSimilarity(left: EmbeddedText, right: EmbeddedText): number | null {
  return areInSimilarityWindow(left, right) ? getTextSimilarity(left, right) : null;
}

/** Rescales as if every vector had one more component in common, which keeps 1 at 1. */
export function calibrateSimilarity(rawSimilarity: number): number {
  return 1 - ((1 - rawSimilarity) * (1 - MIN_STORY_COSINE)) / (1 - RAW_BOUNDARY);
}

/** Independent reports of one event rarely come this close across languages. */
export function areTranslations(left: EmbeddedText, right: EmbeddedText): boolean {
  if (left.language === right.language) return false;
  return (getRawSimilarity(left, right) ?? 0) >= MIN_TRANSLATION_SIMILARITY;
}
