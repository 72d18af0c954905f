import type { Page } from "@playwright/test";

import { pairDevices } from "./support/devices";
import { expect, test } from "./support/fixtures";

async function startPurchase(page: Page, outcome: string): Promise<void> {
  await page.evaluate((value) => Reflect.set(globalThis, "fakeBillingOutcome", value), outcome);
  await page.getByRole("button", { name: "Unlock for $14.99" }).click();
}

async function redeemCode(page: Page): Promise<void> {
  await page.goto("/unlock");
  await page.getByRole("button", { name: "Redeem a code" }).click();
  await page.getByLabel("Offer code").fill("sample unlock");
  await page.getByLabel("Offer code").press("Enter");
  await expect(page.getByRole("heading", { name: "Pay once, keep it" })).toBeHidden();
}

async function expectTier(page: Page, name: "Unlock Endpaper" | "Endpaper is unlocked") {
  await page.goto("/settings");
  await expect(page.getByRole("button", { name })).toBeVisible();
}

test("refusal, cancellation and a stall leave the free tier, and a sale lifts it", async ({
  page,
}) => {
  await page.clock.install();
  await page.goto("/unlock");
  await startPurchase(page, "refuse");
  await expect(page.getByText("That was declined")).toBeVisible();
  await startPurchase(page, "cancel");
  await expect(page.getByText("Cancelled.")).toBeVisible();
  await startPurchase(page, "stall");
  await expect(page.getByRole("button", { name: /^Unlock for/ })).toHaveAttribute(
    "aria-busy",
    "true",
  );
  await page.clock.fastForward("00:15");
  await expect(page.getByText("That took too long")).toBeVisible();
  await expectTier(page, "Unlock Endpaper");

  await page.getByRole("button", { name: "Unlock Endpaper" }).click();
  await startPurchase(page, "sell");
  await expect(page.getByRole("button", { name: "Endpaper is unlocked" })).toBeVisible();
  await expectTier(page, "Endpaper is unlocked");
});

// The only test that may use the sample code, since the code unlocks one scope at a time.
test("a code's unlock reaches a linked device, and moves after a reinstall", async ({
  page,
  createDevice,
}) => {
  await redeemCode(page);
  const linkedPage = await createDevice();
  await pairDevices(page, linkedPage);
  await expectTier(linkedPage, "Endpaper is unlocked");
  await linkedPage.close();

  const reinstalledPage = await createDevice();
  await redeemCode(reinstalledPage);
  await expectTier(reinstalledPage, "Endpaper is unlocked");
  await expectTier(page, "Unlock Endpaper");
});
