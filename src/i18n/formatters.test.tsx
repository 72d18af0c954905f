import { createFormatters } from "./formatters";
import { i18n } from "./i18n";

const formatters = createFormatters("en-GB", i18n.getFixedT("en"));
const now = new Date(2027, 0, 10, 12).getTime();

test("the dateline omits the current year", () => {
  expect(formatters.formatDateline(now, now)).toBe("Sunday 10 January");
});

test.each([
  [-5, "Just now"],
  [12, "12 min ago"],
  [150, "2 h ago"],
  [24 * 60, "1 day ago"],
  [11 * 24 * 60, "30 December 2026"],
])("a time %i minutes old reads %s", (minuteCount, expected) => {
  expect(formatters.formatRelativeTime(now - minuteCount * 60_000, now)).toBe(expected);
});

test.each([
  [0, "0 kB"],
  [1, "1 kB"],
  [12_340_000, "12.3 MB"],
  [2e9, "2 GB"],
])("%i bytes read %s", (byteCount, expected) => {
  expect(formatters.formatByteSize(byteCount)).toBe(expected);
});

test("dates follow a change of the device's time zone", () => {
  const { DateTimeFormat } = Intl;
  const { formatShortDate } = createFormatters("en-GB", i18n.getFixedT("en"));
  const time = Date.UTC(2027, 0, 10, 22);
  function formatInTimeZone(timeZone: string, offset: number) {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offset);
    jest
      .spyOn(Intl, "DateTimeFormat")
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone }),
      );
    const text = formatShortDate(time, time);
    jest.restoreAllMocks();
    return text;
  }

  expect(formatInTimeZone("Europe/London", 0)).toBe("10 January");
  expect(formatInTimeZone("Africa/Nairobi", -180)).toBe("11 January");
});
