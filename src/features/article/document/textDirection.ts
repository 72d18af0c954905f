const RTL_WORDS = /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const WORDS = /[\p{L}\p{M}]+/gu;

/**
 * Returns the direction of most words, or undefined for a text without any. HTML's `dir="auto"`
 * reads only the first letter, which reverses an Arabic sentence that starts with "Wi-Fi".
 */
export function getTextDirection(text: string): "ltr" | "rtl" | undefined {
  const rtlWordCount = text.match(RTL_WORDS)?.length ?? 0;
  if (rtlWordCount === 0) return text.search(WORDS) >= 0 ? "ltr" : undefined;
  return 2 * rtlWordCount >= (text.match(WORDS)?.length ?? 0) ? "rtl" : "ltr";
}
