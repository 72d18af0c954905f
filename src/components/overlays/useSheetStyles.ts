import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, SPACING, useBreakpoint } from "@/theme";

export const SHEET_TRANSITION_MS = 220;
/** How far a dialog rises while it fades in. */
export const DIALOG_TRAVEL = 16;

/** Returns the styles that lay a sheet out at the bottom on phones, and as a dialog when wide. */
export function useSheetStyles(isDimmed: boolean) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  return {
    backdrop: styles.backdrop,
    container: [
      styles.container,
      { paddingHorizontal: Math.max(insets.left, insets.right) },
      isWide && (isDimmed ? styles.centered : styles.cornered),
    ],
    panel: [
      styles.panel,
      { marginTop: insets.top + SPACING.xl },
      isWide ? styles.dialog : { paddingBottom: insets.bottom },
      !isDimmed && styles.undimmed,
    ],
  };
}

const useStyles = createStyles(({ colors, spacing, radius, shadow }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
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
}));
