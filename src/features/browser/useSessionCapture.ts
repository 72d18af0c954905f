import { randomUUID } from "expo-crypto";
import { type RefObject, useRef } from "react";
import type { WebView, WebViewMessageEvent } from "react-native-webview";

import { getUrlKey } from "@/domain/urls";
import { useAction } from "@/services/query/useAction";
import { loadPageWithSession } from "@/services/siteSessions/hiddenWebView";
import {
  type CaptureError,
  type CaptureResult,
  createCaptureRequest,
  PAGE_TIMEOUT,
  type WebViewMessage,
} from "@/services/siteSessions/pageCapture";
import { rememberSiteSession } from "@/services/siteSessions/siteSessions";

export type CaptureOutcome = "ok" | "blocked" | "failed" | CaptureError;

interface Navigation {
  currentUrl: string;
  visitedUrls: string[];
}

function isSamePage(firstUrl: string, secondUrl: string): boolean {
  const getPageKey = (url: string) => getUrlKey(url.replace(/#.*/s, ""));
  return getPageKey(firstUrl) === getPageKey(secondUrl);
}

/** Implements "Use this session": stores the article's text and, if it is complete, the login. */
export function useSessionCapture(
  itemId: string,
  articleUrl: string,
  webViewRef: RefObject<WebView | null>,
) {
  const messageListener = useRef<(message: WebViewMessage) => void>(null);

  function captureVisiblePage(): Promise<CaptureResult> {
    const { script, parseMessage } = createCaptureRequest(randomUUID(), articleUrl, 0);
    return new Promise((resolve) => {
      const timer = setTimeout(
        () => finishCapture({ status: "error", code: "loadFailed" }),
        PAGE_TIMEOUT,
      );
      function finishCapture(result: CaptureResult): void {
        clearTimeout(timer);
        messageListener.current = null;
        resolve(result);
      }
      messageListener.current = (message) => {
        const result = parseMessage(message);
        if (result) finishCapture(result);
      };
      webViewRef.current?.injectJavaScript(script);
    });
  }

  const capture = useAction(
    async ({ database, articles }, navigation: Navigation): Promise<CaptureOutcome> => {
      // A login often ends on the home or account page, whose text must not become the article.
      const result = isSamePage(navigation.currentUrl, articleUrl)
        ? await captureVisiblePage()
        : await loadPageWithSession(articleUrl);
      if (result.status === "error") return result.code;
      const state = await articles.storePage(itemId, result.page.html, result.page.url);
      if (state !== "ok") return state === "blocked" ? "blocked" : "failed";
      await rememberSiteSession(database, articleUrl, [result.page.url, ...navigation.visitedUrls]);
      return "ok";
    },
  );

  return {
    capture,
    handleMessage: ({ nativeEvent }: WebViewMessageEvent) => messageListener.current?.(nativeEvent),
  };
}
