import type { ReactNode, Ref } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  /** "highlight" tints the background, so it suits controls that have none of their own. */
  feedback?: "opacity" | "highlight";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function Touchable({ feedback = "opacity", role = "button", ...props }: TouchableProps) {
  const { colors } = useTheme();
  const isHighlighted = feedback === "highlight";
  const pressedStyle = isHighlighted ? { backgroundColor: colors.pressed } : { opacity: 0.6 };
  const hoveredStyle = isHighlighted ? { backgroundColor: colors.hovered } : { opacity: 0.92 };

  // react-native-web presses only buttons with Space; switches, tabs and radios need it too.
  function pressOnSpace(event: GestureResponderEvent & { key: string }) {
    if (event.key !== " " || event.target !== event.currentTarget || props.disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown: pressOnSpace as never })}
      {...props}
      style={({ pressed, hovered }) => [
        props.style,
        hovered && hoveredStyle,
        pressed && pressedStyle,
        props.disabled && !props["aria-busy"] && { opacity: 0.45 },
      ]}
    />
  );
}
