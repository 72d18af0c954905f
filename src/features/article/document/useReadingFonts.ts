import { loadAsync } from "expo-font";
import { useEffect } from "react";

import { FALLBACK_FONT_SOURCES } from "@/theme/typefaces/fallbackFonts";
import {
  getFontFamily,
  getFontSources,
  getItalicFontFamily,
  getTypeface,
} from "@/theme/typefaces/typefaces";

import type { Appearance } from "./types";

type FallbackFamily = keyof typeof FALLBACK_FONT_SOURCES;

const EXTENDED_LATIN = /[\u0180-\u036f\u1e00-\u1eff]/;
/** The characters that make each fallback face worth loading. */
const FALLBACK_PATTERNS: Record<FallbackFamily, RegExp> = {
  "fallback-latin-diacritics": EXTENDED_LATIN,
  "fallback-latin-extended": EXTENDED_LATIN,
  "fallback-arabic": /[\u0600-\u06ff]/,
  "fallback-ethiopic": /[\u1200-\u139f]/,
};
const GENERIC_FAMILIES = { serif: "serif", slab: "serif", sans: "sans-serif", mono: "monospace" };

/** Loads the typeface and the fallbacks that `text` needs, and returns their CSS variables. */
export function useReadingFonts({ typefaceId, strongContrast }: Appearance, text: string) {
  const typeface = getTypeface(typefaceId);
  const fallbackStack = Object.entries(FALLBACK_PATTERNS)
    .flatMap(([family, pattern]) => (pattern.test(text) ? [`${family},`] : []))
    .join("");

  useEffect(() => {
    const fallbacks = Object.entries(FALLBACK_FONT_SOURCES).filter(([family]) =>
      fallbackStack.includes(family),
    );
    loadAsync({ ...getFontSources(typeface), ...Object.fromEntries(fallbacks) }).catch(
      (error: unknown) => console.warn(`Failed to load typeface "${typeface.id}".`, error),
    );
  }, [typeface, fallbackStack]);

  const createStack = (family: string) =>
    `${family},${fallbackStack}${GENERIC_FAMILIES[typeface.category]}`;
  const regularFamily = getFontFamily(typeface, 400, strongContrast);
  // The italic face has one weight, so stronger contrast slants the heavier upright face instead.
  const italicFamily = strongContrast ? undefined : getItalicFontFamily(typeface);
  return {
    "--font-regular": createStack(regularFamily),
    "--font-semibold": createStack(getFontFamily(typeface, 600, strongContrast)),
    "--font-bold": createStack(getFontFamily(typeface, 700, strongContrast)),
    "--font-title": createStack(getFontFamily(typeface, 800, strongContrast)),
    "--font-italic": createStack(italicFamily ?? regularFamily),
    "--italic-synthesis": italicFamily ? "none" : "style",
    "--regular-weight": strongContrast ? 600 : 400,
  };
}
