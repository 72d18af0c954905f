import { useDirection } from "@/i18n/direction";
import { MIN_TARGET_SIZE, useTheme } from "@/theme";

import type { SliderProps } from "./Slider";

const THUMB_RULES =
  "appearance: none; width: 24px; height: 24px; border: 0; border-radius: 50%; background: currentColor;";

/** A range input, because the community slider's web build has no keyboard control. */
export function Slider({ label, value, min, max, step = 1, onValueChange }: SliderProps) {
  const { colors } = useTheme();
  const endSide = useDirection() === "rtl" ? "left" : "right";
  const percent = (100 * (value - min)) / (max - min);
  return (
    <>
      <style href="slider" precedence="default">{`
        .slider::-webkit-slider-thumb { ${THUMB_RULES} }
        .slider::-moz-range-thumb { ${THUMB_RULES} }
        input.slider:focus-visible { outline: 2px solid currentColor; }
      `}</style>
      <input
        type="range"
        className="slider"
        aria-label={label}
        {...{ value, min, max, step }}
        onChange={(event) => onValueChange(event.target.valueAsNumber)}
        style={{
          appearance: "none",
          flexGrow: 1,
          minWidth: 0,
          height: MIN_TARGET_SIZE,
          margin: 0,
          borderRadius: 8,
          cursor: "pointer",
          color: colors.accent,
          background: `linear-gradient(to ${endSide}, ${colors.accent} ${percent}%, ${colors.rule} 0) center / 100% 3px no-repeat`,
        }}
      />
    </>
  );
}
