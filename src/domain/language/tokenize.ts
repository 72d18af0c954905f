export interface Token {
  /** A word in its original letter case, or the digits of a number. */
  text: string;
  isSentenceStart: boolean;
}

const MAX_IDEOGRAPH_WORD_LENGTH = 6;
const DIGIT_ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

const ARABIC_MARK_PATTERN = /[\u064b-\u065f\u0670\u0640\u00ad\u200c-\u200f]/g;
const NATIVE_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const NUMBER_SEPARATOR_PATTERN = /(\d)(?:[.,\u066b\u066c](?=\d)| (?=\d{3}(?!\d)))/g;
const DOTTED_ACRONYM_PATTERN = /\b(?:[A-Z]\.){2,}/g;
const IDEOGRAPH_PATTERN = /^[\u3005\u3041-\u3096\u3400-\u9fff]/;
const UNSPACED_SCRIPT_PATTERN = /[\u3005\u3041-\u3096\u3400-\u9fff]+|[\u30a1-\u30fa\u30fc]+/g;
const TOKEN_PATTERN = /[\p{L}\p{M}]+|\d+|[.!?:\n"“«。؟।።]/gu;
const SENTENCE_BOUNDARIES = new Set('.!?:\n"“«。؟।።');

function convertNativeDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = DIGIT_ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint < first + 10);
  return String(codePoint - (zero ?? 0));
}

/** Removes spelling differences that carry no meaning: `1,234` = `1 234`, `U.S.` = `US`. */
function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(ARABIC_MARK_PATTERN, "")
    .replace(NATIVE_DIGIT_PATTERN, convertNativeDigit)
    .replace(NUMBER_SEPARATOR_PATTERN, "$1")
    .replace(DOTTED_ACRONYM_PATTERN, (acronym) => acronym.replaceAll(".", ""))
    .replace(UNSPACED_SCRIPT_PATTERN, " $& ");
}

/** Splits a run of Chinese or Japanese characters by greedy longest match. */
function segmentIdeographs(run: string, isKnownWord: (word: string) => boolean): string[] {
  const words: string[] = [];
  for (let start = 0; start < run.length;) {
    let length = Math.min(MAX_IDEOGRAPH_WORD_LENGTH, run.length - start);
    while (length > 1 && !isKnownWord(run.slice(start, start + length))) length--;
    words.push(run.slice(start, start + length));
    start += length;
  }
  return words;
}

export function isIdeographic(word: string): boolean {
  return word.charCodeAt(0) >= 0x3005 && IDEOGRAPH_PATTERN.test(word);
}

/**
 * Splits `text` into words and numbers. Chinese and Japanese are segmented into the words that
 * `isKnownWord` accepts, and by default into single characters.
 */
export function tokenize(
  text: string,
  isKnownWord: (word: string) => boolean = () => false,
): Token[] {
  const tokens: Token[] = [];
  let isSentenceStart = true;
  for (const match of normalizeText(text).match(TOKEN_PATTERN) ?? []) {
    if (SENTENCE_BOUNDARIES.has(match)) {
      isSentenceStart = true;
      continue;
    }
    if (isIdeographic(match)) {
      for (const word of segmentIdeographs(match, isKnownWord)) {
        tokens.push({ text: word, isSentenceStart: false });
      }
    } else {
      tokens.push({ text: match, isSentenceStart });
    }
    isSentenceStart = false;
  }
  return tokens;
}
