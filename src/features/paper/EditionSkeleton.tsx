import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components";
import { createStyles, useBreakpoint } from "@/theme";

export function EditionSkeleton() {
  const styles = useStyles();
  const { gutter, contentWidth } = useBreakpoint("wide");
  return (
    <SkeletonGroup style={[styles.page, { paddingHorizontal: gutter }]}>
      <View style={styles.lines}>
        <Skeleton height={Math.min(290, contentWidth * 0.54)} />
        <Skeleton width="92%" height={22} />
        <Skeleton width="70%" height={22} />
        <Skeleton width="35%" height={12} />
      </View>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.lines, styles.rowLines]}>
            <Skeleton width="95%" height={16} />
            <Skeleton width="65%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
          <Skeleton width={100} height={75} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flex: 1, overflow: "hidden", gap: spacing.xxl, paddingTop: spacing.lg },
  lines: { gap: 10 },
  row: { flexDirection: "row", gap: spacing.lg },
  rowLines: { flex: 1 },
}));
