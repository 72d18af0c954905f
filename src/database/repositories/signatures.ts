import type { Database } from "@/database/database";
import { getPlainText, type Block } from "@/domain/content/blocks";
import type { GroupingItem } from "@/domain/grouping/types";
import type { ExtractionState, ItemKind } from "@/domain/items/types";

export type Signature = Pick<GroupingItem, "language" | "hasFullText" | "sketch" | "embedding"> & {
  /** Null when the embedding model was unavailable. */
  modelVersion: string | null;
};

export interface ItemText {
  sequence: number;
  kind: ItemKind;
  newsroomKey: string;
  language: string | null;
  extractionState: ExtractionState;
  text: string;
}

function encodeIntegers(values: Uint32Array): Uint8Array {
  return new Uint8Array(values.slice().buffer);
}

/** Copies the bytes, because a driver may return a view that is not aligned to four bytes. */
export function decodeIntegers(bytes: Uint8Array | null): Uint32Array {
  return new Uint32Array(new Uint8Array(bytes ?? []).buffer);
}

/** Returns the sequence numbers of flagged items that have no signature row yet. */
export async function getUnhashedSequences(
  database: Database,
  includePending: boolean,
): Promise<number[]> {
  const rows = await database.select<{ sequence: number }>(
    `SELECT sequence FROM items
     WHERE needs_grouping = 1 AND (? OR extraction_state != 'pending')
       AND NOT EXISTS (SELECT 1 FROM item_signatures WHERE item_sequence = sequence)`,
    [Number(includePending)],
  );
  return rows.map((row) => row.sequence);
}

/** Returns the items whose signature is incomplete or from a model other than `modelVersion`. */
export function getUnsignedItems(
  database: Database,
  modelVersion: string | null,
): Promise<{ sequence: number; newsroomKey: string }[]> {
  return database.select(
    `SELECT item_sequence AS sequence, newsroom_key AS newsroomKey FROM item_signatures
     WHERE shingle_hashes IS NULL OR (?1 IS NOT NULL AND model_version IS NOT ?1)`,
    [modelVersion],
  );
}

/** Returns each item's body text, or its summary when it has no body. Headlines are left out. */
export async function getItemTexts(database: Database, sequences: number[]): Promise<ItemText[]> {
  const rows = await database.select<Omit<ItemText, "text"> & { summary: string; blocks: string }>(
    `SELECT sequence, kind, newsroom_key AS newsroomKey, language, summary,
            extraction_state AS extractionState, coalesce(blocks, '[]') AS blocks
     FROM items LEFT JOIN item_bodies ON item_id = id
     WHERE sequence IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sequences)],
  );
  return rows.map(({ blocks, summary, ...item }) => ({
    ...item,
    text: getPlainText(JSON.parse(blocks) as Block[]) || summary,
  }));
}

/** Creates the signature row, which `saveSignature` completes. */
export function savePassageHashes(
  database: Database,
  sequence: number,
  passageHashes: Uint32Array,
): Promise<void> {
  return database.run(
    `REPLACE INTO item_signatures (item_sequence, newsroom_key, created_at, passage_hashes)
     SELECT sequence, newsroom_key, ?, coalesce(?, x'') FROM items WHERE sequence = ?`,
    [Date.now(), encodeIntegers(passageHashes), sequence],
  );
}

export async function getNewsroomPassageHashes(
  database: Database,
  newsroomKey: string,
): Promise<Uint32Array[]> {
  const rows = await database.select<{ hashes: Uint8Array }>(
    "SELECT passage_hashes AS hashes FROM item_signatures WHERE newsroom_key = ?",
    [newsroomKey],
  );
  return rows.map((row) => decodeIntegers(row.hashes));
}

export function saveSignature(
  database: Database,
  sequence: number,
  { hasFullText, language, sketch, modelVersion, embedding }: Signature,
): Promise<void> {
  // Some drivers bind an empty array as NULL, which would mark the signature as incomplete.
  return database.run(
    `UPDATE item_signatures
     SET has_full_text = ?, language = ?, shingle_count = ?, shingle_hashes = coalesce(?, x''),
         model_version = ?, opening_vector = ?, body_vector = ?
     WHERE item_sequence = ?`,
    [
      Number(hasFullText),
      language,
      sketch.shingleCount,
      encodeIntegers(sketch.hashes),
      modelVersion,
      embedding && encodeIntegers(embedding.opening),
      embedding && encodeIntegers(embedding.body),
      sequence,
    ],
  );
}

export function deleteSignaturesBefore(database: Database, time: number): Promise<void> {
  return database.run("DELETE FROM item_signatures WHERE created_at < ?", [time]);
}
