import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  CONTENT_WIDTHS,
  type ContentWidth,
  SIDEBAR_BREAKPOINT,
  SIDEBAR_WIDTH,
  SPACING,
  WIDE_GUTTER,
} from "./tokens/layout";

const WIDE_GUTTER_BREAKPOINT = 1024;

/**
 * Measures the pane beside the sidebar from the live window size. `gutter` is the horizontal
 * padding that centres a column of `contentWidth` in that pane.
 */
export function useBreakpoint(maxWidth: ContentWidth = "wide") {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width >= SIDEBAR_BREAKPOINT;
  const paneWidth = width - insets.left - insets.right - (isWide ? SIDEBAR_WIDTH : 0);
  const minGutter = width >= WIDE_GUTTER_BREAKPOINT ? WIDE_GUTTER : SPACING.gutter;
  const contentWidth = Math.min(paneWidth - 2 * minGutter, CONTENT_WIDTHS[maxWidth]);
  return { isWide, paneWidth, contentWidth, gutter: (paneWidth - contentWidth) / 2 };
}
