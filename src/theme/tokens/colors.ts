export type ColorScheme = "light" | "dark";

export interface Background {
  scheme: ColorScheme;
  surface: string;
  ink: string;
  secondaryInk: string;
  rule: string;
  fill: string;
}

function defineBackground(
  scheme: ColorScheme,
  [surface, ink, secondaryInk, rule, fill]: [string, string, string, string, string],
): Background {
  return { scheme, surface, ink, secondaryInk, rule, fill };
}

/** In picker order: the free backgrounds come first. */
export const BACKGROUNDS = {
  newsprint: defineBackground("light", ["#FAF8F3", "#1C1F21", "#595D61", "#DFDBD1", "#EFECE4"]),
  blackOnWhite: defineBackground("light", ["#FFFFFF", "#000000", "#000000", "#000000", "#F0F0F0"]),
  charcoal: defineBackground("dark", ["#1B1D1E", "#ECEAE5", "#A9ACAE", "#36393B", "#292C2E"]),
  whiteOnBlack: defineBackground("dark", ["#000000", "#FFFFFF", "#FFFFFF", "#FFFFFF", "#1A1A1A"]),
  ivory: defineBackground("light", ["#FFFCEF", "#24221B", "#5E5A4D", "#E6E0C9", "#F5F0DC"]),
  sepia: defineBackground("light", ["#F4EAD5", "#33291A", "#62543D", "#DBCDAF", "#EADDC2"]),
  salmon: defineBackground("light", ["#FDEEE0", "#2B2320", "#635650", "#E6D0BC", "#F5E1CE"]),
  mist: defineBackground("light", ["#EEF2F5", "#1A2229", "#505B64", "#D0D8DE", "#E1E7EC"]),
  sage: defineBackground("light", ["#ECF1E7", "#1D261C", "#515D4F", "#CFD8C8", "#DFE7D8"]),
  midnight: defineBackground("dark", ["#111A26", "#E2E9F2", "#9FADBE", "#2A3749", "#1C2837"]),
  espresso: defineBackground("dark", ["#241D18", "#EFE4D6", "#B7A895", "#41362D", "#322921"]),
  forest: defineBackground("dark", ["#14201B", "#E1ECE5", "#9FB3A8", "#2C3D35", "#1F2E27"]),
};

export const ACCENTS = {
  teal: { light: "#006B66", dark: "#5CCFC6" },
  blue: { light: "#1D5BB8", dark: "#8AB8FF" },
  indigo: { light: "#4F46B8", dark: "#B3ADFF" },
  plum: { light: "#8A3485", dark: "#E8A2E2" },
  crimson: { light: "#AE2236", dark: "#FF9AA5" },
  rust: { light: "#9C4112", dark: "#FFAB7D" },
  ochre: { light: "#755700", dark: "#E6C35C" },
  green: { light: "#2A6A2B", dark: "#8FD48E" },
};

export type BackgroundId = keyof typeof BACKGROUNDS;
type AccentId = keyof typeof ACCENTS;

export const BACKGROUND_IDS = Object.keys(BACKGROUNDS) as BackgroundId[];
export const ACCENT_IDS = Object.keys(ACCENTS) as AccentId[];

/** Colours that depend on the scheme alone. */
export const SCHEME_COLORS = {
  light: {
    danger: ACCENTS.crimson.light,
    highlight: "#F8DF9E",
    highlightRule: "#E3A82B",
    pressed: "rgba(0, 0, 0, 0.08)",
    hovered: "rgba(0, 0, 0, 0.04)",
    backdrop: "rgba(20, 18, 14, 0.4)",
  },
  dark: {
    danger: ACCENTS.crimson.dark,
    highlight: "#554616",
    highlightRule: "#E6C35C",
    pressed: "rgba(255, 255, 255, 0.12)",
    hovered: "rgba(255, 255, 255, 0.06)",
    backdrop: "rgba(0, 0, 0, 0.6)",
  },
};

export const PURE_INK = { light: "#000000", dark: "#FFFFFF" };

export const AVATAR_INK = "#FFFFFF";
export const AVATAR_COLORS = [
  "#A3562F",
  "#44784F",
  "#3A6AA8",
  "#2E5F6B",
  "#5B4C96",
  "#94406F",
  "#7C6420",
  "#A53D43",
  "#1F746F",
  "#59636E",
];
