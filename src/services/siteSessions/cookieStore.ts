import CookieManager from "@preeternal/react-native-cookie-manager";
import { Platform } from "react-native";

import { isSameSite } from "./pageCapture";

const WEB_VIEW_STORE = { iosCookieStore: "webKit" } as const;

/** Only iOS can enumerate its store, which finds the cookies of subdomains that were not visited. */
async function listCookieUrls(domain: string): Promise<string[]> {
  if (Platform.OS !== "ios") return [];
  const cookies = await CookieManager.getAllAsArray(WEB_VIEW_STORE);
  return cookies
    .map((cookie) => `https://${cookie.domain?.replace(/^\./, "")}${cookie.path ?? "/"}`)
    .filter((url) => isSameSite(url, `https://${domain}/`));
}

/** Deletes the WebView cookies of `domain`, including HttpOnly ones. */
export async function deleteSiteCookies(domain: string, visitedUrls: string[]): Promise<void> {
  const urls = new Set([`https://${domain}/`, ...visitedUrls, ...(await listCookieUrls(domain))]);
  for (const url of urls) {
    for (const { name } of await CookieManager.getAsArray(url, WEB_VIEW_STORE)) {
      await CookieManager.clearByName(url, name, WEB_VIEW_STORE);
    }
  }
}

export async function deleteAllCookies(): Promise<void> {
  await CookieManager.clearAllStores();
}
