import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { Button, ErrorBoundary } from "@/components";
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

import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
      screenLayout={({ children, navigation }) => (
        <ErrorBoundary
          actions={
            <Button label={t("common.back")} variant="text" onPress={() => navigation.goBack()} />
          }
        >
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* From iOS 26, a swipe anywhere goes back, which would take the cards' swipe action. */}
      <Stack.Screen
        name="Edition"
        component={EditionScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="SiteLogins" component={SiteLoginsScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="AddSources" component={AddSourcesScreen} />
      <Stack.Screen name="ImportOpml" component={ImportOpmlScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
      <Stack.Screen name="Papers" component={PapersScreen} />
      <Stack.Screen name="PaperEditor" component={PaperEditorScreen} />
      <Stack.Screen name="Mutes" component={MutesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ReadingSettings" component={ReadingSettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Mail" component={MailScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      {/* Cards that slide up: a native modal would cover the sidebar and the toasts. */}
      <Stack.Group screenOptions={{ animation: isMotionReduced ? "fade" : "slide_from_bottom" }}>
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
        <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
