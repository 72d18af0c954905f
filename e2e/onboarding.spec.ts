import { createArticle } from "./support/articles";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { followAddress, getAddressField, importOpml, lookUpAddress } from "./support/sources";

test("a ready-made paper is three taps away, with its video channel and thread", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Start from a ready-made paper" }).click();
  await page.getByRole("button", { name: /^Sample paper/ }).click();
  await page.getByRole("button", { name: "Start reading" }).click();

  await expect(page.getByRole("button", { name: "Morning, switch paper" })).toBeVisible();
  await expect(page.getByRole("article").first()).toBeVisible();
  await page.goto("/sources");
  await expect(page.getByText("11 / 20 sources")).toBeVisible();
  for (const title of ["Slow Workshop", "Ines Calloway"]) {
    await expect(page.getByRole("button", { name: title })).toContainText(/Just now|min ago/);
  }
});

test.describe("in Senegal", () => {
  test.use({ locale: "en-SN" });

  test("the directory opens at the reader's country, and adds without a request", async ({
    page,
  }) => {
    const fetchUrls: string[] = [];
    await page.route(/\/fetch\b/, (route) => {
      fetchUrls.push(route.request().url());
      return route.abort();
    });
    await page.goto("/");
    await page.getByRole("button", { name: "Add sources" }).click();
    await expect(page.getByRole("tab", { name: "Africa", selected: true })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Senegal" })).toBeInViewport();

    await page.getByRole("button", { name: "Country: All countries" }).click();
    await page.getByRole("menuitemradio", { name: "Kenya" }).click();
    await page.getByRole("checkbox", { name: /^Daily Nation/ }).click();
    await getAddressField(page).fill("daily nation");

    await expect(page.getByRole("checkbox", { name: /^Daily Nation Kenya/ })).toBeChecked();
    expect(fetchUrls).toEqual([]);
  });
});

test("a home page is previewed, followed and read with one request for its feed", async ({
  page,
  createSite,
}) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await page.goto("/");
  await page.getByRole("button", { name: "Add sources" }).click();

  await getAddressField(page).fill(` ${site.url.toUpperCase()} `);
  await page.getByRole("button", { name: /^Look up this address/ }).click();
  const preview = page.getByRole("dialog", { name: site.title });
  await expect(preview).toContainText(article.title);
  await preview.getByRole("button", { name: "Follow" }).click();
  await expect(getAddressField(page)).toHaveValue("");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getCard(page, article.title)).toBeVisible();
  expect((await site.getRequests()).filter(({ path }) => path === "/feed")).toHaveLength(1);
});

test("a page without a feed and a redirected duplicate are explained", async ({
  page,
  createSite,
}) => {
  const [site, oldSite, plainSite] = await Promise.all([createSite(), createSite(), createSite()]);
  await oldSite.setRoute("/feed", { status: 301, headers: { location: site.feedUrl } });
  await plainSite.setRoute("/", { body: "<h1>Welcome</h1>" });
  await plainSite.setRoute("/feed", { status: 404 });
  await page.goto("/add");

  await lookUpAddress(page, plainSite.url);
  await expect(page.getByRole("alert")).toHaveText("No readable feed at this address");

  await followAddress(page, site.feedUrl);
  await lookUpAddress(page, oldSite.feedUrl);
  await expect(page.getByRole("main").getByText(`You already follow ${site.title}`)).toBeVisible();
});

test("an OPML file fills the first paper", async ({ page, createSite }) => {
  const site = await createSite();
  const article = createArticle();
  await site.publishArticles([article]);
  await page.goto("/");
  await page.getByRole("button", { name: "Import OPML" }).click();

  await importOpml(
    page,
    `<opml><body><outline><outline xmlUrl="${site.feedUrl}"/></outline></body></opml>`,
  );
  await page.getByRole("button", { name: "Start reading" }).click();

  await expect(getCard(page, article.title)).toContainText(site.title);
});

test("keys pressed right after a sheet closes reach the screen", async ({ page }) => {
  await page.goto("/add");
  await page.getByRole("button", { name: /^Sample paper/ }).click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.keyboard.press("Escape");
  await lookUpAddress(page, "zzqq xxqq");

  await expect(page.getByRole("alert")).toHaveText("No readable feed at this address");
});
