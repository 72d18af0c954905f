import Bookmark from "lucide-react-native/icons/bookmark";
import Clock from "lucide-react-native/icons/clock";
import Folder from "lucide-react-native/icons/folder";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { IconComponent } from "@/components";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";

import { useShelves } from "./libraryQueries";

export interface ShelfOption {
  id: string;
  name: string;
  icon: IconComponent;
}

/** Returns every shelf that can hold an item: Saved, Read Later and the reader's own. */
export function useShelfOptions(): ShelfOption[] {
  const { t } = useTranslation();
  const { data: shelves } = useShelves();
  return useMemo(
    () => [
      { id: SAVED_SHELF_ID, name: t("navigation.saved"), icon: Bookmark },
      { id: READ_LATER_SHELF_ID, name: t("navigation.readLater"), icon: Clock },
      ...(shelves ?? []).map(({ id, name }) => ({ id, name, icon: Folder })),
    ],
    [shelves, t],
  );
}
