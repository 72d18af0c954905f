import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NewsroomAvatar, Sheet, Text, Touchable } from "@/components";
import type { Item } from "@/domain/items/types";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { getLengthLabel, useLanguageCode } from "./storyText";

interface VersionsSheetProps {
  isVisible: boolean;
  versions: Item[];
  onSelect: (version: Item) => void;
  onClose: () => void;
}

export function VersionsSheet({ isVisible, versions, onSelect, onClose }: VersionsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t("paper.card.coverage", { count: versions.length })}
      onClose={onClose}
    >
      {versions.map((version) => (
        <VersionRow
          key={version.id}
          version={version}
          onPress={() => {
            onClose();
            onSelect(version);
          }}
        />
      ))}
    </Sheet>
  );
}

function VersionRow({ version, onPress }: { version: Item; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMetadata, formatRelativeTime } = useFormatters();
  const getLanguageCode = useLanguageCode();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <NewsroomAvatar name={version.sourceName} size={32} />
      <View style={styles.text}>
        <Text variant="kicker">
          {formatMetadata([version.sourceName, getLanguageCode(version)])}
        </Text>
        <Text variant="headline" isContent numberOfLines={3}>
          {version.title}
        </Text>
        <Text variant="metadata" tone="secondary">
          {formatMetadata([getLengthLabel(version, t), formatRelativeTime(version.publishedAt)])}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1, gap: 2 },
}));
