import type { ChangeTopic, Database } from "@/database/database";
import { findOverLimitIds, FREE_THEMED_PAPER_LIMIT } from "@/domain/entitlements/policy";
import { DEFAULT_PAPER_DATA, DEFAULT_PAPER_ID, type Paper } from "@/domain/papers/paper";
import type { RecordData } from "@/domain/records/schemas";

import { getEntitlement } from "./entitlement";
import { deleteRecords, getRecord, getRecords, putRecords, type StoredRecord } from "./records";

export const PAPER_TOPICS: ChangeTopic[] = ["paper", "paperSource", "source", "entitlement"];

export type Membership = RecordData<"paperSource">;

function getMembershipId({ paperId, sourceId }: Membership): string {
  return `${paperId}:${sourceId}`;
}

/** Pairs every paper with every source. */
export function createMemberships(paperIds: string[], sourceIds: string[]): Membership[] {
  return paperIds.flatMap((paperId) => sourceIds.map((sourceId) => ({ paperId, sourceId })));
}

/** A membership can outlive its source when another device deleted the source. */
function getLiveMemberships(database: Database): Promise<Membership[]> {
  return database.select<Membership>(
    `SELECT membership.data ->> 'paperId' AS paperId, source.id AS sourceId
     FROM records membership
     CROSS JOIN records source
       ON source.kind = 'source' AND source.id = membership.data ->> 'sourceId'
     WHERE membership.kind = 'paperSource' AND source.data IS NOT NULL`,
  );
}

/** Returns the papers in the reader's order. The default paper exists even without a record. */
export async function getPapers(database: Database): Promise<Paper[]> {
  const [records, memberships, entitlement] = await Promise.all([
    getRecords(database, "paper"),
    getLiveMemberships(database),
    getEntitlement(database),
  ]);
  const themedRecords = records.filter((record) => record.id !== DEFAULT_PAPER_ID);
  const defaultRecord = records.find((record) => record.id === DEFAULT_PAPER_ID);
  const overLimitIds = findOverLimitIds(
    themedRecords,
    FREE_THEMED_PAPER_LIMIT,
    entitlement.unlocked,
  );
  return [defaultRecord ?? { ...DEFAULT_PAPER_DATA, id: DEFAULT_PAPER_ID }, ...themedRecords]
    .sort((first, second) => first.order - second.order || first.createdAt - second.createdAt)
    .map((record) => ({
      ...record,
      sourceIds: memberships
        .filter((membership) => membership.paperId === record.id)
        .map((membership) => membership.sourceId),
      isThemed: record.id !== DEFAULT_PAPER_ID,
      isOverLimit: overLimitIds.has(record.id),
    }));
}

export async function getPaper(database: Database, paperId: string): Promise<Paper | null> {
  return (await getPapers(database)).find((paper) => paper.id === paperId) ?? null;
}

export function addMemberships(database: Database, memberships: Membership[]): Promise<void> {
  const records = memberships.map((membership) => ({
    ...membership,
    id: getMembershipId(membership),
  }));
  return putRecords(database, "paperSource", records);
}

export function removeMemberships(database: Database, memberships: Membership[]): Promise<void> {
  return deleteRecords(database, "paperSource", memberships.map(getMembershipId));
}

/** Removes the memberships that `isMatch` accepts, and returns them. */
export async function removeMatchingMemberships(
  database: Database,
  isMatch: (membership: Membership) => boolean,
): Promise<Membership[]> {
  const memberships = (await getRecords(database, "paperSource")).filter(isMatch);
  await removeMemberships(database, memberships);
  return memberships;
}

/** Stores a themed paper after the existing ones. */
export function createPaper(
  database: Database,
  paper: Omit<StoredRecord<"paper">, "order" | "createdAt">,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const records = await getRecords(transaction, "paper");
    const order = Math.max(DEFAULT_PAPER_DATA.order, ...records.map((record) => record.order)) + 1;
    await putRecords(transaction, "paper", [{ ...paper, order, createdAt: Date.now() }]);
  });
}

/** Creates the default paper's record at its first change. Ignores a deleted paper. */
export function updatePaper(
  database: Database,
  id: string,
  changes: Partial<RecordData<"paper">>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const fallback = id === DEFAULT_PAPER_ID ? DEFAULT_PAPER_DATA : null;
    const record = (await getRecord(transaction, "paper", id)) ?? fallback;
    if (record) await putRecords(transaction, "paper", [{ ...record, ...changes, id }]);
  });
}

/** Moves a paper by `offset` positions, and writes only the papers whose order changes. */
export function movePaper(database: Database, paperId: string, offset: number): Promise<void> {
  return database.transaction(async (transaction) => {
    const papers = await getPapers(transaction);
    const index = papers.findIndex((paper) => paper.id === paperId);
    if (index === -1) return;
    papers.splice(Math.max(index + offset, 0), 0, ...papers.splice(index, 1));
    for (const [order, paper] of papers.entries()) {
      if (paper.order !== order) await updatePaper(transaction, paper.id, { order });
    }
  });
}

/** Deletes a themed paper with its memberships. Its sources and past editions stay. */
export async function deletePaper(database: Database, paperId: string): Promise<void> {
  if (paperId === DEFAULT_PAPER_ID) throw new Error("paperId must not be DEFAULT_PAPER_ID.");
  await database.transaction(async (transaction) => {
    await removeMatchingMemberships(transaction, (membership) => membership.paperId === paperId);
    await deleteRecords(transaction, "paper", [paperId]);
  });
}

/** Reverts `deletePaper`. */
export function restorePaper(database: Database, paper: Paper): Promise<void> {
  return database.transaction(async (transaction) => {
    await putRecords(transaction, "paper", [paper]);
    await addMemberships(transaction, createMemberships([paper.id], paper.sourceIds));
  });
}
