import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { chooseMenuItem } from "./support/menus";
import { getCard, refreshPaper } from "./support/paper";
import {
  followAddress,
  followSite,
  getAddressField,
  importOpml,
  lookUpAddress,
} from "./support/sources";

async function exportOpml(page: Page): Promise<string> {
  await page.goto("/sources");
  const download = page.waitForEvent("download");
  await chooseMenuItem(page, "Export OPML");
  return readFile(await (await download).path(), "utf8");
}

test("acceptance check 5: the 21st source opens Purchase, and is added after the unlock", async ({
  page,
  createSite,
}) => {
  const [site, extraSite] = await Promise.all([createSite(), createSite("Twenty-First Post")]);
  const outlines = Array.from(
    { length: 20 },
    (_, index) => `<outline text="Edition ${index}" xmlUrl="${site.feedUrl}?edition=${index}"/>`,
  );
  await page.goto("/import");
  await importOpml(page, `<opml><body>${outlines.join("")}</body></opml>`);
  await page.getByRole("button", { name: "Review sources" }).click();
  await expect(page.getByText("20 / 20 sources")).toBeVisible();

  await page.getByRole("button", { name: "Add sources" }).click();
  await lookUpAddress(page, extraSite.feedUrl);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Pay once, keep it" })).toBeVisible();
  await page.getByRole("button", { name: "Unlock for $14.99" }).click();

  await expect(getAddressField(page)).toHaveValue("");
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("21 sources")).toBeVisible();
  await page.getByRole("searchbox", { name: "Search your sources" }).fill("twenty");
  await expect(page.getByRole("button", { name: /^Twenty-First Post Morning/ })).toBeVisible();
});

test("a failing source recovers on Retry, and its new name reaches the pills", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();
  await site.setRoute("/feed", { status: 500 });
  await refreshPaper(page);
  await page.getByRole("button", { name: "1 source needs attention" }).click();
  await expect(page.getByText("The site answered with an error")).toBeVisible();

  await site.publishArticles([]);
  await page.getByRole("button", { name: `Retry ${site.title}` }).click();
  await expect(page.getByRole("heading", { name: "Needs attention" })).toBeHidden();

  await page.getByRole("button", { name: `${site.title} Morning` }).click();
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Village Voice");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Village Voice" })).toBeVisible();
  await page.goto("/");
  await expect(getCard(page, article.title)).toContainText("Village Voice");
});

test("an OPML export imports back unchanged", async ({ page, createSite, createDevice }) => {
  const [site, otherSite] = await Promise.all([createSite("Arts & “Livres”"), createSite()]);
  await page.goto("/add");
  await followAddress(page, site.url);
  await followAddress(page, otherSite.feedUrl);
  const opml = await exportOpml(page);
  expect(opml).toContain(site.feedUrl);
  expect(opml).toContain(otherSite.feedUrl);

  const otherPage = await createDevice();
  await otherPage.goto("/import");
  await importOpml(otherPage, opml);

  expect(await exportOpml(otherPage)).toBe(opml);
});
