import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

import { subscribeToFocus } from "../shared/subscribeToFocus";

/** Like React Navigation's useIsFocused, but true outside any screen. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToFocus(navigation, onChange),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
