import type { Database } from "@/database/database";
import type { Settings } from "@/domain/settings";
import { settingsSchema } from "@/domain/settingsSchema";

import { getRecords, putRecords } from "./records";

export async function getSettings(database: Database): Promise<Settings> {
  const records = await getRecords(database, "setting");
  return settingsSchema.parse(Object.fromEntries(records.map(({ id, value }) => [id, value])));
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const records = Object.entries(changes).map(([id, value]) => ({ id, value }));
  return putRecords(database, "setting", records);
}
