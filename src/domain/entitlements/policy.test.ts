import { DEFAULT_SETTINGS } from "@/domain/settings";

import {
  canAddSource,
  canAddThemedPaper,
  canOpenArchiveDay,
  findOverLimitIds,
  getEffectiveSettings,
} from "./policy";

test("the free tier allows the 20th source but not the 21st", () => {
  expect([canAddSource(19, false), canAddSource(20, false)]).toEqual([true, false]);
});

test("the free tier allows one themed paper", () => {
  expect([canAddThemedPaper(0, false), canAddThemedPaper(1, false)]).toEqual([true, false]);
});

test("archive day 7 opens until midnight and day 8 is locked", () => {
  const now = new Date(2026, 2, 10, 23, 59);
  expect(canOpenArchiveDay(new Date(2026, 2, 3, 0, 1), now, false)).toBe(true);
  expect(canOpenArchiveDay(new Date(2026, 2, 2, 23, 59), now, false)).toBe(false);
});

test("the unlock lifts all three limits", () => {
  expect(canAddSource(500, true)).toBe(true);
  expect(canAddThemedPaper(9, true)).toBe(true);
  expect(canOpenArchiveDay(new Date(2020, 0, 1), new Date(2026, 0, 1), true)).toBe(true);
});

test("a downgrade pauses the newest entries", () => {
  const entries = [3, 1, 2].map((createdAt) => ({ id: `source-${createdAt}`, createdAt }));
  expect([...findOverLimitIds(entries, 2, false)]).toEqual(["source-3"]);
});

test("a locked typeface and background read as the defaults", () => {
  const settings = { ...DEFAULT_SETTINGS, typeface: "lora", lightBackground: "sepia" };
  expect(getEffectiveSettings(settings, false)).toEqual(DEFAULT_SETTINGS);
});

test("the legibility choices are free", () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    typeface: "openDyslexic",
    darkBackground: "whiteOnBlack",
  };
  expect(getEffectiveSettings(settings, false)).toEqual(settings);
});
