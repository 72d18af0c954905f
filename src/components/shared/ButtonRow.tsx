import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, useBreakpoint } from "@/theme";

/** Stacks its buttons at full width on a phone, and lines them up at their own width otherwise. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  return <View style={[styles.stack, isWide && styles.row]}>{children}</View>;
}

const useStyles = createStyles(() => ({
  stack: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap" },
}));
