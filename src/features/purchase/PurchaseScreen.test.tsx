import { createFakeBilling, FAKE_OFFER_CODE } from "@test/createFakeBilling";
import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { pressControl, typeText } from "@test/sourceScreens";
import { act, screen, waitFor } from "@testing-library/react-native";

import { getEntitlement } from "@/database/repositories/entitlement";
import { useSettingsStore } from "@/stores/settingsStore";

import { PurchaseScreen } from "./PurchaseScreen";
import { requestUnlock } from "./requestUnlock";
import { BILLING_TIMEOUT } from "./useUnlockAction";

/** Opens the screen as a free-tier gate does. `onSettled` receives the gate's result. */
async function openPurchase(billing = createFakeBilling(), limit = "sources") {
  const services = createTestServices({ billing });
  const onSettled = jest.fn();
  renderScreens({ Tabs: () => null, Purchase: PurchaseScreen }, services);
  await act(async () => void requestUnlock(limit).then(onSettled));
  return { onSettled, isUnlocked: async () => (await getEntitlement(services.database)).unlocked };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["sources", /You’ve reached 20 sources/],
  ["papers", /your free themed paper/],
  ["archive", /goes back 7 days/],
])("names the %s limit", async (limit, message) => {
  await openPurchase(createFakeBilling(), limit);
  expect(await screen.findByText(message)).toBeVisible();
});

test("a purchase is stored, closes the screen and completes the blocked action", async () => {
  const { onSettled, isUnlocked } = await openPurchase();
  await pressControl("Unlock for $14.99");
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith(true));
  expect(await isUnlocked()).toBe(true);
});

test.each([
  ["refuse", /declined/],
  ["cancel", /Cancelled/],
])("the outcome %s leaves the free tier and the action blocked", async (outcome, message) => {
  const { onSettled, isUnlocked } = await openPurchase(createFakeBilling(() => outcome));
  await pressControl("Unlock for $14.99");
  await screen.findByText(message);
  await pressControl("Close");
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith(false));
  expect(await isUnlocked()).toBe(false);
});

test("a slow purchase times out, and still unlocks when it completes after closing", async () => {
  const store = createFakeBilling();
  let completePurchase;
  const purchase = () =>
    new Promise((resolve) => (completePurchase = resolve)).then(store.purchase);
  const { isUnlocked } = await openPurchase({ ...store, purchase });
  await pressControl("Unlock for $14.99");
  await screen.findByRole("button", { name: "Unlock for $14.99", busy: true });
  await act(() => jest.advanceTimersByTimeAsync(BILLING_TIMEOUT));
  await screen.findByText(/took too long/);
  expect(await isUnlocked()).toBe(false);

  await pressControl("Close");
  await act(async () => completePurchase());
  await screen.findByText("Endpaper is unlocked. Thank you.");
  expect(await isUnlocked()).toBe(true);
});

test("a restore that finds nothing says so", async () => {
  await openPurchase();
  await pressControl("Restore purchase");
  expect(await screen.findByText(/No earlier purchase was found/)).toBeVisible();
});

test("without an offer, a wrong code is named and the right one unlocks", async () => {
  const { onSettled } = await openPurchase({ ...createFakeBilling(), getOffer: async () => null });
  await screen.findByText(/Buying isn’t available/);
  await pressControl("Redeem a code");
  await typeText("Offer code", "WRONG");
  await pressControl("Redeem");
  await screen.findByText(/That code isn’t valid/);
  await typeText("Offer code", FAKE_OFFER_CODE);
  await pressControl("Redeem");
  await waitFor(() => expect(onSettled).toHaveBeenCalledWith(true));
});

test("an offer that stalls can be retried", async () => {
  const store = createFakeBilling();
  const getOffer = jest.fn(store.getOffer).mockReturnValueOnce(new Promise(() => {}));
  await openPurchase({ ...store, getOffer });
  await act(() => jest.advanceTimersByTimeAsync(BILLING_TIMEOUT));
  await pressControl("Retry");
  expect(await screen.findByText("Unlock for $14.99")).toBeVisible();
});

test("an unlocked reader is offered nothing", async () => {
  useSettingsStore.setState({ isUnlocked: true });
  await openPurchase();
  expect(await screen.findByText("It’s all yours")).toBeVisible();
  expect(screen.queryByText("Restore purchase")).toBeNull();
});
