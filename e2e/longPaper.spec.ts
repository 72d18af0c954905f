import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { getFinalCardHeading } from "./support/paper";
import { scrollUntilMounted } from "./support/scrolling";
import { startSamplePaper } from "./support/sources";

const CARD_LINK = "[data-card-link]";

/** Returns a locator that stays with the card while the list mounts and unmounts others. */
async function getStableLocator(card: Locator): Promise<Locator> {
  return card.page().locator(`[id="${await card.getAttribute("id")}"]`);
}

async function scrollToEnd(page: Page): Promise<void> {
  await scrollUntilMounted(getFinalCardHeading(page));
  await getFinalCardHeading(page).scrollIntoViewIfNeeded();
}

// A short window, so that the list unmounts cards on the way down.
test.use({ viewport: { width: 390, height: 600 } });

test.beforeEach(({ page }) => startSamplePaper(page));

test("the paper keeps its position while an article near its end is read", async ({ page }) => {
  await scrollToEnd(page);
  const card = await getStableLocator(page.locator(CARD_LINK).nth(-2));

  await card.click();
  await expect(page.getByRole("button", { name: "Listen" })).toBeVisible();
  await page.goBack();

  await expect(card).toHaveAccessibleName(/Read ·/);
  await expect(card).toBeInViewport({ ratio: 0.5 });
});

test("after scrolling far from the current story, j continues with one in view", async ({
  page,
}) => {
  await expect(page.locator(CARD_LINK).nth(4)).toBeAttached();
  for (let count = 0; count < 5; count++) await page.keyboard.press("j");
  const currentCard = await getStableLocator(page.locator(`${CARD_LINK}:focus`));
  await scrollToEnd(page);
  await expect(currentCard).not.toBeAttached();

  await page.keyboard.press("j");

  await expect(page.getByRole("main").locator(":focus")).toBeInViewport();
});
