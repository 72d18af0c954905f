import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles } from "@/theme";

import { Text } from "../primitives/Text";

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailing, style }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text variant="kicker" tone="secondary" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
}));
