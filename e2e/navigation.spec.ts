import type { Page } from "@playwright/test";

import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCardButton } from "./support/paper";
import { followSite } from "./support/sources";

/** The name of the control to press, then the URL and the level-1 heading of the screen it opens. */
type Step = [control: string | RegExp, url: RegExp, heading: string | RegExp];

function getTitle(page: Page, name: string | RegExp) {
  return page.getByRole("heading", { level: 1, name });
}

/** Opens each screen from the current one, reloads it, and returns with the browser's Back. */
async function expectRoundTrips(page: Page, startHeading: string | RegExp, steps: Step[]) {
  for (const [name, url, heading] of steps) {
    const control = page.getByRole("button", { name }).or(page.getByRole("tab", { name }));
    await control.first().click();
    await expect(page).toHaveURL(url);
    await page.reload();
    await expect(getTitle(page, heading)).toBeVisible();
    await expect(page).toHaveURL(url);
    await page.goBack();
    await expect(getTitle(page, startHeading)).toBeVisible();
  }
}

test("the screens of Settings survive a reload and Back", async ({ page }) => {
  await page.goto("/settings");
  await expectRoundTrips(page, "Settings", [
    [/^Unlock Endpaper/, /\/unlock$/, "Pay once, keep it"],
    [/^Reading/, /\/settings\/reading$/, "Reading settings"],
    [/^Sources/, /\/sources$/, "Sources"],
    [/^Papers/, /\/papers$/, "Papers"],
    [/^Muted words/, /\/mutes$/, "Muted words"],
    [/^Newsletters/, /\/mail$/, "Newsletters"],
    [/^Devices/, /\/devices$/, "Devices"],
    [/^Backup/, /\/settings\/backup$/, "Backup"],
    [/^Storage/, /\/settings\/storage$/, "Storage"],
    [/^Privacy/, /\/settings\/privacy$/, "Privacy"],
    [/^About/, /\/settings\/about$/, "About"],
  ]);
});

test("the screens of the empty paper survive a reload and Back", async ({ page }) => {
  await page.goto("/");
  await expectRoundTrips(page, "Endpaper", [
    ["Add sources", /\/add/, "Add sources"],
    ["Import OPML", /\/import$/, "Import OPML"],
    ["Library", /\/library/, "Library"],
    ["Search", /\/search/, "Search"],
  ]);
});

test("screens with an id in their URL survive a reload and Back", async ({ page, createSite }) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);
  await expectRoundTrips(page, /Morning/, [
    [article.title, /\/article\/\w+/, article.title],
    ["Archive", /\/archive/, "Archive"],
  ]);

  await page.goto("/archive");
  await expectRoundTrips(page, "Archive", [[/1 story/, /\/edition\/\d+$/, "Morning"]]);
  await page.goto("/sources");
  await expectRoundTrips(page, "Sources", [[site.title, /\/sources\/\w+$/, /Source|Gazette/]]);
  await page.goto("/papers");
  await expectRoundTrips(page, "Papers", [[/^Morning/, /\/papers\/edit\?paperId=/, "Edit paper"]]);
});

test("a shelf and a search query survive a reload", async ({ page }) => {
  await page.goto("/library");
  await page.getByRole("tab", { name: "Highlights" }).click();
  await expect(page).toHaveURL(/\/library\/highlights$/);
  await page.reload();
  await expect(page.getByRole("tab", { name: "Highlights", selected: true })).toBeVisible();

  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("ferry");
  await expect(page).toHaveURL(/query=ferry$/);
  await page.reload();
  await expect(page.getByRole("searchbox")).toHaveValue("ferry");
});

test("Back returns through the shelves that the sidebar opened", async ({ page }) => {
  await page.setViewportSize({ width: 1360, height: 860 });
  await page.goto("/library");
  const sidebar = page.getByRole("navigation");
  await sidebar.getByRole("button", { name: "Highlights" }).click();
  await expect(page).toHaveURL(/\/library\/highlights$/);
  await sidebar.getByRole("button", { name: "Videos" }).click();
  await expect(page).toHaveURL(/kind=video$/);

  for (const name of ["Highlights", "Saved"]) {
    await page.goBack();
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
  }
});

test("the focus moves to a screen that opens, and returns to its opener", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);

  await page.getByRole("button", { name: "Archive" }).press("Enter");
  await expect(getTitle(page, "Archive")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "Archive" })).toBeFocused();

  await getCardButton(page, article.title).press("Enter");
  await expect(getTitle(page, article.title)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(getCardButton(page, article.title)).toBeFocused();
});

test("a selected tab beyond the edge of the screen is scrolled into view", async ({ page }) => {
  await page.goto("/library");
  await page.getByRole("button", { name: "New shelf" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Energy and climate");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("tab", { name: "Energy and climate" })).toBeInViewport({
    ratio: 0.99,
  });
});

test("the Tab key does not reach the controls of a tab that is covered", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Search" }).click();
  await expect(page.getByRole("searchbox")).toBeFocused();

  await page.keyboard.press("Shift+Tab");

  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
});
