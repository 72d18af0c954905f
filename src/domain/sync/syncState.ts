/**
 * "unlinked": the server no longer admits the device to its scope. "off": the reader deleted the
 * server's data. The device uploads only while the mode is "on".
 */
type SyncMode = "on" | "unlinked" | "off";

export interface SyncState {
  mode: SyncMode;
  scopeId: string | null;
  /** The installation that entered the scope. */
  deviceId: string | null;
  /** The revision up to which the scope's records have been pulled. */
  cursor: number;
  /** Identifies the record schemas of the release that pulled up to `cursor`. */
  schemaHash: string | null;
  /** Null until the first complete pull from the scope. */
  lastPulledAt: number | null;
  isQuotaExceeded: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  mode: "on",
  scopeId: null,
  deviceId: null,
  cursor: 0,
  schemaHash: null,
  lastPulledAt: null,
  isQuotaExceeded: false,
};

type SyncProblem = "unlinked" | "quotaExceeded";

/** Returns the condition that stops uploads until the reader acts. */
export function getSyncProblem({ mode, isQuotaExceeded }: SyncState): SyncProblem | null {
  if (mode === "unlinked") return "unlinked";
  return mode === "on" && isQuotaExceeded ? "quotaExceeded" : null;
}
