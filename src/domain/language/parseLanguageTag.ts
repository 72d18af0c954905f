/** Returns the primary subtag of a language tag such as "en-US", or null when it is malformed. */
export function parseLanguageTag(tag: string | null | undefined): string | null {
  return /^\s*([a-z]{2})(?:[-_]|\s*$)/i.exec(tag ?? "")?.[1]?.toLowerCase() ?? null;
}
