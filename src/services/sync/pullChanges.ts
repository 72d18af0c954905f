import { z } from "zod";

import type { Database } from "@/database/database";
import { setEntitlement } from "@/database/repositories/entitlement";
import { enqueueAllRecords } from "@/database/repositories/outbox";
import { saveServerTime } from "@/database/repositories/syncClock";
import {
  applyServerVersions,
  removeTombstones,
  supersedeTombstones,
} from "@/database/repositories/syncRecords";
import { getSyncState, updateSyncState } from "@/database/repositories/syncState";
import { createStableId } from "@/domain/hashing";
import { syncedRecordSchemas } from "@/domain/records/schemas";
import { parseVersion } from "@/domain/sync/parseVersion";
import { INITIAL_SYNC_STATE } from "@/domain/sync/syncState";

import type { PullPage, SyncClient } from "./syncClient";

let schemaHash: string | undefined;

/** Changes with the record schemas, so that a new release pulls what an older one skipped. */
function getSchemaHash(): string {
  schemaHash ??= createStableId(JSON.stringify(z.toJSONSchema(z.object(syncedRecordSchemas))));
  return schemaHash;
}

/**
 * Starts over in `scopeId` with every record, or returns false when the device has been unlinked.
 * The API client answers a 401 by registering again, so that is a new installation, alone in its scope.
 */
async function enterScope(
  database: Database,
  client: SyncClient,
  scopeId: string,
): Promise<boolean> {
  const previous = await getSyncState(database);
  const devices = await client.listDevices();
  const deviceId = devices.find((device) => device.isCurrent)?.id ?? null;
  if (previous.scopeId !== null && deviceId !== previous.deviceId && devices.length === 1) {
    await updateSyncState(database, { mode: "unlinked" });
    return false;
  }
  await database.transaction(async (transaction) => {
    // These deletions belong to another history, and must not remove the scope's records.
    await removeTombstones(transaction);
    await enqueueAllRecords(transaction);
    await updateSyncState(transaction, { ...INITIAL_SYNC_STATE, scopeId, deviceId });
  });
  return true;
}

function applyPage(database: Database, page: PullPage, since: number): Promise<void> {
  const versions = page.records.flatMap((record) => parseVersion(record) ?? []);
  const entitlement = page.records
    .filter((record) => record.kind === "entitlement")
    .find((record) => record.id === "unlock");
  return database.transaction(async (transaction) => {
    const { lastPulledAt } = await getSyncState(transaction);
    // The cursor moves back only when the server's database was restored from a backup.
    if (page.cursor < since) await enqueueAllRecords(transaction);
    if (lastPulledAt === null) await supersedeTombstones(transaction, versions);
    await applyServerVersions(transaction, versions);
    if (entitlement) await setEntitlement(transaction, "sync", entitlement.data);
    await updateSyncState(transaction, {
      mode: "on",
      cursor: page.cursor,
      schemaHash: getSchemaHash(),
    });
  });
}

/** Pulls every page and returns the scope's id, or null when the device has been unlinked. */
export async function pullChanges(database: Database, client: SyncClient): Promise<string | null> {
  for (;;) {
    const state = await getSyncState(database);
    const since = state.schemaHash === getSchemaHash() ? state.cursor : 0;
    const page = await client.pullPage(since);
    await saveServerTime(database, page.serverTime);

    if (page.scopeId !== state.scopeId) {
      if (!(await enterScope(database, client, page.scopeId))) return null;
      if (since > 0) continue;
    }
    await applyPage(database, page, since);
    if (page.hasMore) continue;

    const { lastPulledAt } = await getSyncState(database);
    // A scope that was never unlocked has no entitlement record to replace the previous scope's.
    if (lastPulledAt === null)
      await setEntitlement(database, "sync", await client.getEntitlement());
    await updateSyncState(database, { lastPulledAt: Date.now() });
    return page.scopeId;
  }
}
