import { parseHTML } from "linkedom";
import { useImperativeHandle } from "react";
import { Platform, View } from "react-native";

/** The imperative methods of every fake WebView. */
export const webViewCommands = {
  injectJavaScript: jest.fn(),
  goBack: jest.fn(),
  reload: jest.fn(),
};

/** Replaces react-native-webview: a view that keeps its props, so tests can fire its events. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View {...props} />;
}

/** Evaluates `script` in a document and returns the message event that the platform would send. */
export function runPageScript(script: string, page: { url: string; html: string }) {
  let data;
  const globals = {
    document: parseHTML(page.html).document,
    location: { href: page.url },
    window: { ReactNativeWebView: { postMessage: (message) => (data = message) } },
    setTimeout: (callback) => callback(),
  };
  new Function(...Object.keys(globals), script)(...Object.values(globals));
  const url = Platform.OS === "android" ? new URL(page.url).origin : page.url;
  return { nativeEvent: { url, data } };
}
