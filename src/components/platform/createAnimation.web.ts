import type { ViewStyle } from "react-native";

/** Returns a CSS animation. react-native-web compiles its keyframes only in `StyleSheet.create`. */
export function createAnimation(keyframes: Record<string, ViewStyle>, durationMs: number) {
  return {
    animationKeyframes: [keyframes],
    animationDuration: `${durationMs}ms`,
    animationTimingFunction: "ease-out",
  } as ViewStyle;
}
