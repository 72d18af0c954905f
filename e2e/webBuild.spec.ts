import { IS_EXTERNAL_STACK } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.skip(IS_EXTERNAL_STACK, "Only the exported build has a manifest and a service worker.");
test.use({ serviceWorkers: "allow" });

test("the web build has a valid manifest with icons", async ({ page, request }) => {
  await page.goto("/");
  const session = await page.context().newCDPSession(page);

  const { errors, data } = await session.send("Page.getAppManifest");

  expect(errors).toEqual([]);
  const icon = await request.get(JSON.parse(data).icons.at(-1).src);
  expect(icon.headers()["content-type"]).toBe("image/png");
});

test("the web build starts offline after one visit", async ({ page, context }) => {
  const firstButton = page.getByRole("button").first();
  await page.goto("/");
  await expect(firstButton).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  const response = await page.reload();

  expect(response.fromServiceWorker()).toBe(true);
  await expect(firstButton).toBeVisible();
});
