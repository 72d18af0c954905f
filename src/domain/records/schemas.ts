import { z } from "zod";

import {
  MAX_KEYWORD_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from "./limits";

export const recordIdSchema = z.string().min(1).max(200);
export const timestampSchema = z.int().min(0);
const name = z.string().max(MAX_NAME_LENGTH);
const url = z.string().max(MAX_URL_LENGTH);

/** Lets another device show a kept item and fetch its text. */
const itemReference = {
  itemId: recordIdSchema,
  url: url.nullable(),
  title: z.string().max(MAX_TITLE_LENGTH),
  sourceName: name,
};

/** Records that the device pushes to the server. Timestamps are epoch milliseconds. */
export const syncedRecordSchemas = {
  source: z.object({
    kind: z.enum(["feed", "site", "video", "social", "newsletter"]),
    providerId: name,
    url,
    siteUrl: url.nullable(),
    title: name,
    region: name.nullable(),
    isPaused: z.boolean(),
    createdAt: timestampSchema,
  }),
  paper: z.object({
    name,
    topicKeywords: z.array(name).max(MAX_KEYWORD_COUNT),
    order: z.number(),
    isReadyMade: z.boolean(),
    createdAt: timestampSchema,
  }),
  /** Id: `${paperId}:${sourceId}`. */
  paperSource: z.object({ paperId: recordIdSchema, sourceId: recordIdSchema }),
  /** Id: the paper id. Describes the last edition that was finished on any device. */
  paperProgress: z.object({ builtAt: timestampSchema, finishedAt: timestampSchema }),
  /** Id: the item id. A null `readAt` records "mark unread". */
  readState: z.object({ readAt: timestampSchema.nullable() }),
  highlight: z.object({
    ...itemReference,
    startOffset: z.int().min(0),
    endOffset: z.int().min(0),
    text: z.string().max(MAX_QUOTE_LENGTH),
    prefix: name,
    suffix: name,
    note: z.string().max(MAX_NOTE_LENGTH),
    createdAt: timestampSchema,
  }),
  /** Id: `${shelfId}:${itemId}`. */
  libraryEntry: z.object({
    ...itemReference,
    kind: z.enum(["article", "webpage", "video"]),
    shelfId: recordIdSchema,
    savedAt: timestampSchema,
  }),
  shelf: z.object({ name, createdAt: timestampSchema }),
  mute: z.object({ phrase: name, expiresAt: timestampSchema.nullable() }),
  /** Id: the setting's key. */
  setting: z.object({ value: z.union([name, z.number(), z.boolean()]) }),
};

/** Records that belong in a backup but never reach the server. */
const localRecordSchemas = {
  /** Id: the id of an item that the reader separated from its story. */
  storySplit: z.object({ splitAt: timestampSchema }),
  /** Id: the stable id of the sender's address. */
  mailSender: z.object({
    address: z.string().max(MAX_TITLE_LENGTH),
    userOverride: z.boolean().nullable(),
    showsImages: z.boolean(),
  }),
};

export const recordSchemas = { ...syncedRecordSchemas, ...localRecordSchemas };

export type SyncedRecordKind = keyof typeof syncedRecordSchemas;
export type RecordKind = keyof typeof recordSchemas;
export type RecordData<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;

/** One version of a record. A null `data` is a tombstone. */
export type RecordVersion<Kind extends RecordKind = RecordKind> = {
  [Key in Kind]: { kind: Key; id: string; updatedAt: number; data: RecordData<Key> | null };
}[Kind];

export function isSyncedKind(kind: RecordKind): kind is SyncedRecordKind {
  return kind in syncedRecordSchemas;
}
