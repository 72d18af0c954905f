import assert from "node:assert/strict";

interface ContractTarget {
  baseUrl: string;
  fetch: typeof globalThis.fetch;
}

function createSetting(id: string, value: string | null, updatedAt = 1_000) {
  return { kind: "setting", id, updatedAt, data: value === null ? null : { value } };
}

function createReadState(readAt: number | null, updatedAt: number) {
  return { kind: "readState", id: "item", updatedAt, data: { readAt } };
}

function createSettings(count: number, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) =>
    createSetting(`key-${firstIndex + index}`, "a"),
  );
}

/** Each highlight takes a little over 50,000 bytes. */
function createLargeHighlights(count: number, idPrefix: string) {
  const reference = { itemId: "item", url: null, title: "", sourceName: "" };
  const range = { startOffset: 0, endOffset: 1, prefix: "", suffix: "" };
  const data = { ...reference, ...range, text: "a".repeat(50_000), note: "", createdAt: 0 };
  return Array.from({ length: count }, (_, index) => ({
    kind: "highlight",
    id: `${idPrefix}${index}`,
    updatedAt: 1,
    data,
  }));
}

/** Registers what the app relies on as tests, which every implementation of the server must pass. */
export function defineSyncContract(
  test: (title: string, run: () => Promise<void>) => void,
  { baseUrl, fetch }: ContractTarget,
): void {
  async function sendRequest(token: string, method: string, path: string, body?: object) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { "Authorization": `Bearer ${token}`, "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    // The global JSON creates objects of the test's realm, which strict comparison requires.
    return { status: response.status, ...JSON.parse((await response.text()) || "{}") };
  }

  async function registerDevice() {
    const { token, scopeId } = await sendRequest("", "POST", "/installations", {
      deviceName: "Phone",
    });
    const send = sendRequest.bind(null, token);
    return {
      scopeId,
      send,
      push: (...records: object[]) => send("POST", "/sync/push", { records }),
      pull: (since = 0) => send("GET", `/sync/pull?since=${since}`),
    };
  }

  async function registerPair() {
    const [first, second] = [await registerDevice(), await registerDevice()];
    const { code } = await first.send("POST", "/pairing-codes");
    await second.send("POST", "/pairing-codes/redeem", { code });
    return { first, second, code };
  }

  function assertRefusal(response: { status: number; code: string }, status: number, code: string) {
    assert.deepEqual([response.status, response.code], [status, code]);
  }

  /** Pushes `stored`, then `pushed`, and asserts that both endpoints answer with `expected`. */
  async function assertCorrection(stored: object, pushed: object, expected: object) {
    const device = await registerDevice();
    await device.push(stored);
    assert.deepEqual((await device.push(pushed)).corrections, [expected]);
    assert.deepEqual((await device.pull()).records, [expected]);
  }

  test("an unknown token is refused", async () => {
    assertRefusal(await sendRequest("unknown", "GET", "/sync/pull?since=0"), 401, "unauthorized");
  });

  test("a linked device pulls what another pushed", async () => {
    const { first, second } = await registerPair();
    assert.deepEqual((await first.push(createSetting("key", "a"))).corrections, []);
    const { scopeId, records } = await second.pull();
    assert.deepEqual([scopeId, records], [first.scopeId, [createSetting("key", "a")]]);
  });

  test("one scope can neither read nor change another", async () => {
    const [owner, stranger] = [await registerDevice(), await registerDevice()];
    await owner.push(createSetting("key", "a"));
    assert.deepEqual((await stranger.pull()).records, []);
    await stranger.push(createSetting("key", null, 2_000));
    assert.deepEqual((await owner.pull()).records, [createSetting("key", "a")]);
  });

  test("a push that names another scope is refused", async () => {
    const [owner, stranger] = [await registerDevice(), await registerDevice()];
    const body = { scopeId: owner.scopeId, records: createSettings(1) };
    assertRefusal(await stranger.send("POST", "/sync/push", body), 409, "scopeMismatch");
    assert.deepEqual([(await owner.pull()).records, (await stranger.pull()).records], [[], []]);
  });

  test("a repeated push yields nothing new", async () => {
    const device = await registerDevice();
    await device.push(createSetting("key", "a"));
    const { cursor } = await device.pull();
    await device.push(createSetting("key", "a"));
    assert.deepEqual((await device.pull(cursor)).records, []);
  });

  test("a record stamped before the last pull is delivered", async () => {
    const device = await registerDevice();
    await device.push(createSetting("first", "a", 5_000));
    const { cursor } = await device.pull();
    await device.push(createSetting("second", "a", 1));
    assert.deepEqual((await device.pull(cursor)).records, [createSetting("second", "a", 1)]);
  });

  test("a stale edit loses to a tombstone", () => {
    const tombstone = createSetting("key", null, 2_000);
    return assertCorrection(tombstone, createSetting("key", "a"), tombstone);
  });

  test("on a tie, data beats a tombstone", () =>
    assertCorrection(
      createSetting("key", "a"),
      createSetting("key", null),
      createSetting("key", "a"),
    ));

  test("on a tie, the greater JSON text wins", () =>
    assertCorrection(
      createSetting("key", "b"),
      createSetting("key", "a"),
      createSetting("key", "b"),
    ));

  test("read state keeps the latest readAt", () =>
    assertCorrection(
      createReadState(900, 1_000),
      createReadState(500, 2_000),
      createReadState(900, 2_001),
    ));

  test("a later mark unread beats a read state", () =>
    assertCorrection(
      createReadState(null, 2_000),
      createReadState(900, 1_000),
      createReadState(null, 2_000),
    ));

  test("a future updatedAt is clamped to server time", async () => {
    const device = await registerDevice();
    const { corrections, serverTime } = await device.push(createSetting("key", "a", 9e12));
    assert.deepEqual(corrections, [createSetting("key", "a", serverTime)]);
  });

  test("repeating a clamped push does not overwrite a later edit", async () => {
    const device = await registerDevice();
    const { serverTime } = await device.push(createSetting("key", "a", 9e12));
    const edit = createSetting("key", "b", serverTime + 1);
    await device.push(edit);
    assert.deepEqual((await device.push(createSetting("key", "a", 9e12))).corrections, [edit]);
  });

  test("a pull is paged at 500 records", async () => {
    const device = await registerDevice();
    await device.push(...createSettings(500));
    await device.push(...createSettings(1, 500));
    const firstPage = await device.pull();
    const lastPage = await device.pull(firstPage.cursor);
    assert.deepEqual([firstPage.records.length, firstPage.hasMore], [500, true]);
    assert.deepEqual([lastPage.records, lastPage.hasMore], [createSettings(1, 500), false]);
  });

  test("a pull is paged at 2 MB", async () => {
    const device = await registerDevice();
    await device.push(...createLargeHighlights(30, "first"));
    await device.push(...createLargeHighlights(30, "second"));
    const { records, hasMore } = await device.pull();
    assert.deepEqual([records.length, hasMore], [41, true]);
  });

  test("a cursor that the scope never issued starts over", async () => {
    const device = await registerDevice();
    await device.push(...createSettings(1));
    const { records, cursor } = await device.pull(99);
    assert.deepEqual([records, cursor], [createSettings(1), 1]);
  });

  test("a push over 500 records or 2 MB is refused", async () => {
    const device = await registerDevice();
    assertRefusal(await device.push(...createSettings(501)), 400, "invalidRequest");
    assertRefusal(await device.push(...createLargeHighlights(42, "")), 413, "requestTooLarge");
  });

  test("an entitlement fails the whole push", async () => {
    const device = await registerDevice();
    const data = { unlocked: true, source: "purchase", verifiedAt: 1 };
    const entitlement = { kind: "entitlement", id: "unlock", updatedAt: 1, data };
    assertRefusal(await device.push(...createSettings(1), entitlement), 400, "invalidRequest");
    assert.deepEqual((await device.pull()).records, []);
    assert.equal((await device.send("GET", "/entitlement")).unlocked, false);
  });

  test("a pairing code works once", async () => {
    const { code } = await registerPair();
    const response = await (await registerDevice()).send("POST", "/pairing-codes/redeem", { code });
    assertRefusal(response, 404, "invalidCode");
  });

  test("an unlinked device is refused", async () => {
    const { first, second } = await registerPair();
    const { devices } = await second.send("GET", "/devices");
    const { id } = devices.find((device: { isCurrent: boolean }) => device.isCurrent);
    await first.send("DELETE", `/devices/${id}`);
    assertRefusal(await second.pull(), 401, "unauthorized");
  });

  test("deleting the scope leaves the caller alone in an empty one", async () => {
    const { first, second } = await registerPair();
    await first.push(...createSettings(1));
    const { scopeId } = await first.send("DELETE", "/scope");
    const page = await first.pull();
    assert.notEqual(scopeId, first.scopeId);
    assert.deepEqual([page.scopeId, page.records], [scopeId, []]);
    assertRefusal(await second.pull(), 401, "unauthorized");
  });
}
