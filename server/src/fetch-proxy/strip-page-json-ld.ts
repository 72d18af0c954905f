const READ_FIELDS = [
  "@graph",
  "@id",
  "@type",
  "author",
  "cssSelector",
  "datePublished",
  "hasPart",
  "headline",
  "isAccessibleForFree",
  "name",
  "publisher",
];

/** Keeps the JSON-LD fields that extraction reads. Returns null for invalid or unrelated data. */
export function stripJsonLd(text: string): string | null {
  if (!/Article|Posting|Person|Organization/.test(text)) return null;
  try {
    // Publishers leave raw line breaks inside strings, which JSON forbids.
    const data: unknown = JSON.parse(text.replace(/[\n\r\t]/g, " "));
    return JSON.stringify(data, READ_FIELDS).replaceAll("<", "\\u003c");
  } catch {
    return null;
  }
}
