import { existsSync, readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

interface TranslationPair {
  foreign: string;
  english: string;
  /** The confidence in the source, relative to a general dictionary. */
  weight: number;
}

export interface LanguageData {
  terms: TranslationPair[];
  sentences: TranslationPair[];
}

const TERM_SOURCE_WEIGHTS = {
  "wiktionary": 1,
  "wordnet-wiktionary": 1,
  "arabic-wordnet": 0.4,
  "wikidata-titles": 1,
  "gatitos": 2,
};
const SENTENCE_SOURCES = ["tico19", "hornmt"];
const CLDR_WEIGHT = 2;

const require = createRequire(__filename);

export function readColumns(path: string): [string, string][] {
  return readFileSync(path, "utf8")
    .split("\n")
    .filter(Boolean)
    .map((line) => line.split("\t") as [string, string]);
}

function readPairs(directory: string, language: string, weight: number): TranslationPair[] {
  const path = join(directory, `${language}.tsv`);
  if (!existsSync(path)) return [];
  return readColumns(path).map(([foreign, english]) => ({ foreign, english, weight }));
}

/** Pairs the strings at equal paths of two JSON trees. A list of keywords becomes one string. */
function pairTrees(foreign: unknown, english: unknown): TranslationPair[] {
  if (Array.isArray(foreign) && Array.isArray(english)) {
    return pairTrees(foreign.join(", "), english.join(", "));
  }
  if (typeof foreign === "string" && typeof english === "string") {
    return [{ foreign, english, weight: CLDR_WEIGHT }];
  }
  if (!(foreign instanceof Object && english instanceof Object)) return [];
  return Object.entries(foreign).flatMap(([key, value]) =>
    pairTrees(value, (english as Record<string, unknown>)[key]),
  );
}

/** Pairs the subtree at `keyPath` of a CLDR file with its English version. `*` is the locale. */
function readCldrPairs(language: string, file: string, keyPath: string): TranslationPair[] {
  const [foreign, english] = [language, "en"].map((locale) =>
    keyPath
      .replace("*", locale)
      .split(".")
      .reduce((tree, key) => tree?.[key], require(file.replace("*", locale))),
  );
  return pairTrees(foreign, english);
}

/** Returns the names of countries, languages, cities, months and weekdays. */
function readCldrNames(language: string): TranslationPair[] {
  const names = "cldr-localenames-full/main/*";
  const dates = "cldr-dates-full/main/*";
  const calendar = "main.*.dates.calendars.gregorian";
  return [
    [`${names}/territories.json`, "main.*.localeDisplayNames.territories"],
    [`${names}/languages.json`, "main.*.localeDisplayNames.languages"],
    [`${dates}/timeZoneNames.json`, "main.*.dates.timeZoneNames.zone"],
    [`${dates}/ca-gregorian.json`, `${calendar}.months.format.wide`],
    [`${dates}/ca-gregorian.json`, `${calendar}.days.format.wide`],
  ].flatMap(([file, keyPath]) => readCldrPairs(language, file!, keyPath!));
}

/** Returns the languages that have a term list in `lexiconDirectory`. */
export function getLexiconLanguages(lexiconDirectory: string): string[] {
  const fileNames = Object.keys(TERM_SOURCE_WEIGHTS).flatMap((source) =>
    readdirSync(join(lexiconDirectory, source)),
  );
  return [...new Set(fileNames.map((name) => name.replace(".tsv", "")))].sort();
}

export function readLanguageData(lexiconDirectory: string, language: string): LanguageData {
  const dictionaryTerms = Object.entries(TERM_SOURCE_WEIGHTS).flatMap(([source, weight]) =>
    readPairs(join(lexiconDirectory, source), language, weight),
  );
  const emojiKeywords = readCldrPairs(
    language,
    "cldr-annotations-full/annotations/*/annotations.json",
    "annotations.annotations",
  );
  const sentences = SENTENCE_SOURCES.flatMap((source) =>
    readPairs(join(lexiconDirectory, source), language, 1),
  );
  return {
    terms: [...dictionaryTerms, ...readCldrNames(language)],
    sentences: [...sentences, ...emojiKeywords],
  };
}
