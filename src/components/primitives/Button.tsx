import { ActivityIndicator, View } from "react-native";

import { createStyles, MIN_TARGET_SIZE, useTheme } from "@/theme";

import { Icon, type IconComponent } from "./Icon";
import { getToneColor, Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_TONES = {
  primary: "inverse",
  secondary: "ink",
  text: "accent",
  destructive: "danger",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children" | "feedback"> {
  label: string;
  variant?: keyof typeof VARIANT_TONES;
  size?: "regular" | "small";
  icon?: IconComponent;
  isLoading?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", size, icon, isLoading, disabled, style, ...rest } = props;
  const styles = useStyles();
  const theme = useTheme();
  const tone = VARIANT_TONES[variant];
  const isSmall = size === "small";
  const regularTextVariant = variant === "text" ? "label" : "button";

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, isSmall ? styles.small : styles.regular, styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={getToneColor(theme, tone)} />
        ) : (
          icon && <Icon icon={icon} size={isSmall ? 16 : 20} tone={tone} />
        )}
        <Text
          variant={isSmall ? "control" : regularTextVariant}
          tone={tone}
          isCentered
          style={styles.label}
        >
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
    justifyContent: "center",
    borderRadius: radius.full,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: "transparent",
  },
  regular: {
    minHeight: 50,
    minWidth: 120,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: 34, paddingHorizontal: 14, paddingVertical: spacing.xs },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill, borderColor: colors.outline },
  destructive: { backgroundColor: colors.fill, borderColor: colors.outline },
  text: { minHeight: MIN_TARGET_SIZE, minWidth: 0, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
}));
