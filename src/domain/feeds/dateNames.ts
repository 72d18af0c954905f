/** Month name prefixes in English, French, Portuguese, Spanish, German, Italian and Dutch. */
const MONTH_PATTERNS = [
  /^(?:jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(?:mar|mär|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^(?:ma[yig]|mei)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^(?:o[ckt]t|out)/,
  /^nov/,
  /^(?:d[eé][cz]|dic)/,
];

/** Returns the month number, 1 to 12, of a lower-case name or abbreviation, or 0 for other words. */
export function getMonthNumber(word: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}

const ZONE_NAMES_BY_OFFSET_HOURS: [number, string][] = [
  [-10, "hst"],
  [-9, "akst"],
  [-8, "pst akdt"],
  [-7, "mst pdt"],
  [-6, "cst mdt"],
  [-5, "est cdt cot pet"],
  [-4, "edt ast"],
  [-3.5, "nst"],
  [-3, "adt brt art"],
  [-2.5, "ndt"],
  [-1, "cvt"],
  [0, "z ut utc gmt wet"],
  [1, "wat cet mez met bst west"],
  [2, "cat sast eet cest mesz mest"],
  [3, "eat eest msk trt idt"],
  [4, "gst mut sct"],
  [5, "pkt"],
  [5.5, "ist"],
  [7, "ict wib"],
  [8, "hkt sgt myt pht awst"],
  [9, "jst kst"],
  [9.5, "acst"],
  [10, "aest"],
  [10.5, "acdt"],
  [11, "aedt"],
  [12, "nzst"],
  [13, "nzdt"],
];

/** UTC offsets by lower-case abbreviation. An ambiguous one has its RFC 822 or commonest meaning. */
export const ZONE_OFFSET_MINUTES = new Map(
  ZONE_NAMES_BY_OFFSET_HOURS.flatMap(([hours, names]) =>
    names.split(" ").map((name) => [name, hours * 60] as const),
  ),
);
