import { SUBSCRIBER_LOGIN } from "../dev/newsrooms/subscriberLogin";
import { createArticle } from "./support/articles";
import { getSampleUrl } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("the sample paywall shows the full article after login", async ({ page }) => {
  const lastParagraph = page.getByText("eleven great-grandchildren");
  await page.goto(getSampleUrl("atlas-review", "/articles/the-last-two-speakers"));
  await expect(lastParagraph).toBeHidden();

  await page.getByRole("link", { name: "Log in" }).click();
  await page.getByLabel("Email").fill(SUBSCRIBER_LOGIN.email);
  await page.getByLabel("Password").fill(SUBSCRIBER_LOGIN.password);
  await page.getByRole("button", { name: "Log in" }).click();

  await expect(lastParagraph).toBeVisible();
});

test("a scripted site serves its articles and records the request", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);

  await page.goto(site.getArticleUrl(article));

  await expect(page.getByRole("heading", { name: article.title })).toBeVisible();
  expect((await site.getRequests())[0].path).toBe(`/articles/${article.slug}`);
});

test("a second device has the same locale and separate cookies", async ({
  page,
  createDevice,
  createSite,
}) => {
  const site = await createSite();
  await site.setRoute("/login", { headers: { "set-cookie": "session=1" }, body: "Logged in" });
  await page.goto(`${site.url}/login`);

  const device = await createDevice();
  await device.goto(site.url);

  expect(await device.evaluate(() => [navigator.language, document.cookie])).toEqual(["en-GB", ""]);
});

test("an uncaught page error is recorded as a violation", async ({
  page,
  createSite,
  violations,
}) => {
  const site = await createSite();
  await site.setRoute("/", { body: "<script>throw new Error('scripted failure')</script>" });

  await page.goto(site.url);

  await expect.poll(() => violations.splice(0).join()).toContain("scripted failure");
});
