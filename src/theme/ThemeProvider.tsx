import { StatusBar } from "expo-status-bar";
import { createContext, type ReactNode, use, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";

import { DEFAULT_SETTINGS } from "@/domain/settings";

import { applySystemTheme } from "./applySystemTheme";
import { createTheme, type Theme, type ThemeSettings } from "./createTheme";
import { useLoadedTypefaceId } from "./fontLoading";

// The default lets an error boundary above the provider render.
const ThemeContext = createContext(createTheme(DEFAULT_SETTINGS, "light"));

interface ThemeProviderProps {
  settings: ThemeSettings;
  children: ReactNode;
}

export function ThemeProvider({ settings, children }: ThemeProviderProps) {
  const { theme: mode, lightBackground, darkBackground, accent, strongContrast } = settings;
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const typeface = useLoadedTypefaceId(settings.typeface);
  const theme = useMemo(
    () =>
      createTheme(
        { theme: mode, lightBackground, darkBackground, accent, strongContrast, typeface },
        systemScheme,
      ),
    [mode, lightBackground, darkBackground, accent, strongContrast, typeface, systemScheme],
  );

  useEffect(() => applySystemTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
