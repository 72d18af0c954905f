import { z } from "zod";

export const MIN_TEXT_SIZE = 12;
export const MAX_TEXT_SIZE = 32;

export const LAYOUTS = ["paper", "magazine", "grid", "list"] as const;
export const LANGUAGES = ["en", "fr", "pt", "sw", "ar"] as const;

/** Each setting falls back to its default when the stored value is missing or invalid. */
export const settingsSchema = z.object({
  textSize: z.int().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE).catch(18),
  typeface: z.string().catch("literata"),
  theme: z.enum(["light", "dark", "system"]).catch("system"),
  lightBackground: z.string().catch("newsprint"),
  darkBackground: z.string().catch("charcoal"),
  accent: z.string().catch("teal"),
  strongContrast: z.boolean().catch(false),
  layout: z.enum(LAYOUTS).catch("paper"),
  language: z.enum(["system", ...LANGUAGES]).catch("system"),
  imageDownloads: z.enum(["always", "wifiOnly", "never"]).catch("always"),
  speechRate: z.number().min(0.5).max(2).catch(1),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Layout = Settings["layout"];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
