import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigationRef } from "@/features/navigation/navigationRef";
import type { CurrentRoute } from "@/features/navigation/routes";
import { getDirectionProps, useDirection } from "@/i18n/direction";
import { createStyles, useBreakpoint, useTheme } from "@/theme";

import { linking } from "./linking";
import { RootStack } from "./RootStack";
import { Sidebar } from "./Sidebar";

export function AppNavigator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { isWide } = useBreakpoint();
  const direction = useDirection();
  const { left, right } = useSafeAreaInsets();
  const [paddingStart, paddingEnd] = direction === "rtl" ? [right, left] : [left, right];
  const [route, setRoute] = useState<CurrentRoute>();
  const updateRoute = () => setRoute(navigationRef.getCurrentRoute() as CurrentRoute | undefined);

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

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={updateRoute}
      onStateChange={updateRoute}
    >
      <View {...getDirectionProps(direction)} style={[styles.shell, { paddingStart, paddingEnd }]}>
        {isWide && <Sidebar route={route} />}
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
