import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";

import { createScrollAnchor, type ScrollAnchor } from "./scrollAnchor";
import { findRun } from "./textOffsets";
import type { DocumentProps } from "./types";

const REPORT_DELAY_MS = 200;
const HIGHLIGHT_VIEWPORT_SHARE = 0.3;
const SCROLL_KEYS = ["ArrowUp", "ArrowDown", "PageUp", "PageDown", "Home", "End"];
const KEY_CONSUMERS = "input, textarea, select, [role=dialog], [role=menu]";

/** Gives the page the scroll keys while the focus is on the toolbar or nowhere. */
function redirectScrollKey(event: KeyboardEvent, scroller: HTMLElement): void {
  const { target, key } = event;
  if (!(target instanceof Element) || scroller.contains(target)) return;
  const isScrollKey = SCROLL_KEYS.includes(key) || (key === " " && target === document.body);
  if (isScrollKey && !target.closest(KEY_CONSUMERS)) scroller.focus({ preventScroll: true });
}

/** A dialog that closes returns the focus and scrolls to it, so none may stay far up the page. */
function releaseFocusAboveViewport(scroller: HTMLElement): void {
  const focused = document.activeElement;
  if (!focused || !scroller.contains(focused)) return;
  const isAboveViewport =
    focused.getBoundingClientRect().bottom < scroller.getBoundingClientRect().top;
  if (isAboveViewport) scroller.focus({ preventScroll: true });
}

/** Restores, keeps and reports the reading position, and follows the spoken passage. */
export function useReadingScroll({
  startOffset,
  spokenOffset,
  highlights,
  onEvent,
}: DocumentProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const bodyRef = useRef<HTMLDivElement>(null);
  const progressRef = useRef<HTMLProgressElement>(null);
  const anchorRef = useRef<ScrollAnchor>(null);
  const hasRestoredRef = useRef(false);
  const wasSpokenRunVisibleRef = useRef(true);

  const reportPosition = useEffectEvent((textOffset: number) => {
    void onEvent({ type: "scroll", textOffset });
  });

  useLayoutEffect(() => {
    const [scroller, body, progress] = [scrollerRef.current, bodyRef.current, progressRef.current];
    if (!scroller || !body || !progress) return;
    const anchor = (anchorRef.current = createScrollAnchor(scroller, body));
    let timer: ReturnType<typeof setTimeout> | undefined;
    let sendReport: (() => void) | null = null;

    const updateProgress = () => {
      const bodyBottom = body.offsetTop + body.offsetHeight;
      const distance = bodyBottom - scroller.clientHeight;
      const hasText = body.offsetHeight > 0;
      progress.value = distance > 0 ? scroller.scrollTop / distance : Number(hasText);
    };
    const handleScroll = () => {
      releaseFocusAboveViewport(scroller);
      const textOffset = anchor.updateAnchor();
      updateProgress();
      // A finished article opens at its start again.
      const position = progress.value === 1 ? 0 : textOffset;
      sendReport = () => {
        sendReport = null;
        reportPosition(position);
      };
      clearTimeout(timer);
      timer = setTimeout(sendReport, REPORT_DELAY_MS);
    };
    const resizeObserver = new ResizeObserver(() => {
      anchor.restorePosition();
      updateProgress();
    });
    const handleKeyDown = (event: KeyboardEvent) => redirectScrollKey(event, scroller);

    for (const element of [scroller, body, body.parentElement!]) resizeObserver.observe(element);
    scroller.addEventListener("scroll", handleScroll, { passive: true });
    window.addEventListener("keydown", handleKeyDown);
    scroller.focus({ preventScroll: true });
    return () => {
      resizeObserver.disconnect();
      scroller.removeEventListener("scroll", handleScroll);
      window.removeEventListener("keydown", handleKeyDown);
      clearTimeout(timer);
      sendReport?.();
    };
  }, []);

  const startsAtHighlight = highlights.some((mark) => mark.startOffset === startOffset);
  useLayoutEffect(() => {
    if (startOffset === 0 || hasRestoredRef.current) return;
    hasRestoredRef.current = true;
    const highlightTop = (scrollerRef.current?.clientHeight ?? 0) * HIGHLIGHT_VIEWPORT_SHARE;
    const viewportTop = startsAtHighlight ? highlightTop : 0;
    anchorRef.current?.scrollToOffset(startOffset, viewportTop);
  }, [startOffset, startsAtHighlight]);

  useEffect(() => {
    const [scroller, body] = [scrollerRef.current, bodyRef.current];
    const run = spokenOffset !== null && body && findRun(body, spokenOffset);
    if (!scroller || !run) return;
    const measureRun = () => {
      const { top, bottom } = run.getBoundingClientRect();
      const viewportTop = scroller.getBoundingClientRect().top;
      return { top: top - viewportTop, bottom: bottom - viewportTop };
    };
    const { top, bottom } = measureRun();
    // A reader who has scrolled away from the spoken passage is not pulled back to it.
    if (wasSpokenRunVisibleRef.current && (top < 0 || bottom > scroller.clientHeight)) {
      const isMotionReduced = matchMedia("(prefers-reduced-motion: reduce)").matches;
      const behavior = isMotionReduced ? "instant" : "smooth";
      scroller.scrollBy({ top: top - scroller.clientHeight / 8, behavior });
    }
    return () => {
      const position = measureRun();
      wasSpokenRunVisibleRef.current = position.bottom > 0 && position.top < scroller.clientHeight;
    };
  }, [spokenOffset]);

  return { scrollerRef, bodyRef, progressRef };
}
