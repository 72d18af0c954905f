import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, SegmentedProgress, Text } from "@/components";
import { FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useIsUnlocked } from "@/stores/settingsStore";
import { createStyles } from "@/theme";

export function SourceCounter({ sourceCount }: { sourceCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsUnlocked()) {
    return <Text variant="control">{t("sources.count", { count: sourceCount })}</Text>;
  }
  return (
    <View>
      <View style={styles.labels}>
        <Text variant="control" style={styles.count}>
          {t("sources.counter", { sourceCount, limit: FREE_SOURCE_LIMIT })}
        </Text>
        <Button
          label={t("sources.liftLimit")}
          variant="text"
          size="small"
          onPress={() => void requestUnlock("sources")}
          style={styles.button}
        />
      </View>
      <SegmentedProgress
        label={t("sources.counterLabel")}
        segments={Array.from({ length: FREE_SOURCE_LIMIT }, (_, index) => index < sourceCount)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  labels: { flexDirection: "row", alignItems: "center", marginBottom: -spacing.xs },
  count: { flex: 1 },
  button: { maxWidth: "55%", marginEnd: -11 },
}));
