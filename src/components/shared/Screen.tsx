import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, startTransition, use, useEffect, useRef } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ContentWidth, createStyles, SPACING, useBreakpoint } from "@/theme";

import { KeyboardAwareScrollView, KeyboardStickyView } from "../platform/keyboardViews";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useScreenFocus } from "./useScreenFocus";

/** Space kept between a focused field and the keyboard, for its error and a footer. */
const KEYBOARD_CLEARANCE = 112;

interface ScreenProps extends Omit<ScreenHeaderProps, "variant"> {
  header?: ScreenHeaderProps["variant"] | "none";
  /** Fixed below the header, inside the gutters: filter tabs or a search field. */
  subheader?: ReactNode;
  /** Fixed below the subheader, edge to edge. */
  banner?: ReactNode;
  /** Fixed at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Scrolls and pads the children. Otherwise they fill the pane: see useContentInsets. */
  isScrollable?: boolean;
  maxWidth?: ContentWidth;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  return isAboveTabBar ? 0 : bottom;
}

/** The `contentContainerStyle` that aligns a list with the header of a Screen of `maxWidth`. */
export function useContentInsets(maxWidth: ContentWidth = "text") {
  const { gutter } = useBreakpoint(maxWidth);
  return { paddingHorizontal: gutter, paddingBottom: useBottomInset() + SPACING.xl };
}

export function Screen(props: ScreenProps) {
  const { title, header = "back", maxWidth = "text", subheader, footer, contentStyle } = props;
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentInsets = useContentInsets(maxWidth);
  const { isWide, paneWidth, gutter } = useBreakpoint(maxWidth);
  const gutterStyle = { paddingHorizontal: gutter };
  const mainRef = useRef<View>(null);

  useScreenFocus(mainRef);
  // The navigator renders again for a new title, which can wait until the screen is drawn.
  useEffect(() => startTransition(() => navigation?.setOptions({ title })), [navigation, title]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top + (isWide ? SPACING.md : 0) }]}>
      <View ref={mainRef} role="main" style={[styles.pane, { maxWidth: paneWidth }]}>
        {header !== "none" && (
          <View style={gutterStyle}>
            <ScreenHeader {...props} variant={header} />
          </View>
        )}
        {subheader ? <View style={[styles.subheader, gutterStyle]}>{subheader}</View> : null}
        {props.banner}
        {props.isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentInsets, contentStyle]}
          >
            {props.children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.content, contentStyle]}>{props.children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View style={[styles.footer, gutterStyle, { paddingBottom: bottomInset + SPACING.md }]}>
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.surface },
  pane: { flex: 1, width: "100%" },
  subheader: { paddingBottom: spacing.sm, gap: spacing.sm },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
