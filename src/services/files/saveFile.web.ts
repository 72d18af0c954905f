import { MINUTE } from "@/domain/time";

/** Downloads `text` as a UTF-8 file. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the object URL only after the reader has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
