import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles, RADIUS, useTheme } from "@/theme";

import { PulsingView } from "../platform/PulsingView";

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Put blocks inside a SkeletonGroup. */
export function Skeleton({ width, height = 14, radius = RADIUS.thumbnail, style }: SkeletonProps) {
  const backgroundColor = useTheme().colors.fill;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

/** Pulses its blocks together, and is one "Loading" stop for screen readers. */
export function SkeletonGroup(props: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PulsingView accessible role="progressbar" aria-label={t("common.loading")} style={props.style}>
      {props.children}
    </PulsingView>
  );
}

/** The placeholder for a list of ListRow. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={38} height={38} radius={RADIUS.tile} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? "45%" : "60%"} />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
