import type { FetchLine, FetchRequest, FetchResult } from "../../src/fetch-proxy/fetch.schemas.js";
import type { PairingCode } from "../../src/installations/installations.schemas.js";
import type { StoredRecord, SyncedRecord } from "../../src/sync/record.schemas.js";
import type { PullResponse, PushResponse } from "../../src/sync/sync.schemas.js";
import type { TestDevice } from "./test-server.js";

export function createSetting(id: string, value: string, updatedAt = 1_000): SyncedRecord {
  return { kind: "setting", id, updatedAt, data: { value } };
}

export async function pushRecords(
  device: TestDevice,
  records: SyncedRecord[],
): Promise<PushResponse> {
  const response = await device.http.post("/sync/push").send({ records }).expect(200);
  return response.body as PushResponse;
}

export async function pullPage(device: TestDevice, since = 0): Promise<PullResponse> {
  const response = await device.http.get("/sync/pull").query({ since }).expect(200);
  return response.body as PullResponse;
}

export async function pullRecords(device: TestDevice, since = 0): Promise<StoredRecord[]> {
  const { records, cursor, hasMore } = await pullPage(device, since);
  return hasMore ? [...records, ...(await pullRecords(device, cursor))] : records;
}

export async function createPairingCode(device: TestDevice): Promise<string> {
  const response = await device.http.post("/pairing-codes").expect(201);
  return (response.body as PairingCode).code;
}

export async function pairDevices(issuer: TestDevice, joiner: TestDevice): Promise<void> {
  const code = await createPairingCode(issuer);
  await joiner.http.post("/pairing-codes/redeem").send({ code }).expect(200);
}

/** Returns the lines of a batch in the order of their arrival. */
export async function fetchLines(
  device: TestDevice,
  requests: FetchRequest[],
): Promise<FetchLine[]> {
  const response = await device.http
    .post("/fetch")
    .send({ requests })
    .responseType("blob")
    .expect(200);
  const lines = (response.body as Buffer).toString().split("\n").filter(Boolean);
  return lines.map((line) => JSON.parse(line) as FetchLine);
}

export async function fetchResult(
  device: TestDevice,
  url: string,
  options: Partial<FetchRequest> = {},
): Promise<FetchResult | undefined> {
  const [line] = await fetchLines(device, [{ url, kind: "feed", ...options }]);
  return line?.result;
}
