import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components";
import type { StorageUse } from "@/database/repositories/storage";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles, useTheme } from "@/theme";

export function getTotalByteCount({ textByteCount, imageByteCount }: StorageUse): number {
  return textByteCount + imageByteCount;
}

export function StorageUsage({ use }: { use: StorageUse }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const parts = [
    { label: t("storage.text"), byteCount: use.textByteCount, color: colors.accent },
    { label: t("storage.images"), byteCount: use.imageByteCount, color: colors.highlightRule },
  ];

  return (
    <View style={styles.container}>
      <View accessible>
        <Text variant="display">{formatByteSize(getTotalByteCount(use))}</Text>
        <Text tone="secondary">{t("storage.total")}</Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts.map(
          ({ label, byteCount, color }) =>
            byteCount > 0 && (
              <View key={label} style={{ flex: byteCount, minWidth: 6, backgroundColor: color }} />
            ),
        )}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, byteCount, color }) => (
          <View key={label} accessible style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="control">{label}</Text>
            <Text variant="control" tone="secondary">
              {formatByteSize(byteCount)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  container: { gap: spacing.md, paddingVertical: spacing.md },
  bar: { flexDirection: "row", gap: 2, height: 10, overflow: "hidden", borderRadius: radius.full },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, rowGap: spacing.sm },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
}));
