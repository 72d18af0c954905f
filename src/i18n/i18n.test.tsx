import * as Localization from "expo-localization";

import { UNSPECIFIED_CONTENT_WARNING } from "@/domain/providers/threads";
import { DAY, HOUR, MINUTE } from "@/domain/time";

import * as direction from "./direction";
import { applyLanguage, getTranslator, i18n, resolveLanguage } from "./i18n";
import { translateContentWarning } from "./translateContentWarning";
import { getFormatters } from "./useFormatters";

jest.spyOn(direction, "applyDirection").mockResolvedValue();

const now = new Date(2027, 0, 10, 12).getTime();

function setDeviceLocales(...languageTags: string[]) {
  const locales = languageTags.map((languageTag) => {
    const [languageCode, regionCode] = languageTag.split("-");
    return { languageCode, regionCode } as Localization.Locale;
  });
  jest.spyOn(Localization, "getLocales").mockReturnValue(locales as [Localization.Locale]);
}

beforeEach(() => setDeviceLocales("en-GB", "fr-SN", "pt-AO", "sw-TZ", "ar-EG"));

test.each([
  [["de-DE", "sw-KE", "fr-FR"], "sw"],
  [["de-DE"], "en"],
])("a device with the locales %j uses %s", (languageTags, expected) => {
  setDeviceLocales(...languageTags);
  expect(resolveLanguage("system")).toBe(expected);
});

test("a language is loaded only when it is applied", async () => {
  i18n.removeResourceBundle("fr", "translation");
  await applyLanguage("en");
  expect(i18n.hasResourceBundle("fr", "translation")).toBe(false);

  await applyLanguage("fr");
  expect(i18n.t("navigation.library")).toBe("Bibliothèque");
});

test.each([
  ["en", [0, 1, 2], ["0 sources", "1 source", "2 sources"]],
  ["fr", [0, 1, 2, 1e6], ["0 source", "1 source", "2 sources", "1000000 sources"]],
  ["pt", [0, 1, 2, 1e6], ["0 fontes", "1 fonte", "2 fontes", "1000000 fontes"]],
  ["sw", [0, 1, 2], ["Vyanzo 0", "Chanzo 1", "Vyanzo 2"]],
  [
    "ar",
    [0, 1, 2, 3, 11, 100],
    ["0 مصدر", "مصدر واحد", "مصدران", "3 مصادر", "11 مصدرًا", "100 مصدر"],
  ],
] as const)("%s selects the plural forms for %j", (language, counts, expected) => {
  const t = getTranslator(language);
  expect(counts.map((count) => t("sources.count", { count }))).toEqual(expected);
});

test.each([
  ["fr", "dimanche 10 janvier"],
  ["pt", "domingo, 10 de janeiro"],
  ["sw", "Jumapili, 10 Januari"],
  ["ar", "الأحد، 10 يناير"],
] as const)("the %s dateline reads %s", async (language, expected) => {
  await applyLanguage(language);
  expect(getFormatters().formatDateline(now, now)).toBe(expected);
});

test.each([
  ["fr", ["À l’instant", "il y a 12 min", "il y a 2 h", "il y a 3 jours"]],
  ["pt", ["Agora mesmo", "há 12 min", "há 2 h", "há 3 dias"]],
  ["sw", ["Sasa hivi", "dak 12 zilizopita", "saa 2 zilizopita", "siku 3 zilizopita"]],
  ["ar", ["الآن", "قبل 12 دقيقة", "قبل ساعتين", "قبل 3 أيام"]],
] as const)("%s has its own relative times", async (language, expected) => {
  await applyLanguage(language);
  const { formatRelativeTime } = getFormatters();
  const agesMs = [0, 12 * MINUTE, 2 * HOUR, 3 * DAY];
  expect(agesMs.map((ageMs) => formatRelativeTime(now - ageMs, now))).toEqual(expected);
});

test("Arabic numbers have Latin digits in a region that defaults to Arabic-Indic ones", async () => {
  await applyLanguage("ar");
  expect(getFormatters().formatNumber(1.25)).toBe("1.25");
});

test.each([
  [UNSPECIFIED_CONTENT_WARNING, "Contenu sensible"],
  ["Election talk", "Election talk"],
])("the content warning %j reads %j in French", (contentWarning, expected) => {
  expect(translateContentWarning(contentWarning, getTranslator("fr"))).toBe(expected);
});
