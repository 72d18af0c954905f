import Svg, { G, Path, Rect } from "react-native-svg";

import { useTheme } from "@/theme";

export function NewspaperDrawing() {
  const { colors } = useTheme();
  const page = { width: 114, height: 146, rx: 6 };
  return (
    <Svg width={144} height={168} viewBox="0 0 144 168">
      <G transform="rotate(-4 72 84)">
        <Rect {...page} x={19} y={15} fill={colors.fill} />
        <Rect {...page} x={11} y={7} fill={colors.surface} stroke={colors.ink} strokeWidth={2} />
        <Rect x={25} y={23} width={85} height={11} fill={colors.ink} />
        <Rect x={25} y={76} width={85} height={38} fill={colors.accent} />
        <Path
          d="M25 46h85M25 55h85M25 64h51M25 125h85M25 134h34"
          stroke={colors.secondaryInk}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
