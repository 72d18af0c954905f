import { createDatabase, type Database } from "@/database/database";
import { getRecords, putRecords, type StoredRecord } from "@/database/repositories/records";
import type { RecordKind } from "@/domain/records/schemas";
import { createApi } from "@/services/api/createApi";
import type { Billing } from "@/services/billing/billing";
import { createServerBilling } from "@/services/billing/serverBilling";
import { createSyncService } from "@/services/sync/syncService";

import type { FakeSyncServer } from "./createFakeSyncServer";
import { openTestConnection } from "./openTestConnection";

/** Answers in the server's place, or calls `forward` to let it answer. */
type Interceptor = (
  request: { path: string; body: string },
  forward: () => Promise<Response>,
) => Promise<Response>;

type SyncDevice = ReturnType<typeof createSyncDevice>;

export const forwardRequest: Interceptor = (_request, forward) => forward();
export const dropRequest: Interceptor = () =>
  Promise.reject(new TypeError("Network request failed"));
export const dropResponse: Interceptor = (request, forward) =>
  forward().then(() => dropRequest(request, forward));

export function interceptPath(path: string, interceptor: Interceptor): Interceptor {
  return (request, forward) => (request.path === path ? interceptor(request, forward) : forward());
}

/** The real engine, API client and database. `restart` discards all that is only in memory. */
export function createSyncDevice(server: FakeSyncServer, billingOverride?: Billing) {
  const connection = openTestConnection();
  let token: string | null = null;

  function startProcess() {
    const database = createDatabase(async () => connection);
    const api = createApi({
      baseUrl: "https://server.example",
      getDeviceName: () => "Test phone",
      tokenStore: { getToken: async () => token, setToken: async (value) => void (token = value) },
      fetch: (input, init): Promise<Response> =>
        device.intercept({ path: new URL(String(input)).pathname, body: String(init?.body) }, () =>
          server.fetch(input, init),
        ),
    });
    const billing = billingOverride ?? createServerBilling(api);
    return { database, billing, sync: createSyncService({ database, api, billing }) };
  }

  const device = {
    ...startProcess(),
    connection,
    intercept: forwardRequest,
    restart: (): void => void Object.assign(device, startProcess()),
    getIds: async (kind: RecordKind): Promise<string[]> =>
      (await getRecords(device.database, kind)).map(({ id }) => id),
  };
  return device;
}

export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}

export async function pairDevices(issuer: SyncDevice, joiner: SyncDevice): Promise<void> {
  await issuer.sync.syncNow();
  await joiner.sync.joinScope((await issuer.sync.createPairingCode()).code);
  await syncDevices(joiner, issuer);
}

export function createHighlight(id: string, note = ""): StoredRecord<"highlight"> {
  const reference = { itemId: "item", url: null, title: "Tides", sourceName: "Harbour" };
  const range = { startOffset: 0, endOffset: 15, prefix: "", suffix: "" };
  return { ...reference, ...range, id, text: "the tide turned", note, createdAt: 1 };
}

export function createSavedEntry(itemId: string): StoredRecord<"libraryEntry"> {
  const reference = {
    itemId,
    url: "https://harbour.example/a",
    title: "Tides",
    sourceName: "Harbour",
  };
  return { ...reference, id: `saved:${itemId}`, kind: "article", shelfId: "saved", savedAt: 1 };
}

export function putHighlights(database: Database, ids: string[], note = ""): Promise<void> {
  return putRecords(
    database,
    "highlight",
    ids.map((id) => createHighlight(id, note)),
  );
}

export function createIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(5, "0"));
}
