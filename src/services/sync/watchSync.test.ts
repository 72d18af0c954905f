import { focusManager } from "@tanstack/react-query";
import { createFakeSyncServer, createRefusal } from "@test/createFakeSyncServer";
import { createSyncDevice, forwardRequest, putHighlights } from "@test/createSyncDevice";

import { HOUR, MINUTE, SECOND } from "@/domain/time";
import { useConnectionStore } from "@/stores/connectionStore";

import { watchSync } from "./watchSync";

let server, device, syncNow, stopWatching;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.spyOn(Math, "random").mockReturnValue(0);
  focusManager.setFocused(true);
  server = createFakeSyncServer();
  device = createSyncDevice(server);
  syncNow = jest.spyOn(device.sync, "syncNow");
  stopWatching = watchSync(device);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("syncs at start, and then every minute", async () => {
  expect(syncNow).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  expect(syncNow).toHaveBeenCalledTimes(3);
});

test("a burst of writes causes one run", async () => {
  for (const id of ["a", "b", "c"]) await putHighlights(device.database, [id]);
  await jest.advanceTimersByTimeAsync(10 * SECOND);
  expect(syncNow).toHaveBeenCalledTimes(2);
  expect(server.getScopes()[0].getRecords()).toHaveLength(3);
});

test("leaving the app sends a waiting write at once", async () => {
  await putHighlights(device.database, ["a"]);
  await jest.advanceTimersByTimeAsync(0);
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getScopes()[0].getRecords()).toHaveLength(1);
});

test("stops polling in the background, and syncs on returning", async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(MINUTE);
  syncNow.mockClear();
  await jest.advanceTimersByTimeAsync(HOUR);
  focusManager.setFocused(true);
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test("syncs on reconnection", () => {
  useConnectionStore.setState({ isOnline: false });
  useConnectionStore.setState({ isOnline: true });
  expect(syncNow).toHaveBeenCalledTimes(2);
});

test("retries a 5xx with growing delays until the write arrives", async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  device.intercept = async () => {
    attemptSeconds.push((Date.now() - startTime) / SECOND);
    return createRefusal(503, "internalError");
  };
  await putHighlights(device.database, ["a"]);
  await jest.advanceTimersByTimeAsync(20 * SECOND);
  expect(attemptSeconds).toEqual([1, 3, 7, 15]);

  device.intercept = forwardRequest;
  await jest.advanceTimersByTimeAsync(20 * SECOND);
  expect(server.getScopes()[0].getRecords()).toHaveLength(1);
});
