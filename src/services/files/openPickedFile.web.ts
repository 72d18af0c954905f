import type { DocumentPickerAsset } from "expo-document-picker";

export function openPickedFile({ file, uri }: DocumentPickerAsset) {
  if (!file) throw new Error("The picked asset has no file property.");
  return { file, release: () => URL.revokeObjectURL(uri) };
}
