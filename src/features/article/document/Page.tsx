import { type CSSProperties, useDeferredValue, useEffect, useEffectEvent } from "react";

import { type Block, getImageUrls, getPlainText } from "@/domain/content/blocks";

import { Blocks } from "./Blocks";
import { DocumentContext } from "./DocumentContext";
import { ActionButtons, Footer } from "./Footer";
import { Header } from "./Header";
import { SelectionToolbar } from "./SelectionToolbar";
import { getTextDirection } from "./textDirection";
import type { DocumentProps } from "./types";
import { useReadingFonts } from "./useReadingFonts";
import { useReadingScroll } from "./useReadingScroll";

const DIRECTION_SAMPLE_LENGTH = 2_000;
const SKELETON_LINE_COUNT = 9;
/** More text than a window shows below the header. */
const OPENING_LENGTH = 1_500;

function getOpeningBlocks(blocks: Block[]): Block[] {
  let textLength = 0;
  const lastIndex = blocks.findIndex(
    (block) => (textLength += getPlainText([block]).length) >= OPENING_LENGTH,
  );
  return lastIndex < 0 ? blocks : blocks.slice(0, lastIndex + 1);
}

export function Page(props: DocumentProps) {
  const { appearance, labels, header, blocks, notice, isLoading, onEvent } = props;
  const text = `${header.title}\n${getPlainText(blocks)}`;
  const direction = getTextDirection(text.slice(0, DIRECTION_SAMPLE_LENGTH));
  const fontVariables = useReadingFonts(appearance, text + (props.footer.next?.title ?? ""));
  const { scrollerRef, bodyRef, progressRef } = useReadingScroll(props);
  // The first frame lays out only what is in view; the other blocks and the footer follow.
  const isFirstFrame = useDeferredValue(false, true) && props.startOffset === 0;
  const shownBlocks = isFirstFrame ? getOpeningBlocks(blocks) : blocks;
  const hidesImages =
    !props.allowsRemoteImages && getImageUrls(blocks).some((url) => !url.startsWith("data:"));

  const reportReady = useEffectEvent(() => void onEvent({ type: "ready" }));
  useEffect(() => reportReady(), []);

  return (
    <DocumentContext value={props}>
      <div
        className="article-page"
        dir={appearance.direction}
        lang={appearance.interfaceLanguage}
        style={{ ...appearance.variables, ...fontVariables } as CSSProperties}
      >
        <progress ref={progressRef} aria-label={labels.progress} value={0} />
        <div ref={scrollerRef} className="article-scroller" tabIndex={-1}>
          <article>
            <Header direction={direction} />
            {hidesImages && (
              <aside className="panel images-notice">
                <p>{labels.imagesHidden}</p>
                <ActionButtons actions={[{ id: "showImages", label: labels.showImages }]} />
              </aside>
            )}
            <div ref={bodyRef} className="body" dir={direction} lang={props.language ?? ""}>
              <Blocks
                blocks={shownBlocks}
                highlights={props.highlights}
                spokenOffset={props.spokenOffset}
              />
            </div>
            {isLoading && (
              <div className="skeleton" role="progressbar" aria-label={labels.loading}>
                {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
                  <span key={index} />
                ))}
              </div>
            )}
            {notice && (
              <section className="panel notice">
                <h2>{notice.title}</h2>
                <p dir="auto">{notice.message}</p>
                <ActionButtons actions={notice.actions} />
              </section>
            )}
            {!isFirstFrame && <Footer />}
          </article>
        </div>
        <SelectionToolbar bodyRef={bodyRef} />
      </div>
    </DocumentContext>
  );
}
