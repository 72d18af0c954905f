import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { followSite } from "./support/sources";

test("search finds full text and sources as the reader types, and keeps its query", async ({
  page,
  createSite,
}) => {
  const site = await createSite("Écluse Herald");
  const article = createArticle({
    body: `${createBody(3)}\n\nThe keeper opened the écluse at dawn.\n\n${createBody(2)}`,
  });
  const otherArticle = createArticle();
  const field = page.getByRole("searchbox");
  await site.publishArticles([article, otherArticle]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();

  await page.keyboard.press("/");
  await expect(field).toBeFocused();
  await page.keyboard.type('"ECLU');

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Today", "Sources"]);
  await expect(page.getByRole("article")).toHaveText([
    /opened the écluse at dawn/,
    /^Écluse Herald/,
  ]);

  await expect(page).toHaveURL(/query=%22ECLU$/);
  await page.reload();
  await page.getByRole("button", { name: article.title }).click();
  await expect(page.getByRole("heading", { level: 1, name: article.title })).toBeVisible();

  await page.goBack();
  await expect(field).toHaveValue('"ECLU');
  await field.fill("eclu OR zzyzx");
  await expect(page.getByText("Nothing found")).toBeVisible();
});
