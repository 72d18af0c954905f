import anyAscii from "any-ascii";
import { newStemmer, type Stemmer } from "snowball-stemmers";

const MAX_STEM_LENGTH = 9;
const MIN_STEM_LENGTH = 3;

const SNOWBALL_ALGORITHMS: Record<string, string> = {
  af: "dutch",
  de: "german",
  en: "english",
  es: "spanish",
  fr: "french",
  it: "italian",
  nl: "dutch",
  pt: "portuguese",
  ru: "russian",
};

interface AffixRules {
  /** Removed from every word, in order. */
  regular: RegExp[];
  /** Ambiguous affixes, each tried on its own when the regular stem is not in the lexicon. */
  optional: RegExp[];
}

const AFFIX_RULES: Record<string, AffixRules> = {
  am: {
    regular: [/(?:w?oc+h?(?:u|n|un|m)?|wn|n)$/, /[aeiou]+$/],
    optional: [/^(?:ye|be|le|ke)/, /^(?:ye|be|le|ke|ende|sle)(?:mi|te|m)?/],
  },
  ar: {
    regular: [/^(?:[وف]?[بك]?ال|و?لل)/, /(?:ات|ون|ين|ان|ها|هم)$/, /(?:يه|يا|ه|ي|ا)$/],
    optional: [/^[وفبل]/, /ت$/, /^[وفبل]|ت$/g, /^[وفس]?[يتن]/, /^[وف][بلس]/, /^و?س?[يت]|و$/g],
  },
  ha: { regular: [/(?:[nr](?:sa|ta|su|mu)|[nr])$/, /[aeiou]+$/], optional: [] },
  hi: { regular: [/(?:ियों|ियां|ाओं|ाएं|ों|ें|ने|ना|ता|ती|ते|[ािीेो])$/], optional: [] },
  so: {
    regular: [/(?:[kgthd]|sh|dh)(?:a|ii|u|an|aas|ood[a]|iisa|eeda)$/, /[aeiou]+$/],
    optional: [],
  },
  sw: {
    regular: [
      /^(?:a|wa|i|ya|zi|u|li|ki|vi|tu|ni)(?:li|na|me|ta|ki|ka)(?:[ylzcv]h?[oe]|po|o)?(?=.{4})/,
    ],
    optional: [/^(?:ku|ma|wa|ki|m)/, /ni$/, /(?:iw|ew|w|i|e)a$/],
  },
  zu: {
    regular: [
      /^(?:ng|n|kw|k|w|y|z|l|s|b)?[aeiou](?:ku|ma|ba|zi[nm]?|si|bu|mi|[mn])?/,
      /(?:ini|eni|[aeiou])$/,
    ],
    optional: [],
  },
};

const stemmers = new Map<string, Stemmer>();

function getStemmer(algorithm: string): Stemmer {
  const stemmer = stemmers.get(algorithm) ?? newStemmer(algorithm);
  stemmers.set(algorithm, stemmer);
  return stemmer;
}

/** Transliterates `word` to lowercase ASCII letters and digits. */
export function foldToAscii(word: string): string {
  if (/^[a-z]*$/.test(word)) return word;
  return anyAscii(word)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function normalizeSpelling(word: string, language: string): string {
  switch (language) {
    case "ar":
      return word.replace(/[أإآ]/g, "ا").replace(/ى/g, "ي").replace(/ة/g, "ه");
    case "hi":
      return word.replace(/\u093c/g, "").replace(/\u0901/g, "\u0902");
    case "ja":
    case "zh":
      return word;
    default:
      return foldToAscii(word);
  }
}

function removeAffix(word: string, affix: RegExp): string {
  const stem = word.replace(affix, "");
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

/** Returns the stem of the lowercase `word`. A language without rules is only transliterated. */
export function stemWord(word: string, language: string): string {
  const algorithm = SNOWBALL_ALGORITHMS[language];
  if (algorithm === undefined) {
    const affixes = AFFIX_RULES[language]?.regular ?? [];
    return affixes.reduce(removeAffix, normalizeSpelling(word, language));
  }
  const stemmer = getStemmer(algorithm);
  return language === "en"
    ? stemmer.stem(foldToAscii(word)).slice(0, MAX_STEM_LENGTH)
    : foldToAscii(stemmer.stem(word));
}

/** Returns less certain stems of the lowercase `word`, most likely first. */
export function getAlternativeStems(word: string, language: string): string[] {
  const affixes = AFFIX_RULES[language]?.optional ?? [];
  const spelling = affixes.length > 0 ? normalizeSpelling(word, language) : word;
  return affixes.map((affix) => stemWord(removeAffix(spelling, affix), language));
}
