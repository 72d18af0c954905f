import { createFakeSyncServer, createRefusal } from "@test/createFakeSyncServer";
import {
  createHighlight,
  createIds,
  createSavedEntry,
  createSyncDevice,
  dropRequest,
  dropResponse,
  forwardRequest,
  interceptPath,
  pairDevices,
  putHighlights,
  syncDevices,
} from "@test/createSyncDevice";
import { createSource } from "@test/factories";
import { storeItem } from "@test/storeLibrary";

import { getItem, linkItemsToSource } from "@/database/repositories/items";
import { countOutboxEntries } from "@/database/repositories/outbox";
import { deleteRecords, getRecord, getRecords, putRecords } from "@/database/repositories/records";
import { addSources, renameSource } from "@/database/repositories/sources";
import { getSyncState, updateSyncState } from "@/database/repositories/syncState";
import { DAY, MINUTE } from "@/domain/time";

const START_TIME = Date.UTC(2027, 0, 10, 10);

let server, first, second, serverTime, clockOffset;

beforeEach(async () => {
  [serverTime, clockOffset] = [START_TIME, 0];
  jest.spyOn(Date, "now").mockImplementation(() => serverTime + clockOffset);
  server = createFakeSyncServer(() => serverTime);
  [first, second] = [createSyncDevice(server), createSyncDevice(server)];
  await pairDevices(first, second);
});

afterEach(() => jest.restoreAllMocks());

async function getNote(device, id) {
  return (await getRecord(device.database, "highlight", id))?.note;
}

async function runWithClockOffset(offset, work) {
  clockOffset = offset;
  await work();
  clockOffset = 0;
}

describe("merging", () => {
  test("a source that is renamed on one device is renamed on the other's pills", async () => {
    const source = createSource();
    await addSources(first.database, [source], []);
    await syncDevices(first, second);
    const item = await storeItem(second.database);
    await linkItemsToSource(second.database, [item.id], source.id);
    await renameSource(first.database, source.id, "The Harbour");
    await syncDevices(first, second);
    expect((await getItem(second.database, item.id)).sourceName).toBe("The Harbour");
  });

  test("a device that was offline for a week does not undo 50 reads", async () => {
    const createReadStates = (readAt) => createIds(50).map((id) => ({ id, readAt }));
    await putRecords(second.database, "readState", createReadStates(null));
    serverTime += MINUTE;
    const expected = createReadStates(serverTime);
    await putRecords(first.database, "readState", expected);
    await syncDevices(first);
    serverTime += 7 * DAY;
    await syncDevices(second, first);
    expect(await getRecords(first.database, "readState")).toEqual(expected);
    expect(await getRecords(second.database, "readState")).toEqual(expected);
  });

  test("an article saved on one device and opened on another is both saved and read", async () => {
    await putRecords(first.database, "libraryEntry", [createSavedEntry("item")]);
    await putRecords(second.database, "readState", [{ id: "item", readAt: serverTime }]);
    await syncDevices(first, second, first);
    for (const device of [first, second]) {
      expect(await device.getIds("libraryEntry")).toEqual(["saved:item"]);
      expect(await device.getIds("readState")).toEqual(["item"]);
    }
  });

  test("a record stamped before the last pull still arrives", async () => {
    await runWithClockOffset(-5 * MINUTE, () => putHighlights(first.database, ["a"]));
    await syncDevices(second, first, second);
    expect(await second.getIds("highlight")).toEqual(["a"]);
  });

  test("an edit from a clock that jumped ahead does not beat later edits", async () => {
    await runWithClockOffset(400 * DAY, () => putHighlights(first.database, ["a"], "earlier"));
    await syncDevices(first);
    serverTime += MINUTE;
    await putHighlights(second.database, ["a"], "later");
    await syncDevices(second, first);
    expect(await getNote(first, "a")).toBe("later");
  });

  test("the later of two offline edits wins although its clock is slow", async () => {
    await runWithClockOffset(-DAY, () => syncDevices(second));
    await putHighlights(first.database, ["a"], "earlier");
    serverTime += MINUTE;
    await runWithClockOffset(-DAY, () => putHighlights(second.database, ["a"], "later"));
    await syncDevices(first, second, first);
    expect(await getNote(first, "a")).toBe("later");
  });

  test("an edit made during its record's push is pushed too", async () => {
    await putHighlights(first.database, ["a"], "before");
    first.intercept = interceptPath("/sync/push", async (_request, forward) => {
      first.intercept = forwardRequest;
      await putHighlights(first.database, ["a"], "during");
      return forward();
    });
    await syncDevices(first, second);
    expect([await getNote(first, "a"), await getNote(second, "a")]).toEqual(["during", "during"]);
  });

  test("pulling the device's own records back notifies no screen", async () => {
    await putHighlights(first.database, ["a"]);
    await syncDevices(first);
    const listener = jest.fn();
    first.database.subscribe(listener);
    await syncDevices(first);
    expect(listener.mock.calls.flat(2)).not.toContain("highlight");
  });

  test("a record that this release cannot read is skipped, and pulled by the next", async () => {
    const [scope] = server.getScopes();
    scope.writeRecord({ kind: "podcast", id: "a", updatedAt: 1, data: {} });
    scope.writeRecord({ kind: "shelf", id: "b", updatedAt: 1, data: { name: 5 } });
    await putHighlights(second.database, ["c"]);
    await syncDevices(second, first);
    expect([await first.getIds("shelf"), await first.getIds("highlight")]).toEqual([[], ["c"]]);

    scope.rows.get("shelf:b").record.data = { name: "Energy", createdAt: 1 };
    await updateSyncState(first.database, { schemaHash: "previous release" });
    await syncDevices(first);
    expect(await first.getIds("shelf")).toEqual(["b"]);
  });
});

