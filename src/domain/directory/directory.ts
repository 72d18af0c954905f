import directoryData from "@assets/directory.json";

import { foldText } from "@/domain/text/foldText";
import { getDisplayHost } from "@/domain/urls";

import { type Region, suggestRegion } from "./regions";

export const TOPICS = [
  "general",
  "world",
  "business",
  "technology",
  "science",
  "culture",
  "sport",
] as const;

type Topic = (typeof TOPICS)[number];

export interface DirectoryEntry {
  title: string;
  siteUrl: string;
  feedUrl: string;
  /** ISO 3166-1 alpha-2; null for a pan-African outlet. */
  countryCode: string | null;
  /** ISO 639-1. */
  language: string;
  topic: Topic;
  region: Region;
}

export interface DirectoryFilter {
  query?: string;
  region?: Region | null;
  countryCode?: string | null;
  language?: string | null;
  topic?: Topic | null;
}

export const DIRECTORY: readonly DirectoryEntry[] = directoryData.map((entry) => ({
  ...entry,
  topic: entry.topic as Topic,
  region: suggestRegion(entry.countryCode) ?? "africa",
}));

const FILTER_FIELDS = ["region", "countryCode", "language", "topic"] as const;

/**
 * Returns the entries that pass every filter. Each word of `query` must occur in the title, host,
 * topic or country name, ignoring case and accents; titles that begin with the query come first.
 */
export function searchDirectory(
  filter: DirectoryFilter,
  getCountryName: (countryCode: string) => string = () => "",
): DirectoryEntry[] {
  const entries = DIRECTORY.filter((entry) =>
    FILTER_FIELDS.every((field) => !filter[field] || filter[field] === entry[field]),
  );
  const query = foldText(filter.query ?? "");
  if (query === "") return entries;

  const words = query.split(" ");
  const matches = entries.filter(({ title, siteUrl, topic, countryCode }) => {
    const countryName = countryCode === null ? "" : getCountryName(countryCode);
    const text = foldText(`${title} ${getDisplayHost(siteUrl)} ${topic} ${countryName}`);
    return words.every((word) => text.includes(word));
  });
  const isPrefixMatch = (entry: DirectoryEntry) => foldText(entry.title).startsWith(query);
  return [...matches.filter(isPrefixMatch), ...matches.filter((entry) => !isPrefixMatch(entry))];
}
