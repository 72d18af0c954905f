import { useTranslation } from "react-i18next";

import { announce, showToast } from "@/components";
import type { Database } from "@/database/database";
import {
  addToShelf,
  getItemShelfIds,
  removeFromShelf,
} from "@/database/repositories/libraryEntries";
import { setStoriesRead } from "@/database/repositories/readStates";
import type { Item } from "@/domain/items/types";
import type { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

interface ShelfToggle {
  shelfId: typeof SAVED_SHELF_ID | typeof READ_LATER_SHELF_ID;
  item: Item;
}

/** Resolves to true when the item is on the shelf afterwards. */
function toggleEntry(database: Database, { shelfId, item }: ShelfToggle): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const wasOnShelf = (await getItemShelfIds(transaction, item.id)).includes(shelfId);
    if (wasOnShelf) await removeFromShelf(transaction, shelfId, item.id);
    else await addToShelf(transaction, shelfId, item);
    return !wasOnShelf;
  });
}

export function useItemShelfIds(itemId: string): string[] {
  const { data } = useDatabaseQuery({
    queryKey: ["itemShelfIds", itemId],
    topics: ["libraryEntry"],
    read: (database) => getItemShelfIds(database, itemId),
  });
  return data ?? [];
}

/** The actions that cards and the article share. Each confirms its result to the reader. */
export function useStoryActions() {
  const { t } = useTranslation();
  const { mutate: undoToggle } = useAction(({ database }, toggle: ShelfToggle) =>
    toggleEntry(database, toggle),
  );
  const { mutate: toggleShelf } = useAction(async ({ database }, toggle: ShelfToggle) => {
    const isOnShelf = await toggleEntry(database, toggle);
    showToast({
      message: t(`paper.shelves.${toggle.shelfId}.${isOnShelf ? "added" : "removed"}`),
      actionLabel: t("common.undo"),
      onAction: () => undoToggle(toggle),
    });
  });
  const { mutate: setRead } = useAction(
    async ({ database }, { item, isRead }: { item: Item; isRead: boolean }) => {
      await setStoriesRead(database, [item.id], isRead);
      announce(t(isRead ? "paper.actions.markedRead" : "paper.actions.markedUnread"));
    },
  );
  return { toggleShelf, setRead };
}
