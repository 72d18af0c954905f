import { Platform, type TextStyle } from "react-native";

import type { Settings } from "@/domain/settings";

import {
  ACCENT_IDS,
  ACCENTS,
  BACKGROUND_IDS,
  BACKGROUNDS,
  type ColorScheme,
  PURE_INK,
  SCHEME_COLORS,
} from "./tokens/colors";
import { RADIUS, SPACING } from "./tokens/layout";
import {
  type FontRole,
  SYSTEM_FONT_STACK,
  TEXT_TOKENS,
  type TextVariant,
} from "./tokens/typography";
import { CONTROL_TYPEFACE } from "./typefaces/controlTypeface";
import { getFontFamily, getTypeface, isLegibilityTypeface } from "./typefaces/typefaces";
import type { FontWeight } from "./typefaces/types";

export type ThemeSettings = Pick<
  Settings,
  "theme" | "lightBackground" | "darkBackground" | "accent" | "typeface" | "strongContrast"
>;

type Font = { fontFamily: string } & Pick<TextStyle, "fontWeight">;
type TextStyles = Record<TextVariant, Font & { fontSize: number; lineHeight: number }>;

const DEFAULT_BACKGROUND_IDS = { light: "newsprint", dark: "charcoal" } as const;

function selectBackgroundId(settings: ThemeSettings, scheme: ColorScheme) {
  const selectedId = scheme === "light" ? settings.lightBackground : settings.darkBackground;
  return (
    BACKGROUND_IDS.find((id) => id === selectedId && BACKGROUNDS[id].scheme === scheme) ??
    DEFAULT_BACKGROUND_IDS[scheme]
  );
}

export function createTheme(settings: ThemeSettings, systemScheme: ColorScheme) {
  const { strongContrast } = settings;
  const scheme = settings.theme === "system" ? systemScheme : settings.theme;
  const backgroundId = selectBackgroundId(settings, scheme);
  const { surface, fill, ink, secondaryInk, rule } = BACKGROUNDS[backgroundId];
  const accentId = ACCENT_IDS.find((id) => id === settings.accent) ?? "teal";
  const pureInk = PURE_INK[scheme];

  const typeface = getTypeface(settings.typeface);
  const typefaces = {
    reading: typeface,
    control: isLegibilityTypeface(typeface) ? typeface : CONTROL_TYPEFACE,
  };
  const getRoleFontFamily = (role: FontRole, weight: FontWeight) =>
    // The legibility typefaces have no medium face, and their regular is the closer match.
    getFontFamily(typefaces[role], weight === 500 ? 400 : weight, strongContrast);
  const getFont = (role: FontRole, weight: FontWeight): Font => {
    const fontFamily = getRoleFontFamily(role, weight);
    // Each bundled face is its own family, so the weight applies only to the fallback fonts.
    return Platform.OS === "web"
      ? { fontFamily: `${fontFamily}, ${SYSTEM_FONT_STACK}`, fontWeight: weight }
      : { fontFamily };
  };
  const text = Object.fromEntries(
    Object.entries(TEXT_TOKENS).map(([variant, { role, weight, ...metrics }]) => [
      variant,
      { ...getFont(role, weight), ...metrics },
    ]),
  ) as TextStyles;

  return {
    scheme,
    backgroundId,
    strongContrast,
    typeface,
    text,
    getFont,
    getFontFamily: getRoleFontFamily,
    colors: {
      ...SCHEME_COLORS[scheme],
      surface,
      fill,
      ink: strongContrast ? pureInk : ink,
      secondaryInk: strongContrast ? pureInk : secondaryInk,
      /** Stays apart from typed text, also with stronger contrast. */
      placeholder: secondaryInk,
      rule: strongContrast ? pureInk : rule,
      /** Border of filled controls: visible only when rules are drawn in ink. */
      outline: strongContrast || rule === ink ? pureInk : "transparent",
      accent: ACCENTS[accentId][scheme],
      onAccent: surface,
    },
    spacing: SPACING,
    radius: RADIUS,
    shadow: `0 8px 32px rgba(0, 0, 0, ${scheme === "light" ? 0.16 : 0.5})`,
  };
}

export type Theme = ReturnType<typeof createTheme>;
