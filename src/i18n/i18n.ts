// Hermes has no Intl.PluralRules, without which i18next knows only "one" and "other".
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { type Language, LANGUAGES, type Settings } from "@/domain/settings";

import { applyDirection } from "./direction";
import en from "./locales/en.json";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React escapes rendered text.
  interpolation: { escapeValue: false },
});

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
  await i18n.changeLanguage(language);
  await applyDirection(language, i18n.dir(language));
}
