import type { StoryCard } from "@/domain/editions/types";
import type { Layout } from "@/domain/settings";

const MULTI_COLUMN_WIDTH = 480;
const WIDE_LEAD_WIDTH = 720;

export type CardVariant = "lead" | "wideLead" | "row" | "column" | "feature" | "tile" | "line";

export interface StoryRow {
  variant: CardVariant;
  columnCount: number;
  cards: StoryCard[];
}

function getBodyArrangement(layout: Layout, width: number): Omit<StoryRow, "cards"> {
  const countColumns = (minColumnWidth: number) => Math.max(2, Math.floor(width / minColumnWidth));
  const isNarrow = width < MULTI_COLUMN_WIDTH;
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

/** Splits `cards` into the rows of `layout` for a content area that is `width` points wide. */
export function arrangeRows(cards: StoryCard[], layout: Layout, width: number): StoryRow[] {
  const body = getBodyArrangement(layout, width);
  const leadCount = layout === "paper" ? Math.min(1, cards.length) : 0;
  const rows: StoryRow[] = cards.slice(0, leadCount).map((card) => ({
    variant: width < WIDE_LEAD_WIDTH ? "lead" : "wideLead",
    columnCount: 1,
    cards: [card],
  }));
  for (let index = leadCount; index < cards.length; index += body.columnCount) {
    rows.push({ ...body, cards: cards.slice(index, index + body.columnCount) });
  }
  return rows;
}
