import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/components";
import {
  getShelfPage,
  moveToShelf,
  removeFromShelf,
  SHELF_CONTENT_TOPICS,
  undoLibraryChange,
  type ShelfEntry,
  type ShelfFilter,
} from "@/database/repositories/libraryEntries";
import { SAVED_SHELF_ID } from "@/domain/library";
import { useUndoableAction } from "@/features/undo/useUndoableAction";

import { EntryCard } from "./EntryCard";
import { LibraryEmptyState } from "./LibraryEmptyState";
import { INITIAL_ROW_LIMIT, LibraryList } from "./LibraryList";
import { usePagedQuery } from "./usePagedQuery";
import { useShelfOptions, type ShelfOption } from "./useShelfOptions";

/** Key it by shelf and kind, so that it never shows the previous shelf's entries. */
export function EntryList(props: ShelfFilter & { onAddAddress: () => void }) {
  const { shelfId, kind, onAddAddress } = props;
  const { t } = useTranslation();
  const shelves = useShelfOptions();
  const query = usePagedQuery({
    queryKey: ["shelfPage", shelfId, kind],
    topics: SHELF_CONTENT_TOPICS,
    initialLimit: INITIAL_ROW_LIMIT,
    read: (database, limit) => getShelfPage(database, { shelfId, kind }, limit),
  });
  const { mutate: removeEntry } = useUndoableAction(async (database, { itemId }: ShelfEntry) => {
    const change = await removeFromShelf(database, shelfId, itemId);
    const shelf = shelves.find(({ id }) => id === shelfId)?.name;
    return {
      message: t("library.entry.removed", { shelf }),
      undo: () => undoLibraryChange(database, change),
    };
  });
  const { mutate: moveEntry } = useUndoableAction(
    async (database, { itemId, target }: { itemId: string; target: ShelfOption }) => {
      const change = await moveToShelf(database, itemId, shelfId, target.id);
      return {
        message: t("library.entry.moved", { shelf: target.name }),
        undo: () => undoLibraryChange(database, change),
      };
    },
  );

  function createMenuItems(entry: ShelfEntry): MenuItem[] {
    const moveItems = shelves
      .filter(({ id }) => id !== shelfId)
      .map((target) => ({
        label: t("library.entry.moveTo", { shelf: target.name }),
        icon: target.icon,
        onPress: () => moveEntry({ itemId: entry.itemId, target }),
      }));
    const removeItem = {
      label: t("common.remove"),
      icon: Trash,
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => removeEntry(entry),
    };
    return [...moveItems, removeItem];
  }

  return (
    <LibraryList
      elements={query.data?.entries}
      query={query}
      renderElement={(entry) => <EntryCard entry={entry} menuItems={createMenuItems(entry)} />}
      onRemove={removeEntry}
      emptyState={
        <LibraryEmptyState
          variant={kind ?? (shelfId === SAVED_SHELF_ID ? "saved" : "shelf")}
          onAddAddress={kind && onAddAddress}
        />
      }
    />
  );
}
