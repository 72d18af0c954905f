import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useDirection } from "@/i18n/direction";
import { useTheme } from "@/theme";

import { getToneColor, type Tone } from "./Text";

export type IconComponent = LucideIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** Decorative: the control that contains the icon carries the label. */
export function Icon(props: IconProps) {
  const { icon: Glyph, size = 22, tone = "ink", isFilled, isDirectional } = props;
  const theme = useTheme();
  const isMirrored = useDirection() === "rtl" && isDirectional;
  const color = props.color ?? getToneColor(theme, tone);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph
        size={size}
        color={color}
        fill={isFilled ? color : "none"}
        strokeWidth={theme.strongContrast ? 2.25 : 1.75}
      />
    </View>
  );
}
