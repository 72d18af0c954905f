/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";

import { IS_EXTERNAL_STACK } from "./environment";
import { ScriptedSite } from "./scriptedSite";

interface Fixtures {
  /** Uncaught page errors and requests to non-loopback hosts. The test fails unless it is empty. */
  violations: string[];
  /** Returns a blank page in a new browser context, which has its own storage. */
  createDevice: () => Promise<Page>;
  /** Returns a site with an empty feed on a host that no other test uses. */
  createSite: (title?: string) => Promise<ScriptedSite>;
}

const LOOPBACK_HOSTNAME = /^(127\.0\.0\.1|\[::1\]|(.+\.)?localhost)$/;
const METRO_SOCKET_PATH = /\/(hot|message)(\?|$)/;

/** Returns a time zone in which it is about noon, so that the date never changes during a test. */
function getNoonTimeZone(): string {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const zoneNumber = new Date().getUTCHours() - 12;
  return `Etc/GMT${zoneNumber < 0 ? "" : "+"}${zoneNumber}`;
}

async function monitorContext(context: BrowserContext, violations: string[]): Promise<void> {
  context.on("weberror", (webError) => {
    const error = webError.error();
    violations.push(`Uncaught error: ${error.stack || error.message}`);
  });
  await context.route(
    (url) => url.protocol.startsWith("http") && !LOOPBACK_HOSTNAME.test(url.hostname),
    (route) => {
      violations.push(`Request to a non-loopback host: ${route.request().url()}`);
      return route.abort();
    },
  );
  // An unconnected socket keeps Metro from reloading the page when a file changes.
  if (IS_EXTERNAL_STACK) await context.routeWebSocket(METRO_SOCKET_PATH, () => {});
}

export const test = baseTest.extend<Fixtures>({
  timezoneId: getNoonTimeZone(),

  violations: async ({}, provide) => {
    const violations: string[] = [];
    await provide(violations);
    expect(violations).toEqual([]);
  },

  context: async ({ context, violations }, provide) => {
    await monitorContext(context, violations);
    await provide(context);
  },

  createDevice: async ({ browser, violations }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await monitorContext(context, violations);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createSite: async ({}, provide) => {
    await provide(async (title) => {
      const site = new ScriptedSite(title);
      await site.publishArticles([]);
      return site;
    });
  },
});

export { expect };
