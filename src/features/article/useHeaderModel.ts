import { useTranslation } from "react-i18next";

import { getNewsroomColor, getNewsroomInitial } from "@/components";
import { getLengthLabel, useLanguageCode } from "@/features/stories/storyText";
import { useFormatters } from "@/i18n/useFormatters";
import { useBreakpoint } from "@/theme";

import type { Article } from "./articleQueries";
import type { HeaderModel } from "./document/types";
import type { StoryContext } from "./useStoryContext";

const PILL_WIDTH = 150;
const MAX_FULL_SIZE_TITLE_LENGTH = 100;
/** A shorter text is read as quickly as its summary. */
const MIN_SUMMARIZED_WORD_COUNT = 120;

export function useHeaderModel(
  { item, versions }: Article,
  context: StoryContext,
  isConcealed: boolean,
): HeaderModel {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const getLanguageCode = useLanguageCode();
  const { contentWidth } = useBreakpoint("text");
  const pillCount = versions.length === 2 ? 2 : Math.floor(contentWidth / PILL_WIDTH);
  const hiddenCount = versions.length - pillCount;
  const isComplete = item.extractionState === "ok";
  const hasSummary = isComplete && !isConcealed && item.wordCount >= MIN_SUMMARIZED_WORD_COUNT;
  const titleSize = item.title.length > MAX_FULL_SIZE_TITLE_LENGTH ? "compact" : "full";

  return {
    sourceName: item.sourceName,
    title: item.title,
    // A post's title is only the start of its text.
    titleStyle: item.kind === "post" ? "hidden" : titleSize,
    metadata: [
      item.author !== item.sourceName && item.author,
      formatShortDate(item.publishedAt),
      isComplete && getLengthLabel(item, t),
    ],
    pills: versions.slice(0, versions.length > 1 ? pillCount : 0).map((version) => ({
      itemId: version.id,
      name: version.sourceName,
      initial: getNewsroomInitial(version.sourceName),
      color: getNewsroomColor(version.sourceName) ?? "",
      languageCode: getLanguageCode(version),
    })),
    morePill:
      hiddenCount > 0
        ? {
            text: t("paper.versions.count", { value: hiddenCount }),
            label: t("paper.versions.more", { count: hiddenCount }),
          }
        : null,
    summary: hasSummary ? (context?.summary ?? null) : [],
  };
}
