import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { NewsroomAvatar, Text, Touchable } from "@/components";
import type { Item } from "@/domain/items/types";
import { createStyles } from "@/theme";

import { useLanguageCode } from "./storyText";
import { VersionsSheet } from "./VersionsSheet";

const PILL_HIT_SLOP = { top: 8, bottom: 8, left: 3, right: 3 };

interface NewsroomPillsProps {
  /** The first version is the one on show. */
  versions: Item[];
  /** Further versions fold into "+n", except that a story with two always shows both. */
  maxVisibleCount: number;
  onSelect: (version: Item) => void;
  style?: StyleProp<ViewStyle>;
}

export function NewsroomPills({ versions, maxVisibleCount, onSelect, style }: NewsroomPillsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLanguageCode = useLanguageCode();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const visibleVersions = versions.length === 2 ? versions : versions.slice(0, maxVisibleCount);
  const hiddenCount = versions.length - visibleVersions.length;

  return (
    <View style={[styles.pills, hiddenCount === 0 && styles.wrapped, style]}>
      {visibleVersions.map((version, index) => (
        <Touchable
          key={version.id}
          hitSlop={PILL_HIT_SLOP}
          onPress={() => onSelect(version)}
          style={[styles.pill, index === 0 && styles.firstPill]}
        >
          <NewsroomAvatar name={version.sourceName} />
          <Text variant={index === 0 ? "kicker" : "metadata"} numberOfLines={1} style={styles.name}>
            {version.sourceName}
          </Text>
          {getLanguageCode(version) && (
            <Text variant="kicker" tone="secondary" style={styles.languageCode}>
              {getLanguageCode(version)}
            </Text>
          )}
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <>
          <Touchable
            aria-label={t("paper.versions.more", { count: hiddenCount })}
            aria-haspopup="dialog"
            hitSlop={PILL_HIT_SLOP}
            onPress={() => setIsSheetVisible(true)}
            style={[styles.pill, styles.countPill]}
          >
            <Text variant="metadata">{t("paper.versions.count", { value: hiddenCount })}</Text>
          </Touchable>
          <VersionsSheet
            isVisible={isSheetVisible}
            versions={versions}
            onSelect={onSelect}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  pills: { flexDirection: "row", alignItems: "center", gap: 6 },
  wrapped: { flexWrap: "wrap" },
  pill: {
    minHeight: 28,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingStart: 4,
    paddingEnd: 9,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  firstPill: { borderColor: colors.outline, backgroundColor: colors.fill },
  countPill: {
    flexShrink: 0,
    minWidth: 34,
    justifyContent: "center",
    paddingStart: 6,
    paddingEnd: 6,
  },
  name: { flexShrink: 1, maxWidth: 170 },
  languageCode: { fontSize: 10 },
}));
