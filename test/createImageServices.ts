import { ApiError, ServerUnreachableError } from "@/services/api/errors";
import { createImageService } from "@/services/images/imageService";

import { createMemoryImageFiles, createTestServices } from "./createTestServices";

/** Creates test services with an image server that `server` controls and observes. */
export function createImageServices() {
  const server = {
    requestedUrls: [] as string[],
    isReachable: true,
    isDownloadAllowed: true,
    byteCount: 1_000,
    runningCount: 0,
    maxRunningCount: 0,
  };
  const services = createTestServices();
  const images = createImageService({
    database: services.database,
    files: createMemoryImageFiles(),
    canDownloadImages: () => server.isDownloadAllowed,
    async fetchImage(url) {
      if (!server.isReachable) throw new ServerUnreachableError();
      server.requestedUrls.push(url);
      server.maxRunningCount = Math.max(server.maxRunningCount, ++server.runningCount);
      await new Promise((resolve) => setTimeout(resolve, 1));
      server.runningCount -= 1;
      if (url.includes("broken")) throw new ApiError(422, "httpError", "The origin answered 404.");
      return { bytes: new Uint8Array(server.byteCount), naturalWidth: 800, naturalHeight: 600 };
    },
  });
  return { ...services, images, server };
}
