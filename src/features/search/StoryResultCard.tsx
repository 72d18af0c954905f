import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns/parseISO";
import Lock from "lucide-react-native/icons/lock";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Icon, NewsroomAvatar } from "@/components";
import type { StoryResult } from "@/database/repositories/search";
import { canOpenArchiveDay } from "@/domain/entitlements/policy";
import { createExcerpt } from "@/domain/search/createExcerpt";
import type { SearchTerm } from "@/domain/search/searchQuery";
import { LibraryCard } from "@/features/library/LibraryCard";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useFormatters } from "@/i18n/useFormatters";
import { useCurrentDate } from "@/services/useCurrentDate";
import { useIsUnlocked } from "@/stores/settingsStore";
import { SPACING } from "@/theme";

import { MatchedText } from "./MatchedText";

export function StoryResultCard({ story, terms }: { story: StoryResult; terms: SearchTerm[] }) {
  const { item, text, editionId, archivedAt } = story;
  const { t } = useTranslation();
  const { formatDay, formatMetadata } = useFormatters();
  const navigation = useNavigation();
  const isUnlocked = useIsUnlocked();
  const today = useCurrentDate();
  const isLocked =
    archivedAt !== null && !canOpenArchiveDay(new Date(archivedAt), parseISO(today), isUnlocked);
  const excerpt = useMemo(
    () => (item.contentWarning === null ? createExcerpt(text || item.summary, terms) : ""),
    [item, text, terms],
  );

  async function openStory(): Promise<void> {
    if (isLocked && !(await requestUnlock("archive"))) return;
    navigation.navigate("Article", { itemId: item.id, ...(editionId !== null && { editionId }) });
  }

  return (
    <LibraryCard
      badge={
        isLocked ? (
          <Icon icon={Lock} size={15} tone="accent" />
        ) : (
          <NewsroomAvatar name={item.sourceName} />
        )
      }
      metadata={formatMetadata([
        isLocked && t("search.locked"),
        item.sourceName,
        formatDay(item.publishedAt),
      ])}
      onPress={() => void openStory()}
    >
      <MatchedText text={item.title} terms={terms} variant="headline" numberOfLines={3} />
      {excerpt !== "" && (
        <MatchedText
          text={excerpt}
          terms={terms}
          variant="standfirst"
          tone="secondary"
          numberOfLines={3}
          style={{ marginTop: -SPACING.xs }}
        />
      )}
    </LibraryCard>
  );
}
