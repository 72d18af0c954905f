import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

/** Under a card, the navigator would set `display: none`, and lists would lose their position. */
export const STACK_PRESENTATION = "transparentModal";

/** A covered screen keeps its layout, but is not drawn and cannot take the focus. */
export function Scene({ children }: { children: ReactNode }) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { contentVisibility: "hidden" } as ViewStyle,
});
