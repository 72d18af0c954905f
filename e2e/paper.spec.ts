import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import {
  collectCardTexts,
  expectStoryCount,
  getCard,
  getCardButton,
  getFinalCardHeading,
  refreshPaper,
} from "./support/paper";
import { scrollUntilMounted } from "./support/scrolling";
import { followSite, startSamplePaper } from "./support/sources";

test("acceptance check 1: a fresh install shows the empty paper and preloads nothing", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Add sources" })).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(0);
  await page.goto("/sources");
  await expect(page.getByRole("heading", { name: "No sources yet" })).toBeVisible();
});

test("acceptance check 2: a wire story under two headlines is one card with two pills", async ({
  page,
  createSite,
}) => {
  const [firstSite, secondSite] = [await createSite(), await createSite()];
  const wireText = createBody();
  const longerVersion = createArticle({ body: `${wireText}\n\n${createBody(1)}` });
  const shorterVersion = createArticle({ body: wireText });
  await firstSite.publishArticles([longerVersion]);
  await secondSite.publishArticles([shorterVersion]);
  await followSite(page, firstSite);
  await followSite(page, secondSite);

  const card = getCard(page, longerVersion.title);
  await expect(card.getByRole("button", { name: firstSite.title, exact: true })).toBeVisible();
  await expect(card.getByRole("button", { name: secondSite.title, exact: true })).toBeVisible();
  await expectStoryCount(page, 1);
  await expect(page.getByRole("article")).toHaveCount(1);
  await card.getByRole("button", { name: secondSite.title, exact: true }).click();
  await expect(page.getByRole("heading", { name: shorterVersion.title })).toBeVisible();
});

test("acceptance check 3: an English and a French version are one card", async ({ page }) => {
  await startSamplePaper(page);
  await page.getByRole("button", { name: "Layout" }).click();
  await page.getByRole("menuitemradio", { name: "List" }).click();
  await expect(page.getByRole("button", { name: "Story actions" })).toHaveCount(0);

  const card = getCard(page, "telescope");
  await scrollUntilMounted(card);
  await expect(card.getByRole("button", { name: "Field Notes", exact: true })).toBeVisible();
  await expect(card.getByRole("button", { name: "Le Littoral FR" })).toBeVisible();
  expect((await collectCardTexts(page)).join()).not.toContain("télescope");
});

test("acceptance check 4: reading every card ends the paper, and a refresh adds nothing", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const articles = [createArticle(), createArticle(), createArticle()];
  await site.publishArticles(articles);
  await followSite(page, site);

  for (const { title } of articles) {
    await getCardButton(page, title).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
  await expect(page.getByText("3 of 3 read")).toBeVisible();
  await scrollUntilMounted(getFinalCardHeading(page));

  await refreshPaper(page);
  await expect(page.getByText("Nothing new since this edition").first()).toBeVisible();
  await expect(page.getByText("3 of 3 read")).toBeVisible();
});

test("a refresh with a new item builds an edition without the read stories", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const [readArticle, newArticle] = [createArticle(), createArticle()];
  await site.publishArticles([readArticle]);
  await followSite(page, site);
  await getCard(page, readArticle.title).getByRole("button", { name: "Story actions" }).click();
  await page.getByRole("menuitem", { name: "Mark as read" }).click();
  await expect(page.getByText("1 of 1 read")).toBeVisible();

  await site.publishArticles([newArticle]);
  await refreshPaper(page);
  await expect(getCard(page, newArticle.title)).toBeVisible();
  await expectStoryCount(page, 1);
  await expect(page.getByRole("article")).toHaveCount(1);
});

test("a second tab takes over the paper on request", async ({ page, context, createSite }) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);

  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await secondTab.getByRole("button", { name: "Use here" }).click();
  await getCardButton(secondTab, article.title).click();
  await expect(secondTab.getByRole("heading", { name: article.title })).toBeVisible();
  await expect(page.getByText("Endpaper is open in another tab")).toBeVisible();
});
