import { modelName, osName } from "expo-device";

import { openConnection } from "@/database/adapter/openConnection";
import { createDatabase } from "@/database/database";
import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";
import { resolveLanguage } from "@/i18n/i18n";
import { createApi, type Api } from "@/services/api/createApi";
import type { Billing } from "@/services/billing/billing";
import { createServices, type Services } from "@/services/createServices";
import { loadEmbedder } from "@/services/embedding/loadEmbedder";
import { deviceImageFiles } from "@/services/images/deviceImageFiles";
import { passwordStorage, tokenStorage } from "@/services/secureStorage/deviceStorage";
import { useConnectionStore } from "@/stores/connectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

const TOKEN_KEY = "installationToken";

/** What an entry point chooses. */
export interface AppConfiguration {
  serverUrl: string;
  createBilling: (api: Api) => Billing;
  trustedServerUrl?: string;
  extraReadyMadePapers?: ReadyMadePaper[];
}

function canDownloadImages(): boolean {
  const { imageDownloads } = useSettingsStore.getState().settings;
  if (imageDownloads === "wifiOnly") return !useConnectionStore.getState().isCellular;
  return imageDownloads === "always";
}

export function createDeviceServices(configuration: AppConfiguration): Services {
  const api = createApi({
    baseUrl: configuration.serverUrl,
    getDeviceName: () => modelName ?? osName ?? "Endpaper",
    tokenStore: {
      getToken: () => tokenStorage.getSecret(TOKEN_KEY),
      setToken: (token) => tokenStorage.setSecret(TOKEN_KEY, token),
    },
  });
  api.onStatusChange((status) =>
    useConnectionStore.setState({ isServerReachable: status !== "unreachable" }),
  );
  return createServices({
    database: createDatabase(openConnection),
    api,
    billing: configuration.createBilling(api),
    secureStorage: passwordStorage,
    imageFiles: deviceImageFiles,
    loadEmbedder,
    getLanguage: () => resolveLanguage(useSettingsStore.getState().settings.language),
    canDownloadImages,
    trustedServerUrl: configuration.trustedServerUrl ?? null,
    extraReadyMadePapers: configuration.extraReadyMadePapers ?? [],
  });
}
