import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import {
  getCard,
  getCardButton,
  openPaper,
  refreshPaper,
  submitNewPaper,
  waitForEdition,
} from "./support/paper";
import { followSite } from "./support/sources";

test("a story read in one paper shows as read in another", async ({ page, createSite }) => {
  const site = await createSite();
  const [article, otherArticle] = [createArticle(), createArticle()];
  await site.publishArticles([article, otherArticle]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();
  await submitNewPaper(page, "Work");
  await expect(page.getByRole("button", { name: "Work, switch paper" })).toBeVisible();

  await getCard(page, article.title).getByRole("button", { name: "Story actions" }).click();
  await page.getByRole("menuitem", { name: "Mark as read" }).click();
  await openPaper(page, "Morning");

  await expect(getCardButton(page, article.title)).toHaveAccessibleName(/\bRead\b/);
  await expect(getCardButton(page, otherArticle.title)).not.toHaveAccessibleName(/\bRead\b/);
});

test("a followed story becomes a paper, and a second one needs the unlock", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle({
    title: "Marrow Bridge closes for repairs",
    body: "Engineers closed Marrow Bridge on Monday after finding cracks in two of its piers. Buses that cross Marrow Bridge will be diverted until spring.\n\n".repeat(
      4,
    ),
  });
  const otherArticle = createArticle();
  await site.publishArticles([article, otherArticle]);
  await followSite(page, site);
  await getCardButton(page, article.title).click();

  await page.getByRole("button", { name: "More", exact: true }).click();
  await page.getByRole("menuitem", { name: "Follow this story" }).click();
  await expect(page.getByRole("textbox", { name: "Topic keywords" })).toHaveValue(/Marrow Bridge/);
  await page.getByRole("button", { name: "Create paper" }).click();

  await expect(page.getByRole("button", { name: "Marrow Bridge, switch paper" })).toBeVisible();
  await expect(page.getByText("You’re up to date")).toBeVisible();
  await expect(getCard(page, otherArticle.title)).toBeHidden();

  await submitNewPaper(page, "Weekend");
  await page.getByRole("button", { name: "Unlock for $14.99" }).click();
  await expect(page.getByRole("button", { name: "Weekend, switch paper" })).toBeVisible();
});

test("a muted phrase keeps a story out of the next edition", async ({ page, createSite }) => {
  const site = await createSite();
  await followSite(page, site);
  await page.goto("/papers");
  await page.getByRole("button", { name: /^Muted words/ }).click();
  await page.getByRole("textbox", { name: "Word or phrase" }).fill("cafe wars");
  await page.getByRole("button", { name: "Mute", exact: true }).click();
  await expect(page.getByRole("button", { name: "Unmute cafe wars" })).toBeVisible();

  const mutedArticle = createArticle({ title: "The Café Wars go on" });
  const article = createArticle();
  await site.publishArticles([mutedArticle, article]);
  await page.goto("/");
  await waitForEdition(page);
  await refreshPaper(page);

  await expect(getCard(page, article.title)).toBeVisible();
  await expect(page.getByText("1 story was muted.")).toBeVisible();
  await expect(getCard(page, mutedArticle.title)).toBeHidden();
});
