import { View } from "react-native";

import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

import { SlidingView } from "../platform/SlidingView";

const THUMB_TRAVEL = 20;

/** Only the drawing: the row that contains it is the control. */
export function SwitchTrack({ value }: { value: boolean }) {
  const styles = useStyles();
  const onOffset = useDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <SlidingView offsetX={value ? onOffset : 0} style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    width: 50,
    height: 30,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.secondaryInk,
    backgroundColor: colors.fill,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 18,
    height: 18,
    margin: 5,
    borderRadius: radius.full,
    backgroundColor: colors.secondaryInk,
  },
  thumbOn: { width: 24, height: 24, margin: 2, backgroundColor: colors.onAccent },
}));
