import type { ScrollView, View } from "react-native";

/** Centres `item` in the horizontal `row`. A relative scroll is the same in both directions. */
export function revealInRow(row: ScrollView | null, _content: View | null, item: View | null) {
  if (!row || !item) return;
  const getCenter = (element: unknown) => {
    const { left, width } = (element as HTMLElement).getBoundingClientRect();
    return left + width / 2;
  };
  (row as unknown as HTMLElement).scrollBy({ left: getCenter(item) - getCenter(row) });
}
