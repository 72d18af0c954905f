// The article's DOM component imports this module, so it must not import react-native.
// Every face listed here ships twice in a phone build: once for each side.
import { MONO_TYPEFACES } from "./mono";
import { SANS_TYPEFACES } from "./sans";
import { SERIF_TYPEFACES } from "./serif";
import { SLAB_TYPEFACES } from "./slab";
import type { FontWeight, Typeface } from "./types";

const [DEFAULT_TYPEFACE, ...otherSerifTypefaces] = SERIF_TYPEFACES;
const LEGIBILITY_TYPEFACE_IDS = ["atkinsonHyperlegible", "openDyslexic"];
const FONT_WEIGHTS: FontWeight[] = [400, 500, 600, 700, 800];

export function isLegibilityTypeface({ id }: Typeface): boolean {
  return LEGIBILITY_TYPEFACE_IDS.includes(id);
}

/** In picker order: the default and the legibility typefaces come first. */
export const TYPEFACES: Typeface[] = [
  DEFAULT_TYPEFACE,
  ...SANS_TYPEFACES.filter(isLegibilityTypeface),
  ...otherSerifTypefaces,
  ...SLAB_TYPEFACES,
  ...SANS_TYPEFACES.filter((typeface) => !isLegibilityTypeface(typeface)),
  ...MONO_TYPEFACES,
];

/** Returns the default typeface for an unknown `id`, such as one synced from a newer release. */
export function getTypeface(id: string): Typeface {
  return TYPEFACES.find((typeface) => typeface.id === id) ?? DEFAULT_TYPEFACE;
}

/**
 * Returns the registered family of the lightest face that is at least `weight`, or of the next
 * heavier face with `strongContrast`. Each face is its own family, so set no `fontWeight` with it.
 */
export function getFontFamily(typeface: Typeface, weight: FontWeight, strongContrast = false) {
  const bundledWeights = FONT_WEIGHTS.filter((candidate) => candidate in typeface.weights);
  const candidates = bundledWeights.filter((candidate) => candidate >= weight);
  return `${typeface.id}-${candidates[strongContrast ? 1 : 0] ?? bundledWeights.at(-1)}`;
}

export function getItalicFontFamily(typeface: Typeface): string | undefined {
  return "italic" in typeface ? `${typeface.id}-italic` : undefined;
}

/** Maps registered family names to assets, in the form that expo-font loads. */
export function getFontSources(typeface: Typeface): Record<string, number> {
  const faces = { ...typeface.weights, ...(typeface.italic && { italic: typeface.italic }) };
  return Object.fromEntries(
    Object.entries(faces).map(([face, asset]) => [`${typeface.id}-${face}`, asset]),
  );
}
