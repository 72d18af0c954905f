import { View } from "react-native";

import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "feedback"> {
  label: string;
  /** When set, the chip is a checkbox unless `role` is "tab" or "radio". */
  isSelected?: boolean;
  icon?: IconComponent;
}

export function Chip({ label, isSelected, icon, style, ...props }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? "inverse" : "ink";
  const role = props.role ?? (isSelected === undefined ? "button" : "checkbox");
  return (
    <Touchable
      {...(role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
      {...props}
      role={role}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 280,
    justifyContent: "center",
    borderRadius: radius.full,
    outlineOffset: -2,
  },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
