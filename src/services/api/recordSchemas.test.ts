import { readFileSync } from "node:fs";
import { z } from "zod";
import { recordIdSchema, syncedRecordSchemas, timestampSchema } from "@/domain/records/schemas";

const openApi = JSON.parse(readFileSync("server/openapi.json", "utf8"));
const serverSchemas = Object.fromEntries(
  openApi.components.schemas.SyncedRecord.oneOf.map((schema) => [
    schema.properties.kind.enum[0],
    schema,
  ]),
);

test("the server accepts exactly the synced record kinds", () => {
  expect(Object.keys(serverSchemas).sort()).toEqual(Object.keys(syncedRecordSchemas).sort());
});

test.each(Object.entries(syncedRecordSchemas))(
  "the server validates %s as the app does",
  (kind, data) => {
    const record = z.object({
      kind: z.literal(kind),
      id: recordIdSchema,
      updatedAt: timestampSchema,
      data: data.nullable(),
    });
    expect(serverSchemas[kind]).toEqual(z.toJSONSchema(record, { target: "openapi-3.0" }));
  },
);
