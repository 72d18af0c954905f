import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconComponent, Text, Touchable } from "@/components";
import { createStyles } from "@/theme";

import { LAYOUT_ICONS } from "./layoutIcons";
import { useReadingSettings } from "./useReadingSettings";

const MIN_TILE_WIDTH = 80;
const THEME_ICONS = { light: Sun, dark: Moon, system: SunMoon };

interface TileGroupProps<Value extends string> {
  label: string;
  icons: Record<Value, IconComponent>;
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

function TileGroup<Value extends string>(props: TileGroupProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {(Object.keys(props.icons) as Value[]).map((value) => {
        const isSelected = value === props.value;
        const tone = isSelected ? "accent" : "ink";
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon icon={props.icons[value]} size={20} tone={tone} />
            <Text variant="kicker" tone={tone} isCentered>
              {props.getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ThemePicker() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useReadingSettings();
  return (
    <TileGroup
      label={t("reading.appearance")}
      icons={THEME_ICONS}
      value={settings.theme}
      getLabel={(theme) => t(`reading.themes.${theme}`)}
      onChange={(theme) => changeSettings({ theme })}
    />
  );
}

export function LayoutPicker() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useReadingSettings();
  return (
    <TileGroup
      label={t("paper.layouts.label")}
      icons={LAYOUT_ICONS}
      value={settings.layout}
      getLabel={(layout) => t(`paper.layouts.${layout}`)}
      onChange={(layout) => changeSettings({ layout })}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingVertical: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  selectedTile: {
    paddingHorizontal: spacing.xs - 1,
    paddingVertical: 9,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.fill,
  },
}));
