import { View } from "react-native";

import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { Icon, type IconProps } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export interface IconButtonProps extends IconProps, Omit<TouchableProps, "children" | "feedback"> {
  label: string;
  /** "primary" and "secondary" draw the icon on a 32-point disc. */
  variant?: "plain" | "primary" | "secondary";
}

export function IconButton(props: IconButtonProps) {
  const { label, variant = "plain", style, ...otherProps } = props;
  const { icon, size, tone, color, isFilled, isDirectional, ...touchableProps } = otherProps;
  const styles = useStyles();
  const isPlain = variant === "plain";
  const discTone = variant === "primary" ? "inverse" : "accent";

  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={!isPlain && [styles.disc, styles[variant]]}>
        <Icon
          {...{ icon, color, isFilled, isDirectional }}
          size={size ?? (isPlain ? 22 : 18)}
          tone={tone ?? (isPlain ? "ink" : discTone)}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  disc: { width: 32, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.outline },
}));
