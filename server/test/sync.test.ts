import { setTimeout as sleep } from "node:timers/promises";
import supertest from "supertest";
import { describe, expect, test } from "vitest";
import {
  createSetting,
  pairDevices,
  pullPage,
  pullRecords,
  pushRecords,
} from "./support/device-requests.js";
import { setUpServer } from "./support/server-fixture.js";
import { createAgent } from "./support/test-server.js";

const { server, startReplica } = await setUpServer();
const DAY = 86_400_000;

function createSettings(count, prefix = "key") {
  return Array.from({ length: count }, (_, index) => createSetting(`${prefix}${index}`, "value"));
}

function createReadState(readAt, updatedAt) {
  return { kind: "readState", id: "item", updatedAt, data: { readAt } };
}

function createLongHighlights(count, prefix) {
  const data = {
    itemId: "item",
    url: null,
    title: "Title",
    sourceName: "Source",
    startOffset: 0,
    endOffset: 1,
    text: "a".repeat(50_000),
    prefix: "",
    suffix: "",
    note: "",
    createdAt: 1,
  };
  return Array.from({ length: count }, (_, index) => ({
    kind: "highlight",
    id: prefix + index,
    updatedAt: 1,
    data,
  }));
}

describe("access", () => {
  test("refuses a missing or unknown token", async () => {
    await supertest(server.url).get("/sync/pull?since=0").expect(401);
    const response = await createAgent(server.url, "unknown").get("/sync/pull?since=0");
    expect(response).toMatchObject({ status: 401, body: { code: "unauthorized" } });
  });

  test("one scope can neither read nor change another", async () => {
    const [owner, other] = [await server.registerDevice(), await server.registerDevice()];
    await pushRecords(owner, [createSetting("theme", "dark")]);
    expect(await pullRecords(other)).toEqual([]);
    await other.http
      .post("/sync/push")
      .send({ scopeId: owner.scopeId, records: [createSetting("theme", "light", 2_000)] });
    expect(await pullRecords(owner)).toEqual([createSetting("theme", "dark")]);
  });

  test("a client cannot push an entitlement", async () => {
    const device = await server.registerDevice();
    const data = { unlocked: true, source: "purchase", verifiedAt: 1 };
    const records = [{ kind: "entitlement", id: "unlock", updatedAt: 1, data }];
    await device.http.post("/sync/push").send({ records }).expect(400);
    expect(await pullRecords(device)).toEqual([]);
  });
});

describe("merging", () => {
  test("a repeated push issues no revision", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, createSettings(3));
    const { cursor } = await pullPage(device);
    expect((await pushRecords(device, createSettings(3))).corrections).toEqual([]);
    expect(await pullRecords(device, cursor)).toEqual([]);
  });

  test("a version that loses is answered with the winner", async () => {
    const device = await server.registerDevice();
    const winner = createSetting("theme", "dark", 2_000);
    await pushRecords(device, [winner]);
    const { corrections } = await pushRecords(device, [createSetting("theme", "light", 1_000)]);
    expect(corrections).toEqual([winner]);
  });

  test("a future updatedAt is clamped to server time and reported", async () => {
    const device = await server.registerDevice();
    const response = await pushRecords(device, [createSetting("theme", "dark", Date.now() + DAY)]);
    expect(response.corrections).toEqual([createSetting("theme", "dark", response.serverTime)]);
  });

  test("a repeated push from a fast clock does not overwrite a later edit", async () => {
    const device = await server.registerDevice();
    const future = createSetting("theme", "dark", Date.now() + DAY);
    const { serverTime } = await pushRecords(device, [future]);
    const laterEdit = createSetting("theme", "light", serverTime + 1);
    await pushRecords(device, [laterEdit]);
    await sleep(10);
    expect((await pushRecords(device, [future])).corrections).toEqual([laterEdit]);
  });

  test("a tombstone is pulled, and outlasts a stale push", async () => {
    const device = await server.registerDevice();
    const tombstone = { kind: "setting", id: "theme", updatedAt: 2_000, data: null };
    await pushRecords(device, [tombstone]);
    await pushRecords(device, [createSetting("theme", "dark", 1_000)]);
    expect(await pullRecords(device)).toEqual([tombstone]);
  });

  test("read state keeps the latest readAt", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, [createReadState(500, 500)]);
    await pushRecords(device, [createReadState(100, 600)]);
    expect(await pullRecords(device)).toMatchObject([{ data: { readAt: 500 } }]);
  });

  test("a later mark unread replaces a read state", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, [createReadState(500, 500), createReadState(null, 600)]);
    expect(await pullRecords(device)).toEqual([createReadState(null, 600)]);
  });

  test("a record stamped before the last pull is still delivered", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, [createSetting("recent", "value", Date.now() - 1_000)]);
    const { cursor } = await pullPage(device);
    await pushRecords(device, [createSetting("backdated", "value", 1)]);
    expect(await pullRecords(device, cursor)).toMatchObject([{ id: "backdated" }]);
  });

  test("NUL and lone surrogates round-trip in ids and data", async () => {
    const device = await server.registerDevice();
    const records = ["a\0b", "\ud800", "\udc00", '\\u0000"{,}'].map((text) =>
      createSetting(text, text),
    );
    await pushRecords(device, records);
    await pushRecords(device, records);
    expect(await pullRecords(device)).toEqual(records);
  });
});

