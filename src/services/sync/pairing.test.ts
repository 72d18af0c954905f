import { createFakeSyncServer } from "@test/createFakeSyncServer";
import {
  createSyncDevice,
  dropResponse,
  forwardRequest,
  interceptPath,
  pairDevices,
  putHighlights,
  syncDevices,
} from "@test/createSyncDevice";

import { deleteRecords, putRecords } from "@/database/repositories/records";
import { getSyncState } from "@/database/repositories/syncState";

let server, first, second;

beforeEach(() => {
  server = createFakeSyncServer();
  [first, second] = [createSyncDevice(server), createSyncDevice(server)];
});

const getMode = async (device) => (await getSyncState(device.database)).mode;
const getStoredIds = () =>
  server.getScopes().map((scope) => scope.getRecords().map((record) => record.id));

async function unlinkOtherDevice(device) {
  const devices = await device.sync.listDevices();
  await device.sync.unlinkDevice(devices.find(({ isCurrent }) => !isCurrent).id);
}

describe("joining", () => {
  test("merges the data of both devices, whatever the joiner's cursor was", async () => {
    await putHighlights(first.database, ["a", "b", "c"]);
    await putHighlights(second.database, ["d", "e"]);
    await syncDevices(second, second);
    await pairDevices(first, second);
    expect(await first.getIds("highlight")).toEqual(["a", "b", "c", "d", "e"]);
    expect(await second.getIds("highlight")).toEqual(["a", "b", "c", "d", "e"]);
  });

  test.each(["issuer", "joiner"])("the %s's earlier deletion removes nothing", async (role) => {
    const [deleter, keeper] = role === "issuer" ? [first, second] : [second, first];
    await putHighlights(keeper.database, ["a"]);
    await syncDevices(deleter);
    await putHighlights(deleter.database, ["a"]);
    await deleteRecords(deleter.database, "highlight", ["a"]);
    await pairDevices(first, second);
    expect([await first.getIds("highlight"), await second.getIds("highlight")]).toEqual([
      ["a"],
      ["a"],
    ]);
  });

  test("uploads no local kind", async () => {
    await putRecords(second.database, "storySplit", [{ id: "item", splitAt: 1 }]);
    await pairDevices(first, second);
    expect(getStoredIds()).toEqual([[]]);
  });

  test("completes at the next run when its response was lost", async () => {
    await putHighlights(second.database, ["a"]);
    await syncDevices(first, second);
    second.intercept = interceptPath("/pairing-codes/redeem", dropResponse);
    const { code } = await first.sync.createPairingCode();
    await expect(second.sync.joinScope(code)).rejects.toThrow("did not complete");
    await syncDevices(second, first);
    expect(await first.getIds("highlight")).toEqual(["a"]);
  });
});

test("a scope id that the operator renews after a database restore refills the scope", async () => {
  await putHighlights(first.database, ["a"]);
  await syncDevices(first, first);
  Object.assign(server.getScopes()[0], { id: "renewed", rows: new Map(), revision: 5 });
  await syncDevices(first);
  expect(await getMode(first)).toBe("on");
  expect(getStoredIds()).toEqual([["a"]]);
});

describe("after a 401", () => {
  beforeEach(async () => {
    await putHighlights(second.database, ["shared"]);
    await pairDevices(first, second);
    await putHighlights(second.database, ["private"]);
  });

  test("the device keeps its data and uploads nothing, also after a restart", async () => {
    await unlinkOtherDevice(first);
    await syncDevices(second);
    second.restart();
    await syncDevices(second);
    expect(await getMode(second)).toBe("unlinked");
    expect(await second.getIds("highlight")).toEqual(["private", "shared"]);
    expect(getStoredIds()).toEqual([["shared"], []]);
  });

  test("a push that meets it is not repeated into the new scope", async () => {
    second.intercept = interceptPath("/sync/push", async (_request, forward) => {
      second.intercept = forwardRequest;
      await unlinkOtherDevice(first);
      return forward();
    });
    await expect(second.sync.syncNow()).rejects.toMatchObject({ code: "scopeMismatch" });
    expect(getStoredIds()).toEqual([["shared"], []]);
  });

  test("pairing again delivers the edits and deletions made meanwhile", async () => {
    await unlinkOtherDevice(first);
    await deleteRecords(second.database, "highlight", ["shared"]);
    await syncDevices(second);
    await pairDevices(first, second);
    expect(await first.getIds("highlight")).toEqual(["private"]);
    expect(await getMode(second)).toBe("on");
  });

  test("going on alone uploads everything to the device's own scope", async () => {
    await unlinkOtherDevice(first);
    await syncDevices(second);
    await second.sync.enableSync();
    await syncDevices(second);
    expect(getStoredIds()).toEqual([["shared"], ["private", "shared"]]);
  });
});

describe("after deleting the server's data", () => {
  beforeEach(async () => {
    await putHighlights(first.database, ["a"]);
    await pairDevices(first, second);
  });

  test("no device uploads until the reader turns sync on", async () => {
    await first.sync.deleteServerData();
    await putHighlights(first.database, ["b"]);
    first.restart();
    await syncDevices(first, second);
    expect([await getMode(first), await getMode(second)]).toEqual(["off", "unlinked"]);
    expect(getStoredIds()).toEqual([[], []]);

    await first.sync.enableSync();
    await syncDevices(first);
    expect(getStoredIds()).toEqual([["a", "b"], []]);
  });

  test("nothing is uploaded even if the response was lost", async () => {
    first.intercept = interceptPath("/scope", dropResponse);
    await expect(first.sync.deleteServerData()).rejects.toThrow("did not complete");
    await putHighlights(first.database, ["b"]);
    await syncDevices(first);
    expect(getStoredIds()).toEqual([[]]);
  });
});
