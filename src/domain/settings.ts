export const MIN_TEXT_SIZE = 12;
export const MAX_TEXT_SIZE = 32;

export const THEMES = ["light", "dark", "system"] as const;
export const LAYOUTS = ["paper", "magazine", "grid", "list"] as const;
export const LANGUAGES = ["en", "fr", "pt", "sw", "ar"] as const;
export const IMAGE_DOWNLOADS = ["always", "wifiOnly", "never"] as const;

export type Layout = (typeof LAYOUTS)[number];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS = {
  textSize: 18,
  typeface: "literata",
  theme: "system" as (typeof THEMES)[number],
  lightBackground: "newsprint",
  darkBackground: "charcoal",
  accent: "teal",
  strongContrast: false,
  layout: "paper" as Layout,
  language: "system" as Language | "system",
  imageDownloads: "always" as (typeof IMAGE_DOWNLOADS)[number],
  speechRate: 1,
};

export type Settings = typeof DEFAULT_SETTINGS;
