import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { TFunction } from "i18next";
import round from "lodash/round";

import { DAY, HOUR, MINUTE } from "@/domain/time";

type Time = number | Date;

/** Keeps right-to-left text, such as an Arabic name, from reordering the numbers beside it. */
function isolateDirection(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text;
}

/** Uses only the parts of Intl that Hermes has: DateTimeFormat and NumberFormat. */
export function createFormatters(locale: string, t: TFunction) {
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    // A DateTimeFormat keeps the time zone that the device had when it was constructed.
    const dateFormatsByOffset = new Map<number, Intl.DateTimeFormat>();
    return (time: Time) => {
      const offset = new Date().getTimezoneOffset();
      const dateFormat =
        dateFormatsByOffset.get(offset) ?? new Intl.DateTimeFormat(locale, options);
      dateFormatsByOffset.set(offset, dateFormat);
      return dateFormat.format(time);
    };
  };
  const createDayFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatWithoutYear = createDateFormatter(options);
    const formatWithYear = createDateFormatter({ ...options, year: "numeric" });
    return (time: Time, now = Date.now()) =>
      new Date(time).getFullYear() === new Date(now).getFullYear()
        ? formatWithoutYear(time)
        : formatWithYear(time);
  };
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const formatNumber = (value: number) => numberFormat.format(value);
  const formatShortDate = createDayFormatter({ day: "numeric", month: "long" });

  return {
    /** "Sunday 10 January", with the year when it is not the current one. */
    formatDateline: createDayFormatter({ weekday: "long", day: "numeric", month: "long" }),
    /** "10 January", with the year when it is not the current one. */
    formatShortDate,
    /** "January 2027". */
    formatMonth: createDateFormatter({ month: "long", year: "numeric" }),
    /** "Sun". */
    formatWeekday: createDateFormatter({ weekday: "short" }),
    formatTime: createDateFormatter({ hour: "numeric", minute: "2-digit" }),
    formatNumber,

    /** "Today", "Yesterday" or the short date. */
    formatDay(time: Time, now = Date.now()): string {
      const dayCount = differenceInCalendarDays(now, time);
      if (dayCount === 0) return t("common.time.today");
      return dayCount === 1 ? t("common.time.yesterday") : formatShortDate(time, now);
    },

    /** "12 min ago", "2 h ago", "3 days ago", and the short date after a week. */
    formatRelativeTime(time: Time, now = Date.now()): string {
      const ageMs = now - Number(time);
      const countUnits = (unitMs: number) => ({ count: Math.floor(ageMs / unitMs) });
      if (ageMs < MINUTE) return t("common.time.now");
      if (ageMs < HOUR) return t("common.time.minutesAgo", countUnits(MINUTE));
      if (ageMs < DAY) return t("common.time.hoursAgo", countUnits(HOUR));
      if (ageMs < 7 * DAY) return t("common.time.daysAgo", countUnits(DAY));
      return formatShortDate(time, now);
    },

    formatByteSize(byteCount: number): string {
      const divideBy = (unit: number) => ({ value: formatNumber(round(byteCount / unit, 1)) });
      if (byteCount >= 1e9) return t("common.size.gigabytes", divideBy(1e9));
      if (byteCount >= 1e6) return t("common.size.megabytes", divideBy(1e6));
      return t("common.size.kilobytes", { value: formatNumber(Math.ceil(byteCount / 1e3)) });
    },

    /** "Morning, Work". */
    formatList: (items: string[]) => items.join(t("common.listSeparator")),

    /** "6 min read · 2 h ago". Empty parts are left out. */
    formatMetadata: (parts: (string | null | undefined | false)[]) =>
      parts.flatMap((part) => (part ? [isolateDirection(part)] : [])).join(" · "),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
