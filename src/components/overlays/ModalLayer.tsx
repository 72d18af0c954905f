import { type ReactNode, useEffect, useId, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { getDirectionProps, useDirection } from "@/i18n/direction";

import { GestureRoot } from "../platform/GestureRoot";
import { registerLayer } from "./overlayStore";
import { Toast } from "./Toast";

interface ModalLayerProps {
  label: string;
  /** Called for a press outside the content, Esc, Android's back button and iOS's escape gesture. */
  onDismiss: () => void;
  backdrop?: ReactNode;
  children: ReactNode;
}

/**
 * Covers the window while it is mounted. iOS gets a window overlay in place of a Modal, because
 * UIKit drops a presentation (a Modal, the share sheet, a picker) that starts while another
 * view controller is presented or dismissing.
 */
export function ModalLayer({ label, onDismiss, backdrop, children }: ModalLayerProps) {
  const layerId = useId();
  const direction = useDirection();
  useEffect(() => registerLayer(layerId), [layerId]);
  useLayoutEffect(() => {
    // Unlike a Modal, a window overlay leaves the focused field as it is, and the keyboard on top.
    if (Platform.OS === "ios") Keyboard.dismiss();
  }, []);

  const content = (
    <GestureRoot style={styles.root}>
      <View
        {...getDirectionProps(direction)}
        tabIndex={-1}
        onAccessibilityEscape={onDismiss}
        // Keeps touches from bubbling to a pressable ancestor in the React tree.
        onStartShouldSetResponder={() => Platform.OS === "ios"}
        style={styles.root}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop}>
          {backdrop}
        </Pressable>
        {children}
        <Toast layerId={layerId} />
      </View>
    </GestureRoot>
  );

  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: "absolute", top: 0, bottom: 0, start: 0, end: 0, cursor: "auto" },
});
