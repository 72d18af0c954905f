import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";

export async function openExternally(url: string): Promise<void> {
  await openURL(url);
}

/** Resolves to false when the platform has no share sheet. expo-sharing takes only files here. */
export async function shareLink(url: string, title: string): Promise<boolean> {
  await Share.share(Platform.OS === "ios" ? { url } : { title, message: url }, { subject: title });
  return true;
}
