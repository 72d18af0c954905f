import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { showToast } from "@/components";
import { i18n } from "@/i18n/i18n";
import { ServerUnreachableError } from "@/services/api/errors";
import { isStorageFullError } from "@/services/storageErrors";

function getFailureMessage(error: Error): string {
  if (error instanceof ServerUnreachableError) return i18n.t("common.serverUnreachable");
  return i18n.t(isStorageFullError(error) ? "common.storageFull" : "common.saveFailed");
}

export function createQueryClient(): QueryClient {
  const mutationCache = new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (!mutation.options.onError) showToast({ message: getFailureMessage(error) });
    },
  });
  return new QueryClient({ mutationCache });
}

/** Keeps the papers and the edition on screen in AsyncStorage, for the next launch's first paint. */
export const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "firstPaint" }),
  buster: Constants.expoConfig?.version,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.status === "success" && query.isActive(),
  },
};
