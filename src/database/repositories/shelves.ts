import type { Database } from "@/database/database";
import { createStableId } from "@/domain/hashing";

import { getRecords, putRecords, type StoredRecord } from "./records";

export type Shelf = StoredRecord<"shelf">;

/** Returns the reader's own shelves, oldest first. */
export async function getShelves(database: Database): Promise<Shelf[]> {
  const shelves = await getRecords(database, "shelf");
  return shelves.sort((first, second) => first.createdAt - second.createdAt);
}

/** Resolves to the id of the new shelf. */
export async function createShelf(database: Database, name: string): Promise<string> {
  const createdAt = Date.now();
  const id = createStableId("shelf", name, String(createdAt));
  await putRecords(database, "shelf", [{ id, name, createdAt }]);
  return id;
}
