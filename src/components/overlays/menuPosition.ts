const EDGE_MARGIN = 12;
const MENU_WIDTH = 264;

export interface AnchorRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/**
 * Positions a menu below `anchor`, or above it when only that side has room, and inside `viewport`.
 * All coordinates are physical: `left` counts from the window's left edge in either direction.
 */
export function getMenuPosition(anchor: AnchorRect, menuHeight: number, viewport: Viewport) {
  const width = Math.min(MENU_WIDTH, viewport.width - 2 * EDGE_MARGIN);
  const isInLeftHalf = anchor.x + anchor.width / 2 < viewport.width / 2;
  const preferredLeft = isInLeftHalf ? anchor.x : anchor.x + anchor.width - width;
  const left = Math.max(EDGE_MARGIN, Math.min(preferredLeft, viewport.width - width - EDGE_MARGIN));

  const minTop = viewport.topInset + EDGE_MARGIN;
  const maxHeight = viewport.height - viewport.bottomInset - EDGE_MARGIN - minTop;
  const maxTop = minTop + Math.max(0, maxHeight - menuHeight);
  const belowTop = anchor.y + anchor.height;
  const aboveTop = anchor.y - menuHeight;
  const preferredTop = belowTop > maxTop && aboveTop >= minTop ? aboveTop : belowTop;
  return { left, top: Math.max(minTop, Math.min(preferredTop, maxTop)), width, maxHeight };
}
