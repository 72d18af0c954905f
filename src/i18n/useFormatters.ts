import { getLocales } from "expo-localization";

import { createFormatters, type Formatters } from "./formatters";
import { i18n } from "./i18n";
import { useLanguage } from "./useLanguage";

const formattersByLanguage = new Map<string, Formatters>();

/** Prefers the device's regional variant of `language`, for its date order and clock. */
function selectLocale(language: string): string {
  const regionCode = getLocales().find((locale) => locale.languageCode === language)?.regionCode;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  // Interpolated counts use Latin digits, so dates and numbers do too.
  return `${locale}-u-ca-gregory-nu-latn`;
}

/** Formatters are shared, since constructing an Intl object is slow on Hermes. */
export function getFormatters(language = i18n.language): Formatters {
  const formatters =
    formattersByLanguage.get(language) ??
    createFormatters(selectLocale(language), i18n.getFixedT(language));
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
