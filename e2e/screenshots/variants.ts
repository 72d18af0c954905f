import type { Driver } from "./driver";
import type { ViewportName } from "./scene";

interface Variant {
  locale: string;
  viewports: ViewportName[];
  colorSchemes: ("light" | "dark")[];
  /** Runs on the Reading settings screen. */
  configure?: (app: Driver) => Promise<void>;
}

export const VARIANTS: Record<string, Variant> = {
  default: {
    locale: "en-KE",
    viewports: ["small", "phone", "tablet", "desktop"],
    colorSchemes: ["light", "dark"],
  },
  contrast: {
    locale: "en-KE",
    viewports: ["phone", "tablet", "desktop"],
    colorSchemes: ["light"],
    configure: (app) => app.getControl("switch", "reading.strongContrast").click(),
  },
  dyslexic: {
    locale: "en-KE",
    viewports: ["phone"],
    colorSchemes: ["light"],
    configure: ({ page }) => page.getByRole("radio", { name: "OpenDyslexic" }).click(),
  },
  french: { locale: "fr-SN", viewports: ["small", "desktop"], colorSchemes: ["light"] },
  arabic: { locale: "ar-EG", viewports: ["phone", "desktop"], colorSchemes: ["light"] },
};
