import type { Database } from "@/database/database";
import {
  deleteCachedImages,
  getCachedImages,
  saveCachedImage,
  type CachedImage,
} from "@/database/repositories/cachedImages";
import { createStableId } from "@/domain/hashing";
import type { Api } from "@/services/api/createApi";
import { createDeduplicator } from "@/services/scheduling";

import { deleteMissingImageRows } from "./deleteMissingImageRows";
import type { ImageFiles } from "./imageFiles";

const IMAGE_WIDTHS = { thumbnail: 480, full: 1280 };

export type ImageSize = keyof typeof IMAGE_WIDTHS;

export interface ImageRequest {
  url: string;
  size: ImageSize;
  /** Set for the article body, which needs a URI that a web view can load. */
  isEmbedded?: boolean;
  /** Set when the reader asked for this image, which overrides the download setting. */
  isExplicit?: boolean;
}

interface LoadedImage {
  uri: string;
  naturalWidth: number;
  naturalHeight: number;
}

interface ImageServiceDependencies {
  database: Database;
  fetchImage: Api["fetchImage"];
  files: ImageFiles;
  canDownloadImages: () => boolean;
}

function getImageKey(url: string, size: ImageSize): string {
  return createStableId(url, size);
}

export function createImageService(dependencies: ImageServiceDependencies) {
  const { database, fetchImage, files, canDownloadImages } = dependencies;
  const downloads = createDeduplicator<CachedImage>();

  function downloadImage({ url, size }: ImageRequest): Promise<CachedImage> {
    const key = getImageKey(url, size);
    return downloads.runOnce(key, async () => {
      const { bytes, naturalWidth, naturalHeight } = await fetchImage(url, IMAGE_WIDTHS[size]);
      const image = { key, url, naturalWidth, naturalHeight, byteCount: bytes.byteLength };
      await files.write(key, bytes);
      await saveCachedImage(database, image);
      return image;
    });
  }

  async function openImage(image: CachedImage, request: ImageRequest): Promise<LoadedImage | null> {
    const { key, naturalWidth, naturalHeight } = image;
    const uri = await (request.isEmbedded ? files.getEmbeddableUri(key) : files.getUri(key));
    return uri === null ? null : { uri, naturalWidth, naturalHeight };
  }

  async function openCachedImage(request: ImageRequest, sizes: ImageSize[]) {
    const keys = sizes.map((size) => getImageKey(request.url, size));
    for (const image of await getCachedImages(database, request.url)) {
      const loadedImage = keys.includes(image.key) && (await openImage(image, request));
      if (loadedImage) return loadedImage;
    }
    return null;
  }

  return {
    canDownloadImages,

    /**
     * Returns the image from the cache or the server. When the setting forbids the download or it
     * fails, a stored thumbnail stands in; without one, the result is null or the failure.
     */
    async loadImage(request: ImageRequest): Promise<LoadedImage | null> {
      const cachedImage = await openCachedImage(request, [request.size, "full"]);
      if (cachedImage) return cachedImage;
      const openThumbnail = () => openCachedImage(request, ["thumbnail"]);
      if (!request.isExplicit && !canDownloadImages()) return openThumbnail();
      try {
        return await openImage(await downloadImage(request), request);
      } catch (error) {
        const thumbnail = await openThumbnail();
        if (thumbnail) return thumbnail;
        throw error;
      }
    },

    /** Stores the full-size image for offline reading, without loading it into memory for display. */
    async storeImage(url: string): Promise<void> {
      const key = getImageKey(url, "full");
      const isStored = (await getCachedImages(database, url)).some((image) => image.key === key);
      if (!isStored) await downloadImage({ url, size: "full" });
    },

    deleteMissingImageRows: () => deleteMissingImageRows(database, files),

    async removeImages(keys: string[]): Promise<void> {
      await Promise.all(keys.map((key) => files.remove(key)));
      await deleteCachedImages(database, keys);
    },
  };
}
