import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useIsRestoring } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigationRef } from "@/features/navigation/navigationRef";
import { getDirectionProps, useDirection } from "@/i18n/direction";
import { createStyles, useBreakpoint, useTheme } from "@/theme";

import { linking } from "./linking";
import { RootStack } from "./RootStack";
import { Sidebar } from "./Sidebar";

/** Keep changing state out of it: on the web, rendering a view with `dir` renders all views in it. */
export function AppNavigator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { isWide } = useBreakpoint();
  const direction = useDirection();
  const { left, right } = useSafeAreaInsets();
  const [paddingStart, paddingEnd] = direction === "rtl" ? [right, left] : [left, right];
  const isRestoring = useIsRestoring();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.surface, card: colors.surface },
    }),
    [colors, scheme],
  );

  function formatDocumentTitle(options?: { title?: string }) {
    const appName = t("common.appName");
    const title = options?.title;
    return title && title !== appName ? t("common.documentTitle", { title }) : appName;
  }

  // The saved paper arrives sooner than its skeleton could be drawn.
  if (isRestoring) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <View {...getDirectionProps(direction)} style={[styles.shell, { paddingStart, paddingEnd }]}>
        {isWide && <Sidebar />}
        <View style={styles.pane}>
          <RootStack />
        </View>
      </View>
    </NavigationContainer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shell: { flex: 1, flexDirection: "row", backgroundColor: colors.surface },
  pane: { flex: 1, overflow: "hidden" },
}));
