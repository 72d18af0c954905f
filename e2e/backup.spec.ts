import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { followSite } from "./support/sources";

async function restoreFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore from a file" }).click();
  await (await fileChooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}

test("a backup restores the paper on a new device, and a truncated copy is refused", async ({
  page,
  createDevice,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);
  await page.goto("/settings/backup");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export a backup" }).click();
  const backup = await readFile(await (await download).path());

  const newPage = await createDevice();
  await newPage.goto("/settings/backup");
  await restoreFile(newPage, backup.subarray(0, -20));
  await expect(newPage.getByText("That backup is damaged")).toBeVisible();
  await restoreFile(newPage, backup);
  await expect(newPage.getByRole("main").getByText("Backup restored.")).toBeVisible();
  await newPage.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getCard(newPage, article.title)).toBeVisible();
});
