import type { SyncedRecord } from "./record.schemas.js";

/** Limits `updatedAt` to server time, while letting an edit follow the version that it replaces. */
export function clampRecord(
  incoming: SyncedRecord,
  stored: SyncedRecord | undefined,
  serverTime: number,
): SyncedRecord {
  const maxUpdatedAt = Math.max(serverTime, (stored?.updatedAt ?? 0) + 1);
  return incoming.updatedAt > maxUpdatedAt ? { ...incoming, updatedAt: maxUpdatedAt } : incoming;
}

/** Returns the version to keep. The result does not depend on the order of the arguments. */
export function mergeRecord(stored: SyncedRecord, incoming: SyncedRecord): SyncedRecord {
  const [winner, loser] = isLater(incoming, stored) ? [incoming, stored] : [stored, incoming];
  if (winner.kind !== "readState" || loser.kind !== "readState") return winner;
  const winnerReadAt = winner.data?.readAt ?? null;
  const loserReadAt = loser.data?.readAt ?? null;
  return winnerReadAt !== null && loserReadAt !== null && loserReadAt > winnerReadAt
    ? { ...loser, updatedAt: winner.updatedAt + 1 }
    : winner;
}

/** On equal `updatedAt`, data beats a tombstone, and then the greater JSON text wins. */
function isLater(first: SyncedRecord, second: SyncedRecord): boolean {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt;
  if (first.data === null || second.data === null) return first.data !== null;
  return JSON.stringify(first.data) > JSON.stringify(second.data);
}
