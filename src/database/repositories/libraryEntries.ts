import type { Database } from "@/database/database";
import type { Item } from "@/domain/items/types";
import { getLibraryEntryId, getLibraryKind, READ_LATER_SHELF_ID } from "@/domain/library";

import { deleteRecords, putRecords } from "./records";
import { createAddressReference, ensureItem, getItemReference } from "./referencedItems";

export function addToShelf(database: Database, shelfId: string, item: Item): Promise<void> {
  return putRecords(database, "libraryEntry", [
    {
      ...getItemReference(item),
      id: getLibraryEntryId(shelfId, item.id),
      kind: getLibraryKind(item.kind),
      shelfId,
      savedAt: Date.now(),
    },
  ]);
}

export function removeFromShelf(
  database: Database,
  shelfId: string,
  itemId: string,
): Promise<void> {
  return deleteRecords(database, "libraryEntry", [getLibraryEntryId(shelfId, itemId)]);
}

/** Keeps any address for later. It needs no connection: the page is fetched by the next refresh. */
export function addAddressToReadLater(database: Database, url: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const item = await ensureItem(transaction, createAddressReference(url));
    if (item) await addToShelf(transaction, READ_LATER_SHELF_ID, item);
  });
}

/** Returns the ids of the shelves that hold the item. */
export async function getItemShelfIds(database: Database, itemId: string): Promise<string[]> {
  const rows = await database.select<{ shelfId: string }>(
    `SELECT data ->> 'shelfId' AS shelfId FROM records INDEXED BY records_by_item
     WHERE kind = 'libraryEntry' AND data ->> 'itemId' = ?`,
    [itemId],
  );
  return rows.map((row) => row.shelfId);
}

export async function countShelfEntries(database: Database, shelfId: string): Promise<number> {
  const [row] = await database.select<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM records
     WHERE kind = 'libraryEntry' AND data ->> 'shelfId' = ?`,
    [shelfId],
  );
  return row?.entryCount ?? 0;
}
