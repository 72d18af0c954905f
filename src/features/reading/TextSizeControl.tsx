import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Slider, Text, Touchable } from "@/components";
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from "@/domain/settings";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { useReadingSettings } from "./useReadingSettings";

export function TextSizeControl() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings, changeSettings } = useReadingSettings();
  const setSize = (size: number) =>
    changeSettings({ textSize: Math.min(MAX_TEXT_SIZE, Math.max(MIN_TEXT_SIZE, size)) });

  const renderStepButton = (label: string, step: number, fontSize: number) => (
    <Touchable
      aria-label={label}
      feedback="highlight"
      onPress={() => setSize(settings.textSize + step)}
      style={styles.stepButton}
    >
      <Text variant="body" isCentered allowFontScaling={false} style={{ fontSize, lineHeight: 32 }}>
        A
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      {renderStepButton(t("reading.smaller"), -1, 14)}
      <Slider
        label={t("reading.textSize")}
        value={settings.textSize}
        min={MIN_TEXT_SIZE}
        max={MAX_TEXT_SIZE}
        onValueChange={setSize}
      />
      {renderStepButton(t("reading.larger"), 1, 24)}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
  stepButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: "center",
    borderRadius: radius.full,
  },
}));
