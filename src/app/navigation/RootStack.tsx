import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { Button, ErrorBoundary } from "@/components";
import { useIsMotionReduced } from "@/components/platform/useIsMotionReduced";
import { ArchiveScreen } from "@/features/archive/ArchiveScreen";
import { ArticleScreen } from "@/features/article/ArticleScreen";
import { BackupScreen } from "@/features/backup/BackupScreen";
import { BrowserScreen } from "@/features/browser/BrowserScreen";
import { SiteLoginsScreen } from "@/features/browser/SiteLoginsScreen";
import { DevicesScreen } from "@/features/devices/DevicesScreen";
import { MailScreen } from "@/features/mail/MailScreen";
import { NotFoundScreen } from "@/features/navigation/NotFoundScreen";
import type { RootStackParamList } from "@/features/navigation/routes";
import { AddSourcesScreen } from "@/features/onboarding/AddSourcesScreen";
import { ImportOpmlScreen } from "@/features/onboarding/ImportOpmlScreen";
import { EditionScreen } from "@/features/paper/EditionScreen";
import { MutesScreen } from "@/features/papers/MutesScreen";
import { PaperEditorScreen } from "@/features/papers/PaperEditorScreen";
import { PapersScreen } from "@/features/papers/PapersScreen";
import { PurchaseScreen } from "@/features/purchase/PurchaseScreen";
import { AboutScreen } from "@/features/settings/AboutScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { ReadingSettingsScreen } from "@/features/settings/ReadingSettingsScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { IncomingShareScreen } from "@/features/sharing/IncomingShareScreen";
import { SourceDetailScreen } from "@/features/sources/SourceDetailScreen";
import { SourcesScreen } from "@/features/sources/SourcesScreen";
import { StorageScreen } from "@/features/storage/StorageScreen";

import { Scene, STACK_PRESENTATION } from "./Scene";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With `getComponent`, Metro's inline requires evaluate a screen's modules when it first opens. */
export function RootStack() {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: STACK_PRESENTATION,
        animation: isMotionReduced ? "fade" : "default",
      }}
      screenLayout={({ children, navigation }) => (
        <Scene>
          <ErrorBoundary
            actions={
              <Button label={t("common.back")} variant="text" onPress={() => navigation.goBack()} />
            }
          >
            {children}
          </ErrorBoundary>
        </Scene>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* From iOS 26, a swipe anywhere goes back, which would take the cards' swipe action. */}
      <Stack.Screen
        name="Edition"
        getComponent={() => EditionScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
      <Stack.Screen name="SiteLogins" getComponent={() => SiteLoginsScreen} />
      <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
      <Stack.Screen name="AddSources" getComponent={() => AddSourcesScreen} />
      <Stack.Screen name="ImportOpml" getComponent={() => ImportOpmlScreen} />
      <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
      <Stack.Screen name="SourceDetail" getComponent={() => SourceDetailScreen} />
      <Stack.Screen name="Papers" getComponent={() => PapersScreen} />
      <Stack.Screen name="PaperEditor" getComponent={() => PaperEditorScreen} />
      <Stack.Screen name="Mutes" getComponent={() => MutesScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="ReadingSettings" getComponent={() => ReadingSettingsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Storage" getComponent={() => StorageScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
      <Stack.Screen name="Mail" getComponent={() => MailScreen} />
      <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      {/* Cards that slide up: a native modal would cover the sidebar and the toasts. */}
      <Stack.Group screenOptions={{ animation: isMotionReduced ? "fade" : "slide_from_bottom" }}>
        <Stack.Screen name="Purchase" getComponent={() => PurchaseScreen} />
        <Stack.Screen name="IncomingShare" getComponent={() => IncomingShareScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
