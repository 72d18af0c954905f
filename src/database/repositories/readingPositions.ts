import type { Database } from "@/database/database";

/** Returns the plain-text offset of the passage that was last in view, or 0. */
export async function getReadingPosition(database: Database, itemId: string): Promise<number> {
  const [row] = await database.select<{ textOffset: number }>(
    "SELECT text_offset AS textOffset FROM reading_positions WHERE item_id = ?",
    [itemId],
  );
  return row?.textOffset ?? 0;
}

/** Every item that was opened on this device has a position. */
export function createReadingPosition(database: Database, itemId: string): Promise<void> {
  return database.run(
    `INSERT OR IGNORE INTO reading_positions (item_id, text_offset)
     SELECT id, 0 FROM items WHERE id = ?`,
    [itemId],
  );
}

export async function hasReadingPosition(database: Database, itemIds: string[]): Promise<boolean> {
  const rows = await database.select(
    "SELECT 1 FROM reading_positions WHERE item_id IN (SELECT value FROM json_each(?)) LIMIT 1",
    [JSON.stringify(itemIds)],
  );
  return rows.length > 0;
}

/** Does nothing when the item has been evicted. */
export function saveReadingPosition(
  database: Database,
  itemId: string,
  textOffset: number,
): Promise<void> {
  return database.run(
    "REPLACE INTO reading_positions (item_id, text_offset) SELECT id, ? FROM items WHERE id = ?",
    [textOffset, itemId],
  );
}
