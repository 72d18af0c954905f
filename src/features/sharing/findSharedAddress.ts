import { normalizeAddress } from "@/domain/urls";

/** The scan stops here, since a share can carry a whole selected article. */
const MAX_TEXT_LENGTH = 100_000;
const EMBEDDED_URL_PATTERN =
  /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»，。、（）「」\u200b-\u200f\u202a-\u202e]+/gi;
const SENTENCE_PUNCTUATION = ".,;:!?…'’،؟";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[" };

/** Removes the punctuation of the surrounding sentence, but keeps a bracket that the URL opened. */
function trimTrailingPunctuation(candidate: string): string {
  let end = candidate.length;
  for (; end > 0; end--) {
    const character = candidate.charAt(end - 1);
    const openingBracket = OPENING_BRACKETS[character];
    const isPunctuation = openingBracket
      ? !candidate.includes(openingBracket) || candidate.charAt(end - 2) === character
      : SENTENCE_PUNCTUATION.includes(character);
    if (!isPunctuation) break;
  }
  return candidate.slice(0, end);
}

/**
 * Returns the HTTP(S) URL in shared `text`, or null. Of several it returns the last, because
 * applications append the shared page's URL to a title or a quotation that may contain others.
 */
export function findSharedAddress(text: string): string | null {
  const scannedText = text.slice(-MAX_TEXT_LENGTH).trim();
  const candidates = scannedText.match(EMBEDDED_URL_PATTERN)?.reverse() ?? [];
  for (const candidate of candidates) {
    const address = normalizeAddress(trimTrailingPunctuation(candidate));
    if (address !== null) return address;
  }
  return /\s/.test(scannedText) ? null : normalizeAddress(scannedText);
}
