import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, Sheet } from "@/components";
import { addToShelf, toggleShelfEntry } from "@/database/repositories/libraryEntries";
import { createShelf } from "@/database/repositories/shelves";
import type { Item } from "@/domain/items/types";
import { useItemShelfIds } from "@/features/stories/useStoryActions";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";

import { ShelfNamePrompt } from "./ShelfNamePrompt";
import { useShelfOptions } from "./useShelfOptions";

interface ShelfPickerSheetProps {
  item: Item;
  isVisible: boolean;
  onClose: () => void;
}

/** Puts the item on, or takes it off, any number of shelves. Each choice is stored at once. */
export function ShelfPickerSheet({ item, isVisible, onClose }: ShelfPickerSheetProps) {
  const { t } = useTranslation();
  const { database } = useServices();
  const shelves = useShelfOptions();
  const itemShelfIds = useItemShelfIds(item.id);
  const [isNaming, setIsNaming] = useState(false);
  const { mutate: toggleShelf } = useAction((_services, shelfId: string) =>
    toggleShelfEntry(database, shelfId, item),
  );

  function addToNewShelf(name: string): Promise<void> {
    return database.transaction(async (transaction) =>
      addToShelf(transaction, await createShelf(transaction, name), item),
    );
  }

  return (
    <>
      <Sheet isVisible={isVisible && !isNaming} onClose={onClose} title={t("library.picker.title")}>
        {shelves.map(({ id, name, icon }) => {
          const isOnShelf = itemShelfIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isOnShelf}
              title={name}
              icon={icon}
              accessory={
                <Icon
                  icon={isOnShelf ? CircleCheck : Circle}
                  size={24}
                  tone={isOnShelf ? "accent" : "secondary"}
                />
              }
              onPress={() => toggleShelf(id)}
            />
          );
        })}
        <ListRow
          title={t("library.shelf.create")}
          icon={FolderPlus}
          accessory={null}
          hasDivider={false}
          onPress={() => setIsNaming(true)}
        />
      </Sheet>
      <ShelfNamePrompt
        isVisible={isVisible && isNaming}
        onClose={() => setIsNaming(false)}
        onSubmit={addToNewShelf}
      />
    </>
  );
}
