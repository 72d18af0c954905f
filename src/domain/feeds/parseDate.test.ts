import fc from "fast-check";

import { parseDate } from "./parseDate";

test.each([
  ["Tue, 10 Mar 2026 09:00:00 WAT", "2026-03-10T08:00Z"],
  ["Tue, Mar 10 2026 08:15:00 PM", "2026-03-10T20:15Z"],
  ["March 10th, 2026 at 12:05 a.m. EST", "2026-03-10T05:05Z"],
  ["10 Mar 26 08:00 -0330", "2026-03-10T11:30Z"],
  ["Tue Mar 10 08:00:00 UTC 2026", "2026-03-10T08:00Z"],
  ["Tue Mar 10 2026 08:00:00 GMT+0300 (East Africa Time)", "2026-03-10T05:00Z"],
  ["mar, 10 nov 2026 08:00:00 +0100", "2026-11-10T07:00Z"],
  ["1er août 2026 à 14h30", "2026-08-01T14:30Z"],
  ["Ter, 10 Fev 2026 08:00:00 -03", "2026-02-10T11:00Z"],
  ["2026-03-10T08:00:00.25+05:30", "2026-03-10T02:30:00.250Z"],
  ["2026-03-10 08:00:00", "2026-03-10T08:00Z"],
  ["2026/3/9", "2026-03-09T00:00Z"],
  ["20260310T080000Z", "2026-03-10T08:00Z"],
  ["10.03.2026 08:00", "2026-03-10T08:00Z"],
  ["25/03/2026", "2026-03-25T00:00Z"],
  ["Tue, 03/10/2026 - 08:00", "2026-03-10T08:00Z"],
  ["1773129600", "2026-03-10T08:00Z"],
])("parses %s", (text, expected) => expect(parseDate(text)).toBe(Date.parse(expected)));

test.each(["", "yesterday", "31 Feb 2026", "03/04/2026", "2026-03-10T25:00Z", "0001-01-01T00:00Z"])(
  "returns null for %j",
  (text) => expect(parseDate(text)).toBeNull(),
);

test("reads back any ISO 8601 and RFC 822 date", () => {
  fc.assert(
    fc.property(fc.integer({ min: 4e7, max: 4e9 }), (seconds) => {
      const date = new Date(seconds * 1000);
      expect(parseDate(date.toISOString())).toBe(date.getTime());
      expect(parseDate(date.toUTCString())).toBe(date.getTime());
    }),
    { seed: 2 },
  );
});

test("returns null or an integer for any text", () => {
  const parts = fc.constantFrom("2026", "10", "3", ":", "-", "/", " ", "mar", "pm", "+", "T", ".");
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 20, size: "max" }), (chosen) => {
      expect(Number.isInteger(parseDate(chosen.join("")) ?? 0)).toBe(true);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
