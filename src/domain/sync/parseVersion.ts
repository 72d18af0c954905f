import { z } from "zod";

import {
  recordIdSchema,
  recordSchemas,
  timestampSchema,
  type RecordKind,
  type RecordVersion,
} from "@/domain/records/schemas";

const envelopeSchema = z.object({
  kind: z.enum(Object.keys(recordSchemas) as RecordKind[]),
  id: recordIdSchema,
  updatedAt: timestampSchema,
  data: z.unknown(),
});

/** Returns null when this release does not know the kind of `value`, or its data is invalid. */
export function parseVersion(value: unknown): RecordVersion | null {
  const envelope = envelopeSchema.safeParse(value).data;
  if (!envelope) return null;
  const data =
    envelope.data === null ? null : recordSchemas[envelope.kind].safeParse(envelope.data).data;
  return data === undefined ? null : ({ ...envelope, data } as RecordVersion);
}
