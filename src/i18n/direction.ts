import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager, type ViewProps } from "react-native";

export type Direction = "ltr" | "rtl";

const REQUESTED_DIRECTION_KEY = "requestedDirection";

/** I18nManager applies a direction only at start-up, so a change reloads the app. */
export async function applyDirection(_language: string, direction: Direction): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // The stored request prevents a reload loop on a host that resets I18nManager at start-up.
  if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync("Layout direction changed");
}

export function useDirection(): Direction {
  return I18nManager.isRTL ? "rtl" : "ltr";
}

/** Props that give a view's subtree a direction. Native views inherit it from I18nManager. */
export function getDirectionProps(_direction: Direction): Pick<ViewProps, never> {
  return {};
}
