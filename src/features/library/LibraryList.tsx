import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { ErrorState, Skeleton, SkeletonGroup, useContentInsets } from "@/components";
import { createStyles, SPACING, useBreakpoint } from "@/theme";

import { SwipeToRemove } from "./SwipeToRemove";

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

export function CardSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {[90, 70, 85, 60].map((percentage) => (
        <View key={percentage} style={styles.skeletonRow}>
          <View style={styles.skeletonLines}>
            <Skeleton height={17} />
            <Skeleton width={`${percentage}%`} height={17} />
            <Skeleton width="40%" height={11} />
          </View>
          <Skeleton width={100} height={75} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** A paged list of ruled rows, with as many columns as the pane has room for. */
export function LibraryList<Element extends { id: string }>(props: LibraryListProps<Element>) {
  const { elements, query, renderElement, onRemove } = props;
  const styles = useStyles();
  const contentInsets = useContentInsets("wide");
  const { contentWidth } = useBreakpoint("wide");
  const listRef = useRef<FlashListRef<Element[]>>(null);
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_COLUMN_WIDTH));
  const width = (contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount;
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil((elements?.length ?? 0) / columnCount) }, (_, index) =>
        (elements ?? []).slice(index * columnCount, (index + 1) * columnCount),
      ),
    [elements, columnCount],
  );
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
              <SwipeToRemove onRemove={() => onRemove(element)}>
                {renderElement(element)}
              </SwipeToRemove>
            </View>
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  placeholder: { flexGrow: 1 },
  row: { flexDirection: "row", gap: COLUMN_GAP, borderBottomWidth: 1, borderColor: colors.rule },
  skeletonRow: { flexDirection: "row", gap: spacing.lg, paddingVertical: spacing.lg },
  skeletonLines: { flex: 1, gap: 10 },
}));
