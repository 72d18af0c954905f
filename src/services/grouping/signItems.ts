import chunk from "lodash/chunk";

import type { Database } from "@/database/database";
import {
  getItemTexts,
  getNewsroomPassageHashes,
  getUnsignedItems,
  savePassageHashes,
  saveSignature,
  type ItemText,
  type Signature,
} from "@/database/repositories/signatures";
import { countWords } from "@/domain/content/textMetrics";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import { createBoilerplateFilter, getPassageHashes } from "@/domain/grouping/boilerplate";
import { isWrittenReport } from "@/domain/grouping/copyDetection";
import { createShingleSketch } from "@/domain/grouping/shingles";
import type { YieldControl } from "@/domain/grouping/types";
import type { Embedder } from "@/services/embedding/embedder";
import { loadTextTasks } from "@/services/text/loadTextTasks";

const BATCH_SIZE = 20;
/** Shorter texts say too little for an embedding to tell events apart. */
const MIN_EMBEDDED_WORD_COUNT = 15;

/** Computes a value from each item's text and stores it, with one transaction per batch. */
async function processTexts<Value>(
  database: Database,
  sequences: number[],
  computeValue: (item: ItemText) => Value | Promise<Value>,
  saveValue: (transaction: Database, sequence: number, value: Value) => Promise<void>,
  yieldControl: YieldControl,
): Promise<void> {
  for (const batch of chunk(sequences, BATCH_SIZE)) {
    const values = new Map<number, Value>();
    for (const item of await getItemTexts(database, batch)) {
      values.set(item.sequence, await computeValue(item));
      await yieldControl();
    }
    await database.transaction(async (transaction) => {
      for (const [sequence, value] of values) await saveValue(transaction, sequence, value);
    });
  }
}

async function createSignature(
  item: ItemText,
  embedder: Embedder | null,
  yieldControl: YieldControl,
): Promise<Signature> {
  const tasks = await loadTextTasks();
  const language = item.language ?? (await tasks.detectLanguage(item.text));
  const sketch = createShingleSketch(item.text);
  await yieldControl();
  const isEmbedded =
    embedder !== null &&
    isWrittenReport(item) &&
    countWords(item.text.slice(0, 1_000)) >= MIN_EMBEDDED_WORD_COUNT;
  return {
    language,
    hasFullText: item.extractionState === "ok",
    sketch,
    modelVersion: embedder?.modelVersion ?? null,
    embedding: isEmbedded ? await embedder.embedText(item.text, language) : null,
  };
}

/** The first pass over new items: boilerplate is known only once all their passages are. */
export function hashPassages(
  database: Database,
  sequences: number[],
  yieldControl: YieldControl,
): Promise<void> {
  const computeHashes = (item: ItemText) => getPassageHashes(item.text);
  return processTexts(database, sequences, computeHashes, savePassageHashes, yieldControl);
}

/** Completes new signatures, and replaces those of another model version. */
export async function signItems(
  database: Database,
  embedder: Embedder | null,
  yieldControl: YieldControl,
): Promise<void> {
  const sequencesByNewsroom = new Map<string, number[]>();
  for (const item of await getUnsignedItems(database, embedder?.modelVersion ?? null)) {
    appendToGroup(sequencesByNewsroom, item.newsroomKey, item.sequence);
  }
  for (const [newsroomKey, sequences] of sequencesByNewsroom) {
    const removeBoilerplate = createBoilerplateFilter(
      await getNewsroomPassageHashes(database, newsroomKey),
    );
    const computeSignature = (item: ItemText) =>
      createSignature({ ...item, text: removeBoilerplate(item.text) }, embedder, yieldControl);
    await processTexts(database, sequences, computeSignature, saveSignature, yieldControl);
  }
}
