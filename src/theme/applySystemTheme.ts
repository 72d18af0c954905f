import { setBackgroundColorAsync } from "expo-system-ui";

import type { Theme } from "./createTheme";

/** Colours the root view, which shows during rotation and screen transitions. */
export function applySystemTheme(theme: Theme): void {
  void setBackgroundColorAsync(theme.colors.surface);
}
