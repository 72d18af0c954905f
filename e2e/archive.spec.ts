import type { Page } from "@playwright/test";

import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard, refreshPaper } from "./support/paper";
import { followSite } from "./support/sources";

test.use({ timezoneId: "UTC" });

/** Sets the device's clock to a morning in March 2025, and lets it run from there. */
function setDay(page: Page, dayOfMonth: number): Promise<void> {
  return page.clock.setSystemTime(Date.UTC(2025, 2, dayOfMonth, 9));
}

test("acceptance check 6: on the free tier, day 8 is locked and day 7 opens", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const [older, newer, latest] = [createArticle(), createArticle(), createArticle()];
  const purchaseHeading = page.getByRole("heading", { name: "Pay once, keep it" });
  const edition = page.getByRole("button", { name: /stor(y|ies)/ });
  await setDay(page, 12);
  await site.publishArticles([older]);
  await followSite(page, site);
  await expect(getCard(page, older.title)).toBeVisible();
  for (const [dayOfMonth, article] of [[13, newer] as const, [20, latest] as const]) {
    await site.publishArticles([article]);
    await setDay(page, dayOfMonth);
    await refreshPaper(page);
    await expect(getCard(page, article.title)).toBeVisible();
  }

  await page.goto("/archive");
  await page.getByRole("radio", { name: /13 March, 1 edition$/ }).click();
  await edition.click();
  await expect(getCard(page, newer.title)).toBeVisible();

  await page.goto(`/search?query=${older.slug}`);
  await expect(getCard(page, older.title)).toContainText("Locked");

  await page.goto("/archive");
  await page.getByRole("radio", { name: /12 March, 1 edition, Locked/ }).click();
  await edition.click();
  await expect(purchaseHeading).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(edition).toContainText("Locked");

  await edition.click();
  await page.getByRole("button", { name: /^Unlock for/ }).click();
  await expect(getCard(page, older.title)).toBeVisible();
});
