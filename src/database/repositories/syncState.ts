import type { Database } from "@/database/database";
import { INITIAL_SYNC_STATE, type SyncState } from "@/domain/sync/syncState";

import { getDeviceValue, setDeviceValue } from "./deviceValues";

const STATE_KEY = "sync.state";

export async function getSyncState(database: Database): Promise<SyncState> {
  return { ...INITIAL_SYNC_STATE, ...(await getDeviceValue<SyncState>(database, STATE_KEY)) };
}

export function updateSyncState(database: Database, changes: Partial<SyncState>): Promise<void> {
  return database.transaction(async (transaction) => {
    const state = await getSyncState(transaction);
    const nextState = { ...state, ...changes };
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    await setDeviceValue(transaction, STATE_KEY, nextState);
  });
}
