import { findOffsetBelow, measureOffsetTop } from "./textOffsets";

/** Ignores the rounding of scroll positions to device pixels. */
const POSITION_TOLERANCE = 1;

interface Anchor {
  textOffset: number;
  /** The character's position in the scrolled content, when the anchor was last measured. */
  contentTop: number;
  /** The character's distance from the top of the viewport. */
  viewportTop: number;
}

export type ScrollAnchor = ReturnType<typeof createScrollAnchor>;

/**
 * Keeps the first visible character of `body` still while the layout changes. The browser's own
 * scroll anchoring is missing in WebKit, and elsewhere is suspended by a change of font size.
 */
export function createScrollAnchor(scroller: HTMLElement, body: HTMLElement) {
  let anchor: Anchor | null = null;
  let appliedScrollTop: number | null = null;

  function measureContentTop(textOffset: number): number | null {
    const top = measureOffsetTop(body, textOffset);
    return top === null ? null : top - scroller.getBoundingClientRect().top + scroller.scrollTop;
  }

  function scrollToOffset(textOffset: number, viewportTop: number): void {
    const contentTop = measureContentTop(textOffset);
    if (contentTop === null) return;
    anchor = { textOffset, contentTop, viewportTop };
    scroller.scrollTop = contentTop - viewportTop;
    appliedScrollTop = scroller.scrollTop;
  }

  /** Scrolls by as much as the anchored character has moved. */
  function restorePosition(): void {
    if (!anchor) return;
    const contentTop = measureContentTop(anchor.textOffset) ?? anchor.contentTop;
    if (Math.abs(contentTop - anchor.contentTop) < POSITION_TOLERANCE) return;
    scrollToOffset(anchor.textOffset, anchor.viewportTop);
  }

  function findAnchor(): Anchor | null {
    const top = scroller.getBoundingClientRect().top;
    // While the header is in view it stays still, so that the summary opens downwards.
    const textOffset = body.getBoundingClientRect().top < top ? findOffsetBelow(body, top) : null;
    const contentTop = textOffset === null ? null : measureContentTop(textOffset);
    if (textOffset === null || contentTop === null) return null;
    return { textOffset, contentTop, viewportTop: contentTop - scroller.scrollTop };
  }

  /** Call after each scroll event. Returns the offset of the anchored character, or 0. */
  function updateAnchor(): number {
    restorePosition();
    // Choosing a new anchor after each correction would let the passage drift line by line.
    if (scroller.scrollTop !== appliedScrollTop) {
      anchor = findAnchor();
      appliedScrollTop = null;
    }
    return anchor?.textOffset ?? 0;
  }

  return { scrollToOffset, restorePosition, updateAnchor };
}
