import type { Database } from "@/database/database";

/** Returns the plain-text offset of the passage that was last in view, or 0. */
export async function getReadingPosition(database: Database, itemId: string): Promise<number> {
  const [row] = await database.select<{ textOffset: number }>(
    "SELECT text_offset AS textOffset FROM reading_positions WHERE item_id = ?",
    [itemId],
  );
  return row?.textOffset ?? 0;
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
