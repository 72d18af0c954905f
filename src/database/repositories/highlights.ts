import type { Database } from "@/database/database";
import { createAnchor, locateAnchors, type TextRange } from "@/domain/highlights/anchors";
import { mergeOverlapping } from "@/domain/highlights/ranges";
import type { Item } from "@/domain/items/types";
import { MAX_QUOTE_LENGTH } from "@/domain/records/limits";

import {
  deleteRecords,
  parseRecordRow,
  putRecords,
  type RecordRow,
  type StoredRecord,
} from "./records";
import { getItemReference } from "./referencedItems";

export type Highlight = StoredRecord<"highlight">;

export class QuoteTooLongError extends Error {
  constructor(length: number) {
    super(`Quote length ${length} exceeds MAX_QUOTE_LENGTH (${MAX_QUOTE_LENGTH}).`);
  }
}

/** Returns the item's highlights in the order of their stored offsets. */
export async function getItemHighlights(database: Database, itemId: string): Promise<Highlight[]> {
  const rows = await database.select<RecordRow>(
    `SELECT id, data FROM records INDEXED BY records_by_item
     WHERE kind = 'highlight' AND data ->> 'itemId' = ?
     ORDER BY data ->> 'startOffset'`,
    [itemId],
  );
  return rows.map(parseRecordRow<"highlight">);
}

interface NewHighlight {
  id: string;
  item: Item;
  /** The text that `range` indexes into. */
  plainText: string;
  range: TextRange;
}

/**
 * Stores a highlight that absorbs those it overlaps, with their notes. Resolves to the stored
 * highlight, or to null when `range` holds only whitespace.
 */
export function addHighlight(
  database: Database,
  { id, item, plainText, range }: NewHighlight,
): Promise<Highlight | null> {
  return database.transaction(async (transaction) => {
    const selection = createAnchor(plainText, range);
    if (!selection) return null;
    const existing = locateAnchors(plainText, await getItemHighlights(transaction, item.id));
    const { overlapped, union } = mergeOverlapping(selection, existing);
    const anchor = createAnchor(plainText, union) ?? selection;
    if (anchor.text.length > MAX_QUOTE_LENGTH) throw new QuoteTooLongError(anchor.text.length);

    const [kept, ...absorbed] = overlapped;
    const highlight = {
      ...getItemReference(item),
      ...anchor,
      id: kept?.id ?? id,
      note: overlapped.flatMap(({ note }) => note || []).join("\n\n"),
      createdAt: kept?.createdAt ?? Date.now(),
    };
    await putRecords(transaction, "highlight", [highlight]);
    await deleteRecords(
      transaction,
      "highlight",
      absorbed.map((each) => each.id),
    );
    return highlight;
  });
}
