import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components";
import { createStyles, useBreakpoint } from "@/theme";

import { type CardVariant, getImageSize } from "./arrangeRows";
import { useRows } from "./useRows";

const PLACEHOLDER_CARDS = Array.from({ length: 12 }, (_, index) => index);

function CardSkeleton({ variant, width }: { variant: CardVariant; width: number }) {
  const styles = useStyles();
  const isWideLead = variant === "wideLead";
  const lineHeight = isWideLead ? 28 : 16;
  const isRow = variant === "row";
  return (
    <View style={[styles.card, { width }, isRow && styles.rowCard, isWideLead && styles.wideLead]}>
      {variant !== "line" && <Skeleton {...getImageSize(variant, width)} />}
      <View style={styles.lines}>
        <Skeleton width="95%" height={lineHeight} />
        <Skeleton width="65%" height={lineHeight} />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  );
}

/** Has the rows of the chosen layout, so that nothing jumps when the stories arrive. */
export function EditionSkeleton() {
  const styles = useStyles();
  const { gutter } = useBreakpoint("wide");
  const rows = useRows(PLACEHOLDER_CARDS);
  return (
    <SkeletonGroup style={[styles.page, { paddingHorizontal: gutter }]}>
      {rows.map(({ variant, cards, cardWidth, gap }) => (
        <View key={cards[0]} style={[styles.row, { gap }]}>
          {cards.map((index) => (
            <CardSkeleton key={index} variant={variant} width={cardWidth} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flex: 1, overflow: "hidden", gap: spacing.xxl, paddingTop: spacing.lg },
  row: { flexDirection: "row" },
  card: { gap: spacing.md },
  rowCard: { flexDirection: "row-reverse" },
  wideLead: { flexDirection: "row", alignItems: "center", gap: 28 },
  lines: { flexGrow: 1, gap: 10 },
}));
