import { getSampleUrl } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getCard } from "./support/paper";
import { followAddress, getAddressField, lookUpAddress } from "./support/sources";

const VIDEO_ACCOUNT = {
  name: "workshop",
  headline: "Building a wooden dinghy, plank by plank",
  pagedHeadline: "Knot number 120",
};
const SOCIAL_ACCOUNT = {
  name: "ines",
  headline: "Why no two lighthouses blink alike",
  pagedHeadline: "Tide reading number 110",
};

const PROVIDERS = [
  {
    title: "YouTube",
    getAddress: (name: string) => `youtube.com/@${name}`,
    account: VIDEO_ACCOUNT,
  },
  {
    title: "PeerTube",
    getAddress: (name: string) => getSampleUrl("peertube", `/c/${name}`),
    account: VIDEO_ACCOUNT,
  },
  {
    title: "Dailymotion",
    getAddress: (name: string) => `dailymotion.com/${name}`,
    account: VIDEO_ACCOUNT,
  },
  {
    title: "Mastodon",
    getAddress: (name: string) => getSampleUrl("mastodon", `/@${name}`),
    account: SOCIAL_ACCOUNT,
  },
  {
    title: "Bluesky",
    getAddress: (name: string) => `@${name}.bsky.social`,
    account: SOCIAL_ACCOUNT,
  },
];

for (const { title, getAddress, account } of PROVIDERS) {
  test(`${title}: missing, empty, paged and ordinary accounts`, async ({ page }) => {
    await page.goto("/add");
    const preview = page.getByRole("dialog");

    await test.step("status 404", async () => {
      await lookUpAddress(page, getAddress("nobody"));
      await expect(page.getByRole("alert")).toHaveText("No readable feed at this address");
    });

    await test.step("an empty account", async () => {
      await lookUpAddress(page, getAddress("empty"));
      await expect(preview).toContainText("Nothing has been published yet");
      await preview.getByRole("button", { name: "Close" }).click();
      await expect(preview).toBeHidden();
    });

    await test.step("an account with several pages", async () => {
      await lookUpAddress(page, getAddress("paged"));
      await expect(preview).toContainText(account.pagedHeadline);
      await preview.getByRole("button", { name: "Close" }).click();
      await expect(preview).toBeHidden();
    });

    await test.step("an ordinary account reaches the paper", async () => {
      await followAddress(page, getAddress(account.name));
      await page.getByRole("button", { name: "Done" }).click();
      await expect(getCard(page, account.headline)).toHaveCount(1);
    });
  });
}

test("status 429 of each provider is explained", async ({ page }) => {
  await page.goto("/add");
  for (const { getAddress } of PROVIDERS) {
    await lookUpAddress(page, getAddress("limited"));
    await expect(page.getByRole("alert")).toHaveText(
      "The site asked us to wait before trying again",
    );
    await page.getByRole("button", { name: "Clear" }).click();
    await expect(page.getByRole("alert")).toBeHidden();
  }
});

test("a single video is offered to Read Later", async ({ page }) => {
  await page.goto("/add");
  await lookUpAddress(page, "https://youtu.be/clinkerBoat");
  await page.getByRole("button", { name: "Add to Read Later" }).click();
  await expect(getAddressField(page)).toHaveValue("");

  await page.goto("/library/readLater?kind=video");
  await expect(
    page
      .getByRole("main")
      .getByText(/wooden dinghy|youtube\.com/)
      .first(),
  ).toBeVisible();
});
