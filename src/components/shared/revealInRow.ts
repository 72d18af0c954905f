import { Dimensions, type ScrollView, type View } from "react-native";

/** Centres `item` in the horizontal `row`, whose content container is `content`. */
export function revealInRow(row: ScrollView | null, content: View | null, item: View | null): void {
  if (!row || !content) return;
  // Both offsets count from the left edge, also in a right-to-left layout.
  item?.measureLayout(content, (x, _y, width) =>
    row.scrollTo({ x: Math.max(0, x - (Dimensions.get("window").width - width) / 2) }),
  );
}
