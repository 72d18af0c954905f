import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

export const FREE_SOURCE_LIMIT = 20;
export const FREE_THEMED_PAPER_LIMIT = 1;
export const FREE_ARCHIVE_DAYS = 7;

const FREE_TYPEFACES = ["literata", "atkinsonHyperlegible", "openDyslexic"];
const FREE_BACKGROUNDS = ["newsprint", "charcoal", "blackOnWhite", "whiteOnBlack"];

export type FreeTierLimit = "sources" | "papers" | "archive" | "typeface" | "background";

export interface Entitlement {
  unlocked: boolean;
  source: "purchase" | "offerCode" | null;
  verifiedAt: number | null;
}

export const FREE_ENTITLEMENT: Entitlement = { unlocked: false, source: null, verifiedAt: null };

export function canAddSource(sourceCount: number, isUnlocked: boolean): boolean {
  return isUnlocked || sourceCount < FREE_SOURCE_LIMIT;
}

export function canAddThemedPaper(themedPaperCount: number, isUnlocked: boolean): boolean {
  return isUnlocked || themedPaperCount < FREE_THEMED_PAPER_LIMIT;
}

/** Compares local calendar days, so the seventh day stays open until midnight. */
export function canOpenArchiveDay(day: Date, now: Date, isUnlocked: boolean): boolean {
  return isUnlocked || differenceInCalendarDays(now, day) <= FREE_ARCHIVE_DAYS;
}

export function canUseTypeface(typeface: string, isUnlocked: boolean): boolean {
  return isUnlocked || FREE_TYPEFACES.includes(typeface);
}

export function canUseBackground(background: string, isUnlocked: boolean): boolean {
  return isUnlocked || FREE_BACKGROUNDS.includes(background);
}

/** Replaces locked choices with the defaults. The stored choices return with the unlock. */
export function getEffectiveSettings(settings: Settings, isUnlocked: boolean): Settings {
  const selectBackground = (key: "lightBackground" | "darkBackground") =>
    canUseBackground(settings[key], isUnlocked) ? settings[key] : DEFAULT_SETTINGS[key];
  return {
    ...settings,
    typeface: canUseTypeface(settings.typeface, isUnlocked)
      ? settings.typeface
      : DEFAULT_SETTINGS.typeface,
    lightBackground: selectBackground("lightBackground"),
    darkBackground: selectBackground("darkBackground"),
  };
}

/** Returns the ids that the free tier pauses: all but the oldest `limit` entries. */
export function findOverLimitIds(
  entries: { id: string; createdAt: number }[],
  limit: number,
  isUnlocked: boolean,
): Set<string> {
  if (isUnlocked) return new Set();
  const oldestFirst = [...entries].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  return new Set(oldestFirst.slice(limit).map((entry) => entry.id));
}
