import { View } from "react-native";

import { Text } from "@/components";
import { createStyles } from "@/theme";

export function Quote({ text, maxLineCount }: { text: string; maxLineCount?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="standfirst" isContent numberOfLines={maxLineCount}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.highlightRule },
}));
