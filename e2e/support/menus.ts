import type { Page } from "@playwright/test";

/** Chooses the item `name` from the header's More menu. */
export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "More", exact: true }).click();
  await page.getByRole("menuitem", { name }).click();
}

export async function chooseSwitcherItem(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: /switch paper/ }).click();
  await page.getByRole("menu").getByText(name).click();
}
