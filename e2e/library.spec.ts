import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { openArticle, selectText } from "./support/reader";
import { followSite } from "./support/sources";

async function chooseAction(page: Page, menuName: string, itemName: string): Promise<void> {
  await page.getByRole("button", { name: menuName }).click();
  await page.getByRole("menuitem", { name: itemName, exact: true }).click();
}

async function submitField(page: Page, name: string, value: string): Promise<void> {
  const field = page.getByRole("textbox", { name });
  await field.fill(value);
  await field.press("Enter");
}

test("a saved story moves to a new shelf, and survives the shelf's deletion", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  const card = getCard(page, article.title);
  const getTab = (name: string) => page.getByRole("tab", { name });
  await site.publishArticles([article]);
  await followSite(page, site);
  await chooseAction(page, "Story actions", "Save");
  await getTab("Library").click();

  await page.getByRole("button", { name: "New shelf" }).click();
  await submitField(page, "Name", "Energy");
  await expect(page.getByText("An empty shelf")).toBeVisible();
  await getTab("Saved").click();
  await chooseAction(page, "Move or remove", "Move to Energy");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();

  await getTab("Energy").click();
  await chooseAction(page, "Move or remove", "Remove");
  await expect(page.getByText("An empty shelf")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(card).toBeVisible();
  await chooseAction(page, "Library actions", "Rename shelf");
  await submitField(page, "Name", "Power");
  await expect(getTab("Power")).toBeVisible();
  await page.reload();
  await expect(card).toBeVisible();

  await chooseAction(page, "Library actions", "Delete shelf");
  await expect(getTab("Saved")).toHaveAttribute("aria-selected", "true");
  await card.getByRole("button", { name: article.title }).click();
  await expect(page.getByRole("heading", { level: 1, name: article.title })).toBeVisible();
});

test("an address added to Read Later gets its page's title", async ({ page, createSite }) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await page.goto("/library/readLater");

  await page.getByRole("button", { name: "Add an address" }).click();
  await submitField(page, "Address", "not an address");
  await expect(page.getByText("Enter a web address")).toBeVisible();
  await submitField(page, "Address", ` <${site.getArticleUrl(article)}> `);

  await expect(page.getByRole("tab", { name: "Web pages" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(getCard(page, article.title)).toContainText("min read");
});

test("highlights are exported as Markdown", async ({ page, createSite }) => {
  const article = createArticle({ body: `The pilots waited on the quay.\n\n${createBody()}` });
  await openArticle(page, await createSite(), article);
  await selectText(page, "pilots waited");
  await page.getByRole("button", { name: "Highlight", exact: true }).click();
  await expect(page.locator("mark")).toBeVisible();
  await page.goto("/library/highlights");

  const download = page.waitForEvent("download");
  await chooseAction(page, "Library actions", "Export highlights");

  const markdown = await readFile(await (await download).path(), "utf8");
  expect(markdown).toContain(`## ${article.title}`);
  expect(markdown).toContain("> pilots waited");
});
