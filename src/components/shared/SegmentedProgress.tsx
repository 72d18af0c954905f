import { View } from "react-native";

import { createStyles } from "@/theme";

interface SegmentedProgressProps {
  label: string;
  /** One entry per segment: true draws it in the accent colour. */
  segments: boolean[];
}

export function SegmentedProgress({ label, segments }: SegmentedProgressProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segments.length}
      aria-valuenow={segments.filter(Boolean).length}
      style={styles.track}
    >
      {segments.map((isComplete, index) => (
        <View key={index} style={isComplete ? styles.complete : styles.incomplete} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 3, flexDirection: "row", alignItems: "center", gap: 2 },
  complete: { flex: 1, height: 3, backgroundColor: colors.accent },
  // Rules drawn in ink are as dark as the accent, so thickness tells the two states apart.
  incomplete: { flex: 1, height: colors.rule === colors.ink ? 1 : 3, backgroundColor: colors.rule },
}));
