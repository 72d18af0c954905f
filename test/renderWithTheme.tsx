import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";

import { OverlayHost } from "@/components";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { ThemeProvider } from "@/theme";

/** Renders `element` under the theme, with the host of confirmations and toasts. */
export function renderWithTheme(element: ReactElement, settings: Partial<Settings> = {}) {
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ThemeProvider settings={{ ...DEFAULT_SETTINGS, ...settings }}>
        {children}
        <OverlayHost />
      </ThemeProvider>
    );
  }
  return render(element, { wrapper: Wrapper });
}
