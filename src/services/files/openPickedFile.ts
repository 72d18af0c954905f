import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** `release` deletes the copy that the picker made in the cache directory. */
export function openPickedFile(asset: DocumentPickerAsset) {
  const file = new File(asset.uri);
  return { file, release: () => file.delete() };
}
