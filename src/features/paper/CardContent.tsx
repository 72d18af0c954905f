import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon, Text } from "@/components";
import type { StoryCard } from "@/domain/editions/types";
import { isInView } from "@/domain/editions/views";
import { useLengthLabel } from "@/features/stories/storyText";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles, useTheme, type TextVariant } from "@/theme";

import type { CardVariant } from "./arrangeRows";

/** Enough for a long French headline at 320 points; it only cuts titles that are whole posts. */
const MAX_HEADLINE_LINE_COUNT = 6;
const HEADLINE_VARIANTS: Partial<Record<CardVariant, TextVariant>> = {
  wideLead: "display",
  lead: "leadHeadline",
  feature: "leadHeadline",
};

interface CardContentProps {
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

/** Returns the line above the headline: what sets this card apart, if anything does. */
export function useKicker({ card, variant }: CardContentProps): string | null {
  const { t } = useTranslation();
  const { kind, contentWarning } = card.lead;
  if (card.isUpdate) return t("paper.card.update");
  if (contentWarning !== null) return t("paper.card.contentWarning");
  if (kind === "newsletter" || kind === "post") return t(`paper.card.${kind}`);
  const isLead = variant === "lead" || variant === "wideLead";
  return isLead && isInView(card, "coveredEverywhere")
    ? t("paper.card.coverage", { count: card.versions.length })
    : null;
}

export function useCardMetadata({ card, variant }: CardContentProps): string {
  const { t } = useTranslation();
  const { formatMetadata, formatRelativeTime } = useFormatters();
  const getLengthLabel = useLengthLabel();
  return formatMetadata([
    card.isRead && t("paper.card.read"),
    getLengthLabel(card.lead, variant === "line" ? "short" : "long"),
    variant !== "line" && variant !== "tile" && formatRelativeTime(card.lead.publishedAt),
  ]);
}

export function CardMetadata(props: CardContentProps) {
  const styles = useStyles();
  const metadata = useCardMetadata(props);
  return (
    <View style={styles.metadata}>
      {props.card.isRead && <Icon icon={Check} size={13} tone="secondary" />}
      <Text variant="metadata" tone="secondary" style={styles.metadataText}>
        {metadata}
      </Text>
    </View>
  );
}

export function CardContent(props: CardContentProps) {
  const { card, variant } = props;
  const styles = useStyles();
  const theme = useTheme();
  const kicker = useKicker(props);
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
