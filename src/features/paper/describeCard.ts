import type { TFunction } from "i18next";

import type { StoryCard } from "@/domain/editions/types";
import { isInView } from "@/domain/editions/views";
import { getLengthLabel } from "@/features/stories/storyText";
import type { Formatters } from "@/i18n/formatters";

import type { CardVariant } from "./arrangeRows";

export interface CardDescription {
  /** The line above the headline: what sets this card apart, if anything does. */
  kicker: string | null;
  metadata: string;
}

function getKicker(card: StoryCard, variant: CardVariant, t: TFunction): string | null {
  const { kind, contentWarning } = card.lead;
  if (card.isUpdate) return t("paper.card.update");
  if (contentWarning !== null) return t("paper.card.contentWarning");
  if (kind === "newsletter" || kind === "post") return t(`paper.card.${kind}`);
  const isLead = variant === "lead" || variant === "wideLead";
  return isLead && isInView(card, "coveredEverywhere")
    ? t("paper.card.coverage", { count: card.versions.length })
    : null;
}

export function describeCard(
  card: StoryCard,
  variant: CardVariant,
  t: TFunction,
  { formatMetadata, formatRelativeTime }: Formatters,
): CardDescription {
  return {
    kicker: getKicker(card, variant, t),
    metadata: formatMetadata([
      card.isRead && t("paper.card.read"),
      getLengthLabel(card.lead, t, variant === "line" ? "short" : "long"),
      variant !== "line" && variant !== "tile" && formatRelativeTime(card.lead.publishedAt),
    ]),
  };
}
