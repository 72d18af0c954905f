import { useTranslation } from "react-i18next";

import { announce, showToast } from "@/components";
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

interface ShelfTarget {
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
    async (database, { shelfId, item }: ShelfTarget) => {
      const change = await toggleShelfEntry(database, shelfId, item);
      return {
        message: t(`paper.shelves.${shelfId}.${change.addedIds.length > 0 ? "added" : "removed"}`),
        undo: () => undoLibraryChange(database, change),
      };
    },
  );
  // For a control that is labelled without knowing the story's shelves.
  const { mutate: addToShelf } = useAction(async ({ database }, target: ShelfTarget) => {
    const shelfIds = await getItemShelfIds(database, target.item.id);
    if (shelfIds.includes(target.shelfId)) showToast({ message: t("paper.shelves.alreadyAdded") });
    else toggleShelf(target);
  });
  const { mutate: setRead } = useAction(
    async ({ database }, { item, isRead }: { item: Item; isRead: boolean }) => {
      await setStoriesRead(database, [item.id], isRead);
      announce(t(isRead ? "paper.actions.markedRead" : "paper.actions.markedUnread"));
    },
  );
  return { addToShelf, toggleShelf, setRead };
}
