import type { Database } from "@/database/database";
import { SECOND } from "@/domain/time";

import { getDeviceValue, setDeviceValue } from "./deviceValues";

const OFFSET_KEY = "sync.clockOffset";
/** A smaller change of the offset may be network latency. */
const OFFSET_TOLERANCE = 5 * SECOND;

/** Estimates the server's time, so that a wrong device clock does not decide between two edits. */
export async function getCorrectedTime(database: Database): Promise<number> {
  return Math.max(0, Date.now() + ((await getDeviceValue<number>(database, OFFSET_KEY)) ?? 0));
}

/** `serverTime` must come from a response that has just arrived. */
export async function saveServerTime(database: Database, serverTime: number): Promise<void> {
  const offset = serverTime - Date.now();
  const storedOffset = (await getDeviceValue<number>(database, OFFSET_KEY)) ?? 0;
  if (Math.abs(offset - storedOffset) > OFFSET_TOLERANCE) {
    await setDeviceValue(database, OFFSET_KEY, offset);
  }
}
