import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { followSite } from "./support/sources";

const DESTINATIONS = [
  "Reading",
  "Sources",
  "Papers",
  "Muted words",
  "Newsletters",
  "Devices",
  "Backup",
  "Storage",
  "Privacy",
  "About",
];

test("every row of Settings opens its screen", async ({ page }) => {
  await page.goto("/settings");
  for (const name of DESTINATIONS) {
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
    await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible();
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
  await expect(page.getByRole("button", { name: "Site logins" })).toHaveCount(0);
});

test("Arabic turns the layout right to left, also after a restart", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Language/ }).click();
  await page.getByRole("radio", { name: "العربية" }).click();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await page.reload();
  await expect(page.getByRole("button", { name: "العربية" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
});

test("without the story model, the paper is built and Settings says what is missing", async ({
  page,
  context,
  createSite,
}) => {
  await context.route("**/ort/**", (route) => route.abort());
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();

  await page.goto("/settings");
  await expect(page.getByText("The story-matching model couldn’t be loaded")).toBeVisible();
});
