import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { MOTION } from "@/theme";

import { createAnimation } from "./createAnimation.web";
import { useIsMotionReduced } from "./useIsMotionReduced";

export function PulsingView({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, !useIsMotionReduced() && styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    ...createAnimation({ to: { opacity: MOTION.pulseOpacity } }, MOTION.pulseMs),
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  } as ViewStyle,
});
