import { readFileSync } from "node:fs";

import { createItem, createParagraphs } from "@test/factories";

import type { Database } from "@/database/database";
import { saveItem } from "@/database/repositories/items";

export interface GroupingDocument {
  id: string;
  source: string;
  publishedAt: string;
  text: string;
  isSummary?: boolean;
}

export function readJsonLines<Value>(path: string): Value[] {
  return readFileSync(path, "utf8")
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => JSON.parse(line) as Value);
}

/** Stores the documents as items without a language, so that grouping has to detect it. */
export function saveDocuments(database: Database, documents: GroupingDocument[]): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const { id, source, publishedAt, text, isSummary } of documents) {
      const item = createItem({
        id,
        newsroomKey: source,
        publishedAt: Date.parse(publishedAt),
        language: null,
        summary: "",
        extractionState: isSummary ? "failed" : "ok",
        blocks: createParagraphs(...text.split("\n")),
      });
      await saveItem(transaction, item);
    }
  });
}
