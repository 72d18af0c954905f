import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components";
import { LIBRARY_KINDS, type LibraryKind } from "@/domain/library";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

const LABEL_KEYS = {
  article: "navigation.articles",
  webpage: "navigation.webPages",
  video: "navigation.videos",
} as const;

interface ReadLaterTabsProps {
  value: LibraryKind;
  counts: Record<LibraryKind, number>;
  onChange: (kind: LibraryKind) => void;
}

/** Underlined, to set this second level of tabs apart from the shelves' pills above it. */
export function ReadLaterTabs({ value, counts, onChange }: ReadLaterTabsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t("library.kinds")} style={styles.tabs}>
      {LIBRARY_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.tab, kind === value && styles.selectedTab]}
        >
          <Text variant="control" tone={kind === value ? "accent" : "ink"} style={styles.label}>
            {t(LABEL_KEYS[kind])}
          </Text>
          {counts[kind] > 0 && (
            <Text variant="metadata" tone="secondary">
              {formatNumber(counts[kind])}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  tabs: {
    flexDirection: "row",
    gap: spacing.xl,
    marginVertical: -spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  tab: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selectedTab: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
