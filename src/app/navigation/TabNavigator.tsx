import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import Library from "lucide-react-native/icons/library";
import Newspaper from "lucide-react-native/icons/newspaper";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { ErrorBoundary, Icon, Text, Touchable } from "@/components";
import { LibraryScreen } from "@/features/library/LibraryScreen";
import { recordShelfHistory } from "@/features/library/recordShelfHistory";
import type { TabParamList } from "@/features/navigation/routes";
import { PaperScreen } from "@/features/paper/PaperScreen";
import { SearchScreen } from "@/features/search/SearchScreen";
import { createStyles, useBreakpoint } from "@/theme";

import { Scene } from "./Scene";

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Paper: { icon: Newspaper, labelKey: "navigation.paper" },
  Library: { icon: Library, labelKey: "navigation.library" },
  Search: { icon: Search, labelKey: "navigation.search" },
} as const;

export function TabNavigator() {
  const { isWide } = useBreakpoint();
  return (
    <Tab.Navigator
      // In a browser, every change of tab or shelf is a step for the Back button.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      UNSTABLE_router={Platform.OS === "web" ? recordShelfHistory : undefined}
      tabBar={(props) => !isWide && <TabBar {...props} />}
      screenLayout={({ children }) => (
        <Scene>
          <ErrorBoundary>{children}</ErrorBoundary>
        </Scene>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Paper" component={PaperScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={t("navigation.main")}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const tone = isSelected ? "accent" : "secondary";

        function selectTab() {
          // useScrollToTop listens for this event.
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={icon} size={24} tone={tone} />
            <Text variant="kicker" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.field,
    outlineOffset: -4,
  },
  // Beside tabs in pure ink, the accent alone does not stand out.
  indicator: {
    position: "absolute",
    top: 0,
    width: 56,
    height: colors.secondaryInk === colors.ink ? 3 : 0,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 11 },
}));
