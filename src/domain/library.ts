import type { ItemKind } from "@/domain/items/types";
import type { RecordData } from "@/domain/records/schemas";

export const SAVED_SHELF_ID = "saved";
export const READ_LATER_SHELF_ID = "readLater";
export const HIGHLIGHTS_SHELF_ID = "highlights";

export const LIBRARY_KINDS = ["article", "webpage", "video"] as const;
export type LibraryKind = RecordData<"libraryEntry">["kind"];

export function getLibraryKind(itemKind: ItemKind): LibraryKind {
  return itemKind === "webpage" || itemKind === "video" ? itemKind : "article";
}

export function getLibraryEntryId(shelfId: string, itemId: string): string {
  return `${shelfId}:${itemId}`;
}
