import { expect, type Locator, type Page } from "@playwright/test";

import { chooseMenuItem, chooseSwitcherItem } from "./menus";
import { scrollUntilMounted } from "./scrolling";

/** Returns the card of the story whose headline is `title`, with its pills and menu. */
export function getCard(page: Page, title: string): Locator {
  return page.getByRole("article").filter({ hasText: title });
}

/** Returns the part of the card that opens the story. Its name includes "Read" once it is read. */
export function getCardButton(page: Page, title: string): Locator {
  return getCard(page, title).getByRole("button", { name: title });
}

export function getFinalCardHeading(page: Page): Locator {
  return page.getByRole("heading", { name: "You’re up to date" });
}

/** Waits until the Paper screen shows an edition, which may be empty, and is building no other. */
export async function waitForEdition(page: Page): Promise<void> {
  const firstCard = page.getByRole("article").or(getFinalCardHeading(page)).first();
  await expect(firstCard).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole("progressbar", { name: "Preparing your paper" })).toBeHidden();
}

/** Reads an unread edition's size from the dateline, since only some of its cards are mounted. */
export async function expectStoryCount(page: Page, storyCount: number): Promise<void> {
  const pattern = new RegExp(`^${storyCount} stor(y|ies)`);
  await expect(page.getByRole("main").getByText(pattern)).toBeVisible();
}

/** Scrolls to the final card, and returns the text of each card on the way. */
export async function collectCardTexts(page: Page): Promise<string[]> {
  const texts: string[] = [];
  await scrollUntilMounted(getFinalCardHeading(page), async () => {
    texts.push(...(await page.getByRole("article").allTextContents()));
  });
  return [...new Set(texts)];
}

export function refreshPaper(page: Page): Promise<void> {
  return chooseMenuItem(page, "Refresh");
}

/** Fills in and submits the form for a paper named `name` with all sources. */
export async function submitNewPaper(page: Page, name: string): Promise<void> {
  await chooseSwitcherItem(page, "New paper");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Create paper" }).click();
}

export async function openPaper(page: Page, name: string): Promise<void> {
  await chooseSwitcherItem(page, name);
  await expect(page.getByRole("button", { name: `${name}, switch paper` })).toBeVisible();
}
