import { useFocusEffect, useNavigation } from "@react-navigation/native";
import ExternalLink from "lucide-react-native/icons/external-link";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, ScrollView, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import type { WebView, WebViewNavigation } from "react-native-webview";

import { Button, ErrorState, IconButton, Screen, showToast, useContentInsets } from "@/components";
import { getDisplayHost, getNewsroomKey, resolveUrl } from "@/domain/urls";
import { openLink } from "@/features/navigation/openLink";
import { upgradeToHttps } from "@/services/siteSessions/pageCapture";
import { useConnectionStatus } from "@/stores/connectionStore";
import { createStyles } from "@/theme";

import { BrowserAddress } from "./BrowserAddress";
import { SessionBar } from "./SessionBar";
import { SiteWebView } from "./SiteWebView";
import { useSessionCapture } from "./useSessionCapture";

export function SiteBrowser({ itemId, articleUrl }: { itemId: string; articleUrl: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const contentInsets = useContentInsets();
  const isOffline = useConnectionStatus() === "offline";
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const webViewRef = useRef<WebView>(null);
  const visitedUrls = useRef(new Set<string>());
  const sourceUrl = upgradeToHttps(articleUrl);
  const [page, setPage] = useState({ url: sourceUrl, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { capture, handleMessage } = useSessionCapture(itemId, articleUrl, webViewRef);
  const domain = getNewsroomKey(articleUrl);
  const canGoBack = page.canGoBack && !hasFailed;

  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        webViewRef.current?.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  function handleNavigation({ url, canGoBack }: WebViewNavigation): void {
    if (resolveUrl(url) === null) return;
    visitedUrls.current.add(url);
    setPage({ url, canGoBack });
  }

  /** Mounts a new WebView at the article, since the failed page may have been a form's target. */
  function restartAtArticle(): void {
    setPage({ url: sourceUrl, canGoBack: false });
    setProgress(0);
    setHasFailed(false);
  }

  /** Loads a pop-up's URL in the one visible WebView, under the address that is shown. */
  function openInSameView(targetUrl: string): void {
    const url = resolveUrl(targetUrl);
    if (url) webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  function startCapture(): void {
    capture.mutate(
      { currentUrl: page.url, visitedUrls: [...visitedUrls.current] },
      {
        onSuccess: (outcome) => {
          if (outcome !== "ok") return;
          showToast({ message: t("browser.sessionSaved", { domain }) });
          navigation.goBack();
        },
      },
    );
  }

  const markFailed = () => setHasFailed(true);
  const openExternally = () => openLink(articleUrl);

  return (
    <Screen
      title={t("browser.title")}
      header="modal"
      maxWidth="full"
      titleContent={<BrowserAddress url={page.url} />}
      actions={
        <>
          <IconButton
            icon={RotateCw}
            label={t("browser.reload")}
            onPress={() => (hasFailed ? restartAtArticle() : webViewRef.current?.reload())}
          />
          <IconButton
            icon={ExternalLink}
            label={t("browser.openInBrowser")}
            onPress={openExternally}
          />
        </>
      }
    >
      {hasFailed ? (
        <ScrollView contentContainerStyle={[styles.error, contentInsets]}>
          <ErrorState
            icon={isOffline ? WifiOff : undefined}
            title={t(isOffline ? "browser.loadError.offlineTitle" : "browser.loadError.title")}
            message={
              isOffline
                ? t("browser.loadError.offlineMessage")
                : t("browser.loadError.message", { host: getDisplayHost(page.url) })
            }
            onRetry={restartAtArticle}
          >
            <Button
              label={t("browser.openInBrowser")}
              variant="secondary"
              onPress={openExternally}
            />
          </ErrorState>
        </ScrollView>
      ) : (
        // WKWebView avoids the keyboard itself; an edge-to-edge Android window is not resized.
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          enabled={Platform.OS === "android"}
          style={styles.page}
        >
          <View style={styles.progressTrack}>
            {progress < 1 && (
              <View
                accessible
                role="progressbar"
                aria-label={t("common.loading")}
                style={[styles.progressBar, { width: `${Math.max(progress, 0.08) * 100}%` }]}
              />
            )}
          </View>
          <SiteWebView
            ref={webViewRef}
            testID="siteWebView"
            source={{ uri: sourceUrl }}
            onNavigationStateChange={handleNavigation}
            onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
            onOpenWindow={({ nativeEvent }) => openInSameView(nativeEvent.targetUrl)}
            onMessage={handleMessage}
            onError={markFailed}
            onRenderProcessGone={markFailed}
            onContentProcessDidTerminate={markFailed}
          />
          {!isKeyboardVisible && (
            <SessionBar
              domain={domain}
              outcome={capture.data}
              isCapturing={capture.isPending}
              canGoBack={canGoBack}
              onGoBack={() => webViewRef.current?.goBack()}
              onUseSession={startCapture}
            />
          )}
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1 },
  error: { flexGrow: 1 },
  progressTrack: { height: 3, borderBottomWidth: 1, borderColor: colors.rule },
  progressBar: { height: 3, backgroundColor: colors.accent },
}));
