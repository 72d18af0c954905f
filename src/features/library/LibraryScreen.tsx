import FolderPlus from "lucide-react-native/icons/folder-plus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterTabs, IconButton, Screen, useIsHeaderFolded } from "@/components";
import { createShelf } from "@/database/repositories/shelves";
import {
  HIGHLIGHTS_SHELF_ID,
  LIBRARY_KINDS,
  READ_LATER_SHELF_ID,
  SAVED_SHELF_ID,
  type LibraryKind,
} from "@/domain/library";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import type { ScreenProps } from "@/features/navigation/routes";
import { useServices } from "@/services/ServicesContext";

import { AddressPrompt } from "./AddressPrompt";
import { EntryList } from "./EntryList";
import { HighlightList } from "./HighlightList";
import { LibraryMenu } from "./LibraryMenu";
import { useReadLaterCounts, useShelves } from "./libraryQueries";
import { ReadLaterTabs } from "./ReadLaterTabs";
import { ShelfNamePrompt } from "./ShelfNamePrompt";

export function LibraryScreen({ route, navigation }: ScreenProps<"Library">) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data: shelves, isPending } = useShelves();
  const counts = useReadLaterCounts();
  const [prompt, setPrompt] = useState<"shelf" | "address" | null>(null);
  const tabs = [
    { value: SAVED_SHELF_ID, label: t("navigation.saved") },
    { value: HIGHLIGHTS_SHELF_ID, label: t("navigation.highlights") },
    { value: READ_LATER_SHELF_ID, label: t("navigation.readLater") },
    ...(shelves ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const requestedId = route.params?.shelfId ?? SAVED_SHELF_ID;
  // A deleted shelf gives way to Saved, which holds its entries, and returns with Undo.
  const isKnown = isPending || tabs.some(({ value }) => value === requestedId);
  const shelfId = isKnown ? requestedId : SAVED_SHELF_ID;
  const defaultKind = LIBRARY_KINDS.find((each) => counts[each] > 0) ?? "article";
  const kind = shelfId === READ_LATER_SHELF_ID ? (route.params?.kind ?? defaultKind) : undefined;
  const isFolded = useIsHeaderFolded();
  const openAddressPrompt = () => setPrompt("address");
  const closePrompt = () => setPrompt(null);

  function showShelf(id: string, nextKind?: LibraryKind): void {
    const isReadLater = id === READ_LATER_SHELF_ID;
    navigation.navigate("Library", {
      shelfId: id,
      kind: isReadLater ? (nextKind ?? defaultKind) : undefined,
    });
  }

  const showKind = (nextKind: LibraryKind) => showShelf(READ_LATER_SHELF_ID, nextKind);

  return (
    <Screen
      title={t("navigation.library")}
      header="large"
      maxWidth="wide"
      actions={
        <>
          {kind && !isFolded && (
            <IconButton
              icon={Plus}
              label={t("library.address.title")}
              onPress={openAddressPrompt}
            />
          )}
          <IconButton
            icon={FolderPlus}
            label={t("library.shelf.create")}
            onPress={() => setPrompt("shelf")}
          />
          <LibraryMenu
            shelf={shelves?.find(({ id }) => id === shelfId)}
            onAddAddress={openAddressPrompt}
          />
        </>
      }
      subheader={
        <>
          <FilterTabs
            label={t("library.shelves")}
            options={tabs}
            value={shelfId}
            onChange={showShelf}
          />
          {kind && <ReadLaterTabs value={kind} counts={counts} onChange={showKind} />}
        </>
      }
      banner={<ConnectionBanner />}
    >
      {shelfId === HIGHLIGHTS_SHELF_ID ? (
        <HighlightList />
      ) : (
        <EntryList
          key={`${shelfId}:${kind}`}
          shelfId={shelfId}
          kind={kind}
          onAddAddress={openAddressPrompt}
        />
      )}
      <ShelfNamePrompt
        isVisible={prompt === "shelf"}
        onClose={closePrompt}
        onSubmit={async (name) => showShelf(await createShelf(database, name))}
      />
      <AddressPrompt isVisible={prompt === "address"} onClose={closePrompt} onAdded={showKind} />
    </Screen>
  );
}
