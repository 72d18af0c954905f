import { StyleSheet, View } from "react-native";

import { useBreakpoint } from "@/theme";

import { createAnimation } from "../platform/createAnimation.web";
import { useIsMotionReduced } from "../platform/useIsMotionReduced";
import { ModalLayer } from "./ModalLayer";
import type { SheetFrameProps } from "./SheetFrame";
import { DIALOG_TRAVEL, SHEET_TRANSITION_MS, useSheetStyles } from "./useSheetStyles";

/** There is no exit transition: a mounted Modal traps the focus, and would swallow the next keys. */
export function useIsSheetMounted(isVisible: boolean): boolean {
  return isVisible;
}

export function SheetFrame({ label, isDimmed, onDismiss, header, children }: SheetFrameProps) {
  const sheetStyles = useSheetStyles(isDimmed);
  const isMotionReduced = useIsMotionReduced();
  const entrance = useBreakpoint().isWide ? animations.rise : animations.slide;
  return (
    <ModalLayer
      label={label}
      onDismiss={onDismiss}
      backdrop={isDimmed && <View style={[sheetStyles.backdrop, animations.fade]} />}
    >
      <View style={sheetStyles.container}>
        <View style={[sheetStyles.panel, !isMotionReduced && entrance]}>
          {header}
          {children}
        </View>
      </View>
    </ModalLayer>
  );
}

const animations = StyleSheet.create({
  fade: createAnimation({ from: { opacity: 0 } }, SHEET_TRANSITION_MS),
  slide: createAnimation({ from: { transform: "translateY(100%)" } }, SHEET_TRANSITION_MS),
  rise: createAnimation(
    { from: { opacity: 0, transform: `translateY(${DIALOG_TRAVEL}px)` } },
    SHEET_TRANSITION_MS,
  ),
});
