import type { Page } from "@playwright/test";

import type { Article } from "../dev/newsrooms/types";
import { createArticle, createBody } from "./support/articles";
import { IS_EXTERNAL_STACK, PORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getCard, getCardButton, refreshPaper } from "./support/paper";
import type { ScriptedSite } from "./support/scriptedSite";
import { followSite } from "./support/sources";

const OFFLINE_BANNER = "Offline — showing saved paper";
const LAST_PARAGRAPH = "The last train left the platform at midnight.";

async function expectCardImage(page: Page, article: Article): Promise<void> {
  await expect(getCard(page, article.title).locator("img")).toHaveJSProperty("complete", true);
}

/** Builds an edition, and waits for the card's image and the figure that only the article shows. */
async function prepareEdition(page: Page, site: ScriptedSite): Promise<Article> {
  const figure = `![The depot](${site.url}/images/train-2.jpg)`;
  const article = createArticle({
    image: { scene: "train", variant: 1, caption: "The night train" },
    body: `${createBody(1)}\n\n${figure}\n\n${createBody(3)}\n\n${LAST_PARAGRAPH}`,
  });
  await site.publishArticles([article]);
  const figureRequest = page.waitForEvent("requestfinished", {
    predicate: (request) => `${request.url()}${request.postData()}`.includes("train-2"),
    timeout: 0,
  });
  await followSite(page, site);
  await expectCardImage(page, article);
  await figureRequest;
  return article;
}

async function expectReadableOffline(page: Page, article: Article): Promise<void> {
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expectCardImage(page, article);
  await getCardButton(page, article.title).click();
  await expect(page.getByRole("article")).toContainText(LAST_PARAGRAPH);
  const figure = page.locator('img[alt="The depot"]');
  await expect.poll(() => figure.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test.describe("with the service worker", () => {
  test.skip(IS_EXTERNAL_STACK, "Only the exported build has a service worker.");
  test.use({ serviceWorkers: "allow" });

  test("acceptance check 12: after a restart in airplane mode, the edition is readable", async ({
    page,
    context,
    createSite,
  }) => {
    const article = await prepareEdition(page, await createSite());
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await page.reload();

    await expectReadableOffline(page, article);
  });
});

test("an address added offline is fetched when the connection returns", async ({
  page,
  context,
  createSite,
}) => {
  const otherSite = await createSite();
  const laterArticle = createArticle();
  await otherSite.publishArticles([laterArticle]);
  const article = await prepareEdition(page, await createSite());

  await context.setOffline(true);
  await expectReadableOffline(page, article);
  await page.goBack();
  await page.getByRole("tab", { name: "Library" }).click();
  await page.getByRole("button", { name: "Library actions" }).click();
  await page.getByRole("menuitem", { name: "Add an address" }).click();
  await page.getByRole("textbox", { name: "Address" }).fill(otherSite.getArticleUrl(laterArticle));
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await expect(page.getByRole("article")).toContainText("Not downloaded yet");

  await context.setOffline(false);
  await expect(getCard(page, laterArticle.title)).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
});

test("an unreachable server has its own banner, until it answers again", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  const banner = page.getByText("Can’t reach Endpaper — showing saved paper");
  const isServerUrl = (url: URL) => url.port === String(PORTS.server);
  await site.publishArticles([article]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();

  await page.route(isServerUrl, (route) => route.abort());
  await refreshPaper(page);
  await expect(banner).toBeVisible();
  await expect(getCard(page, article.title)).toBeVisible();

  await page.unroute(isServerUrl);
  await expect(banner).toBeHidden();
});
