import chunk from "lodash/chunk";

import { tokenize, type Token } from "@/domain/language/tokenize";

import { getStemKey, UNKNOWN_ROW, type KeyIndex } from "./keyIndex";
import type { YieldControl } from "./types";
import { getNumberTerms, getWordTerms, TRANSLATED, type Term } from "./wordFeatures";

/** Increment on any change to tokens, stems or term weights, to invalidate stored embeddings. */
export const INPUT_FORMAT_VERSION = 4;

const MAX_TEXT_LENGTH = 5_000;
const MAX_TOKEN_COUNT = 600;
const OPENING_TOKEN_COUNT = 48;
const MAX_CACHED_WORD_COUNT = 30_000;
/** Without a JIT, stemming all uncached words of a text can take 70 ms. */
const WORDS_PER_STEP = 20;
const OPENING_BOOST = 1;
const OPENING_DECAY_TOKEN_COUNT = 120;

/** News states the event first, so early tokens weigh more. */
const POSITION_WEIGHTS = Array.from(
  { length: MAX_TOKEN_COUNT },
  (_, index) => 1 + OPENING_BOOST * Math.exp(-index / OPENING_DECAY_TOKEN_COUNT),
);

/**
 * A dateline, as in "NAIROBI, May 3 (Reuters) -" or "WASHINGTON —", is shared by all reports of one
 * bureau. Alone, it can outweigh the rest of a short excerpt.
 */
const DATELINE_PATTERN =
  /^(?:.{0,40}?\([\p{L} ./]{2,25}\)|\p{Lu}[\p{Lu} .]{3,30}(?:,[^\n–—-]{0,25})?) ?(?:[–—]|-+ )/mu;
/** A byline or a timestamp may precede the dateline. */
const DATELINE_SEARCH_LENGTH = 300;

/** Zulu attaches lowercase prefixes to names, as in "eGoli". */
const ZULU_NAME_PREFIX_PATTERN = /\b[a-z]{1,5}(?=[A-Z])/g;

/** The input tensors of the ONNX graph, with one element per term occurrence. */
export interface ModelInput {
  rows: number[];
  featureIds: number[];
  weights: number[];
}

function removeDateline(text: string): string {
  const opening = text.slice(0, DATELINE_SEARCH_LENGTH);
  return opening.replace(DATELINE_PATTERN, "") + text.slice(opening.length);
}

/** Returns the lowercase forms of words that are capitalised mid-sentence and never lowercase. */
function findNames(tokens: Token[], words: string[]): Set<string> {
  const lowercaseWords = new Set(words.filter((word, index) => word === tokens[index]!.text));
  return new Set(
    words.filter((word, index) => !tokens[index]!.isSentenceStart && !lowercaseWords.has(word)),
  );
}

function createModelInput(termsByToken: Term[][]): ModelInput {
  // The graph needs at least one element; this one has no effect.
  const input: ModelInput = { rows: [UNKNOWN_ROW], featureIds: [TRANSLATED], weights: [0] };
  termsByToken.forEach((terms, index) => {
    for (const term of terms) {
      input.rows.push(term.row);
      input.featureIds.push(term.featureId);
      input.weights.push(term.weight * POSITION_WEIGHTS[index]!);
    }
  });
  return input;
}

/** Returns a function that converts a text to model inputs. It caches the analysis of words. */
export function createTextEncoder(keyIndex: KeyIndex, yieldControl: YieldControl) {
  const termCache = new Map<string, Term[]>();

  function getTerms(word: string, language: string, isName: boolean): Term[] {
    const cacheKey = `${language}${isName ? "+" : "-"}${word}`;
    let terms = termCache.get(cacheKey);
    if (terms === undefined) {
      terms = /^\d/.test(word)
        ? getNumberTerms(word)
        : getWordTerms(keyIndex, word, language, isName);
      if (termCache.size >= MAX_CACHED_WORD_COUNT) termCache.clear();
      termCache.set(cacheKey, terms);
    }
    return terms;
  }

  return async function encodeText(text: string, language: string) {
    const sample = removeDateline(text.slice(0, MAX_TEXT_LENGTH));
    const tokens = tokenize(
      language === "zu" ? sample.replace(ZULU_NAME_PREFIX_PATTERN, "") : sample,
      (word) => keyIndex.findRow(getStemKey(language, word)) !== UNKNOWN_ROW,
    ).slice(0, MAX_TOKEN_COUNT);
    const words = tokens.map((token) => token.text.toLowerCase());
    const names = findNames(tokens, words);
    const termsByToken: Term[][] = [];
    for (const stepWords of chunk(words, WORDS_PER_STEP)) {
      await yieldControl();
      termsByToken.push(...stepWords.map((word) => getTerms(word, language, names.has(word))));
    }
    return {
      opening: createModelInput(termsByToken.slice(0, OPENING_TOKEN_COUNT)),
      body: createModelInput(termsByToken),
    };
  };
}
