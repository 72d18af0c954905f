import NativeSlider from "@react-native-community/slider";

import { MIN_TARGET_SIZE, useTheme } from "@/theme";

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onValueChange: (value: number) => void;
}

/** Grows to fill a row. */
export function Slider({ label, value, min, max, step = 1, onValueChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onValueChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.rule}
      thumbTintColor={colors.accent}
      style={{ flexGrow: 1, height: MIN_TARGET_SIZE }}
    />
  );
}
