import type { MouseEvent } from "react";

import { type FigureBlock, getRichTextString, type VideoBlock } from "@/domain/content/blocks";

import { useDocument } from "./DocumentContext";
import { Glyph } from "./Glyph";
import { getTextDirection } from "./textDirection";
import { Link, Spans } from "./TextRun";
import { useLazyImage } from "./useLazyImage";

export function Figure({ figure }: { figure: FigureBlock }) {
  const { appearance, labels, onEvent } = useDocument();
  const { url, alt, caption, width, height } = figure;
  const { frameRef, state, isPermitted, requestImage, reportFailure } = useLazyImage(url);
  if (!isPermitted) return null;

  function openImage(event: MouseEvent) {
    const image = event.currentTarget.querySelector("img");
    if (!image) return;
    const size = { width: image.naturalWidth, height: image.naturalHeight };
    void onEvent({ type: "openImage", url, alt, ...size });
  }

  return (
    <figure ref={frameRef}>
      {state.status === "loading" && (
        <div
          className="image-placeholder"
          style={width && height ? { maxWidth: width, aspectRatio: width / height } : undefined}
        />
      )}
      {state.status === "loaded" && (
        <button className="image" title={labels.enlargeImage} onClick={openImage}>
          <img
            src={state.uri}
            alt={alt}
            width={state.naturalWidth}
            height={state.naturalHeight}
            draggable={false}
            onError={reportFailure}
          />
        </button>
      )}
      {(state.status === "withheld" || state.status === "failed") && (
        <button className="panel image-missing" dir={appearance.direction} onClick={requestImage}>
          <Glyph name="image" />
          <span>
            {state.status === "withheld" ? labels.imageWithheld : labels.imageFailed}
            {alt && caption.length === 0 && <span className="metadata">{alt}</span>}
          </span>
        </button>
      )}
      {caption.length > 0 && (
        <figcaption dir={getTextDirection(getRichTextString(caption))}>
          <Spans spans={caption} />
        </figcaption>
      )}
    </figure>
  );
}

export function Video({ video }: { video: VideoBlock }) {
  const { labels, playingUrl, header, onEvent } = useDocument();
  const { frameRef, state } = useLazyImage(video.thumbnailUrl);
  const playVideo = () =>
    onEvent(
      video.embedUrl ? { type: "playVideo", video } : { type: "openLink", url: video.watchUrl },
    );
  return (
    <figure ref={frameRef}>
      {playingUrl !== video.watchUrl && (
        <button className="poster" aria-label={labels.playVideo} onClick={() => void playVideo()}>
          {state.status === "loaded" && <img src={state.uri} alt="" draggable={false} />}
          <span className="play-badge">
            <Glyph name="play" />
          </span>
        </button>
      )}
      <figcaption className="video-caption">
        {video.title && video.title !== header.title && <span dir="auto">{video.title}</span>}
        <Link url={video.watchUrl}>
          {labels.watchOnSite}
          <Glyph name="external" />
        </Link>
      </figcaption>
    </figure>
  );
}
