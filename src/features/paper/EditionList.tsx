import { useScrollToTop } from "@react-navigation/native";
import { memo, useCallback, useMemo, useRef, useState } from "react";
import { FlatList, RefreshControl, View, type ViewToken } from "react-native";

import { useContentInsets } from "@/components";
import type { EditionContent, StoryCard } from "@/domain/editions/types";
import { isInView, type PaperView } from "@/domain/editions/views";
import { useArticlePrefetch } from "@/features/article/articleQueries";
import { createStyles, useTheme } from "@/theme";

import type { CardRow } from "./arrangeRows";
import { useCardActions, type CardActions } from "./cardActions";
import { FinalCard } from "./FinalCard";
import { StoryCardView, type StoryCardViewProps } from "./StoryCardView";
import { SwipeActions } from "./SwipeActions";
import { useCardShortcuts } from "./useCardShortcuts";
import { useRows } from "./useRows";
import { ViewEndCard } from "./ViewEndCard";

/** Cards that only pass by are not read ahead. */
const VIEWABILITY = { itemVisiblePercentThreshold: 35, minimumViewTime: 300 };

interface EditionListProps {
  edition: EditionContent;
  view: PaperView;
  onViewChange: (view: PaperView) => void;
  /** Absent for an edition from the archive. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Key it by edition and view, so that each of them starts at the top. */
export const EditionList = memo(function EditionList(props: EditionListProps) {
  const { edition, view, onViewChange, onRefresh, isRefreshing = false } = props;
  const { colors } = useTheme();
  const contentInsets = useContentInsets("wide");
  const actions = useCardActions(edition.id);
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList>(null);
  const [isEndVisible, setIsEndVisible] = useState(false);
  const cards = useMemo(
    () => edition.cards.filter((card) => isInView(card, view)),
    [edition.cards, view],
  );
  const storyRows = useRows(cards);
  const rows = useMemo(() => [...storyRows, "end" as const], [storyRows]);
  const prefetchArticle = useArticlePrefetch();
  const handleViewableRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<CardRow<StoryCard> | "end">[] }) => {
      setIsEndVisible(viewableItems.some(({ item }) => item === "end"));
      const visibleCards = viewableItems.flatMap(({ item }) => (item === "end" ? [] : item.cards));
      for (const card of visibleCards) prefetchArticle(card.lead);
    },
    [prefetchArticle],
  );
  useScrollToTop(listRef);
  useCardShortcuts(containerRef, cards, actions);

  const endCard =
    view === "all" ? (
      <FinalCard edition={edition} isReached={isEndVisible} onRefresh={onRefresh} />
    ) : (
      <ViewEndCard view={view} storyCount={cards.length} onShowAll={() => onViewChange("all")} />
    );

  return (
    <View ref={containerRef} style={{ flex: 1 }}>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => (row === "end" ? row : (row.cards[0]?.lead.id ?? ""))}
        renderItem={({ item: row }) =>
          row === "end" ? endCard : <StoryRow row={row} actions={actions} />
        }
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={9}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={handleViewableRows}
        contentContainerStyle={contentInsets}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.surface}
            />
          )
        }
      />
    </View>
  );
});

/** Memoized as a whole, because the swipe gesture costs more to render than the card. */
const SwipeableCard = memo(function SwipeableCard(props: StoryCardViewProps) {
  return (
    <SwipeActions card={props.card} actions={props.actions}>
      <StoryCardView {...props} />
    </SwipeActions>
  );
});

function StoryRow({ row, actions }: { row: CardRow<StoryCard>; actions: CardActions }) {
  const styles = useStyles();
  const { variant, columnCount, cards, cardWidth, gap } = row;
  const Card = columnCount > 1 ? StoryCardView : SwipeableCard;
  return (
    <View style={[styles.row, { gap }, variant === "tile" ? styles.tileRow : styles.ruledRow]}>
      {cards.map((card) => (
        <Card key={card.lead.id} {...{ card, variant, actions }} width={cardWidth} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", paddingTop: spacing.lg },
  ruledRow: { paddingBottom: spacing.lg, borderBottomWidth: 1, borderColor: colors.rule },
  tileRow: { paddingBottom: spacing.xs },
}));
