import { useMemo, type ComponentProps } from "react";

import { detectDirection, Text } from "@/components";
import { splitAtMatches } from "@/domain/search/findMatches";
import type { SearchTerm } from "@/domain/search/searchQuery";
import { createStyles } from "@/theme";

interface MatchedTextProps extends Omit<ComponentProps<typeof Text>, "children"> {
  text: string;
  terms?: SearchTerm[];
}

/** Sets outside text in its own direction, with the words that match `terms` emphasized. */
export function MatchedText({ text, terms, ...textProps }: MatchedTextProps) {
  const styles = useStyles();
  const segments = useMemo(() => splitAtMatches(text, terms ?? []), [text, terms]);
  return (
    <Text {...textProps} direction={detectDirection(text)}>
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
