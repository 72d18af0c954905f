import { useTranslation } from "react-i18next";

import { announce } from "@/components";
import {
  getItemShelfIds,
  toggleShelfEntry,
  undoLibraryChange,
} from "@/database/repositories/libraryEntries";
import { setStoriesRead } from "@/database/repositories/readStates";
import type { Item } from "@/domain/items/types";
import type { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

interface ShelfToggle {
  shelfId: typeof SAVED_SHELF_ID | typeof READ_LATER_SHELF_ID;
  item: Item;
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
  const { mutate: toggleShelf } = useUndoableAction(
    async (database, { shelfId, item }: ShelfToggle) => {
      const change = await toggleShelfEntry(database, shelfId, item);
      return {
        message: t(`paper.shelves.${shelfId}.${change.addedIds.length > 0 ? "added" : "removed"}`),
        undo: () => undoLibraryChange(database, change),
      };
    },
  );
  const { mutate: setRead } = useAction(
    async ({ database }, { item, isRead }: { item: Item; isRead: boolean }) => {
      await setStoriesRead(database, [item.id], isRead);
      announce(t(isRead ? "paper.actions.markedRead" : "paper.actions.markedUnread"));
    },
  );
  return { toggleShelf, setRead };
}
