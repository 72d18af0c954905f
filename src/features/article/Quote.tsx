import { View } from "react-native";

import { detectDirection, Text } from "@/components";
import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

export function Quote({ text, maxLineCount }: { text: string; maxLineCount?: number }) {
  const styles = useStyles();
  const isMirrored = detectDirection(text) !== useDirection();
  return (
    <View style={isMirrored ? styles.mirroredQuote : styles.quote}>
      <Text variant="standfirst" isContent numberOfLines={maxLineCount}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.highlightRule },
  mirroredQuote: { paddingEnd: spacing.md, borderEndWidth: 3, borderColor: colors.highlightRule },
}));
