import { createTestDatabase } from "@test/createTestDatabase";
import { loadTestEmbedder } from "@test/loadTestEmbedder";

import { selectItems } from "@/database/repositories/items";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import { createStoryGrouper } from "@/services/grouping/storyGrouper";

import { readJsonLines, saveDocuments, type GroupingDocument } from "./groupingDocuments";
import { readPathArgument } from "./readPathArgument";

/** Groups each pool of documents in a database of its own and prints `{id, storyId}` lines. */
async function evaluateGrouping(documentsPath: string): Promise<void> {
  // The grouper would fall back to shingles silently; an evaluation has to fail instead.
  await loadTestEmbedder();
  const pools = new Map<string, GroupingDocument[]>();
  for (const document of readJsonLines<GroupingDocument & { pool: string }>(documentsPath)) {
    appendToGroup(pools, document.pool, document);
  }
  for (const documents of pools.values()) {
    const database = createTestDatabase();
    await saveDocuments(database, documents);
    await createStoryGrouper({ database, loadEmbedder: loadTestEmbedder }).groupPendingItems();
    for (const { id, storyId } of await selectItems(database, "", [])) {
      console.log(JSON.stringify({ id, storyId }));
    }
  }
}

const documentsPath = readPathArgument("npm run -s evaluate:grouping -- <documents.jsonl>");
void evaluateGrouping(documentsPath);
