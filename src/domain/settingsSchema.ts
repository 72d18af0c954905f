import { z } from "zod";

import {
  DEFAULT_SETTINGS as DEFAULTS,
  IMAGE_DOWNLOADS,
  LANGUAGES,
  LAYOUTS,
  MAX_TEXT_SIZE,
  MIN_TEXT_SIZE,
  THEMES,
  type Settings,
} from "./settings";

/**
 * Each setting falls back to its default when the stored value is missing or invalid. This is a
 * module of its own, so that the first paint, which needs the defaults, does not evaluate zod.
 */
export const settingsSchema = z.object({
  textSize: z.int().min(MIN_TEXT_SIZE).max(MAX_TEXT_SIZE).catch(DEFAULTS.textSize),
  typeface: z.string().catch(DEFAULTS.typeface),
  theme: z.enum(THEMES).catch(DEFAULTS.theme),
  lightBackground: z.string().catch(DEFAULTS.lightBackground),
  darkBackground: z.string().catch(DEFAULTS.darkBackground),
  accent: z.string().catch(DEFAULTS.accent),
  strongContrast: z.boolean().catch(DEFAULTS.strongContrast),
  layout: z.enum(LAYOUTS).catch(DEFAULTS.layout),
  language: z.enum(["system", ...LANGUAGES]).catch(DEFAULTS.language),
  imageDownloads: z.enum(IMAGE_DOWNLOADS).catch(DEFAULTS.imageDownloads),
  speechRate: z.number().min(0.5).max(2).catch(DEFAULTS.speechRate),
}) satisfies z.ZodType<Settings>;
