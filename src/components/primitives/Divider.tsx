import { type StyleProp, View, type ViewStyle } from "react-native";

import { useTheme } from "@/theme";

interface DividerProps {
  /** The two-point ink rule above a dateline. */
  isHeavy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isHeavy, style }: DividerProps) {
  const { colors } = useTheme();
  const backgroundColor = isHeavy ? colors.ink : colors.rule;
  return <View style={[{ height: isHeavy ? 2 : 1, backgroundColor }, style]} />;
}
