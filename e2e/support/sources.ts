import { expect, type Page } from "@playwright/test";

import { waitForEdition } from "./paper";

export function getAddressField(page: Page) {
  return page.getByRole("searchbox", { name: "Search, or paste an address" });
}

/** Submits `address` on the Add sources screen. */
export async function lookUpAddress(page: Page, address: string): Promise<void> {
  await getAddressField(page).fill(address);
  await getAddressField(page).press("Enter");
}

/** Follows `address` on the Add sources screen, and stays there. */
export async function followAddress(page: Page, address: string): Promise<void> {
  await lookUpAddress(page, address);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await expect(getAddressField(page)).toHaveValue("");
}

/** Follows the site's feed in the default paper, and waits for its edition. */
export async function followSite(page: Page, site: { feedUrl: string }): Promise<void> {
  await page.goto("/add");
  await followAddress(page, site.feedUrl);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: /switch paper/ })).toBeVisible();
  await waitForEdition(page);
}

/** Fills the empty default paper with the sample newsrooms, and waits for its edition. */
export async function startSamplePaper(page: Page): Promise<void> {
  await page.goto("/add");
  await page.getByRole("button", { name: /^Sample paper/ }).click();
  await page.getByRole("button", { name: "Start reading" }).click();
  await expect(page.getByRole("button", { name: /switch paper/ })).toBeVisible();
  await waitForEdition(page);
}

/** Chooses a file with the content `opml` on the Import OPML screen, and waits for the summary. */
export async function importOpml(page: Page, opml: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (
    await fileChooser
  ).setFiles({ name: "feeds.opml", mimeType: "text/xml", buffer: Buffer.from(opml) });
  await expect(page.getByRole("button", { name: "Review sources" })).toBeVisible();
}
