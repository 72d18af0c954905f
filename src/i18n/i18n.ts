// Hermes has no Intl.PluralRules, without which i18next knows only "one" and "other".
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance, type TFunction } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Language, LANGUAGES, type Settings } from "@/domain/settings";

import { applyDirection } from "./direction";
import en from "./locales/en.json";

/** Metro evaluates a module at its first `require`, so unused languages cost no start-up time. */
const TRANSLATION_LOADERS: Record<Language, () => unknown> = {
  en: () => en,
  fr: () => require("./locales/fr.json"),
  pt: () => require("./locales/pt.json"),
  sw: () => require("./locales/sw.json"),
  ar: () => require("./locales/ar.json"),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React escapes rendered text.
  interpolation: { escapeValue: false },
});

function loadTranslation(language: Language): void {
  if (i18n.hasResourceBundle(language, "translation")) return;
  i18n.addResourceBundle(language, "translation", TRANSLATION_LOADERS[language]());
}

/** For code that runs without the interface, such as a widget update. */
export function getTranslator(language: Language): TFunction {
  loadTranslation(language);
  return i18n.getFixedT(language);
}

/** Resolves "system" to the first of the device's ordered languages that the app speaks. */
export function resolveLanguage(setting: Settings["language"]): Language {
  if (setting !== "system") return setting;
  const [language] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((candidate) => candidate === languageCode),
  );
  return language ?? "en";
}

/** On a phone, a change of direction reloads the app, so store `setting` before the call. */
export async function applyLanguage(setting: Settings["language"]): Promise<void> {
  const language = resolveLanguage(setting);
  loadTranslation(language);
  await i18n.changeLanguage(language);
  await applyDirection(language, i18n.dir(language));
}
