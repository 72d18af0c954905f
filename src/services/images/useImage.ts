import { useQuery, type QueryClient } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";
import { useConnectionStatus, useConnectionStore } from "@/stores/connectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

import type { ImageSize } from "./imageService";

/** Loads a cached or remote image. The data is null when the download setting withholds it. */
export function useImage(url: string | null, size: ImageSize) {
  const { images } = useServices();
  const imageDownloads = useSettingsStore((state) => state.settings.imageDownloads);
  const isConnected = useConnectionStatus() === "connected";
  const isAwaitingWifi = useConnectionStore(
    ({ isCellular }) => isCellular && imageDownloads === "wifiOnly",
  );
  return useQuery({
    queryKey: ["image", url, size, imageDownloads, isAwaitingWifi],
    queryFn: () => (url === null ? null : images.loadImage({ url, size })),
    // An image that failed stays stale, and loads again when the query is enabled again.
    enabled: (query) => url !== null && (isConnected || query.state.status !== "error"),
    networkMode: "always",
    staleTime: Infinity,
    retry: false,
  });
}

/** Drops the URIs of images that are not on screen, since their files may have been removed. */
export function removeUnusedImageUris(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: ["image"], type: "inactive" });
}
