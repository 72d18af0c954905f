import { francAll } from "franc";

import { foldText } from "@/domain/text/foldText";

import { parseLanguageTag } from "./parseLanguageTag";

const SAMPLE_LENGTH = 500;
const MIN_SAMPLE_LENGTH = 24;
/** The declared language is kept when its trigram score is this close to the best score. */
const DECLARED_SCORE_MARGIN = { shortSample: 0.2, longSample: 0.04 };
/** A short, undeclared text is English when that is a close second: English trigrams often lose. */
const ENGLISH_SCORE_MARGIN = 0.06;
const LONG_SAMPLE_LENGTH = 160;

/** ISO 639-3 to ISO 639-1. Restricting the candidates makes detection faster and more accurate. */
// prettier-ignore
const LANGUAGE_CODES: Record<string, string> = {
  afr: "af", amh: "am", arb: "ar", ben: "bn", bul: "bg", cat: "ca", ces: "cs", cmn: "zh",
  dan: "da", deu: "de", ell: "el", eng: "en", fin: "fi", fra: "fr", guj: "gu", hau: "ha",
  heb: "he", hin: "hi", hrv: "hr", hun: "hu", hye: "hy", ibo: "ig", ind: "id", ita: "it",
  jpn: "ja", kan: "kn", kat: "ka", khm: "km", kin: "rw", kor: "ko", lin: "ln", lit: "lt",
  mal: "ml", mar: "mr", mya: "my", nld: "nl", nob: "no", npi: "ne", pan: "pa", pes: "fa",
  plt: "mg", pol: "pl", por: "pt", ron: "ro", rus: "ru", sin: "si", slk: "sk", slv: "sl",
  sna: "sn", som: "so", spa: "es", srp: "sr", swe: "sv", swh: "sw", tam: "ta", tel: "te",
  tgl: "tl", tha: "th", tur: "tr", ukr: "uk", urd: "ur", vie: "vi", wol: "wo",
  yor: "yo", zul: "zu",
};
const CANDIDATES = Object.keys(LANGUAGE_CODES);
const DETECTABLE_CODES = new Set(Object.values(LANGUAGE_CODES));

/** News in Yoruba often omits the tone marks that franc's trigrams depend on. */
const YORUBA_WORD_PATTERN = /\b(?:awon|lati|ninu|nitori|sugbon|lori|yii|eyi|naa|pelu|ti o|wipe)\b/g;
const MIN_YORUBA_WORD_COUNT = 3;

function isYoruba(sample: string): boolean {
  return new Set(foldText(sample).match(YORUBA_WORD_PATTERN)).size >= MIN_YORUBA_WORD_COUNT;
}

/**
 * Returns the ISO 639-1 code of `text`. Feeds often declare a wrong language, so
 * `declaredLanguage` (a BCP 47 tag) decides only when the text is too short or ambiguous.
 */
export function detectLanguage(text: string, declaredLanguage: string | null): string | null {
  const declaredCode = parseLanguageTag(declaredLanguage);
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (isYoruba(sample)) return "yo";
  const scores = francAll(sample, { only: CANDIDATES, minLength: MIN_SAMPLE_LENGTH });
  const bestCode = LANGUAGE_CODES[scores[0]?.[0] ?? ""];
  if (bestCode === undefined) return declaredCode;
  if (declaredCode !== null && !DETECTABLE_CODES.has(declaredCode)) {
    // Such text resembles some unrelated candidate, but not English.
    return bestCode === "en" ? bestCode : declaredCode;
  }

  const isShort = sample.length < LONG_SAMPLE_LENGTH;
  const isWithinMargin = (language: string, margin: number) =>
    scores.some(([code, score]) => LANGUAGE_CODES[code] === language && score >= 1 - margin);
  if (declaredCode === null) {
    return isShort && isWithinMargin("en", ENGLISH_SCORE_MARGIN) ? "en" : bestCode;
  }
  const margin = DECLARED_SCORE_MARGIN[isShort ? "shortSample" : "longSample"];
  return isWithinMargin(declaredCode, margin) ? declaredCode : bestCode;
}
