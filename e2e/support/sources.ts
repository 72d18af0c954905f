import { expect, type Page } from "@playwright/test";

/** Follows the site's feed in the default paper, and ends on the Paper screen. */
export async function followSite(page: Page, site: { feedUrl: string }): Promise<void> {
  await page.goto("/add");
  const field = page.getByRole("searchbox", { name: "Search, or paste an address" });
  await field.fill(site.feedUrl);
  await field.press("Enter");
  await expect(field).toHaveValue("");
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: /switch paper/ })).toBeVisible();
}

/** Fills the empty default paper with the sample newsrooms, and ends on the Paper screen. */
export async function startSamplePaper(page: Page): Promise<void> {
  await page.goto("/add");
  await page.getByRole("button", { name: /^Sample paper/ }).click();
  await expect(page.getByRole("button", { name: /switch paper/ })).toBeVisible();
}
