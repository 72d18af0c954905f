import { createFakeBilling, FAKE_OFFER_CODE } from "@test/createFakeBilling";
import { createFakeSyncServer } from "@test/createFakeSyncServer";
import { createSyncDevice, forwardRequest, pairDevices, syncDevices } from "@test/createSyncDevice";
import { createSource } from "@test/factories";

import { getEntitlement } from "@/database/repositories/entitlement";
import { addSources, getSources } from "@/database/repositories/sources";

import { restoreUnlock, storeGrant } from "./unlock";

let server, first, second;

beforeEach(() => {
  server = createFakeSyncServer();
  [first, second] = [createSyncDevice(server), createSyncDevice(server)];
});

const isUnlocked = async ({ database }) => (await getEntitlement(database)).unlocked;
const redeemCode = async ({ database, billing }) =>
  storeGrant(database, await billing.redeemCode(FAKE_OFFER_CODE));

test.each(["issuer", "joiner"])(
  "the %s's code unlocks both devices after pairing",
  async (role) => {
    await redeemCode(role === "issuer" ? first : second);
    await pairDevices(first, second);
    expect([await isUnlocked(first), await isUnlocked(second)]).toEqual([true, true]);
  },
);

test("a purchase is restored after a reinstall", async () => {
  const store = createFakeBilling();
  await store.purchase();
  const reinstalled = createSyncDevice(server, store);
  expect(await restoreUnlock(reinstalled)).toBe(true);
  expect(await isUnlocked(reinstalled)).toBe(true);
});

test("entering a code elsewhere moves the unlock, and only pauses the sources left behind", async () => {
  await redeemCode(first);
  await addSources(
    first.database,
    Array.from({ length: 22 }, () => createSource()),
    [],
  );
  await syncDevices(first);
  await redeemCode(second);
  await syncDevices(first, second);

  expect([await isUnlocked(first), await isUnlocked(second)]).toEqual([false, true]);
  const sources = await getSources(first.database);
  expect([sources.length, sources.filter((source) => source.isOverLimit).length]).toEqual([22, 2]);
});

test.each(["purchase", "redeemCode"])(
  "a pull of a locked scope keeps what the device's billing still grants by %s",
  async (method) => {
    const device = createSyncDevice(server, createFakeBilling());
    await storeGrant(device.database, await device.billing[method](FAKE_OFFER_CODE));
    await syncDevices(device);
    server.getScopes()[0].setUnlocked(false, Date.now());
    await syncDevices(device);
    expect(await isUnlocked(device)).toBe(true);
  },
);

test("a restore that finds nothing keeps a store purchase", async () => {
  await storeGrant(first.database, await createFakeBilling().purchase());
  expect(await restoreUnlock(first)).toBe(false);
  expect(await isUnlocked(first)).toBe(true);
});

test("a slow restore does not undo a code that was redeemed meanwhile", async () => {
  await syncDevices(first);
  first.intercept = async (_request, forward) => {
    first.intercept = forwardRequest;
    const response = await forward();
    await redeemCode(first);
    return response;
  };
  await restoreUnlock(first);
  expect(await isUnlocked(first)).toBe(true);
});

test("an unlinked device keeps the scope's unlock until it goes on alone", async () => {
  await redeemCode(first);
  await pairDevices(first, second);
  await first.sync.deleteServerData();
  await syncDevices(second);
  expect(await isUnlocked(second)).toBe(true);

  await Promise.all([first.sync.enableSync(), second.sync.enableSync()]);
  await syncDevices(first, second);
  expect([await isUnlocked(first), await isUnlocked(second)]).toEqual([true, false]);
});
