import { z } from "zod";

// These mirror the app's `syncedRecordSchemas`; an app test compares them through openapi.json.
const recordId = z.string().min(1).max(200);
const timestamp = z.int().min(0);
const name = z.string().max(200);
const url = z.string().max(4_096);

const itemReference = {
  itemId: recordId,
  url: url.nullable(),
  title: z.string().max(1_000),
  sourceName: name,
};

function defineRecord<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
  return z.object({
    kind: z.literal(kind),
    id: recordId,
    updatedAt: timestamp,
    data: z.object(shape).nullable(),
  });
}

/** A record that a device may push. A null `data` is a tombstone. */
export const syncedRecordSchema = z
  .discriminatedUnion("kind", [
    defineRecord("source", {
      kind: z.enum(["feed", "site", "video", "social", "newsletter"]),
      providerId: name,
      url,
      siteUrl: url.nullable(),
      title: name,
      region: name.nullable(),
      isPaused: z.boolean(),
      createdAt: timestamp,
    }),
    defineRecord("paper", {
      name,
      topicKeywords: z.array(name).max(100),
      order: z.number(),
      isReadyMade: z.boolean(),
      createdAt: timestamp,
    }),
    defineRecord("paperSource", { paperId: recordId, sourceId: recordId }),
    defineRecord("paperProgress", { builtAt: timestamp, finishedAt: timestamp }),
    defineRecord("readState", { readAt: timestamp.nullable() }),
    defineRecord("highlight", {
      ...itemReference,
      startOffset: z.int().min(0),
      endOffset: z.int().min(0),
      text: z.string().max(50_000),
      prefix: name,
      suffix: name,
      note: z.string().max(10_000),
      createdAt: timestamp,
    }),
    defineRecord("libraryEntry", {
      ...itemReference,
      kind: z.enum(["article", "webpage", "video"]),
      shelfId: recordId,
      savedAt: timestamp,
    }),
    defineRecord("shelf", { name, createdAt: timestamp }),
    defineRecord("mute", { phrase: name, expiresAt: timestamp.nullable() }),
    defineRecord("setting", { value: z.union([name, z.number(), z.boolean()]) }),
  ])
  .meta({ id: "SyncedRecord" });
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const entitlementSchema = z
  .object({
    unlocked: z.boolean(),
    source: z.enum(["purchase", "offerCode"]),
    verifiedAt: timestamp,
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Written only by the server; a push that contains it is refused. */
export const entitlementRecordSchema = z
  .object({
    kind: z.literal("entitlement"),
    id: recordId,
    updatedAt: timestamp,
    data: entitlementSchema,
  })
  .meta({ id: "EntitlementRecord" });

export type StoredRecord = SyncedRecord | z.infer<typeof entitlementRecordSchema>;
