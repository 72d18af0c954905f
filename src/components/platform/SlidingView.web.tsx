import { View, type ViewStyle } from "react-native";

import { MOTION } from "@/theme";

import type { SlidingViewProps } from "./SlidingView";
import { useIsMotionReduced } from "./useIsMotionReduced";

const TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: `${MOTION.toggleMs}ms`,
} as ViewStyle;

export function SlidingView({ offsetX, style }: SlidingViewProps) {
  const transition = !useIsMotionReduced() && TRANSITION;
  return <View style={[style, transition, { transform: [{ translateX: offsetX }] }]} />;
}
