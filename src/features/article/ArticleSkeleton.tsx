import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components";
import { createStyles, useBreakpoint } from "@/theme";

const LINE_WIDTHS = ["100%", "96%", "100%", "58%", "100%", "92%", "98%", "70%"] as const;

/** Fills its parent, so that it can lie beneath the document while a phone's web view starts. */
export function ArticleSkeleton() {
  const styles = useStyles();
  const { gutter } = useBreakpoint("text");
  return (
    <View style={[styles.frame, { paddingHorizontal: gutter }]}>
      <SkeletonGroup style={styles.blocks}>
        <Skeleton width={96} height={12} />
        <Skeleton height={24} />
        <Skeleton width="72%" height={24} />
        <Skeleton width={180} height={12} />
        <Skeleton height={200} radius={6} style={styles.image} />
        {LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} />
        ))}
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { position: "absolute", top: 0, bottom: 0, start: 0, end: 0, overflow: "hidden" },
  blocks: { gap: spacing.md, paddingTop: spacing.gutter },
  image: { marginVertical: spacing.sm },
}));
