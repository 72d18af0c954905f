import { getLocales } from "expo-localization";
import type { TFunction } from "i18next";

import {
  type DirectoryEntry,
  type DirectoryFilter,
  searchDirectory,
} from "@/domain/directory/directory";
import { type Region, REGIONS, suggestRegion } from "@/domain/directory/regions";
import { appendToGroup } from "@/domain/grouping/appendToGroup";

/** A section title or an entry. */
export type DirectoryRow = string | DirectoryEntry;

function getDeviceCountryCode(): string | null {
  return getLocales().find((locale) => locale.regionCode)?.regionCode ?? null;
}

export function getSuggestedRegion(): Region {
  return suggestRegion(getDeviceCountryCode()) ?? REGIONS[0];
}

export function getCountryName(countryCode: string | null, t: TFunction): string {
  if (countryCode === null) return t("onboarding.panAfrican");
  return t(`onboarding.countries.${countryCode}`, { defaultValue: countryCode });
}

/** Orders countries: the device's own, then outlets without one, then the rest by name. */
export function getCountryCodes(
  entries: DirectoryEntry[],
  t: TFunction,
  language: string,
): (string | null)[] {
  const deviceCountryCode = getDeviceCountryCode();
  const { compare } = new Intl.Collator(language);
  const getRank = (code: string | null) => (code === null ? 1 : code === deviceCountryCode ? 0 : 2);
  return [...new Set(entries.map((entry) => entry.countryCode))]
    .map((code) => ({ code, rank: getRank(code), name: getCountryName(code, t) }))
    .sort((first, second) => first.rank - second.rank || compare(first.name, second.name))
    .map(({ code }) => code);
}

/** A query searches every region and gives a flat list; otherwise entries are listed by country. */
export function createDirectoryRows(
  query: string,
  filter: DirectoryFilter,
  t: TFunction,
  language: string,
): DirectoryRow[] {
  if (query !== "") return searchDirectory({ query }, (code) => getCountryName(code, t));
  const entries = searchDirectory(filter);
  const entriesByCountry = new Map<string | null, DirectoryEntry[]>();
  for (const entry of entries) appendToGroup(entriesByCountry, entry.countryCode, entry);
  return getCountryCodes(entries, t, language).flatMap((code) => [
    getCountryName(code, t),
    ...(entriesByCountry.get(code) ?? []),
  ]);
}
