import type { Database } from "@/database/database";

import { getStoryMembers } from "./items";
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
