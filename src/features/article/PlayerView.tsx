import Constants from "expo-constants";
import { escapeAttribute } from "entities";
import { WebView } from "react-native-webview";

import { PLAYER_FRAME_ATTRIBUTES, type PlayerFrameProps } from "./playerFrame";

/** The referrer that the provider sees. YouTube asks apps for their identifier in this form. */
const BASE_URL = `https://${Constants.expoConfig?.ios?.bundleIdentifier}/`;

function createPlayerPage(embedUrl: string, title: string): string {
  const attributes = Object.entries({ ...PLAYER_FRAME_ATTRIBUTES, src: embedUrl, title })
    .map(([name, value]) => `${name}="${escapeAttribute(value)}"`)
    .join(" ");
  return `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
    <body style="margin: 0; background: black">
    <iframe ${attributes} style="position: fixed; width: 100%; height: 100%; border: 0"></iframe>`;
}

/**
 * A web view of its own, without a message bridge or file access. It must never be `incognito`,
 * which on Android deletes the cookies of every site login.
 */
export function PlayerView({ embedUrl, title, onOpenLink }: PlayerFrameProps) {
  return (
    <WebView
      source={{ html: createPlayerPage(embedUrl, title), baseUrl: BASE_URL }}
      // With a narrower list, the library itself would hand other schemes to the system.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) =>
        !isTopFrame || [BASE_URL, embedUrl, "about:blank"].includes(url)
      }
      onOpenWindow={(event) => onOpenLink(event.nativeEvent.targetUrl)}
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      scrollEnabled={false}
      style={{ backgroundColor: "black" }}
    />
  );
}
