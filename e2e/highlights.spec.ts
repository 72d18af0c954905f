import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { chooseMenuItem } from "./support/menus";
import { openArticle, selectText } from "./support/reader";

const PASSAGE = [
  "The pilots waited on the quay until the tide turned, and *only then* did they go out.",
  "By noon every boat was home, and the harbour master had closed the gates behind them.",
].join("\n\n");

test("acceptance check 9: a highlight is in the Library and in Search after a restart", async ({
  page,
  createSite,
}) => {
  const body = `${createBody(5)}\n\n${PASSAGE}\n\n${createBody(3)}`;
  await openArticle(page, await createSite(), createArticle({ body }));
  await selectText(page, "until the tide turned");
  await page.getByRole("button", { name: "Highlight", exact: true }).click();
  await expect(page.locator("mark")).toHaveText("until the tide turned");

  await page.goto("/library/highlights");
  await page.getByText("until the tide turned").click();
  await expect(page.getByRole("article").locator("mark")).toBeInViewport();

  await page.goto("/search");
  await page.getByRole("searchbox").fill("tide turned");
  await expect(page.getByRole("heading", { name: "Highlights" })).toBeVisible();
  await expect(page.getByText("until the tide turned", { exact: true })).toBeVisible();
});

test("a highlight across paragraphs takes a note, survives a refetch and can be undone", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle({ body: `${PASSAGE}\n\n${createBody(3)}` });
  const marks = page.locator("mark");
  const expectedTexts = ["the tide turned, and only then did they go out.", "By noon"];
  await openArticle(page, site, article);

  await selectText(page, "the tide turned", "By noon");
  await page.keyboard.press("n");
  await page.getByRole("textbox", { name: "Note" }).fill("Ask the pilots");
  await page.getByRole("button", { name: "Save note" }).click();
  await expect(page.getByRole("textbox", { name: "Note" })).toBeHidden();
  await expect(marks).toHaveText(expectedTexts);

  const correction = "This report was corrected on Monday to give the right name of the quay.";
  await site.publishArticles([{ ...article, body: `${correction}\n\n${article.body}` }]);
  await chooseMenuItem(page, "Reload");
  await expect(page.getByRole("article")).toContainText(correction);
  await expect(marks).toHaveText(expectedTexts);

  await marks.last().click();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Ask the pilots");
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(marks).toHaveCount(0);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(marks).toHaveText(expectedTexts);
});
