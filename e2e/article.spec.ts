import { createArticle, createBody } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCardButton } from "./support/paper";
import {
  expectParagraphAtTop,
  getParagraphs,
  getScrollTop,
  openArticle,
  scrollToParagraph,
} from "./support/reader";

test("acceptance check 11: an article that cannot be extracted opens in the browser", async ({
  page,
  context,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle({ access: "scripted" });
  await openArticle(page, site, article);
  await expect(page.getByRole("article")).toContainText(article.summary);

  const newPage = context.waitForEvent("page");
  await page.getByRole("button", { name: "Open in browser" }).click();

  await expect(await newPage).toHaveURL(site.getArticleUrl(article));
});

test("markup, scripts and javascript: links stay text or are dropped", async ({
  page,
  createSite,
}) => {
  const attack = "window.wasAttacked=true";
  const body = [
    createBody(2),
    `<script>${attack}</script>`,
    `<p>The council said that <a href="javascript:${attack}">this link</a> was to be trusted, and
      wrote &lt;img src=x onerror="${attack}"&gt; in its <b onclick="${attack}">minutes</b>.</p>`,
    `<iframe src="javascript:parent.${attack}"></iframe>`,
    createBody(2),
  ].join("\n\n");
  await openArticle(page, await createSite(), createArticle({ body }));
  const article = page.getByRole("article");

  await article.getByText("this link").click();
  await article.getByText("minutes", { exact: true }).click();

  await expect(article).toContainText(`<img src=x onerror="${attack}">`);
  await expect(article.locator("a, script, iframe, img")).toHaveCount(0);
  expect(await page.evaluate(() => "wasAttacked" in window)).toBe(false);
});

test("each paragraph takes its own direction", async ({ page, createSite }) => {
  const arabic = "أعلنت البلدية أن الشبكة ستصل إلى 25 حديقة في المدينة قبل نهاية هذا العام. ";
  const body = [
    `Wi-Fi ${arabic.repeat(5)}`,
    "The council published the plan as a PDF, and said that it would be ready by the spring.",
    arabic.repeat(12),
  ].join("\n\n");
  await openArticle(page, await createSite(), createArticle({ title: "شبكة في الحدائق", body }));

  await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("direction", "rtl");
  await expect(getParagraphs(page).filter({ hasText: "Wi-Fi" })).toHaveCSS("direction", "rtl");
  await expect(getParagraphs(page).filter({ hasText: "PDF" })).toHaveCSS("direction", "ltr");
  await expect(page.locator(".article-page .body")).toHaveAttribute("lang", "ar");
});

test("no image is drawn above its natural size, in the text or enlarged", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const image = `<img src="${site.url}/images/train.jpg?width=280" width="900" alt="A train">`;
  const body = `${createBody(1)}\n\n<figure>${image}</figure>\n\n${createBody(3)}`;
  await openArticle(page, site, createArticle({ body }));
  const picture = page.getByRole("article").getByRole("img", { name: "A train" });
  await expect(picture).toHaveCSS("width", "280px");

  await picture.click();

  const enlarged = page.getByRole("dialog").getByRole("img", { name: "A train" });
  await expect.poll(async () => (await enlarged.boundingBox())?.width).toBe(280);
});

test("the reading position returns after a restart", async ({ page, createSite }) => {
  await openArticle(page, await createSite(), createArticle({ body: createBody(12) }));

  // The position is saved a moment after scrolling stops, which no element shows.
  await expect(async () => {
    await scrollToParagraph(page, 5);
    await page.waitForTimeout(1_000);
    await page.reload();
    await expect(getParagraphs(page).first()).toBeAttached({ timeout: 60_000 });
    await expectParagraphAtTop(page, 5);
  }).toPass();
});

test("the reading position returns when the article is opened again", async ({
  page,
  createSite,
}) => {
  const article = createArticle({ body: createBody(12) });
  await openArticle(page, await createSite(), article);
  await scrollToParagraph(page, 5);

  await page.goBack();
  await getCardButton(page, article.title).click();

  await expectParagraphAtTop(page, 5);
});

test("closing a sheet does not scroll back to a control that was used before", async ({
  page,
  createSite,
}) => {
  await openArticle(page, await createSite(), createArticle({ body: createBody(12) }));
  await page.getByText("Summary", { exact: true }).click();
  await scrollToParagraph(page, 5);

  await page.keyboard.press("?");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectParagraphAtTop(page, 5);
});

test("the player loads only when it is tapped, in a sandbox", async ({ page, createSite }) => {
  const embedUrl = "https://www.youtube-nocookie.com/embed/abcdefghijk";
  const referrers: (string | undefined)[] = [];
  await page.route(`${embedUrl}?autoplay=1`, (route) => {
    referrers.push(route.request().headers().referer);
    return route.fulfill({ contentType: "text/html", body: "Player" });
  });
  const body = `${createBody(2)}\n\n<iframe src="${embedUrl}"></iframe>\n\n${createBody(2)}`;
  await openArticle(page, await createSite(), createArticle({ body }));
  await expect(page.getByRole("link", { name: "Watch on the site" })).toBeAttached();
  await expect(page.locator("iframe")).toHaveCount(0);

  await page.getByRole("button", { name: "Play video" }).click();

  await expect(page.locator("iframe")).not.toHaveAttribute("sandbox", /top-navigation/);
  await expect(page.locator("iframe")).toHaveAttribute("sandbox", /allow-scripts/);
  await expect.poll(() => referrers).toEqual([`${new URL(page.url()).origin}/`]);
});

test("the keyboard scrolls and leads through the edition to its end", async ({
  page,
  createSite,
}) => {
  const first = createArticle({ ageMinutes: 10 });
  const second = createArticle({ ageMinutes: 20 });
  await openArticle(page, await createSite(), first, second);
  await expect(page.getByRole("button", { name: /^Next story/ })).toBeAttached();

  await page.keyboard.press("Space");
  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(100);
  await page.keyboard.press("j");
  await expect(page.getByRole("heading", { level: 1, name: second.title })).toBeVisible();
  await page.getByRole("button", { name: "Finish the edition" }).click();
  await expect(page.getByRole("heading", { name: "You’re up to date" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("2 of 2 read")).toBeVisible();
});
