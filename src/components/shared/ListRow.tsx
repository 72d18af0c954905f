import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyles } from "@/theme";

import { Icon, type IconComponent } from "../primitives/Icon";
import { SwitchTrack } from "../primitives/SwitchTrack";
import { Text, type Tone } from "../primitives/Text";
import { Touchable, type TouchableProps } from "../primitives/Touchable";

/** Trailing controls move to a second line when they leave the content less than this width. */
const MIN_CONTENT_WIDTH = 150;

interface ListRowProps extends Omit<TouchableProps, "children" | "feedback" | "style"> {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Drawn on a tile. */
  icon?: IconComponent;
  /** Drawn in place of the tile. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** A decoration inside the pressable area, in place of the chevron; null draws neither. */
  accessory?: ReactNode;
  /** Controls beside the pressable area, so that no button is nested in another. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  hasDivider?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, subtitleTone = "secondary", icon, leading, ...otherProps } = props;
  const { value, accessory, trailing, isDestructive, hasDivider = true, ...rest } = otherProps;
  const styles = useStyles();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const contentStyle = [
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * Math.min(fontScale, 1.5) },
  ];
  const tone = isDestructive ? "danger" : "ink";
  const hasChevron = rest.onPress && accessory === undefined && !trailing && !isDestructive;

  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.tile}>
          <Icon icon={icon} size={19} tone={tone} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label" tone={tone} numberOfLines={Math.ceil(3 * fontScale)}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" isDirectional />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {rest.onPress ? (
        <Touchable {...rest} feedback="highlight" style={[contentStyle, styles.pressable]}>
          {content}
        </Touchable>
      ) : (
        <View accessible testID={rest.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "leading" | "hasDivider" | "disabled"
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch, pressable across its width. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={<SwitchTrack value={value} />}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  divider: { borderBottomWidth: 1, borderColor: colors.rule },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  pressable: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
  tile: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: "40%" },
}));
