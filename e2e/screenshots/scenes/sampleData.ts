import { expect } from "@playwright/test";

import type { Driver } from "../driver";

export async function followSamplePaper(app: Driver): Promise<void> {
  await app.showPath("/add");
  await app.page.getByRole("button", { name: /^Sample paper/ }).click();
  await app.pressButton("onboarding.startReading");
}

export async function waitForEdition(app: Driver): Promise<void> {
  await expect(app.page.getByRole("article").first()).toBeVisible({ timeout: 60_000 });
  await expect(app.getControl("progressbar", "paper.refresh.label")).toBeHidden();
}

export async function buildSampleEdition(app: Driver): Promise<void> {
  await followSamplePaper(app);
  await waitForEdition(app);
}

/** Opens the first story that a search for `query` finds. */
export async function openSearchResult(app: Driver, query: string): Promise<void> {
  await app.showPath(`/search?query=${encodeURIComponent(query)}`);
  await app.page.getByRole("article").first().getByRole("button").first().click();
  await expect(app.page.locator(".article-page h1")).toBeVisible();
}

export async function openLeadStory(app: Driver): Promise<void> {
  await app.page.getByRole("article").first().getByRole("button").first().click();
  await expect(app.page.locator(".article-page .body p").first()).toBeVisible();
}
