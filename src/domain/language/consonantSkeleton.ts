import { foldToAscii } from "./stemming";

const MAX_SKELETON_LENGTH = 5;

/** Articles and prepositions that are written as part of a name. */
const ATTACHED_PREFIX_PATTERN = /^(?:[وبل]?ال|لل|[የበለከ])/;

const SOUND_CLASSES: [RegExp, string][] = [
  [/ph|v/g, "f"],
  [/[sc]h|c(?=[eiy])|z/g, "s"],
  [/x/g, "ks"],
  [/[cqgj]/g, "k"],
  [/p/g, "b"],
  [/[aeiouhwy\d]/g, ""],
  [/(.)\1+/g, "$1"],
];

/**
 * Returns the first consonant classes of the lowercase `word`, which the spellings of a name
 * share across scripts: "sulawesi" and "سولاويسي" both give "sls".
 */
export function getConsonantSkeleton(word: string): string {
  const letters = foldToAscii(word.replace(ATTACHED_PREFIX_PATTERN, ""));
  return SOUND_CLASSES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    letters,
  ).slice(0, MAX_SKELETON_LENGTH);
}
