import supertest from "supertest";
import { describe, expect, test } from "vitest";
import { getTimeFromNow } from "../src/database/database.js";
import {
  createPairingCode,
  createSetting,
  pairDevices,
  pullRecords,
  pushRecords,
} from "./support/device-requests.js";
import { setUpServer } from "./support/server-fixture.js";

const { server, database, startReplica } = await setUpServer();
const INVALID_CODE = { status: 404, body: { code: "invalidCode" } };

function redeemCode(device, code) {
  return device.http.post("/pairing-codes/redeem").send({ code });
}

async function listDevices(device) {
  return (await device.http.get("/devices").expect(200)).body.devices;
}

async function createPair() {
  const phone = await server.registerDevice("Phone");
  const tablet = await server.registerDevice("Tablet");
  await pushRecords(phone, [createSetting("theme", "dark")]);
  await pairDevices(phone, tablet);
  return { phone, tablet };
}

function selectRecords(scopeId) {
  return database.selectFrom("records").selectAll().where("scopeId", "=", scopeId).execute();
}

describe("registration", () => {
  test("issues 256 bits and stores only their hash", async () => {
    const { token } = await server.registerDevice();
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    const rows = await database.selectFrom("installations").selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test("cleans the device name", async () => {
    const device = await server.registerDevice(` Pixel\0 9${"x".repeat(200)}`);
    expect((await listDevices(device))[0].name).toBe(`Pixel 9${"x".repeat(93)}`);
  });

  test("is rate-limited per client network behind a proxy", async () => {
    const environment = { REGISTRATIONS_PER_HOUR: "1", TRUSTED_PROXY_COUNT: "1" };
    const replica = await startReplica({ environment });
    const registerFrom = (address) =>
      supertest(replica.url)
        .post("/installations")
        .set("X-Forwarded-For", address)
        .send({ deviceName: "Phone" });
    await registerFrom("2001:db8::1").expect(201);
    await registerFrom("2001:db8::2").expect(429).expect("Retry-After", /^\d+$/);
    await registerFrom("2001:db8:0:1::1").expect(201);
  });
});

describe("pairing", () => {
  test("gives the joining device the issuer's records", async () => {
    const { tablet } = await createPair();
    expect(await pullRecords(tablet)).toEqual([createSetting("theme", "dark")]);
  });

  test("accepts a code in any case, with spaces or dashes", async () => {
    const issuer = await server.registerDevice();
    const code = await createPairingCode(issuer);
    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
    const typed = ` ${code.slice(0, 5).toLowerCase()} – ${code.slice(5)}`.replaceAll("0", "o");
    const response = await redeemCode(await server.registerDevice(), typed);
    expect(response.body).toEqual({ scopeId: issuer.scopeId });
  });

  test("a code works once, even for simultaneous attempts", async () => {
    const code = await createPairingCode(await server.registerDevice());
    const joiners = [await server.registerDevice(), await server.registerDevice()];
    const responses = await Promise.all(joiners.map((joiner) => redeemCode(joiner, code)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 404]);
  });

  test("an expired code fails", async () => {
    const code = await createPairingCode(await server.registerDevice());
    await database
      .updateTable("pairingCodes")
      .set({ expiresAt: getTimeFromNow(-1) })
      .execute();
    expect(await redeemCode(await server.registerDevice(), code)).toMatchObject(INVALID_CODE);
  });

  test("entering a code on its own device does not use it up", async () => {
    const issuer = await server.registerDevice();
    const code = await createPairingCode(issuer);
    expect(await redeemCode(issuer, code)).toMatchObject({
      status: 409,
      body: { code: "sameScope" },
    });
    await redeemCode(await server.registerDevice(), code).expect(200);
  });

  test("the code of an unlinked device fails", async () => {
    const { phone, tablet } = await createPair();
    const code = await createPairingCode(tablet);
    await phone.http.delete(`/devices/${(await listDevices(phone))[1].id}`).expect(204);
    expect(await redeemCode(await server.registerDevice(), code)).toMatchObject(INVALID_CODE);
  });

  test("after ten wrong codes even the right one is refused", async () => {
    const code = await createPairingCode(await server.registerDevice());
    const device = await server.registerDevice();
    for (let attempt = 0; attempt < 10; attempt += 1) await redeemCode(device, "WRONG").expect(404);
    expect(await redeemCode(device, code)).toMatchObject({
      status: 429,
      body: { code: "rateLimited" },
    });
  });
});

describe("devices", () => {
  test("lists the scope's devices with their last sync", async () => {
    const { tablet } = await createPair();
    await pullRecords(tablet);
    expect(await listDevices(tablet)).toMatchObject([
      { name: "Phone", isCurrent: false, lastSyncedAt: null },
      { name: "Tablet", isCurrent: true, lastSyncedAt: expect.any(Number) },
    ]);
  });

  test("unlinking revokes the token and keeps the records", async () => {
    const { phone, tablet } = await createPair();
    await tablet.http.delete(`/devices/${(await listDevices(tablet))[0].id}`).expect(204);
    await phone.http.get("/devices").expect(401);
    expect(await pullRecords(tablet)).toHaveLength(1);
  });

  test("a device of another scope cannot be unlinked", async () => {
    const owner = await server.registerDevice();
    const other = await server.registerDevice();
    await other.http.delete(`/devices/${(await listDevices(owner))[0].id}`).expect(404);
    expect(await listDevices(owner)).toHaveLength(1);
  });

  test("the records go with the scope's last device", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, [createSetting("theme", "dark")]);
    await device.http.delete(`/devices/${(await listDevices(device))[0].id}`).expect(204);
    expect(await selectRecords(device.scopeId)).toEqual([]);
  });

  test("deleting the scope removes its records and the other devices", async () => {
    const { phone, tablet } = await createPair();
    const response = await phone.http.delete("/scope").expect(200);
    expect(response.body.scopeId).not.toBe(phone.scopeId);
    expect(await selectRecords(phone.scopeId)).toEqual([]);
    expect(await pullRecords(phone)).toEqual([]);
    await tablet.http.get("/devices").expect(401);
  });
});
