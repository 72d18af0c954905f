import arabic from "@fontsource-variable/noto-naskh-arabic/files/noto-naskh-arabic-arabic-wght-normal.woff2";
import ethiopic from "@fontsource-variable/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-wght-normal.woff2";
import latinExtended from "@fontsource-variable/noto-serif/files/noto-serif-latin-ext-wght-normal.woff2";
import latinDiacritics from "@fontsource-variable/noto-serif/files/noto-serif-vietnamese-wght-normal.woff2";

/**
 * Faces for the letters that the reading typefaces lack, in CSS font stack order. They are WOFF2
 * files, so only the article's DOM component can load them. The two Latin subsets cover Yoruba.
 */
export const FALLBACK_FONT_SOURCES = {
  "fallback-latin-diacritics": latinDiacritics,
  "fallback-latin-extended": latinExtended,
  "fallback-arabic": arabic,
  "fallback-ethiopic": ethiopic,
};
