import { hideAsync } from "expo-splash-screen";
import AppWindow from "lucide-react-native/icons/app-window";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Button, EmptyState, ErrorBoundary, Screen } from "@/components";
import { GestureRoot } from "@/components/platform/GestureRoot";
import { KeyboardProvider } from "@/components/platform/keyboardViews";
import { getEffectiveSettings } from "@/domain/entitlements/policy";
import { applyLanguage } from "@/i18n/i18n";
import type { Services } from "@/services/createServices";
import { useSettings, useSettingsStore } from "@/stores/settingsStore";
import { loadInitialFonts, ThemeProvider } from "@/theme";

import { Application } from "./Application";
import { useTabLock } from "./useTabLock";

/** Loads what the first paint needs. None of it waits for the database. */
async function prepareAppearance(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  const { settings, isUnlocked } = useSettingsStore.getState();
  await Promise.all([
    loadInitialFonts(getEffectiveSettings(settings, isUnlocked)),
    applyLanguage(settings.language),
  ]);
}

export function Root({ services }: { services: Services }) {
  const settings = useSettings();
  const tabLock = useTabLock();
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareAppearance().finally(() => setIsPrepared(true));
  }, []);

  useEffect(() => {
    if (!isPrepared) return;
    void hideAsync();
    void applyLanguage(settings.language);
  }, [isPrepared, settings.language]);

  if (!isPrepared) return null;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider settings={settings}>
            <ErrorBoundary>
              {tabLock.status === "held" && <Application services={services} />}
              {tabLock.status === "elsewhere" && <OtherTabNotice onTakeOver={tabLock.takeOver} />}
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function OtherTabNotice({ onTakeOver }: { onTakeOver: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")} header="none" isScrollable>
      <EmptyState
        icon={AppWindow}
        title={t("common.otherTab.title")}
        message={t("common.otherTab.message")}
      >
        <Button label={t("common.otherTab.action")} onPress={onTakeOver} />
      </EmptyState>
    </Screen>
  );
}
