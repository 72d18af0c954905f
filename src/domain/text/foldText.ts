/** Latin and Greek accents, Arabic vowel marks and tatweel, kana voicing marks, soft hyphens. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f\u0670\u3099\u309a]|[\u00ad\u0640]/g;
/** Scripts that are written without word separators; each character becomes one token. */
const UNSPACED_CHARACTERS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that Unicode does not decompose, with the letters that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ɓ: "b",
  ɗ: "d",
  ƙ: "k",
  ς: "σ",
  ة: "ه",
  ى: "ي",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Reduces `text` to lowercase, unaccented tokens that are separated by single spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(UNSPACED_CHARACTERS, " $& ")
    .replace(SEPARATORS, " ")
    .trim();
}

/** Returns a predicate that finds any of `phrases` as whole words, ignoring case and accents. */
export function createPhraseMatcher(phrases: string[]): (text: string) => boolean {
  const paddedPhrases = phrases
    .map(foldText)
    .filter(Boolean)
    .map((phrase) => ` ${phrase} `);
  if (paddedPhrases.length === 0) return () => false;
  return (text) => {
    const paddedText = ` ${foldText(text)} `;
    return paddedPhrases.some((phrase) => paddedText.includes(phrase));
  };
}
