import { useScrollToTop } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, View } from "react-native";

import { Button, Divider, Text, useContentInsets } from "@/components";
import { HighlightCard } from "@/features/library/HighlightCard";
import { createStyles } from "@/theme";

import { SourceResultCard } from "./SourceResultCard";
import { StoryResultCard } from "./StoryResultCard";
import type { GroupQuery, SearchResult } from "./useSearchResults";

type Row = SearchResult | { type: "heading" | "more"; key: string; query: GroupQuery };

function createRows(query: GroupQuery): Row[] {
  const { group, data } = query;
  if (!data || data.results.length === 0) return [];
  const moreRows: Row[] = data.hasMore ? [{ type: "more", key: `more:${group}`, query }] : [];
  return [{ type: "heading", key: group, query }, ...data.results, ...moreRows];
}

function ResultView({ result }: { result: SearchResult }) {
  if (result.type === "story") return <StoryResultCard story={result.story} terms={result.terms} />;
  if (result.type === "source")
    return <SourceResultCard source={result.source} terms={result.terms} />;
  return <HighlightCard highlight={result.highlight} terms={result.terms} />;
}

export function ResultList({ queries, queryText }: { queries: GroupQuery[]; queryText: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentInsets = useContentInsets();
  const listRef = useRef<FlatList<Row>>(null);
  const rows = queries.flatMap(createRows);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryText]);

  function renderRow({ item: row, index }: { item: Row; index: number }) {
    switch (row.type) {
      case "heading":
        return (
          <View style={styles.heading}>
            <Text variant="control" headingLevel={2}>
              {t(`search.groups.${row.query.group}`)}
            </Text>
            <Divider isHeavy />
          </View>
        );
      case "more":
        return (
          <Button
            variant="secondary"
            size="small"
            icon={ChevronDown}
            label={t(`search.more.${row.query.group}`)}
            onPress={row.query.loadMore}
            style={styles.moreButton}
          />
        );
      default:
        return (
          <View style={rows[index - 1]?.type !== "heading" && styles.ruledResult}>
            <ResultView result={row} />
          </View>
        );
    }
  }

  return (
    // Not a recycling list, whose reused rows would leave focus order and visual order apart.
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      initialNumToRender={8}
      renderItem={renderRow}
      contentContainerStyle={contentInsets}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { gap: spacing.sm, paddingTop: spacing.lg },
  ruledResult: { borderTopWidth: 1, borderColor: colors.rule },
  moreButton: { alignSelf: "flex-start", marginBottom: spacing.sm },
}));
