import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Screen, SectionHeader, SwitchRow, Text } from "@/components";
import { AccentPicker, BackgroundPicker } from "@/features/reading/ColorPickers";
import { TextSizeControl } from "@/features/reading/TextSizeControl";
import { LayoutPicker, ThemePicker } from "@/features/reading/TilePickers";
import { TypefacePicker } from "@/features/reading/TypefacePicker";
import { useReadingSettings } from "@/features/reading/useReadingSettings";
import { useFormatters } from "@/i18n/useFormatters";
import { BACKGROUND_IDS, createStyles, useBreakpoint, useTheme } from "@/theme";

const PREVIEW_HEIGHT = 132;
/** In a lower window, the preview scrolls away with the controls. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 600;
const MIN_WIDTH_FOR_ONE_SWATCH_ROW = 600;
const LINE_HEIGHT_RATIO = 1.56;

/** Has a fixed height, so that the size slider stays under the finger. */
function Preview({ textSize }: { textSize: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineHeight = textSize * LINE_HEIGHT_RATIO;
  const lineCount = Math.floor((PREVIEW_HEIGHT - 28 * fontScale) / (lineHeight * fontScale));
  return (
    <View role="group" aria-label={t("reading.preview.label")} style={styles.preview}>
      <Text variant="headline" tone="accent" numberOfLines={1}>
        {t("reading.preview.title")}
      </Text>
      <Text
        variant="body"
        numberOfLines={Math.max(1, lineCount)}
        style={{ fontSize: textSize, lineHeight }}
      >
        {t("reading.preview.body")}
      </Text>
    </View>
  );
}

function ControlHeader({ title, value }: { title: string; value?: string }) {
  return (
    <SectionHeader
      title={title}
      trailing={value !== undefined && <Text variant="kicker">{value}</Text>}
    />
  );
}

export function ReadingSettingsScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { typeface, backgroundId } = useTheme();
  const { contentWidth } = useBreakpoint("text");
  const isPreviewFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_PREVIEW;
  const { settings, isUnlocked, changeSettings } = useReadingSettings();
  const preview = <Preview textSize={settings.textSize} />;
  const getBackgroundName = (id: string) =>
    t(`reading.backgrounds.${BACKGROUND_IDS.find((each) => each === id) ?? backgroundId}`);

  return (
    <Screen title={t("reading.title")} isScrollable subheader={isPreviewFixed && preview}>
      {!isPreviewFixed && preview}
      <SwitchRow
        title={t("reading.strongContrast")}
        subtitle={t("reading.strongContrastHint")}
        value={settings.strongContrast}
        onValueChange={(strongContrast) => changeSettings({ strongContrast })}
      />
      <ControlHeader title={t("reading.textSize")} value={formatNumber(settings.textSize)} />
      <TextSizeControl />
      <ControlHeader title={t("reading.typeface")} value={typeface.name} />
      <TypefacePicker rowCount={3} />
      <ControlHeader title={t("reading.background")} value={getBackgroundName(backgroundId)} />
      <BackgroundPicker isWide={contentWidth >= MIN_WIDTH_FOR_ONE_SWATCH_ROW} />
      {!isUnlocked && <Hint text={t("reading.lockedHint")} />}
      <ControlHeader title={t("reading.appearance")} />
      <ThemePicker />
      {settings.theme === "system" && (
        <Hint
          text={t("reading.systemHint", {
            light: getBackgroundName(settings.lightBackground),
            dark: getBackgroundName(settings.darkBackground),
          })}
        />
      )}
      <ControlHeader title={t("reading.accent")} />
      <AccentPicker />
      <ControlHeader title={t("paper.layouts.label")} />
      <LayoutPicker />
    </Screen>
  );
}

function Hint({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text variant="metadata" tone="secondary" style={styles.hint}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    justifyContent: "center",
    overflow: "hidden",
    borderTopWidth: 2,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  hint: { paddingTop: spacing.xs },
}));
