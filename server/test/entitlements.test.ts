import { expect, test } from "vitest";
import { generateOfferCode, insertOfferCodes } from "../src/entitlements/offer-codes.js";
import { pairDevices, pullRecords } from "./support/device-requests.js";
import { setUpServer } from "./support/server-fixture.js";

const { server, database, startReplica } = await setUpServer();

async function createOfferCode() {
  const code = generateOfferCode();
  await insertOfferCodes(database, [code]);
  return code;
}

function redeemCode(device, code) {
  return device.http.post("/entitlement/redeem").send({ code });
}

async function createUnlockedDevice() {
  const device = await server.registerDevice();
  const code = await createOfferCode();
  await redeemCode(device, code).expect(200);
  return { device, code };
}

/** Also asserts that restore and the synced record agree. */
async function isUnlocked(device) {
  const { body } = await device.http.get("/entitlement").expect(200);
  const record = (await pullRecords(device)).find(({ kind }) => kind === "entitlement");
  expect(record?.data.unlocked ?? false).toBe(body.unlocked);
  return body.unlocked;
}

test("a code unlocks its scope, typed in lowercase with spaces", async () => {
  const device = await server.registerDevice();
  const typed = (await createOfferCode()).toLowerCase().replaceAll("-", " ");
  expect((await redeemCode(device, typed)).body).toMatchObject({
    unlocked: true,
    source: "offerCode",
  });
  expect(await isUnlocked(device)).toBe(true);
});

test("an unknown code leaves the free tier", async () => {
  const device = await server.registerDevice();
  expect(await redeemCode(device, "UNKNOWN")).toMatchObject({
    status: 404,
    body: { code: "invalidCode" },
  });
  expect(await isUnlocked(device)).toBe(false);
});

test("redeeming a code again in its scope succeeds", async () => {
  const { device, code } = await createUnlockedDevice();
  await redeemCode(device, code).expect(200);
  expect(await isUnlocked(device)).toBe(true);
});

test("entering the code after a reinstall moves the unlock", async () => {
  const { device, code } = await createUnlockedDevice();
  const reinstalled = await server.registerDevice();
  await redeemCode(reinstalled, code).expect(200);
  expect([await isUnlocked(device), await isUnlocked(reinstalled)]).toEqual([false, true]);
});

test("a code redeemed from two scopes at once unlocks only one", async () => {
  const replica = await startReplica();
  for (let round = 0; round < 5; round += 1) {
    const code = await createOfferCode();
    const devices = [await server.registerDevice(), await replica.registerDevice()];
    await Promise.all(devices.map((device) => redeemCode(device, code)));
    expect((await Promise.all(devices.map(isUnlocked))).sort()).toEqual([false, true]);
  }
});

test("a device that joins an unlocked scope is unlocked", async () => {
  const { device } = await createUnlockedDevice();
  const joiner = await server.registerDevice();
  await pairDevices(device, joiner);
  expect(await isUnlocked(joiner)).toBe(true);
});

test("an unlocked device brings the unlock to the scope that it joins", async () => {
  const { device } = await createUnlockedDevice();
  const issuer = await server.registerDevice();
  await pairDevices(issuer, device);
  expect(await isUnlocked(issuer)).toBe(true);
});

test("joining an unlocked scope leaves the unlock with the devices that stay behind", async () => {
  const { device } = await createUnlockedDevice();
  const remaining = await server.registerDevice();
  await pairDevices(device, remaining);
  await pairDevices((await createUnlockedDevice()).device, device);
  expect([await isUnlocked(device), await isUnlocked(remaining)]).toEqual([true, true]);
});

test("the unlock survives deleting the server's data", async () => {
  const { device } = await createUnlockedDevice();
  await device.http.delete("/scope").expect(200);
  expect(await isUnlocked(device)).toBe(true);
});
