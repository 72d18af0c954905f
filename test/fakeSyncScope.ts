import { isDeepStrictEqual } from "node:util";

import type { Entitlement } from "@/domain/entitlements/policy";

const PAGE_RECORD_COUNT = 500;
const PAGE_BYTES = 2 * 1024 * 1024;

export interface FakeRecord {
  kind: string;
  id: string;
  updatedAt: number;
  data: object | null;
}

interface Row {
  record: FakeRecord;
  revision: number;
  /** The last push that was clamped, as JSON. */
  clampedPush?: string;
}

const getKey = ({ kind, id }: FakeRecord) => `${kind}:${id}`;
const getSize = (record: FakeRecord) => Buffer.byteLength(JSON.stringify(record));
const getReadAt = ({ data }: FakeRecord) => (data as { readAt?: number | null } | null)?.readAt;

function mergeVersions(stored: FakeRecord, incoming: FakeRecord): FakeRecord {
  const getRank = ({ data }: FakeRecord) => (data ? JSON.stringify(data) : "");
  const order =
    incoming.updatedAt - stored.updatedAt || Number(getRank(incoming) > getRank(stored));
  const [winner, loser] = order > 0 ? [incoming, stored] : [stored, incoming];
  const isLoserReadLater = (getReadAt(loser) ?? -Infinity) > (getReadAt(winner) ?? Infinity);
  return isLoserReadLater ? { ...loser, updatedAt: winner.updatedAt + 1 } : winner;
}

/** The records of one set of linked devices, with the server's merge rules. */
export class FakeScope {
  rows = new Map<string, Row>();
  revision = 0;

  constructor(public id: string) {}

  getRecords(): FakeRecord[] {
    return [...this.rows.values()].map((row) => row.record);
  }

  /** Stores `record` without validating or merging it. */
  writeRecord(record: FakeRecord, clampedPush?: string): void {
    const row = this.rows.get(getKey(record));
    if (isDeepStrictEqual([row?.record, row?.clampedPush], [record, clampedPush])) return;
    this.rows.set(getKey(record), { record, clampedPush, revision: ++this.revision });
  }

  getEntitlement(): Entitlement {
    const data = this.rows.get("entitlement:unlock")?.record.data as Entitlement | undefined;
    return data ?? { unlocked: false, source: "offerCode", verifiedAt: 0 };
  }

  setUnlocked(unlocked: boolean, now: number): void {
    const data = { unlocked, source: "offerCode", verifiedAt: now };
    this.writeRecord({ kind: "entitlement", id: "unlock", updatedAt: now, data });
  }

  /** Returns the corrections, or null without a change when the scope would outgrow `quotaBytes`. */
  pushRecords(records: FakeRecord[], now: number, quotaBytes: number): FakeRecord[] | null {
    const getTotalSize = () => this.getRecords().reduce((sum, record) => sum + getSize(record), 0);
    const maxSize = Math.max(quotaBytes, getTotalSize());
    const previousState = { rows: new Map(this.rows), revision: this.revision };
    const corrections = records.flatMap((pushed) => {
      const record = this.mergePush(pushed, now);
      return isDeepStrictEqual(record, pushed) ? [] : [record];
    });
    if (getTotalSize() <= maxSize) return corrections;
    Object.assign(this, previousState);
    return null;
  }

  pullPage(since: number) {
    const start = since > this.revision ? 0 : since;
    let byteCount = 0;
    const rows = [...this.rows.values()]
      .filter((row) => row.revision > start)
      .sort((first, second) => first.revision - second.revision)
      .slice(0, PAGE_RECORD_COUNT)
      .filter((row) => (byteCount += getSize(row.record)) <= PAGE_BYTES);
    const cursor = rows.at(-1)?.revision ?? start;
    return {
      records: rows.map((row) => row.record),
      cursor,
      hasMore: rows.length > 0 && cursor < this.revision,
    };
  }

  private mergePush(pushed: FakeRecord, now: number): FakeRecord {
    const row = this.rows.get(getKey(pushed));
    if (row?.clampedPush === JSON.stringify(pushed)) return row.record;
    const updatedAt = Math.min(pushed.updatedAt, Math.max(now, (row?.record.updatedAt ?? 0) + 1));
    const record = row
      ? mergeVersions(row.record, { ...pushed, updatedAt })
      : { ...pushed, updatedAt };
    this.writeRecord(
      record,
      updatedAt < pushed.updatedAt ? JSON.stringify(pushed) : row?.clampedPush,
    );
    return record;
  }
}
