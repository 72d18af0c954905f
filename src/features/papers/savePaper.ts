import { randomUUID } from "expo-crypto";

import type { Database } from "@/database/database";
import {
  addMemberships,
  createMemberships,
  createPaper,
  removeMemberships,
  updatePaper,
} from "@/database/repositories/papers";

import type { PaperContent } from "./paperForm";
import { requestPaperCapacity } from "./requestPaperCapacity";

/** Resolves to the new paper's id, or to null when the reader declines the required unlock. */
export async function saveNewPaper(
  database: Database,
  { sourceIds, ...fields }: PaperContent,
): Promise<string | null> {
  if (!(await requestPaperCapacity(database))) return null;
  const id = randomUUID();
  await database.transaction(async (transaction) => {
    await createPaper(transaction, { ...fields, id, isReadyMade: false });
    await addMemberships(transaction, createMemberships([id], sourceIds));
  });
  return id;
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter((id) => !excludedIdSet.has(id));
}

/**
 * Stores only what differs from `initial`, so that changes synced during the edit survive and an
 * unchanged default name stays translated.
 */
export function savePaperChanges(
  database: Database,
  paperId: string,
  initial: PaperContent,
  { name, topicKeywords, sourceIds }: PaperContent,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (name !== initial.name) await updatePaper(transaction, paperId, { name });
    if (topicKeywords.join() !== initial.topicKeywords.join()) {
      await updatePaper(transaction, paperId, { topicKeywords });
    }
    const addedIds = subtractIds(sourceIds, initial.sourceIds);
    const removedIds = subtractIds(initial.sourceIds, sourceIds);
    await addMemberships(transaction, createMemberships([paperId], addedIds));
    await removeMemberships(transaction, createMemberships([paperId], removedIds));
  });
}
