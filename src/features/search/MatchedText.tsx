import { useMemo, type ComponentProps } from "react";
import { Platform } from "react-native";

import { detectDirection, Text } from "@/components";
import { splitAtMatches } from "@/domain/search/findMatches";
import type { SearchTerm } from "@/domain/search/searchQuery";
import { useDirection } from "@/i18n/direction";
import { createStyles } from "@/theme";

interface MatchedTextProps extends Omit<ComponentProps<typeof Text>, "children"> {
  text: string;
  terms?: SearchTerm[];
}

/** Sets outside text in its own direction, with the words that match `terms` emphasized. */
export function MatchedText({ text, terms, style, ...textProps }: MatchedTextProps) {
  const styles = useStyles();
  const segments = useMemo(() => splitAtMatches(text, terms ?? []), [text, terms]);
  const layoutDirection = useDirection();
  const writingDirection = detectDirection(text);
  // Phones swap "left" and "right" in a right-to-left layout; browsers do not.
  const leftDirection = Platform.OS === "web" ? "ltr" : layoutDirection;
  const textAlign = writingDirection === leftDirection ? "left" : "right";
  return (
    <Text {...textProps} style={[{ writingDirection, textAlign }, style]}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} tone="ink" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight },
}));
