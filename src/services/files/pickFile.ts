import { getDocumentAsync } from "expo-document-picker";

import { openPickedFile } from "./openPickedFile";

interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export class FileTooLargeError extends Error {
  override readonly name = "FileTooLargeError";
}

/**
 * Opens the system's file picker, and resolves to null when it is cancelled. Rejects with
 * `FileTooLargeError`, without reading the file, when its size exceeds `maxByteCount`.
 */
export async function pickFile(maxByteCount: number): Promise<PickedFile | null> {
  // Every type is offered, because phones have no registered type for extensions such as ".opml".
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const { file, release } = openPickedFile(asset);
  try {
    if (file.size > maxByteCount) {
      throw new FileTooLargeError(`File size ${file.size} exceeds maxByteCount ${maxByteCount}.`);
    }
    return { name: asset.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  } finally {
    release();
  }
}
