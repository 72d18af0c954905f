import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState, OverlayHost, Screen } from "@/components";
import { HiddenWebViewHost } from "@/features/browser/HiddenWebViewHost";
import { GlobalShortcuts } from "@/features/keyboard/GlobalShortcuts";
import type { Services } from "@/services/createServices";
import { invalidateOnChange } from "@/services/query/invalidation";
import { ServicesContext } from "@/services/ServicesContext";
import { loadSettings } from "@/stores/settingsStore";

import { createQueryClient, PERSIST_OPTIONS } from "./createQueryClient";
import { AppNavigator } from "./navigation/AppNavigator";
import { startWatchers } from "./startWatchers";

/** Everything that uses the database. */
export function Application({ services }: { services: Services }) {
  const { t } = useTranslation();
  const [queryClient] = useState(createQueryClient);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  useEffect(() => {
    if (hasOpenFailed) return;
    loadSettings(services.database).catch((error: unknown) => {
      console.error("The database failed to open.", error);
      setHasOpenFailed(true);
    });
    const stopFunctions = [
      invalidateOnChange(services.database, queryClient),
      ...startWatchers(services),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [services, queryClient, hasOpenFailed]);

  if (hasOpenFailed) {
    return (
      <Screen title={t("common.appName")} header="none" isScrollable>
        <ErrorState
          title={t("common.databaseError.title")}
          message={t("common.databaseError.message")}
          onRetry={() => setHasOpenFailed(false)}
        />
      </Screen>
    );
  }
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={PERSIST_OPTIONS}
        // The restored copy only bridges the time until the database answers.
        onSuccess={() => queryClient.invalidateQueries()}
      >
        <HiddenWebViewHost />
        <AppNavigator />
        <GlobalShortcuts />
        <OverlayHost />
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
