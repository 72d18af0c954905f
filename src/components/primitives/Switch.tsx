import { View } from "react-native";

import { useDirection } from "@/i18n/direction";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { SlidingView } from "../platform/SlidingView";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

export interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The drawing alone, for a row that is itself the control. */
export function SwitchTrack({ value }: Pick<SwitchProps, "value">) {
  const styles = useStyles();
  const onOffset = useDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <SlidingView offsetX={value ? onOffset : 0} style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", borderRadius: radius.full },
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
