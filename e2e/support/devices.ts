import { expect, type Page } from "@playwright/test";

/** Links `joiner`, a fresh install, from its empty paper. `issuer` ends on Devices. */
export async function pairDevices(issuer: Page, joiner: Page): Promise<void> {
  await issuer.goto("/devices");
  await issuer.getByRole("button", { name: "Show a pairing code" }).click();
  const code = await issuer.getByText(/^[0-9A-Z]{5}-[0-9A-Z]{5}$/).innerText();

  await joiner.goto("/");
  await joiner.getByRole("button", { name: "Link another device" }).click();
  await joiner.getByLabel("Pairing code").fill(code.toLowerCase().replace("-", " "));
  await joiner.getByRole("button", { name: "Link device" }).click();
  await expect(joiner.getByLabel("Pairing code")).toBeHidden();
  await expect(issuer.getByRole("timer")).toBeHidden();
}
