import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MOTION } from "@/theme";

export interface SlidingViewProps {
  offsetX: number;
  style: StyleProp<ViewStyle>;
}

/** Moves smoothly to each new `offsetX`. */
export function SlidingView({ offsetX, style }: SlidingViewProps) {
  const duration = MOTION.toggleMs;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetX, { duration }) }],
  }));
  return <Animated.View style={[style, offsetStyle]} />;
}
