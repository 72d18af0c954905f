import { defineSyncContract } from "../test/syncContract";
import { createArticle } from "./support/articles";
import { pairDevices } from "./support/devices";
import { PORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getCard, getCardButton, openPaper, submitNewPaper } from "./support/paper";
import { followSite } from "./support/sources";

const READ_LABEL = /\bRead\b/;

test.describe("the server keeps the sync contract", () => {
  defineSyncContract(test, { baseUrl: `http://127.0.0.1:${PORTS.server}`, fetch });
});

test("acceptance check 8: a story read in one paper is read in another and on a second device", async ({
  page,
  createDevice,
  createSite,
}) => {
  const site = await createSite();
  const [article, otherArticle] = [createArticle(), createArticle()];
  await site.publishArticles([article, otherArticle]);
  await followSite(page, site);
  await expect(getCard(page, article.title)).toBeVisible();
  await submitNewPaper(page, "Work");
  await expect(page.getByRole("button", { name: "Work, switch paper" })).toBeVisible();
  await expect(getCard(page, article.title)).toBeVisible();

  const secondPage = await createDevice();
  await pairDevices(page, secondPage);
  await expect(getCardButton(secondPage, article.title)).toBeVisible();
  await expect(getCardButton(secondPage, article.title)).not.toHaveAccessibleName(READ_LABEL);

  await page.getByRole("button", { name: "Back", exact: true }).click();
  const push = page.waitForResponse(
    (response) => response.request().postData()?.includes('"readState"') === true,
  );
  await getCardButton(page, article.title).click();
  await expect(page.getByRole("heading", { name: article.title })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await openPaper(page, "Morning");
  await expect(getCardButton(page, article.title)).toHaveAccessibleName(READ_LABEL);

  await push;
  await secondPage.reload();
  await expect(getCardButton(secondPage, article.title)).toHaveAccessibleName(READ_LABEL);
  await expect(getCardButton(secondPage, otherArticle.title)).not.toHaveAccessibleName(READ_LABEL);
});

test("an unlinked device keeps its paper, says so, and can go on alone", async ({
  page,
  createDevice,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await followSite(page, site);
  const secondPage = await createDevice();
  await pairDevices(page, secondPage);
  await expect(getCard(secondPage, article.title)).toBeVisible();

  const unlinkButton = page.getByRole("button", { name: /^Unlink (?!this device)/ });
  await unlinkButton.click();
  await page.getByRole("button", { name: "Unlink", exact: true }).click();
  await expect(page.getByText(/^Unlink/)).toHaveCount(0);

  await secondPage.reload();
  await expect(getCard(secondPage, article.title)).toBeVisible();
  await secondPage.getByRole("button", { name: "Link again" }).click();
  await secondPage.getByRole("button", { name: "Continue on its own" }).click();
  await expect(secondPage.getByText(/Last sync/)).toBeVisible();
});

test("after the server's data is deleted, sync stays off until it is turned on", async ({
  page,
}) => {
  await page.goto("/devices");
  await page.getByRole("button", { name: "Delete my data on the server" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Sync is off" })).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: "Turn sync on" }).click();
  await expect(page.getByText(/Last sync/)).toBeVisible();
});
