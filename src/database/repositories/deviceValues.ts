import type { Database } from "@/database/database";

/** Reads a JSON value that stays on this device: it is neither synced nor backed up. */
export async function getDeviceValue<Value>(
  database: Database,
  key: string,
): Promise<Value | null> {
  const [row] = await database.select<{ value: string }>(
    "SELECT value FROM device_values WHERE key = ?",
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function setDeviceValue(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  await database.run("REPLACE INTO device_values (key, value) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
  database.notifyChange("deviceValues");
}
