import type { SqlValue } from "@/database/adapter/connection";
import type { ChangeTopic, Database } from "@/database/database";
import type { Item } from "@/domain/items/types";
import {
  getLibraryEntryId,
  getLibraryKind,
  LIBRARY_KINDS,
  READ_LATER_SHELF_ID,
  SAVED_SHELF_ID,
  type LibraryKind,
} from "@/domain/library";

import { getItems, ITEM_TOPICS } from "./items";
import {
  deleteRecords,
  parseRecordRow,
  putRecords,
  type RecordRow,
  type StoredRecord,
} from "./records";
import { createAddressReference, ensureItem, getItemReference } from "./referencedItems";

export const SHELF_CONTENT_TOPICS: ChangeTopic[] = ["libraryEntry", "shelf", ...ITEM_TOPICS];

/** Selects the ids that Saved leaves out. It shows the entries of shelves that were deleted. */
const OTHER_SHELF_IDS_SQL = `SELECT '${READ_LATER_SHELF_ID}'
  UNION ALL SELECT id FROM records WHERE kind = 'shelf' AND data IS NOT NULL`;

type LibraryEntry = StoredRecord<"libraryEntry">;

/** An entry with its item, which is null until this device has stored it. */
export interface ShelfEntry extends LibraryEntry {
  item: Item | null;
}

export interface ShelfFilter {
  shelfId: string;
  kind?: LibraryKind;
}

interface ShelfPage {
  entries: ShelfEntry[];
  hasMore: boolean;
}

/** The entries that an edit created and deleted, from which `undoLibraryChange` reverts it. */
interface LibraryChange {
  addedIds: string[];
  removedEntries: LibraryEntry[];
}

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

async function getItemEntries(database: Database, itemId: string) {
  const rows = await database.select<RecordRow & { isInSaved: number }>(
    `SELECT id, data, data ->> 'shelfId' NOT IN (${OTHER_SHELF_IDS_SQL}) AS isInSaved
     FROM records INDEXED BY records_by_item
     WHERE kind = 'libraryEntry' AND data ->> 'itemId' = ?`,
    [itemId],
  );
  return rows.map((row) => {
    const entry = parseRecordRow<"libraryEntry">(row);
    return { entry, shelfId: row.isInSaved ? SAVED_SHELF_ID : entry.shelfId };
  });
}

/** Returns the ids of the shelves that show the item. */
export async function getItemShelfIds(database: Database, itemId: string): Promise<string[]> {
  return [...new Set((await getItemEntries(database, itemId)).map(({ shelfId }) => shelfId))];
}

export function removeFromShelf(
  database: Database,
  shelfId: string,
  itemId: string,
): Promise<LibraryChange> {
  return database.transaction(async (transaction) => {
    const removedEntries = (await getItemEntries(transaction, itemId))
      .filter((itemEntry) => itemEntry.shelfId === shelfId)
      .map(({ entry }) => entry);
    const removedIds = removedEntries.map(({ id }) => id);
    await deleteRecords(transaction, "libraryEntry", removedIds);
    return { addedIds: [], removedEntries };
  });
}

export function toggleShelfEntry(
  database: Database,
  shelfId: string,
  item: Item,
): Promise<LibraryChange> {
  return database.transaction(async (transaction) => {
    const removal = await removeFromShelf(transaction, shelfId, item.id);
    if (removal.removedEntries.length > 0) return removal;
    await addToShelf(transaction, shelfId, item);
    return { ...removal, addedIds: [getLibraryEntryId(shelfId, item.id)] };
  });
}

export function moveToShelf(
  database: Database,
  itemId: string,
  fromShelfId: string,
  shelfId: string,
): Promise<LibraryChange> {
  return database.transaction(async (transaction) => {
    const removal = await removeFromShelf(transaction, fromShelfId, itemId);
    const [entry] = removal.removedEntries;
    if (!entry || (await getItemShelfIds(transaction, itemId)).includes(shelfId)) return removal;
    const id = getLibraryEntryId(shelfId, itemId);
    await putRecords(transaction, "libraryEntry", [{ ...entry, id, shelfId, savedAt: Date.now() }]);
    return { ...removal, addedIds: [id] };
  });
}

export function undoLibraryChange(database: Database, change: LibraryChange): Promise<void> {
  return database.transaction(async (transaction) => {
    await deleteRecords(transaction, "libraryEntry", change.addedIds);
    await putRecords(transaction, "libraryEntry", change.removedEntries);
  });
}

/** Keeps any address for later. It needs no connection: the page is fetched by the next refresh. */
export function addAddressToReadLater(database: Database, url: string): Promise<Item | null> {
  return database.transaction(async (transaction) => {
    const item = await ensureItem(transaction, createAddressReference(url));
    if (item) await addToShelf(transaction, READ_LATER_SHELF_ID, item);
    return item;
  });
}

/** Returns the condition on `shelf_counts` that selects the shelf's rows, with its parameters. */
function createShelfCondition(shelfId: string): [string, SqlValue[]] {
  if (shelfId === SAVED_SHELF_ID) return [`shelf_id NOT IN (${OTHER_SHELF_IDS_SQL})`, []];
  return ["shelf_id = ?", [shelfId]];
}

/** Returns at most `limit` of the shelf's entries, the most recently added first. */
export async function getShelfPage(
  database: Database,
  { shelfId, kind }: ShelfFilter,
  limit: number,
): Promise<ShelfPage> {
  const [condition, parameters] = createShelfCondition(shelfId);
  // Each pair of shelf and kind is an ordered index range, of which SQLite reads only `limit` rows.
  const rows = await database.select<RecordRow>(
    `SELECT id, data FROM records INDEXED BY library_entries_by_shelf
     WHERE kind = 'libraryEntry'
       AND data ->> 'shelfId' IN (SELECT +shelf_id FROM shelf_counts WHERE ${condition})
       AND data ->> 'kind' IN (SELECT +value FROM json_each(?))
     ORDER BY data ->> 'savedAt' DESC LIMIT ?`,
    [...parameters, JSON.stringify(kind ? [kind] : LIBRARY_KINDS), limit + 1],
  );
  const records = rows.slice(0, limit).map(parseRecordRow<"libraryEntry">);
  const entriesByItemId = new Map(records.map((entry) => [entry.itemId, entry]));
  const items = await getItems(database, [...entriesByItemId.keys()]);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return {
    entries: [...entriesByItemId.values()].map((entry) => ({
      ...entry,
      item: itemsById.get(entry.itemId) ?? null,
    })),
    hasMore: rows.length > limit,
  };
}

export async function countReadLaterEntries(
  database: Database,
): Promise<Record<LibraryKind, number>> {
  const rows = await database.select<{ libraryKind: LibraryKind; entryCount: number }>(
    `SELECT library_kind AS libraryKind, entry_count AS entryCount
     FROM shelf_counts WHERE shelf_id = ?`,
    [READ_LATER_SHELF_ID],
  );
  const counts = { article: 0, webpage: 0, video: 0 };
  for (const { libraryKind, entryCount } of rows) counts[libraryKind] = entryCount;
  return counts;
}

export async function countShelfEntries(database: Database, shelfId: string): Promise<number> {
  const [condition, parameters] = createShelfCondition(shelfId);
  const [row] = await database.select<{ entryCount: number | null }>(
    `SELECT sum(entry_count) AS entryCount FROM shelf_counts WHERE ${condition}`,
    parameters,
  );
  return row?.entryCount ?? 0;
}
