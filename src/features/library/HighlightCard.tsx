import { useNavigation } from "@react-navigation/native";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { detectDirection, Icon, Text, type MenuItem } from "@/components";
import type { Highlight } from "@/database/repositories/highlights";
import { createExcerpt } from "@/domain/search/createExcerpt";
import type { SearchTerm } from "@/domain/search/searchQuery";
import { MatchedText } from "@/features/search/MatchedText";
import { useDirection } from "@/i18n/direction";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { LibraryCard } from "./LibraryCard";

interface HighlightCardProps {
  highlight: Highlight;
  /** Set for a search result, which shows the quote and the note around their matches. */
  terms?: SearchTerm[];
  menuItems?: MenuItem[];
}

export function HighlightCard({ highlight, terms, menuItems }: HighlightCardProps) {
  const { t } = useTranslation();
  const { formatDay, formatMetadata } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const layoutDirection = useDirection();
  // The rule and the icon stand where their text starts.
  const getRowOrder = (text: string) =>
    detectDirection(text) !== layoutDirection && styles.reversed;
  const [quote = "", note = ""] = useMemo(
    () =>
      [highlight.text, highlight.note].map((text) => (terms ? createExcerpt(text, terms) : text)),
    [highlight, terms],
  );

  return (
    <LibraryCard
      metadata={formatMetadata([highlight.sourceName, formatDay(highlight.createdAt)])}
      menu={menuItems && { label: t("library.highlight.menu"), items: menuItems }}
      onPress={() =>
        navigation.navigate("Article", { itemId: highlight.itemId, highlightId: highlight.id })
      }
    >
      <View style={[styles.quote, getRowOrder(quote)]}>
        <View style={styles.rule} />
        <MatchedText
          text={quote}
          terms={terms}
          variant="body"
          numberOfLines={8}
          style={styles.text}
        />
      </View>
      {note !== "" && (
        <View style={[styles.note, getRowOrder(note)]}>
          <View style={styles.noteIcon}>
            <Icon icon={MessageSquareText} size={15} tone="secondary" />
          </View>
          <MatchedText text={note} terms={terms} numberOfLines={6} style={styles.text} />
        </View>
      )}
      <Text variant="control" isContent numberOfLines={2} style={styles.title}>
        {highlight.title}
      </Text>
    </LibraryCard>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  quote: { flexDirection: "row", gap: 14 },
  reversed: { flexDirection: "row-reverse" },
  rule: { width: 3, backgroundColor: colors.highlightRule },
  text: { flex: 1 },
  note: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
  noteIcon: { paddingTop: 3 },
  title: { fontSize: 14, lineHeight: 20, marginTop: 2, marginBottom: -spacing.xs },
}));
