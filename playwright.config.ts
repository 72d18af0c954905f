import { defineConfig } from "@playwright/test";

import { APP_URL, IS_EXTERNAL_STACK } from "./e2e/support/environment";
import { findChromium } from "./e2e/support/findChromium";

export default defineConfig({
  testDir: "e2e",
  testIgnore: "**/e2e/screenshots/**",
  fullyParallel: true,
  workers: "50%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    // A service worker hides requests from page.route(); tests of offline start-up allow it.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
  webServer: IS_EXTERNAL_STACK
    ? undefined
    : {
        command: "node --import tsx e2e/support/startStack.ts",
        cwd: __dirname,
        url: APP_URL,
        // A web export with an empty Metro cache takes minutes on a small machine.
        timeout: 900_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
      },
});
