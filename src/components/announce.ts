import { AccessibilityInfo } from "react-native";

/** Speaks `message` through the screen reader without moving its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
