export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 20 };
export const RADIUS = { thumbnail: 4, image: 6, tile: 10, field: 12, sheet: 20, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const SIDEBAR_BREAKPOINT = 768;
export const SIDEBAR_WIDTH = 248;
export const WIDE_GUTTER = 44;

/** Maximum widths of a screen's content, gutters excluded. */
export const CONTENT_WIDTHS = { narrow: 440, text: 680, wide: 1200, full: Infinity };
export type ContentWidth = keyof typeof CONTENT_WIDTHS;
