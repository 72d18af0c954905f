import Check from "lucide-react-native/icons/check";
import { useWindowDimensions, View } from "react-native";

import { Icon, Text } from "@/components";
import type { StoryCard } from "@/domain/editions/types";
import { createStyles, useTheme, type TextVariant } from "@/theme";

import type { CardVariant } from "./arrangeRows";
import type { CardDescription } from "./describeCard";

/** Enough for a long French headline at 320 points; it only cuts titles that are whole posts. */
const MAX_HEADLINE_LINE_COUNT = 6;
const HEADLINE_VARIANTS: Partial<Record<CardVariant, TextVariant>> = {
  wideLead: "display",
  lead: "leadHeadline",
  feature: "leadHeadline",
};

interface CardContentProps extends CardDescription {
  card: StoryCard;
  variant: CardVariant;
}

function getStandfirstLineCount({ card, variant }: CardContentProps): number {
  const hasImage = card.lead.imageUrl !== null;
  if (card.lead.contentWarning !== null || card.lead.summary.startsWith(card.lead.title)) return 0;
  if (variant === "lead" || variant === "wideLead") return hasImage ? 3 : 5;
  if (variant === "column") return hasImage ? 3 : 8;
  return variant === "feature" && !hasImage ? 4 : 0;
}

export function CardMetadata({ card, metadata }: Pick<CardContentProps, "card" | "metadata">) {
  const styles = useStyles();
  return (
    <View style={styles.metadata}>
      {card.isRead && <Icon icon={Check} size={13} tone="secondary" />}
      <Text variant="metadata" tone="secondary" style={styles.metadataText}>
        {metadata}
      </Text>
    </View>
  );
}

export function CardContent(props: CardContentProps) {
  const { card, variant, kicker } = props;
  const styles = useStyles();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const standfirstLineCount = getStandfirstLineCount(props);
  return (
    <View style={styles.content}>
      {kicker && (
        <Text variant="kicker" tone="accent">
          {kicker}
        </Text>
      )}
      <Text
        variant={HEADLINE_VARIANTS[variant] ?? "headline"}
        tone={card.isRead ? "secondary" : "ink"}
        isContent
        numberOfLines={Math.ceil(MAX_HEADLINE_LINE_COUNT * Math.max(1, fontScale))}
        style={[
          variant === "tile" && styles.tileHeadline,
          card.isRead && theme.getFont("reading", 400),
        ]}
      >
        {card.lead.title}
      </Text>
      {standfirstLineCount > 0 && card.lead.summary !== "" && (
        <Text
          variant="standfirst"
          tone="secondary"
          isContent
          numberOfLines={standfirstLineCount}
          style={variant === "wideLead" && styles.wideStandfirst}
        >
          {card.lead.summary}
        </Text>
      )}
      {variant !== "line" && <CardMetadata {...props} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  tileHeadline: { fontSize: 16, lineHeight: 22 },
  wideStandfirst: { fontSize: 17, lineHeight: 26 },
  metadata: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  metadataText: { flexShrink: 1 },
}));
