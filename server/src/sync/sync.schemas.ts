import { z } from "zod";
import { entitlementRecordSchema, syncedRecordSchema } from "./record.schemas.js";

const MAX_PUSH_RECORD_COUNT = 500;

export const pushRequestSchema = z
  .object({
    records: z.array(syncedRecordSchema).max(MAX_PUSH_RECORD_COUNT),
    scopeId: z.string().optional().describe("Refuses the push unless the token has this scope."),
  })
  .meta({ id: "PushRequest" });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const scopeState = {
  scopeId: z.string().describe("A new value invalidates the cursor: push all records again."),
  serverTime: z.int(),
};

export const pushResponseSchema = z
  .object({
    ...scopeState,
    corrections: z
      .array(syncedRecordSchema)
      .describe("The stored version of each record that was not stored exactly as pushed."),
  })
  .meta({ id: "PushResponse" });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0) });
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    ...scopeState,
    records: z.array(z.union([syncedRecordSchema, entitlementRecordSchema])),
    cursor: z.int().describe("The `since` of the next pull."),
    hasMore: z.boolean(),
  })
  .meta({ id: "PullResponse" });
export type PullResponse = z.infer<typeof pullResponseSchema>;
