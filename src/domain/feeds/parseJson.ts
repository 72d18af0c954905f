import { z } from "zod";

/** A string field that becomes "" when it is absent, null or of another type. */
export const optionalText = z
  .unknown()
  .optional()
  .transform((value) => (typeof value === "string" ? value : ""));

/** An array whose invalid elements are dropped, so that one bad entry does not fail its source. */
export function createListSchema<Element>(elementSchema: z.ZodType<Element>) {
  return z
    .array(elementSchema.nullable().catch(null))
    .transform((elements) => elements.filter((element) => element !== null));
}

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
