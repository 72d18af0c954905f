import type { Ref } from "react";
import { WebView, type WebViewProps } from "react-native-webview";

const LOADABLE_URL_PATTERN = /^(?:https?:\/\/|about:(?:blank|srcdoc)$)/i;

/**
 * A WebView for third-party pages, on the persistent cookie store. It must never be `incognito`,
 * which on Android deletes every cookie of the application.
 */
export function SiteWebView(props: WebViewProps & { ref?: Ref<WebView> }) {
  return (
    <WebView
      // The library hands a URL outside `originWhitelist` to another application without asking,
      // so every origin passes the list and the callback refuses other schemes instead.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => LOADABLE_URL_PATTERN.test(url)}
      allowFileAccess={false}
      mediaPlaybackRequiresUserAction
      {...props}
    />
  );
}
