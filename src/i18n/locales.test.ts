import { LANGUAGES } from "@/domain/settings";

import ar from "./locales/ar.json";
import en from "./locales/en.json";
import fr from "./locales/fr.json";
import pt from "./locales/pt.json";
import sw from "./locales/sw.json";

type Translation = { [key: string]: string | Translation };

const TRANSLATIONS = { en, fr, pt, sw, ar };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms may spell out the count, as in "one day" or the Arabic dual. */
const SMALL_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenTranslation(translation: Translation, prefix = ""): [string, string][] {
  return Object.entries(translation).flatMap(([key, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTranslation(value, `${prefix}${key}.`),
  );
}

function getVariables(key: string, text: string) {
  const variables = new Set(text.match(/\{+[^{}]*\}+/g));
  if (SMALL_COUNT_SUFFIX.test(key)) variables.delete("{{count}}");
  return [...variables].sort();
}

function getPluralCategories(language: string) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  // The "pt" rules put 0 in "one", but "0 notícia" is wrong outside Brazil.
  return language === "pt" ? [...pluralCategories, "zero"] : pluralCategories;
}

const englishTexts = new Map(flattenTranslation(en));

describe.each(LANGUAGES)("the %s locale", (language) => {
  const entries = flattenTranslation(TRANSLATIONS[language]);

  test("has exactly the English keys, in every plural form of the language", () => {
    const categories = getPluralCategories(language);
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test("has no empty string", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("interpolates the same variables as English", () => {
    const getEnglishText = (key: string) =>
      englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";

    expect(entries.map(([key, text]) => [key, getVariables(key, text)])).toEqual(
      entries.map(([key]) => [key, getVariables(key, getEnglishText(key))]),
    );
  });

  test("uses only Latin digits", () => {
    expect(entries.filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});

test("French has no breaking space inside guillemets or before double punctuation", () => {
  expect(flattenTranslation(fr).filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});
