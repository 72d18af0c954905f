import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { MOTION } from "@/theme";

import { useIsMotionReduced } from "./useIsMotionReduced";

export function PulsingView({ style, ...props }: ViewProps) {
  const isMotionReduced = useIsMotionReduced();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    const fade = withTiming(MOTION.pulseOpacity, { duration: MOTION.pulseMs });
    opacity.set(withRepeat(fade, -1, true));
  }, [isMotionReduced, opacity]);

  return <Animated.View {...props} style={[style, pulseStyle]} />;
}
