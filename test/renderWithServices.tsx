import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { createQueryClient } from "@/app/createQueryClient";
import { navigationRef } from "@/features/navigation/navigationRef";
import type { Services } from "@/services/createServices";
import { invalidateOnChange } from "@/services/query/invalidation";
import { ServicesContext } from "@/services/ServicesContext";
import { useConnectionStore } from "@/stores/connectionStore";
import { useSettingsStore, watchSettings } from "@/stores/settingsStore";

import { renderWithTheme } from "./renderWithTheme";

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));
beforeEach(() => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

/** Renders `element`, usually a navigator, inside the providers of the running app. */
export function renderWithServices(element: ReactElement, services: Services) {
  const queryClient = createQueryClient();
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } });
  stopFunctions.push(
    invalidateOnChange(services.database, queryClient),
    watchSettings(services.database),
  );
  return renderWithTheme(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
}
