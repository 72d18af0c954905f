import Download from "lucide-react-native/icons/download";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton, showToast } from "@/components";
import { getAllHighlights } from "@/database/repositories/highlightList";
import { deleteRecords, putRecords, updateRecord } from "@/database/repositories/records";
import type { Shelf } from "@/database/repositories/shelves";
import { formatHighlightsAsMarkdown } from "@/domain/highlights/exportMarkdown";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { saveFile } from "@/services/files/saveFile";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";

import { ShelfNamePrompt } from "./ShelfNamePrompt";

interface LibraryMenuProps {
  /** The shelf on screen, when it is one of the reader's own. */
  shelf: Shelf | undefined;
  onAddAddress: () => void;
}

export function LibraryMenu({ shelf, onAddAddress }: LibraryMenuProps) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const { mutate: deleteShelf } = useUndoableAction(async (_database, deletedShelf: Shelf) => {
    await deleteRecords(database, "shelf", [deletedShelf.id]);
    return {
      message: t("library.shelf.deleted"),
      undo: () => putRecords(database, "shelf", [deletedShelf]),
    };
  });
  const { mutate: exportHighlights } = useAction(async () => {
    const highlights = await getAllHighlights(database);
    if (highlights.length === 0) {
      showToast({ message: t("library.highlight.nothingToExport") });
      return;
    }
    const markdown = formatHighlightsAsMarkdown(t("navigation.highlights"), highlights);
    await saveFile("endpaper-highlights.md", markdown, "text/markdown");
  });

  return (
    <>
      <MenuButton
        label={t("library.menu")}
        items={[
          { label: t("library.address.action"), icon: Link, onPress: onAddAddress },
          {
            label: t("library.highlight.export"),
            icon: Download,
            onPress: () => exportHighlights(),
          },
          shelf && {
            label: t("library.shelf.rename"),
            icon: Pencil,
            hasDividerAbove: true,
            onPress: () => setIsRenaming(true),
          },
          shelf && {
            label: t("library.shelf.delete"),
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteShelf(shelf),
          },
        ]}
      />
      {shelf && (
        <ShelfNamePrompt
          shelf={shelf}
          isVisible={isRenaming}
          onClose={() => setIsRenaming(false)}
          onSubmit={(name) => updateRecord(database, "shelf", shelf.id, { name })}
        />
      )}
    </>
  );
}
