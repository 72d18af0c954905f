import { memo, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { createStyles, useBreakpoint } from "@/theme";

import { ModalLayer } from "./ModalLayer";
import { DIALOG_TRAVEL, SHEET_TRANSITION_MS, useSheetStyles } from "./useSheetStyles";

const TRANSITION = { duration: SHEET_TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const INITIAL_PANEL_HEIGHT = 600;

export interface SheetFrameProps {
  isVisible: boolean;
  label: string;
  isDimmed: boolean;
  onDismiss: () => void;
  header: ReactNode;
  children: ReactNode;
}

/** True while the sheet is visible, and during its exit transition. */
export function useIsSheetMounted(isVisible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted;
}

/** Keeps the last content during the exit transition, when the caller's data is already gone. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isRetained: boolean; children: ReactNode }) {
    return children;
  },
  (_previous, next) => next.isRetained,
);

/** Slides in and out, stays above the keyboard, and is dismissed by dragging `header` down. */
export function SheetFrame(props: SheetFrameProps) {
  const { isVisible, label, isDimmed, onDismiss } = props;
  const styles = useStyles();
  const sheetStyles = useSheetStyles(isDimmed);
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(INITIAL_PANEL_HEIGHT);

  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, TRANSITION)), [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .enabled(!isWide)
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TRANSITION));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const travel = isWide ? DIALOG_TRAVEL : panelHeight.get();
    return {
      opacity: isWide ? progress.get() : 1,
      transform: [{ translateY: (1 - progress.get()) * travel + dragOffset.get() }],
    };
  });

  return (
    <ModalLayer
      label={label}
      onDismiss={onDismiss}
      backdrop={isDimmed && <Animated.View style={[sheetStyles.backdrop, backdropStyle]} />}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? 0 : -insets.bottom}
        style={sheetStyles.container}
      >
        <Animated.View
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[sheetStyles.panel, !isVisible && styles.closing, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              {!isWide && <View style={styles.grabber} />}
              <RetainedContent isRetained={!isVisible}>{props.header}</RetainedContent>
            </View>
          </GestureDetector>
          <RetainedContent isRetained={!isVisible}>{props.children}</RetainedContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  closing: { pointerEvents: "none" },
  grabber: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.rule,
  },
}));