describe("limits", () => {
  test.each([
    ["record count", 1_200, ""],
    ["size", 160, "語".repeat(10_000)],
  ])("an outbox is split by %s into requests that the server accepts", async (_, count, note) => {
    const statuses = [];
    first.intercept = interceptPath("/sync/push", async (_request, forward) => {
      const response = await forward();
      statuses.push(response.status);
      return response;
    });
    await putHighlights(first.database, createIds(count), note);
    await syncDevices(first, second);
    expect(statuses).toEqual([200, 200, 200]);
    expect(await second.getIds("highlight")).toHaveLength(count);
  });

  test("a refused record blocks no other, and is tried again after a restart", async () => {
    first.intercept = async ({ body }, forward) =>
      body.includes('"00007"') ? createRefusal(400, "invalidRequest") : forward();
    await putHighlights(first.database, createIds(20));
    await syncDevices(first, second);
    expect(await second.getIds("highlight")).toHaveLength(19);

    first.intercept = forwardRequest;
    first.restart();
    await syncDevices(first, second);
    expect(await second.getIds("highlight")).toHaveLength(20);
  });

  test("a full scope is reported, and uploads resume once a deletion makes room", async () => {
    await putHighlights(first.database, ["old"], "a".repeat(10_000));
    await syncDevices(first);
    await putHighlights(first.database, ["new"], "a".repeat(10_000));
    await putRecords(
      first.database,
      "readState",
      createIds(500).map((id) => ({ id, readAt: 1 })),
    );
    server.limits.quotaBytes = 55_000;
    await syncDevices(first);
    expect((await getSyncState(first.database)).isQuotaExceeded).toBe(true);
    expect(await countOutboxEntries(first.database)).toBe(501);

    await deleteRecords(first.database, "highlight", ["old"]);
    await syncDevices(first, second);
    expect((await getSyncState(first.database)).isQuotaExceeded).toBe(false);
    expect(await second.getIds("highlight")).toEqual(["new"]);
  });
});

describe("faults", () => {
  test("concurrent calls never overlap, and share one further run", async () => {
    const events = [];
    let laterRuns;
    first.intercept = (_request, forward) => {
      events.push("start");
      laterRuns ??= [first.sync.syncNow(), first.sync.syncNow()];
      return forward().finally(() => events.push("end"));
    };
    await first.sync.syncNow();
    await Promise.all(laterRuns);
    expect(events).toEqual(["start", "end", "start", "end"]);
  });

  test.each([
    ["request", dropRequest],
    ["response", dropResponse],
    ["server", async () => createRefusal(503, "internalError")],
  ])("a push whose %s fails stays in the outbox", async (_, interceptor) => {
    await putHighlights(first.database, ["a"]);
    first.intercept = interceptPath("/sync/push", interceptor);
    await expect(first.sync.syncNow()).rejects.toThrow("did not complete");
    expect(await countOutboxEntries(first.database)).toBe(1);
  });

  test("nothing is lost when the app is killed at any write of a sync", async () => {
    let killCount = 0;
    for (let isKilled = true; isKilled; killCount += 1) {
      const device = createSyncDevice(server);
      await putHighlights(device.database, [`own-${killCount}`]);
      await device.sync.joinScope((await first.sync.createPairingCode()).code);
      // From this statement on nothing is stored, and SQLite rolls the open transaction back.
      let remainingCount = killCount;
      const { run } = device.connection;
      device.connection.run = async (...parameters) => {
        if (remainingCount-- <= 0) throw new Error("The process was killed.");
        return run(...parameters);
      };
      isKilled = await device.sync.syncNow().then(
        () => false,
        () => true,
      );
      device.connection.run = run;
      device.restart();
      await syncDevices(device, first);
      expect(await device.getIds("highlight")).toHaveLength(killCount + 1);
      expect(await first.getIds("highlight")).toHaveLength(killCount + 1);
    }
    expect(killCount).toBeGreaterThan(5);
  });

  test("records that did not fit into full storage arrive once there is room", async () => {
    await putHighlights(first.database, createIds(100), "note ".repeat(1_000));
    await syncDevices(first);
    await second.database.select("PRAGMA max_page_count = 1");
    await expect(second.sync.syncNow()).rejects.toThrow(/disk is full/);
    await second.database.select("PRAGMA max_page_count = 1000000");
    await syncDevices(second);
    expect(await second.getIds("highlight")).toEqual(createIds(100));
  });

  test("an interrupted pull resumes after its last stored page", async () => {
    await putHighlights(first.database, createIds(700));
    await syncDevices(first);
    second.intercept = (_request, forward) => {
      second.intercept = dropRequest;
      return forward();
    };
    await expect(second.sync.syncNow()).rejects.toThrow("did not complete");
    expect((await getSyncState(second.database)).cursor).toBe(500);
    second.intercept = forwardRequest;
    await syncDevices(second);
    expect(await second.getIds("highlight")).toHaveLength(700);
  });

  test("records that the server lost in a database restore are pushed again", async () => {
    await putHighlights(first.database, ["a"]);
    await syncDevices(first, first);
    Object.assign(server.getScopes()[0], { rows: new Map(), revision: 0 });
    await syncDevices(first, second);
    expect(await getRecords(second.database, "highlight")).toEqual([createHighlight("a")]);
  });
});
