import type { DOMProps } from "expo/dom";
import { useRef, useState } from "react";
import { Platform } from "react-native";

/**
 * Tracks the web view that draws the article on a phone. The system ends its process when memory
 * is low. Android cannot use that view again, and a reload on iOS would restore the props of the
 * first render, so a new instance replaces it at the last reported offset.
 */
export function useDocumentHost(initialOffset: number) {
  // On the web, the document is drawn inline with its screen.
  const [isReady, setIsReady] = useState(Platform.OS === "web");
  const [instanceKey, setInstanceKey] = useState(0);
  const [restartOffset, setRestartOffset] = useState<number | null>(null);
  const offsetRef = useRef(initialOffset);

  function replaceInstance(): void {
    setIsReady(false);
    setRestartOffset(offsetRef.current);
    setInstanceKey((key) => key + 1);
  }

  const domProps: DOMProps = {
    // The page scrolls inside the document, so iOS's outer scroll view must neither move nor inset.
    scrollEnabled: false,
    contentInsetAdjustmentBehavior: "never",
    automaticallyAdjustContentInsets: false,
    onContentProcessDidTerminate: replaceInstance,
    onRenderProcessGone: replaceInstance,
  };

  return {
    domProps,
    instanceKey,
    isReady,
    restartOffset,
    getOffset: () => offsetRef.current,
    reportReady: () => setIsReady(true),
    reportOffset(textOffset: number): void {
      offsetRef.current = textOffset;
    },
  };
}
