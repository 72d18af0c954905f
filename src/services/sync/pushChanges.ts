import type { Database } from "@/database/database";
import {
  getOutboxEntries,
  removeOutboxEntries,
  type OutboxEntry,
} from "@/database/repositories/outbox";
import { applyServerVersions } from "@/database/repositories/syncRecords";
import { updateSyncState } from "@/database/repositories/syncState";
import { parseVersion } from "@/domain/sync/parseVersion";
import { takePushBatch } from "@/domain/sync/pushBatch";
import { ApiError } from "@/services/api/errors";

import type { SyncClient } from "./syncClient";

interface PushContext {
  database: Database;
  client: SyncClient;
  scopeId: string;
  /** Outbox entries that the server refused on their own. They stay queued and are skipped. */
  refusedSequences: Set<number>;
}

/** Status 413 also comes from a reverse proxy with a lower limit than the server's. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

function isQuotaError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "quotaExceeded";
}

/** A push is all or nothing, so a refused batch is bisected until the refused records are alone. */
async function pushBatch(context: PushContext, batch: OutboxEntry[]): Promise<void> {
  const { database, client, scopeId, refusedSequences } = context;
  const records = batch.map((entry) => entry.record);
  try {
    const { corrections } = await client.pushRecords({ scopeId, records });
    await database.transaction(async (transaction) => {
      await removeOutboxEntries(transaction, batch);
      await applyServerVersions(
        transaction,
        corrections.flatMap((record) => parseVersion(record) ?? []),
      );
    });
  } catch (error) {
    // The tombstone of a record that the server never had takes space, and must not hold up others.
    const hasData = records.some((record) => record.data !== null);
    if (!isRefusal(error) || (isQuotaError(error) && hasData)) throw error;
    if (batch.length === 1) {
      batch.forEach((entry) => refusedSequences.add(entry.sequence));
      return;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(context, batch.slice(0, middleIndex));
    await pushBatch(context, batch.slice(middleIndex));
  }
}

/** Returns false when the scope's quota stopped the push. */
async function pushOutbox(context: PushContext, filter: "all" | "tombstones"): Promise<boolean> {
  for (let afterSequence = 0; ;) {
    const entries = takePushBatch(await getOutboxEntries(context.database, afterSequence, filter));
    const lastEntry = entries.at(-1);
    if (!lastEntry) return true;
    afterSequence = lastEntry.sequence;
    const batch = entries.filter((entry) => !context.refusedSequences.has(entry.sequence));
    try {
      if (batch.length > 0) await pushBatch(context, batch);
    } catch (error) {
      if (isQuotaError(error)) return false;
      throw error;
    }
  }
}

/** Empties the outbox. When the scope is full, deletions go first, since they can make room. */
export async function pushChanges(context: PushContext): Promise<void> {
  let isComplete = await pushOutbox(context, "all");
  if (!isComplete) {
    await pushOutbox(context, "tombstones");
    isComplete = await pushOutbox(context, "all");
  }
  await updateSyncState(context.database, { isQuotaExceeded: !isComplete });
}