describe("paging", () => {
  test("pages by record count", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, createSettings(500, "a"));
    await pushRecords(device, createSettings(1, "b"));
    expect(await pullPage(device)).toMatchObject({ cursor: 500, hasMore: true });
    expect(await pullPage(device, 500)).toMatchObject({ records: [{ id: "b0" }], hasMore: false });
  });

  test("pages by size", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, createLongHighlights(30, "a"));
    await pushRecords(device, createLongHighlights(30, "b"));
    expect((await pullPage(device)).hasMore).toBe(true);
    expect(await pullRecords(device)).toHaveLength(60);
  });

  test("a cursor that the scope never issued starts over", async () => {
    const device = await server.registerDevice();
    await pushRecords(device, createSettings(2));
    expect(await pullRecords(device, 99)).toHaveLength(2);
  });

  test("a pull never skips concurrent pushes through two instances", async () => {
    const reader = await server.registerDevice();
    const writers = [await server.registerDevice(), await (await startReplica()).registerDevice()];
    for (const writer of writers) await pairDevices(reader, writer);
    let isPushing = true;
    const pushes = Promise.all(
      Array.from({ length: 8 }, async (_, worker) => {
        for (let round = 0; round < 10; round += 1) {
          await pushRecords(writers[worker % 2], createSettings(5, `${worker}:${round}:`));
        }
      }),
    ).finally(() => (isPushing = false));
    const records = [];
    let cursor = 0;
    while (isPushing) {
      const page = await pullPage(reader, cursor);
      records.push(...page.records);
      cursor = page.cursor;
    }
    await pushes;
    records.push(...(await pullRecords(reader, cursor)));
    expect(new Set(records.map((record) => record.id)).size).toBe(400);
  });
});

describe("limits", () => {
  test("an invalid record is named, and fails the whole push", async () => {
    const device = await server.registerDevice();
    const records = [createSetting("valid", "value"), createSetting("long", "a".repeat(201))];
    const response = await device.http.post("/sync/push").send({ records }).expect(400);
    expect(response.body.message).toContain("records.1.data");
    expect(await pullRecords(device)).toEqual([]);
  });

  test("refuses more than 500 records", async () => {
    const device = await server.registerDevice();
    const response = await device.http.post("/sync/push").send({ records: createSettings(501) });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("500") },
    });
  });

  test("refuses more than 2 MB", async () => {
    const device = await server.registerDevice();
    const response = await device.http
      .post("/sync/push")
      .send({ records: createLongHighlights(45, "a") });
    expect(response).toMatchObject({ status: 413, body: { code: "requestTooLarge" } });
  });

  test("refuses malformed JSON", async () => {
    const device = await server.registerDevice();
    const response = await device.http.post("/sync/push").type("json").send("{");
    expect(response).toMatchObject({ status: 400, body: { code: "invalidRequest" } });
  });

  test("a full scope refuses growth until records are deleted", async () => {
    const replica = await startReplica({ environment: { SCOPE_QUOTA_MEGABYTES: "1" } });
    const device = await replica.registerDevice();
    const stored = createLongHighlights(15, "a");
    const added = createLongHighlights(15, "b");
    await pushRecords(device, stored);
    const response = await device.http.post("/sync/push").send({ records: added });
    expect(response).toMatchObject({ status: 413, body: { code: "quotaExceeded" } });
    await pushRecords(
      device,
      stored.map((record) => ({ ...record, updatedAt: 2, data: null })),
    );
    await pushRecords(device, added);
  });
});
