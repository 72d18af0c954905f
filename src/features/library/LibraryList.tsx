import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import chunk from "lodash/chunk";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ErrorState, useContentInsets } from "@/components";
import { SwipeableRow } from "@/components/shared/SwipeableRow";
import { createStyles, SPACING, useBreakpoint } from "@/theme";

import { CardSkeleton } from "./CardSkeleton";

export const INITIAL_ROW_LIMIT = 30;
const MIN_COLUMN_WIDTH = 380;
const COLUMN_GAP = SPACING.xxl;

interface LibraryListProps<Element> {
  /** Undefined until the first page is loaded. */
  elements: Element[] | undefined;
  query: { isError: boolean; refetch: () => unknown; loadMore: () => void };
  renderElement: (element: Element) => ReactElement;
  onRemove: (element: Element) => void;
  emptyState: ReactElement;
}

/** A paged list of ruled rows, with as many columns as the pane has room for. */
export function LibraryList<Element extends { id: string }>(props: LibraryListProps<Element>) {
  const { elements, query, renderElement, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const contentInsets = useContentInsets("wide");
  const { contentWidth } = useBreakpoint("wide");
  const listRef = useRef<FlashListRef<Element[]>>(null);
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_COLUMN_WIDTH));
  const width = (contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const rows = useMemo(() => chunk(elements, columnCount), [elements, columnCount]);
  const removeAction = { icon: Trash, label: t("common.remove"), isDestructive: true };
  useScrollToTop(listRef);

  if (query.isError || rows.length === 0) {
    const placeholder = elements ? props.emptyState : <CardSkeleton />;
    return (
      <ScrollView contentContainerStyle={[styles.placeholder, contentInsets]}>
        {query.isError ? <ErrorState onRetry={query.refetch} /> : placeholder}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row[0]?.id ?? ""}
      contentContainerStyle={contentInsets}
      // A new or restored entry at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((element, index) => (
            <View key={index} style={{ width }}>
              <SwipeableRow endAction={{ ...removeAction, onSwipe: () => onRemove(element) }}>
                {renderElement(element)}
              </SwipeableRow>
            </View>
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { flexGrow: 1 },
  row: { flexDirection: "row", gap: COLUMN_GAP, borderBottomWidth: 1, borderColor: colors.rule },
}));
