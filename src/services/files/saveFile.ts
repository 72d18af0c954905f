import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers `text` as a UTF-8 file in the share sheet, which does not report a cancellation. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  // The file stays in the cache directory, since the receiving app may read it later.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
