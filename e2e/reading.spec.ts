import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import {
  expectParagraphAtTop,
  getParagraphs,
  openArticle,
  scrollToParagraph,
} from "./support/reader";

test("acceptance check 7: OpenDyslexic and white on black apply at once and keep the position", async ({
  page,
  createSite,
}) => {
  await openArticle(page, await createSite(), createArticle({ body: createBody(12) }));
  await scrollToParagraph(page, 5);
  const paragraph = getParagraphs(page).nth(5);
  const element = await paragraph.elementHandle();

  await page.getByRole("button", { name: "Text and display" }).click();
  await page.getByRole("radio", { name: "OpenDyslexic" }).click();
  await page.getByRole("radio", { name: "White on black" }).click();

  await expect(paragraph).toHaveCSS("font-family", /^openDyslexic/);
  await expect(paragraph).toHaveCSS("color", "rgb(255, 255, 255)");
  await expect(page.locator(".article-page")).toHaveCSS("background-color", "rgb(0, 0, 0)");
  await expectParagraphAtTop(page, 5);
  for (const textSize of ["32", "12"]) {
    await page.getByRole("slider", { name: "Text size" }).fill(textSize);
    await expect(paragraph).toHaveCSS("font-size", `${textSize}px`);
    await expectParagraphAtTop(page, 5);
  }
  expect(await element!.evaluate((node) => node.isConnected)).toBe(true);
  await expect(page).toHaveURL(/\/article\//);
});

test("a paid background asks for the unlock, then applies in the same place", async ({
  page,
  createSite,
}) => {
  await openArticle(page, await createSite(), createArticle({ body: createBody(12) }));
  await scrollToParagraph(page, 5);

  await page.getByRole("button", { name: "Text and display" }).click();
  await page.getByRole("radio", { name: "Sepia, needs the unlock" }).click();
  await page.getByRole("button", { name: /^Unlock for/ }).click();

  await expect(page.getByRole("radio", { name: "Sepia", exact: true })).toBeChecked();
  await expect(page.locator(".article-page")).toHaveCSS("background-color", "rgb(244, 234, 213)");
  await expectParagraphAtTop(page, 5);
});

test("a typeface's sample loads only once it is scrolled into view", async ({ page }) => {
  await page.goto("/settings/reading");
  const typefaces = page.getByRole("radiogroup", { name: "Typeface" });
  const sample = typefaces.getByText("DM Mono");
  await expect(typefaces.getByRole("radio")).toHaveCount(30);
  await expect(typefaces.getByText("OpenDyslexic")).toHaveCSS("font-family", /openDyslexic/);
  await expect(sample).not.toHaveCSS("font-family", /dmMono/);

  await sample.scrollIntoViewIfNeeded();

  await expect(sample).toHaveCSS("font-family", /dmMono/);
});
