import stopWordsByLanguage from "stopwords-iso";

import { stemWord } from "@/domain/language/stemming";
import { isIdeographic, tokenize } from "@/domain/language/tokenize";

const MIN_WORD_LENGTH = 3;
/** Frequent in any news report, and absent from the general stop word lists. */
const NEWS_STOP_WORDS = (
  "monday tuesday wednesday thursday friday saturday sunday told according people time week day " +
  "news lundi mardi mercredi jeudi vendredi samedi dimanche déclaré disse afirmou dijo sagte " +
  "alisema إلا أنه أنها الرغم ምንም እንኳን ነበር ነው ላይ ውስጥ ግን እንደ ጋር cikin wanda wani wata suka " +
  "kuma domin daga mista àwọn náà láti nínú pẹ̀lú ṣùgbọ́n"
).split(" ");
/** The full stop of a title would make the name after it look like the start of a sentence. */
const TITLE_PATTERN = /\b(Mrs?|Ms|Mme|M|Dr|Prof|Sra?|Sen|Rep|Gov|Gen|Bw)\.(?= )/g;
const HIRAGANA_PATTERN = /[\u3041-\u3096]/;
/** Languages in which a capital letter does not mark a name. */
const CAPITALIZED_NOUN_LANGUAGES = ["de"];

/** A content word or a number. */
export interface Term {
  /** The stem, which is equal for the inflected forms of a word. */
  key: string;
  text: string;
  /** The index of the term's token; adjacent terms have consecutive values. */
  tokenIndex: number;
  kind: "word" | "name" | "number";
}

export type ExtractTerms = (text: string) => Term[];

/** Returns an extractor for `language` that stems each distinct word once. */
export function createTermExtractor(language: string | null): ExtractTerms {
  const languageCode = language ?? "en";
  const stopWordLists: Partial<Record<string, string[]>> = stopWordsByLanguage;
  const stopWords = new Set([...(stopWordLists[languageCode] ?? []), ...NEWS_STOP_WORDS]);
  const hasCapitalizedNames = !CAPITALIZED_NOUN_LANGUAGES.includes(languageCode);
  const stems = new Map<string, string>();

  function getStem(word: string): string {
    const stem = stems.get(word) ?? stemWord(word, languageCode);
    stems.set(word, stem);
    return stem;
  }

  return (source) =>
    tokenize(source.replace(TITLE_PATTERN, "$1")).flatMap(
      ({ text, isSentenceStart }, tokenIndex, tokens): Term[] => {
        if (/^\d/.test(text)) return [{ key: text, text, tokenIndex, kind: "number" }];
        const word = text.toLowerCase();
        // Arabic attaches the conjunction "and" to the next word.
        if (stopWords.has(word) || stopWords.has(word.replace(/^و/, ""))) return [];
        if (isIdeographic(text)) {
          // Chinese and Japanese have no word separators, and most of their words are two characters.
          const next = tokens[tokenIndex + 1]?.text ?? "";
          const pair = text + next;
          const isContentPair =
            isIdeographic(next) &&
            !HIRAGANA_PATTERN.test(pair) &&
            !stopWords.has(next) &&
            !stopWords.has(pair);
          return isContentPair ? [{ key: pair, text: pair, tokenIndex, kind: "word" }] : [];
        }
        if (word.length < MIN_WORD_LENGTH) return [];
        const isName = hasCapitalizedNames && word !== text && !isSentenceStart;
        return [{ key: getStem(word), text, tokenIndex, kind: isName ? "name" : "word" }];
      },
    );
}

export function countTerms(terms: Term[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { key } of terms) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

export function collectKeys(terms: Term[]): Set<string> {
  return new Set(terms.map((term) => term.key));
}

/** Returns the fraction of `keys` that `knownKeys` contains. */
export function measureCoverage(keys: Set<string>, knownKeys: Pick<Set<string>, "has">): number {
  return keys.size === 0 ? 0 : [...keys].filter((key) => knownKeys.has(key)).length / keys.size;
}
