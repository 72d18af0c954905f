import { MINUTE } from "@/domain/time";

import { getMonthNumber, ZONE_OFFSET_MINUTES } from "./dateNames";

const MAX_DATE_LENGTH = 100;
const TIME_PATTERN =
  /(?:^|[^\d:+])(\d\d?)[:h](\d\d)(?::(\d\d?)(?:[.,](\d+))?)?(?:\s*([ap])\.?m\b\.?)?\s*(?:(?:gmt|utc?|z)?\s*([+-])(\d\d?):?(\d\d)?(?!\d)|\(?([a-z]+))?/;
const YEAR_FIRST_PATTERN =
  /(?:^|\D)(\d{4})(?:[-/.]|[年년] ?)(\d\d?)(?:[-/.]|[月월] ?)(\d\d?)(?!\d)/;
const YEAR_LAST_PATTERN = /(?:^|\D)(\d\d?)([-/.])(\d\d?)\2(\d{4})(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)(?!\d)|$)/;
const WEEKDAY_NAMES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

/**
 * Parses the date formats that feeds and pages use, independently of the device's time zone.
 * A date without a zone is UTC. Returns epoch milliseconds, or null when `text` is invalid or its
 * day and month are ambiguous.
 */
export function parseDate(text: string): number | null {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText.length > MAX_DATE_LENGTH) return null;
  if (/^1\d{9}$/.test(trimmedText)) return Number(trimmedText) * 1000;
  if (/^1\d{12}$/.test(trimmedText)) return Number(trimmedText);

  const dateText = trimmedText.replace(
    COMPACT_PATTERN,
    (_match, year, month, day, hour = "00", minute = "00", second = "00") =>
      `${year}-${month}-${day} ${hour}:${minute}:${second}`,
  );
  const timeMatch = TIME_PATTERN.exec(dateText);
  if (timeMatch === null) return parseDay(dateText);

  // The word after the time is a zone, unless it is the month of a date that follows the time.
  const trailingWord = timeMatch[9] ?? "";
  const dayStart = parseDay(dateText.replace(timeMatch[0], ` ${trailingWord}`));
  const timeOffset = getTimeOffset(timeMatch);
  return dayStart === null || timeOffset === null ? null : dayStart + timeOffset;
}

/** Returns the milliseconds from midnight UTC that a match of `TIME_PATTERN` denotes. */
function getTimeOffset(match: RegExpExecArray): number | null {
  const [, hour, minute, second = 0, fraction = 0, meridiem, sign, zoneHour, zoneMinute = 0] =
    match;
  if (Number(hour) > 24 || Number(minute) > 59 || Number(second) > 60) return null;
  const hours =
    meridiem && Number(hour) <= 12
      ? (Number(hour) % 12) + (meridiem === "p" ? 12 : 0)
      : Number(hour);
  const zoneMinutes = sign
    ? (sign === "-" ? -1 : 1) * (Number(zoneHour) * 60 + Number(zoneMinute))
    : (ZONE_OFFSET_MINUTES.get(match[9] ?? "") ?? 0);
  return (
    (hours * 60 + Number(minute) - zoneMinutes) * MINUTE +
    Math.round(Number(`${second}.${fraction}`) * 1000)
  );
}

function parseDay(text: string): number | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst)
    return getDayStart(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  return yearLast ? parseNumericDay(yearLast, text) : parseNamedDay(text);
}

/** Orders day and month by their ranges, by the dotted day-first convention or by the weekday. */
function parseNumericDay(
  [, first, separator, second, year]: string[],
  text: string,
): number | null {
  const dayFirst = getDayStart(Number(year), Number(second), Number(first));
  const monthFirst = getDayStart(Number(year), Number(first), Number(second));
  if (dayFirst === null || monthFirst === null) return dayFirst ?? monthFirst;
  if (separator === "." || dayFirst === monthFirst) return dayFirst;
  const weekdayIndex = WEEKDAY_NAMES.indexOf(text.slice(0, 3));
  const matches = [dayFirst, monthFirst].filter(
    (day) => new Date(day).getUTCDay() === weekdayIndex,
  );
  return matches.length === 1 ? (matches[0] ?? null) : null;
}

function parseNamedDay(text: string): number | null {
  // The last month name wins, since "mar" is also Tuesday in French, Spanish and Italian.
  const words = text.replace(/\(.*/, "").match(/[a-zà-ü]{3,}/g) ?? [];
  const month = words.reduceRight((found, word) => found || getMonthNumber(word), 0);
  const [first, second] = text.match(/\d+/g) ?? [];
  if (first === undefined || second === undefined) return null;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  const century = year.length !== 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  return getDayStart(century + Number(year), month, Number(day));
}

function getDayStart(year: number, month: number, day: number): number | null {
  // Generators write the years 0001 and 1970 for an unset date.
  if (year <= 1970 || year > 9999 || month < 1 || month > 12 || day < 1) return null;
  const dayStart = Date.UTC(year, month - 1, day);
  return dayStart < Date.UTC(year, month, 1) ? dayStart : null;
}
