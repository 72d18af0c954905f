/** A bare URL ends before trailing punctuation, but keeps a parenthesis that it opened itself. */
const URL_PATTERN =
  /<(https?:\/\/[^\s<>"]+)>|(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'](?:(?<=\([^\s():]{1,100})\))?)/;

/** Splits plain text into URLs and the text between them. Angle brackets around a URL are dropped. */
export function splitAtUrls(text: string): { text: string; isUrl: boolean }[] {
  // Splitting on a pattern with two groups yields text, bracketed URL, bare URL, text, and so on.
  return text
    .split(URL_PATTERN)
    .flatMap((part, index) => (part ? [{ text: part, isUrl: index % 3 !== 0 }] : []));
}
