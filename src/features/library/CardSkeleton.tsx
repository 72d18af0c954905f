import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components";
import { createStyles } from "@/theme";

export function CardSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {[90, 70, 85, 60].map((percentage) => (
        <View key={percentage} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton height={17} />
            <Skeleton width={`${percentage}%`} height={17} />
            <Skeleton width="40%" height={11} />
          </View>
          <Skeleton width={100} height={75} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: "row", gap: spacing.lg, paddingVertical: spacing.lg },
  lines: { flex: 1, gap: 10 },
}));
