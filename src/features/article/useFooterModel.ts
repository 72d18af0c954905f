import { useTranslation } from "react-i18next";

import type { Item } from "@/domain/items/types";
import { getLengthLabel } from "@/features/stories/storyText";
import { useFormatters } from "@/i18n/useFormatters";

import type { FooterModel, LabeledAction } from "./document/types";
import type { EditionPosition } from "./editionPosition";
import type { StoryContext } from "./useStoryContext";

export function useFooterModel(
  item: Item,
  context: StoryContext,
  position: EditionPosition | null,
  isTextShown: boolean,
): FooterModel {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();

  function describeNext({ next, index, storyCount }: EditionPosition): FooterModel["next"] {
    if (!next) {
      return { kicker: t("article.next.last"), title: t("article.next.finish"), metadata: [] };
    }
    return {
      kicker: t("article.next.story", {
        position: formatNumber(index + 2),
        total: formatNumber(storyCount),
      }),
      title: next.title,
      metadata: [next.sourceName, getLengthLabel(next, t)],
    };
  }

  const next = position && describeNext(position);
  if (!isTextShown) return { actions: [], additions: [], earlierArticles: [], next };

  const actions: LabeledAction[] = [
    { id: "followStory", label: t("article.actions.followStory") },
    { id: "addToShelf", label: t("article.actions.addToShelf") },
  ];
  if (item.url) actions.push({ id: "openInBrowser", label: t("article.actions.viewOriginal") });
  return {
    actions,
    additions: (context?.additions ?? []).map(({ itemId, text, sourceName }) => ({
      itemId,
      text,
      attribution: [sourceName],
    })),
    earlierArticles: (context?.earlierArticles ?? []).map((earlier) => ({
      itemId: earlier.id,
      text: earlier.title,
      attribution: [earlier.sourceName, formatShortDate(earlier.publishedAt)],
    })),
    next,
  };
}
