import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  outputDir: "../../test-results/screenshots",
  timeout: 900_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
});
