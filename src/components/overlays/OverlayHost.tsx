import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { getDirectionProps, useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

import { announce } from "../announce";
import { Button } from "../primitives/Button";
import { Text } from "../primitives/Text";
import { ModalLayer } from "./ModalLayer";
import {
  type ConfirmOptions,
  dismissToast,
  resolveConfirmation,
  useOverlayStore,
} from "./overlayStore";
import { Toast } from "./Toast";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

/** Draws confirmations and toasts. Mount it once, after the navigator. */
export function OverlayHost() {
  const styles = useStyles();
  const direction = useDirection();
  const confirmation = useOverlayStore((state) => state.confirmation);
  const toast = useOverlayStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const defaultDurationMs = toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(dismissToast, toast.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(
    () => () => {
      dismissToast();
      resolveConfirmation(false);
    },
    [],
  );

  return (
    <View {...getDirectionProps(direction)} style={styles.host}>
      <Toast />
      {confirmation && <ConfirmDialog options={confirmation} />}
    </View>
  );
}

function ConfirmDialog({ options }: { options: ConfirmOptions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelDialog = () => resolveConfirmation(false);
  return (
    <ModalLayer
      label={options.title}
      onDismiss={cancelDialog}
      backdrop={<View style={styles.backdrop} />}
    >
      <View style={styles.container}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text variant="leadHeadline" headingLevel={2} isCentered>
            {options.title}
          </Text>
          {options.message !== undefined && (
            <Text variant="standfirst" tone="secondary" isCentered>
              {options.message}
            </Text>
          )}
          <Button
            label={options.confirmLabel}
            variant={options.isDestructive ? "destructive" : "primary"}
            onPress={() => resolveConfirmation(true)}
            style={styles.confirmButton}
          />
          <Button
            label={options.cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={cancelDialog}
          />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadow }) => ({
  host: { position: "absolute", top: 0, bottom: 0, start: 0, end: 0, pointerEvents: "box-none" },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
    pointerEvents: "box-none",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  confirmButton: { marginTop: spacing.md },
}));
