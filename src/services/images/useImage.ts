import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";
import { useConnectionStatus } from "@/stores/connectionStore";
import { useSettingsStore } from "@/stores/settingsStore";

import type { ImageSize } from "./imageService";

/** Loads a cached or remote image. The data is null when the download setting withholds it. */
export function useImage(url: string | null, size: ImageSize) {
  const { images } = useServices();
  const imageDownloads = useSettingsStore((state) => state.settings.imageDownloads);
  const isConnected = useConnectionStatus() === "connected";
  return useQuery({
    queryKey: ["image", url, size, imageDownloads],
    queryFn: () => (url === null ? null : images.loadImage({ url, size })),
    // An image that failed stays stale, and loads again when the query is enabled again.
    enabled: (query) => url !== null && (isConnected || query.state.status !== "error"),
    networkMode: "always",
    staleTime: Infinity,
    retry: false,
  });
}
