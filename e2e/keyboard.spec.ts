import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { expectStoryCount, getCardButton, getFinalCardHeading } from "./support/paper";
import { followSite } from "./support/sources";

const articles = Array.from({ length: 7 }, (_, index) => createArticle({ ageMinutes: 10 + index }));

test.use({ viewport: { width: 1360, height: 860 } });

test.beforeEach(async ({ page, createSite }) => {
  const site = await createSite();
  await site.publishArticles(articles);
  await followSite(page, site);
  await expectStoryCount(page, articles.length);
});

test("a whole paper can be read by keyboard alone", async ({ page }) => {
  for (const { title } of articles) {
    await expect(getCardButton(page, title)).toBeAttached();
    await page.keyboard.press("j");
    await expect(getCardButton(page, title)).toBeFocused();
    await page.keyboard.press("Enter");
    await expect(page.getByRole("heading", { level: 1, name: title })).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(getCardButton(page, title)).toHaveAccessibleName(/Read ·/);
  }
  await expect(getFinalCardHeading(page)).toBeAttached();
  await page.keyboard.press("j");
  await expect(getFinalCardHeading(page)).toBeInViewport();
  await expect(page.getByText("7 of 7 read")).toBeVisible();
});

test("k, m and s act on the focused story", async ({ page }) => {
  await expect(getCardButton(page, articles[1].title)).toBeAttached();
  for (const key of ["j", "j", "k", "m", "s"]) await page.keyboard.press(key);
  await expect(getCardButton(page, articles[0].title)).toHaveAccessibleName(/Read ·/);
  await expect(page.getByText("Saved to your library").first()).toBeVisible();
});

test("the slash opens search, where no shortcut fires while typing", async ({ page }) => {
  await page.keyboard.press("/");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await page.keyboard.type("jkms/?");
  await expect(page.getByRole("searchbox")).toHaveValue("jkms/?");
});

test("the question mark lists the shortcuts", async ({ page }) => {
  await page.keyboard.press("?");
  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toBeVisible();
});
