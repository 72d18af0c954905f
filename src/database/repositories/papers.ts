import type { ChangeTopic, Database } from "@/database/database";
import { findOverLimitIds, FREE_THEMED_PAPER_LIMIT } from "@/domain/entitlements/policy";
import { DEFAULT_PAPER_DATA, DEFAULT_PAPER_ID, type Paper } from "@/domain/papers/paper";
import type { RecordData } from "@/domain/records/schemas";

import { getEntitlement } from "./entitlement";
import { deleteRecords, getRecords, putRecords } from "./records";

export const PAPER_TOPICS: ChangeTopic[] = ["paper", "paperSource", "source", "entitlement"];

export type Membership = RecordData<"paperSource">;

function getMembershipId({ paperId, sourceId }: Membership): string {
  return `${paperId}:${sourceId}`;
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
