import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, MIN_TARGET_SIZE, SIDEBAR_WIDTH, SPACING, useBreakpoint } from "@/theme";

import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { dismissToast, useOverlayStore } from "./overlayStore";

const TAB_BAR_CLEARANCE = 72;
const EDGE_CLEARANCE = 24;

/** Draws the current toast if `layerId` is the topmost layer; without an id, if none is open. */
export function Toast({ layerId }: { layerId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const toast = useOverlayStore((state) =>
    state.layerIds.at(-1) === layerId ? state.toast : null,
  );
  if (!toast) return null;

  const paneStyle = isWide
    ? { bottom: insets.bottom + EDGE_CLEARANCE, marginStart: SIDEBAR_WIDTH }
    : { bottom: insets.bottom + TAB_BAR_CLEARANCE };
  // At the bottom, it would cover the fields and buttons of a sheet.
  const layerStyle = { top: insets.top + SPACING.sm };
  return (
    <View style={[styles.container, layerId === undefined ? paneStyle : layerStyle]}>
      <View style={styles.toast}>
        <Text tone="inverse" style={styles.message}>
          {toast.message}
        </Text>
        {toast.actionLabel !== undefined && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              toast.onAction?.();
            }}
          >
            <Text variant="label" tone="inverse" style={styles.actionLabel}>
              {toast.actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadow }) => ({
  container: {
    position: "absolute",
    start: spacing.lg,
    end: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 440,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.ink,
    boxShadow: shadow,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
}));
