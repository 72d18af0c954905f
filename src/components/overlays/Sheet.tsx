import X from "lucide-react-native/icons/x";
import { memo, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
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

import { createStyles, SPACING, useBreakpoint } from "@/theme";

import { IconButton } from "../primitives/IconButton";
import { Text } from "../primitives/Text";
import { ModalLayer } from "./ModalLayer";
import { confirmDiscard } from "./useDiscardGuard";
import { useIsScreenFocused } from "./useIsScreenFocused";

const TRANSITION_MS = 220;
const TRANSITION = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const INITIAL_PANEL_HEIGHT = 600;

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** False leaves the page undimmed, so that changes to it can be judged. */
  isDimmed?: boolean;
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
  /** False when the children are a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog in wide windows. Hidden while its screen is covered. */
export function Sheet(props: SheetProps) {
  const isScreenFocused = useIsScreenFocused();
  const [isMounted, setIsMounted] = useState(props.isVisible);
  if (props.isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [props.isVisible, isMounted]);

  return isMounted && isScreenFocused ? <SheetPanel {...props} /> : null;
}

/** Keeps the last content during the exit transition, when the caller's data is already gone. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isRetained: boolean; children: ReactNode }) {
    return children;
  },
  (_previous, next) => next.isRetained,
);

function SheetPanel(props: SheetProps) {
  const { isVisible, onClose, title, isDimmed = true, isDirty, isScrollable = true } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(INITIAL_PANEL_HEIGHT);

  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, TRANSITION)), [isVisible, progress]);

  function requestClose() {
    if (!isDirty) return onClose();
    void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
  }

  const dragGesture = Gesture.Pan()
    .enabled(!isWide)
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0, TRANSITION));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(requestClose);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const travel = isWide ? 16 : panelHeight.get();
    return {
      opacity: isWide ? progress.get() : 1,
      transform: [{ translateY: (1 - progress.get()) * travel + dragOffset.get() }],
    };
  });

  return (
    <ModalLayer
      label={title}
      onDismiss={requestClose}
      backdrop={isDimmed && <Animated.View style={[styles.backdrop, backdropStyle]} />}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // On the web, Reanimated inlines styles, and "box-none" has no inline form.
        pointerEvents="box-none"
        keyboardVerticalOffset={isWide ? 0 : -insets.bottom}
        style={[
          styles.container,
          { paddingHorizontal: Math.max(insets.left, insets.right) },
          isWide && (isDimmed ? styles.centered : styles.cornered),
        ]}
      >
        <Animated.View
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            { marginTop: insets.top + SPACING.xl },
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            !isDimmed && styles.undimmed,
            !isVisible && styles.closing,
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              {!isWide && <View style={styles.grabber} />}
              <RetainedContent isRetained={!isVisible}>
                <Text variant="title" headingLevel={2} numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
              </RetainedContent>
              <IconButton icon={X} label={t("common.close")} size={20} onPress={requestClose} />
            </View>
          </GestureDetector>
          <RetainedContent isRetained={!isVisible}>
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {props.children}
              </ScrollView>
            ) : (
              props.children
            )}
            {props.footer ? <View style={styles.footer}>{props.footer}</View> : null}
          </RetainedContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadow }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
  centered: { justifyContent: "center", alignItems: "center" },
  cornered: { justifyContent: "flex-start", alignItems: "flex-end", paddingTop: spacing.xxl },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  dialog: {
    width: 440,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
    borderBottomWidth: 1,
  },
  undimmed: { maxHeight: "64%" },
  closing: { pointerEvents: "none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
  grabber: {
    position: "absolute",
    top: spacing.sm,
    start: "50%",
    width: 36,
    height: 4,
    marginStart: -18,
    borderRadius: radius.full,
    backgroundColor: colors.rule,
  },
  title: { flex: 1 },
  body: { padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { padding: spacing.gutter, paddingTop: 0, gap: spacing.sm },
}));
