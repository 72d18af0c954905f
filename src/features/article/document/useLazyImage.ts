import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useDocument } from "./DocumentContext";
import type { EmbeddedImage } from "./types";

const PRELOAD_MARGIN = "100% 0px";

type ImageState =
  | { status: "loading" | "withheld" | "failed" }
  | ({ status: "loaded" } & Pick<EmbeddedImage, "uri"> & Partial<EmbeddedImage>);

/** Loads `url` through the host once the element of `frameRef` is near the viewport. */
export function useLazyImage(url: string | null) {
  const { loadImage, allowsRemoteImages, isConnected } = useDocument();
  const frameRef = useRef<HTMLElement>(null);
  const isInline = url?.startsWith("data:image/") ?? false;
  const [state, setState] = useState<ImageState>(
    url !== null && isInline ? { status: "loaded", uri: url } : { status: "loading" },
  );

  function requestImage(isExplicit: boolean): void {
    if (url === null) return;
    setState({ status: "loading" });
    loadImage(url, isExplicit).then(
      (image) => setState(image ? { status: "loaded", ...image } : { status: "withheld" }),
      () => setState({ status: "failed" }),
    );
  }

  const requestIfMissing = useEffectEvent(() => state.status !== "loaded" && requestImage(false));

  // Runs again when the connection changes, which retries an image that failed.
  useEffect(() => {
    const frame = frameRef.current;
    if (!frame || isInline || !allowsRemoteImages) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (!entries.some((entry) => entry.isIntersecting)) return;
        observer.disconnect();
        requestIfMissing();
      },
      { root: frame.closest(".article-scroller"), rootMargin: PRELOAD_MARGIN },
    );
    observer.observe(frame);
    return () => observer.disconnect();
  }, [isInline, allowsRemoteImages, isConnected]);

  return {
    frameRef,
    state,
    isPermitted: isInline || allowsRemoteImages,
    requestImage: () => requestImage(true),
    reportFailure: () => setState({ status: "failed" }),
  };
}
