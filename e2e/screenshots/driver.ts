import { expect, type Locator, type Page } from "@playwright/test";
import { createInstance } from "i18next";
import { readFileSync } from "node:fs";
import path from "node:path";

const LOCALE_DIRECTORY = path.join(__dirname, "../../src/i18n/locales");

type Role = Parameters<Page["getByRole"]>[0];
type Values = Record<string, string | number>;

/** Operates the app by translation key, so that one scene serves every interface language. */
export class Driver {
  private readonly i18n = createInstance();

  constructor(
    readonly page: Page,
    language: string,
  ) {
    const localePath = path.join(LOCALE_DIRECTORY, `${language}.json`);
    void this.i18n.init({
      lng: language,
      resources: { [language]: { translation: JSON.parse(readFileSync(localePath, "utf8")) } },
      initAsync: false,
      interpolation: { escapeValue: false },
    });
  }

  translate(key: string, values?: Values): string {
    if (!this.i18n.exists(key, values)) throw new Error(`Translation key ${key} does not exist.`);
    return this.i18n.t(key as never, values as never) as unknown as string;
  }

  /** Returns the first control of `role` whose name begins with the translation of `key`. */
  getControl(role: Role, key: string, values?: Values): Locator {
    const text = this.translate(key, values).replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
    return this.page.getByRole(role, { name: new RegExp(`^${text}`) }).first();
  }

  pressButton(key: string, values?: Values): Promise<void> {
    return this.getControl("button", key, values).click();
  }

  async chooseMenuItem(menuKey: string, itemKey: string): Promise<void> {
    const name = this.translate(menuKey);
    await this.page.getByRole("button", { name, exact: true }).first().click();
    await this.page.getByRole("menu").getByText(this.translate(itemKey), { exact: true }).click();
  }

  fillField(key: string, text: string): Promise<void> {
    return this.page.getByLabel(this.translate(key), { exact: true }).last().fill(text);
  }

  waitForText(key: string, values?: Values): Promise<void> {
    const text = this.page.getByText(this.translate(key, values));
    return expect(text.filter({ visible: true }).first()).toBeVisible();
  }

  /** Shows `screenPath` as the browser's Back button would: all screens remount, without a page load. */
  async showPath(screenPath: string): Promise<void> {
    const previousScreen = await this.page.getByRole("main").elementHandle();
    await this.page.evaluate((href) => {
      const url = new URL(href, location.origin);
      // React Navigation reuses the mounted screens of a URL that it has seen.
      url.searchParams.set("visit", crypto.randomUUID());
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, screenPath);
    await this.page.waitForFunction((element) => !element?.isConnected, previousScreen);
  }

  /** Scrolls the visible screen's list, which grows while rows are rendered, to `target` at its end. */
  async scrollToEnd(target: Locator): Promise<void> {
    await expect(async () => {
      await this.page.getByRole("main").evaluate((main) => {
        for (const element of main.querySelectorAll("div")) {
          if (getComputedStyle(element).overflowY === "auto") element.scrollBy(0, 1e6);
        }
      });
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
  }

  /** Waits until the images in the viewport have replaced their placeholders. */
  async waitForImages(): Promise<void> {
    await this.page.waitForFunction(() => {
      const selector = "article div[aria-hidden]:empty, .image-placeholder, img";
      return [...document.querySelectorAll(selector)].every((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        const isLoaded = element instanceof HTMLImageElement && element.complete;
        // A covered screen keeps its layout, but its lazy images do not load.
        return !element.checkVisibility() || top >= innerHeight || bottom <= 0 || isLoaded;
      });
    });
  }

  /** Waits until skeletons are gone, the document stops changing and its fonts are loaded. */
  async waitUntilSettled(isLoadingExpected = false): Promise<void> {
    if (!isLoadingExpected) {
      await expect(this.getControl("progressbar", "common.loading")).toBeHidden();
    }
    await this.page.evaluate(async () => {
      await new Promise<void>((resolve) => {
        const quietMilliseconds = 150;
        const finish = () => {
          observer.disconnect();
          resolve();
        };
        let timer = setTimeout(finish, quietMilliseconds);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, quietMilliseconds);
        });
        observer.observe(document.body, { childList: true, subtree: true });
      });
      await document.fonts.ready;
    });
  }
}
