/** Stores the WebP files of cached images by key. */
export interface ImageFiles {
  /** Returns a URI that an image view can load, or null when the file is missing. */
  getUri(key: string): Promise<string | null>;
  /** Like `getUri`, for the article body, which cannot read the phone's files. */
  getEmbeddableUri(key: string): Promise<string | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
}

export const IMAGE_CONTENT_TYPE = "image/webp";
