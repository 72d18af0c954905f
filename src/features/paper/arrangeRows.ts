import type { Layout } from "@/domain/settings";
import { SPACING } from "@/theme/tokens/layout";

/** In a narrower text width, a headline has no room beside a thumbnail or another card. */
const STACKED_WIDTH = 220;
const MULTI_COLUMN_WIDTH = 480;
const WIDE_LEAD_WIDTH = 720;
const THUMBNAIL_SIZE = { width: 100, height: 75 };
const WIDE_LEAD_IMAGE_SHARE = 0.53;

export type CardVariant = "lead" | "wideLead" | "row" | "column" | "feature" | "tile" | "line";

const COLUMN_GAPS: Partial<Record<CardVariant, number>> = { tile: SPACING.md, line: SPACING.xxxl };

interface Arrangement {
  variant: CardVariant;
  columnCount: number;
}

export interface CardRow<Card> extends Arrangement {
  cards: Card[];
  cardWidth: number;
  gap: number;
}

function getBodyArrangement(layout: Layout, width: number): Arrangement {
  const countColumns = (minColumnWidth: number) => Math.max(2, Math.floor(width / minColumnWidth));
  const isNarrow = width < MULTI_COLUMN_WIDTH;
  if (width < STACKED_WIDTH && layout !== "list") return { variant: "feature", columnCount: 1 };
  switch (layout) {
    case "paper":
      return isNarrow
        ? { variant: "row", columnCount: 1 }
        : { variant: "column", columnCount: countColumns(245) };
    case "magazine":
      return { variant: "feature", columnCount: isNarrow ? 1 : countColumns(380) };
    case "grid":
      return { variant: "tile", columnCount: countColumns(180) };
    case "list":
      return { variant: "line", columnCount: width < WIDE_LEAD_WIDTH ? 1 : 2 };
  }
}

/** Splits `cards` into the rows of `layout`. A larger `fontScale` counts as a smaller `width`. */
export function arrangeRows<Card>(cards: Card[], layout: Layout, width: number, fontScale = 1) {
  const textWidth = width / Math.max(1, fontScale);
  const body = getBodyArrangement(layout, textWidth);
  const lead: Arrangement = {
    variant: textWidth < WIDE_LEAD_WIDTH ? "lead" : "wideLead",
    columnCount: 1,
  };
  const rows: CardRow<Card>[] = [];
  for (let index = 0; index < cards.length;) {
    const { variant, columnCount } = index === 0 && layout === "paper" ? lead : body;
    const gap = COLUMN_GAPS[variant] ?? SPACING.xl;
    const cardWidth = Math.floor((width - gap * (columnCount - 1)) / columnCount);
    const rowCards = cards.slice(index, index + columnCount);
    rows.push({ variant, columnCount, gap, cardWidth, cards: rowCards });
    index += columnCount;
  }
  return rows;
}

export function getImageSize(variant: CardVariant, cardWidth: number) {
  if (variant === "row") return THUMBNAIL_SIZE;
  const width = Math.round(variant === "wideLead" ? cardWidth * WIDE_LEAD_IMAGE_SHARE : cardWidth);
  return { width, height: Math.round(width * (variant === "tile" ? 0.62 : 0.54)) };
}
