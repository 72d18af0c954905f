import type { Locator, Page } from "@playwright/test";

/** Returns the card of the story whose headline is `title`, with its pills and menu. */
export function getCard(page: Page, title: string): Locator {
  return page.getByRole("article").filter({ hasText: title });
}

/** Returns the part of the card that opens the story. Its name includes "Read" once it is read. */
export function getCardButton(page: Page, title: string): Locator {
  return getCard(page, title).getByRole("button", { name: title });
}

export async function refreshPaper(page: Page): Promise<void> {
  await page.getByRole("button", { name: "More", exact: true }).click();
  await page.getByRole("menuitem", { name: "Refresh" }).click();
}
