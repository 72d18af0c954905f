import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/services/ServicesContext";
import { useHiddenWebViewJob } from "@/services/siteSessions/hiddenWebView";
import { connectSiteSessions } from "@/services/siteSessions/sessionArticles";

import { SiteWebView } from "./SiteWebView";

/** Runs the hidden WebView's jobs. The root component mounts it once, inside the services. */
export function HiddenWebViewHost() {
  const services = useServices();
  const job = useHiddenWebViewJob((state) => state.job);
  useEffect(() => connectSiteSessions(services), [services]);

  if (!job) return null;
  return (
    <View aria-hidden style={styles.container}>
      <SiteWebView
        key={job.id}
        testID="hiddenWebView"
        source={job.source}
        injectedJavaScript={job.script}
        injectedJavaScriptBeforeContentLoaded={SUPPRESS_DIALOGS_SCRIPT}
        onMessage={({ nativeEvent }) => job.onMessage(nativeEvent)}
        onError={job.onError}
        onRenderProcessGone={job.onError}
        onContentProcessDidTerminate={job.onError}
      />
    </View>
  );
}

/** A page's dialog would otherwise appear over whatever the reader is looking at. */
const SUPPRESS_DIALOGS_SCRIPT =
  "window.alert = window.confirm = window.prompt = function () {}; true;";

// iOS creates the WebView only while it is attached to a window, so `display: none` would not load.
const styles = StyleSheet.create({
  container: { position: "absolute", width: 360, height: 640, opacity: 0, pointerEvents: "none" },
});
