import { File, Paths } from "expo-file-system";

import { IMAGE_CONTENT_TYPE, type ImageFiles } from "./imageFiles";

/**
 * Not the cache directory: the system may empty that, and kept articles must stay complete.
 * plugins/withImagesExcludedFromBackup.js keeps this directory out of iOS backups.
 */
function getFile(key: string): File {
  return new File(Paths.document, "images", `${key}.webp`);
}

export const deviceImageFiles: ImageFiles = {
  async getUri(key) {
    const file = getFile(key);
    return file.exists ? file.uri : null;
  },
  async getEmbeddableUri(key) {
    const file = getFile(key);
    return file.exists ? `data:${IMAGE_CONTENT_TYPE};base64,${await file.base64()}` : null;
  },
  async write(key, bytes) {
    const file = getFile(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async remove(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
