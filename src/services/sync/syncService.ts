import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import { getSyncState, updateSyncState } from "@/database/repositories/syncState";
import type { Api } from "@/services/api/createApi";
import type { Billing } from "@/services/billing/billing";
import { verifyOfferCode } from "@/services/billing/unlock";

import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { createSyncClient } from "./syncClient";

interface SyncDependencies {
  database: Database;
  api: Api;
  billing: Billing;
}

export function createSyncService(dependencies: SyncDependencies) {
  const { database } = dependencies;
  const client = createSyncClient(dependencies.api);
  const runExclusively = createLimiter(1);
  const refusedSequences = new Set<number>();
  let queuedRun: Promise<void> | null = null;

  async function runSync(): Promise<void> {
    if ((await getSyncState(database)).mode === "off") return;
    const scopeId = await pullChanges(database, client);
    if (scopeId === null) return;
    await pushChanges({ database, client, scopeId, refusedSequences });
    await verifyOfferCode(dependencies);
  }

  /** Makes the next run enter the scope that the device's token has by then. */
  function leaveScope(mode: "on" | "off"): Promise<void> {
    return updateSyncState(database, { mode, scopeId: null, lastPulledAt: null });
  }

  /** Pulls and then pushes. Calls during a run share one further run. */
  function syncNow(): Promise<void> {
    queuedRun ??= runExclusively(() => {
      queuedRun = null;
      return runSync();
    });
    return queuedRun;
  }

  return {
    syncNow,
    createPairingCode: client.createPairingCode,
    listDevices: client.listDevices,
    unlinkDevice: client.unlinkDevice,

    /** Moves the device to the scope of `code`. The next run merges the records. */
    joinScope: (code: string) =>
      runExclusively(async () => {
        const { scopeId } = await client.redeemPairingCode(code);
        // A device that returns to its previous scope keeps its cursor and its queued deletions.
        const isReturning = scopeId === (await getSyncState(database)).scopeId;
        await (isReturning ? updateSyncState(database, { mode: "on" }) : leaveScope("on"));
      }),

    /** Lets an unlinked or switched-off device upload to its own scope, from the next run on. */
    enableSync: () => runExclusively(() => leaveScope("on")),

    /** Deletes the scope's records, unlinks the other devices and switches sync off. */
    deleteServerData: () =>
      runExclusively(async () => {
        // If the response is lost, the next run then treats the new scope as an unlink.
        await updateSyncState(database, { deviceId: null });
        await client.deleteScope();
        await leaveScope("off");
      }),
  };
}
