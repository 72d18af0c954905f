import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components";
import { getHighlightPage } from "@/database/repositories/highlightList";
import type { Highlight } from "@/database/repositories/highlights";
import { deleteRecords, putRecords } from "@/database/repositories/records";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useAction } from "@/services/query/useAction";

import { HighlightCard } from "./HighlightCard";
import { LibraryEmptyState } from "./LibraryEmptyState";
import { INITIAL_ROW_LIMIT, LibraryList } from "./LibraryList";
import { usePagedQuery } from "./usePagedQuery";

export function HighlightList() {
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: ["highlightPage"],
    topics: ["highlight", "items"],
    initialLimit: INITIAL_ROW_LIMIT,
    read: getHighlightPage,
  });
  const { mutate: removeHighlight } = useUndoableAction(async (database, highlight: Highlight) => {
    await deleteRecords(database, "highlight", [highlight.id]);
    return {
      message: t("library.highlight.removed"),
      undo: () => putRecords(database, "highlight", [highlight]),
    };
  });
  const { mutate: copyQuote } = useAction(async (_services, quote: string) => {
    if (await setStringAsync(quote)) showToast({ message: t("library.highlight.copied") });
  });

  return (
    <LibraryList
      elements={query.data?.highlights}
      query={query}
      renderElement={(highlight) => (
        <HighlightCard
          highlight={highlight}
          menuItems={[
            {
              label: t("library.highlight.copy"),
              icon: Copy,
              onPress: () => copyQuote(highlight.text),
            },
            {
              label: t("library.highlight.remove"),
              icon: Trash,
              isDestructive: true,
              onPress: () => removeHighlight(highlight),
            },
          ]}
        />
      )}
      onRemove={removeHighlight}
      emptyState={<LibraryEmptyState variant="highlights" />}
    />
  );
}
