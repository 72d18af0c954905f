import chunk from "lodash/chunk";

import type { Database } from "@/database/database";
import {
  getItems,
  getPopulatedItemIds,
  insertItems,
  linkItemsToSource,
  saveItem,
} from "@/database/repositories/items";
import { getSeenItemIds, saveFetchSuccess } from "@/database/repositories/sourceStates";
import type { Validators } from "@/domain/fetching";
import { mergeSeenItemIds, selectAdmittedEntries } from "@/domain/sources/admission";
import type { SourceEntry } from "@/domain/sources/types";
import { loadTextTasks } from "@/services/text/loadTextTasks";

const ENTRY_BATCH_SIZE = 20;

interface SourceIdentity {
  id: string;
  title: string;
}

/** Converts `entries` outside the transaction, so that screens can read meanwhile. */
async function storeEntries(
  database: Database,
  source: SourceIdentity,
  entries: SourceEntry[],
): Promise<void> {
  const tasks = await loadTextTasks();
  const items = await tasks.createItemContents(entries, source.title, Date.now());
  await database.transaction(async (transaction) => {
    await insertItems(transaction, items);
    await linkItemsToSource(
      transaction,
      items.map(({ id }) => id),
      source.id,
    );
  });
}

/** Stores the entries that are not stored yet, and links all of them to `source`. */
export async function ingestEntries(
  database: Database,
  source: SourceIdentity,
  entries: SourceEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const storedIds = await getPopulatedItemIds(
    database,
    entries.map((entry) => entry.id),
  );
  if (storedIds.size > 0) await linkItemsToSource(database, [...storedIds], source.id);
  const newEntries = entries.filter(({ id }) => !storedIds.has(id));
  for (const batch of chunk(newEntries, ENTRY_BATCH_SIZE))
    await storeEntries(database, source, batch);
}

/** Replaces the text of stored threads that have grown or were edited. */
async function updateThreads(database: Database, entries: SourceEntry[]): Promise<void> {
  const threads = new Map(
    entries.filter((entry) => entry.kind === "post").map((entry) => [entry.id, entry]),
  );
  if (threads.size === 0) return;
  const tasks = await loadTextTasks();
  for (const item of await getItems(database, [...threads.keys()])) {
    const entry = threads.get(item.id);
    const [content] = entry
      ? await tasks.createItemContents([entry], item.sourceName, item.firstSeenAt)
      : [];
    // A shorter text is a thread whose later posts fell outside the fetched page.
    if (content && content.wordCount > item.wordCount) await saveItem(database, content);
  }
}

interface FetchedContent {
  entries: SourceEntry[];
  validators: Validators | null;
  permanentUrl: string | null;
}

/** Stores a source's content. The validators come last, so an interrupted run is repeated. */
export async function ingestSourceContent(
  database: Database,
  source: SourceIdentity,
  { entries, validators, permanentUrl }: FetchedContent,
): Promise<void> {
  const now = Date.now();
  const seenItemIds = await getSeenItemIds(database, source.id);
  await updateThreads(database, entries);
  await ingestEntries(database, source, selectAdmittedEntries(entries, seenItemIds, now));
  await saveFetchSuccess(database, source.id, {
    validators,
    content: { seenItemIds: mergeSeenItemIds(entries, seenItemIds, now), permanentUrl },
  });
}
