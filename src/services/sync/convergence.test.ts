import { createFakeSyncServer, createRefusal } from "@test/createFakeSyncServer";
import {
  createHighlight,
  createSavedEntry,
  createSyncDevice,
  dropRequest,
  dropResponse,
  forwardRequest,
  interceptPath,
  pairDevices,
  syncDevices,
} from "@test/createSyncDevice";
import fc from "fast-check";

import { countOutboxEntries } from "@/database/repositories/outbox";
import { deleteRecords, putRecords } from "@/database/repositories/records";
import { DAY, MINUTE, SECOND } from "@/domain/time";
import { ServerUnreachableError } from "@/services/api/errors";

const RECORD_FACTORIES = {
  highlight: (id, value) => createHighlight(id, String(value)),
  libraryEntry: (id, value) => ({ ...createSavedEntry(id), id, savedAt: value }),
  readState: (id, value) => ({ id, readAt: value % 3 === 0 ? null : Date.now() }),
  setting: (id, value) => ({ id, value }),
};
const NETWORKS = [
  "online",
  "offline",
  "lostPush",
  "lostResponse",
  "repeated",
  "delayed",
  "failing",
];

const target = {
  kind: fc.constantFrom(...Object.keys(RECORD_FACTORIES)),
  id: fc.constantFrom("a", "b", "c"),
};
const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant("put"), ...target, value: fc.nat(99) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("delete"), ...target }) },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constantFrom("sync", "sync", "restart", "deliver") }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("network"), name: fc.constantFrom(...NETWORKS) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant("clock"),
      offset: fc.constantFrom(0, -MINUTE, MINUTE, -400 * DAY, 400 * DAY),
    }),
  },
);
const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    elapsed: fc.constantFrom(0, SECOND, DAY),
    action: actionArbitrary,
  }),
  { minLength: 30, maxLength: 90, size: "max" },
);

function selectVersions({ database }) {
  return database.select(
    "SELECT kind, id, updated_at AS updatedAt, data FROM records ORDER BY kind, id",
  );
}

/** Runs `steps` on three linked devices, then lets them sync over a sound network. */
async function simulateDevices(steps) {
  let serverTime = Date.UTC(2027, 0, 10);
  let activeIndex = 0;
  const clockOffsets = [0, 0, 0];
  jest.spyOn(Date, "now").mockImplementation(() => serverTime + clockOffsets[activeIndex]);
  const server = createFakeSyncServer(() => serverTime);
  const devices = clockOffsets.map(() => createSyncDevice(server));
  await pairDevices(devices[0], devices[1]);
  await pairDevices(devices[0], devices[2]);

  const delayedRequests = [];
  const deliverRequests = () => Promise.all(delayedRequests.splice(0).map((send) => send()));
  const interceptors = {
    online: forwardRequest,
    offline: dropRequest,
    lostPush: interceptPath("/sync/push", dropRequest),
    lostResponse: interceptPath("/sync/push", dropResponse),
    repeated: (_request, forward) => forward().then(forward),
    delayed: interceptPath("/sync/push", (request, forward) => {
      delayedRequests.push(forward);
      return dropRequest(request, forward);
    }),
    failing: async () => createRefusal(503, "internalError"),
  };
  const handlers = {
    put: ({ database }, { kind, id, value }) =>
      putRecords(database, kind, [RECORD_FACTORIES[kind](id, value)]),
    delete: ({ database }, { kind, id }) => deleteRecords(database, kind, [id]),
    sync: ({ sync }) =>
      sync.syncNow().catch((error) => expect(error).toBeInstanceOf(ServerUnreachableError)),
    restart: (device) => device.restart(),
    deliver: deliverRequests,
    network: (device, { name }) => (device.intercept = interceptors[name]),
    clock: (_device, { offset }) => (clockOffsets[activeIndex] = offset),
  };
  for (const { deviceIndex, elapsed, action } of steps) {
    [activeIndex, serverTime] = [deviceIndex, serverTime + elapsed];
    await handlers[action.type](devices[deviceIndex], action);
  }

  await deliverRequests();
  devices.forEach((device) => (device.intercept = forwardRequest));
  await syncDevices(...devices, ...devices);
  return { server, devices };
}

afterEach(() => jest.restoreAllMocks());

test("three devices converge, and keep every record that none of them deleted", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { server, devices } = await simulateDevices(steps);
    const expected = server
      .getScopes()[0]
      .getRecords()
      .map(({ data, ...record }) => ({ ...record, data: data && JSON.stringify(data) }))
      .sort((first, second) => (first.kind + first.id < second.kind + second.id ? -1 : 1));
    for (const device of devices) {
      expect(await selectVersions(device)).toEqual(expected);
      expect(await countOutboxEntries(device.database)).toBe(0);
    }

    const actions = steps.map((step) => step.action);
    for (const { kind, id } of actions.filter((action) => action.type === "put")) {
      const isDeleted = actions.some(
        (action) => action.type === "delete" && action.kind === kind && action.id === id,
      );
      if (!isDeleted) expect(await devices[0].getIds(kind)).toContain(id);
    }
    devices.forEach((device) => device.connection.close());
  });
  await fc.assert(property, { seed: 20270110, numRuns: 60 });
});
