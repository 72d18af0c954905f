import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useSettings } from "@/stores/settingsStore";
import { useBreakpoint } from "@/theme";

import { arrangeRows, type CardRow } from "./arrangeRows";

/** Arranges `cards` for the chosen layout, the pane's width and the system text size. */
export function useRows<Card>(cards: Card[]): CardRow<Card>[] {
  const { layout } = useSettings();
  const { contentWidth } = useBreakpoint("wide");
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => arrangeRows(cards, layout, contentWidth, fontScale),
    [cards, layout, contentWidth, fontScale],
  );
}
