import { expect, test } from "./support/fixtures";

test("French chosen in Settings translates the paper and survives a reload", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Language/ }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await page.getByRole("button", { name: "Retour", exact: true }).click();

  const heading = page.getByRole("heading", { name: "Un journal avec une dernière page" });
  await expect(heading).toBeVisible();
  await expect(page).not.toHaveURL(/\/settings/);

  await page.reload();
  await expect(heading).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "fr");
});

test.describe("on a device set to Arabic", () => {
  test.use({ locale: "ar-EG", viewport: { width: 390, height: 844 } });

  test("the interface is in Arabic and mirrored", async ({ page }) => {
    await page.goto("/");
    await expect(page.getByRole("heading", { name: "صحيفة لها صفحة أخيرة" })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("dir", "rtl");

    const getTabX = async (name: string) =>
      (await page.getByRole("tab", { name }).boundingBox())?.x ?? NaN;
    expect(await getTabX("الصحيفة")).toBeGreaterThan(await getTabX("المكتبة"));
  });
});
