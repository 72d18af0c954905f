import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { NewsroomAvatar, Text, Touchable } from "@/components";
import type { Item } from "@/domain/items/types";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { useLanguageCode } from "./storyText";
import { VersionsSheet } from "./VersionsSheet";

const PILL_HEIGHT = 28;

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
        <Touchable key={version.id} onPress={() => onSelect(version)} style={styles.target}>
          <View style={[styles.pill, index === 0 && styles.firstPill]}>
            <NewsroomAvatar name={version.sourceName} />
            <Text
              variant={index === 0 ? "kicker" : "metadata"}
              numberOfLines={1}
              style={styles.name}
            >
              {version.sourceName}
            </Text>
            {getLanguageCode(version) && (
              <Text variant="kicker" tone="secondary" style={styles.languageCode}>
                {getLanguageCode(version)}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <>
          <Touchable
            aria-label={t("paper.versions.more", { count: hiddenCount })}
            aria-haspopup="dialog"
            onPress={() => setIsSheetVisible(true)}
            style={[styles.target, styles.countTarget]}
          >
            <View style={[styles.pill, styles.countPill]}>
              <Text variant="metadata">{t("paper.versions.count", { value: hiddenCount })}</Text>
            </View>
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
  // The target overhangs the pill, and takes no more room than it.
  target: {
    flexShrink: 1,
    marginVertical: (PILL_HEIGHT - MIN_TARGET_SIZE) / 2,
    paddingVertical: (MIN_TARGET_SIZE - PILL_HEIGHT) / 2,
    borderRadius: radius.full,
    outlineOffset: -2,
  },
  countTarget: { flexShrink: 0, marginHorizontal: -5, paddingHorizontal: 5 },
  pill: {
    minHeight: PILL_HEIGHT,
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
    minWidth: 34,
    justifyContent: "center",
    paddingStart: 6,
    paddingEnd: 6,
  },
  name: { flexShrink: 1, maxWidth: 170 },
  languageCode: { fontSize: 10 },
}));
