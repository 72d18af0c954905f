import type { Database } from "@/database/database";

import { getStoryMembers } from "./items";
import { createReadingPosition, hasReadingPosition } from "./readingPositions";
import { putRecords } from "./records";

/** Marks every member of the stories that `itemIds` belong to as read or unread. */
export function setStoriesRead(
  database: Database,
  itemIds: string[],
  isRead: boolean,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const members = await getStoryMembers(transaction, itemIds);
    const readAt = isRead ? Date.now() : null;
    await putRecords(
      transaction,
      "readState",
      members.filter((item) => (item.readAt !== null) !== isRead).map(({ id }) => ({ id, readAt })),
    );
  });
}

/** Marks the item's story as read, and records which of its versions the reader saw. */
export function markItemOpened(database: Database, itemId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await createReadingPosition(transaction, itemId);
    await setStoriesRead(transaction, [itemId], true);
  });
}

/** Marks the rest of the item's story as unread, if it is read only because the item is. */
export async function revertInheritedReads(database: Database, itemId: string): Promise<void> {
  const members = await getStoryMembers(database, [itemId]);
  const itemReadAt = members.find(({ id }) => id === itemId)?.readAt;
  const readMembers = members.filter(({ id, readAt }) => id !== itemId && readAt !== null);
  const readIds = readMembers.map(({ id }) => id);
  const isInherited = readMembers.every(({ readAt }) => readAt === itemReadAt);
  if (!isInherited || (await hasReadingPosition(database, readIds))) return;
  await putRecords(
    database,
    "readState",
    readIds.map((id) => ({ id, readAt: null })),
  );
}
