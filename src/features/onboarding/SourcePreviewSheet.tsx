import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, SectionHeader, Sheet, showToast, Text } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { getSourceTitle } from "@/domain/sources/title";
import type { ResolvedSource } from "@/domain/sources/types";
import { PaperPicker } from "@/features/papers/PaperPicker";
import { requestSourceCapacity } from "@/features/sources/requestSourceCapacity";
import { SourceOrigin } from "@/features/sources/SourceOrigin";
import { translateContentWarning } from "@/i18n/translateContentWarning";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { followResolvedSource } from "@/services/sources/followSources";
import { createStyles } from "@/theme";

const HEADLINE_COUNT = 3;

function SourcePreview({ source }: { source: ResolvedSource }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const latestEntries = [...source.entries]
    .sort((first, second) => (second.publishedAt ?? 0) - (first.publishedAt ?? 0))
    .slice(0, HEADLINE_COUNT);
  return (
    <View>
      <SourceOrigin source={source} />
      <SectionHeader title={t("onboarding.preview.latest")} />
      {latestEntries.length === 0 && <Text tone="secondary">{t("onboarding.preview.empty")}</Text>}
      {latestEntries.map(({ id, title, contentWarning, publishedAt }) => (
        <View key={id} accessible style={styles.entry}>
          <Text variant="headline" numberOfLines={3} isContent>
            {contentWarning ? translateContentWarning(contentWarning, t) : title}
          </Text>
          {publishedAt !== null && (
            <Text variant="metadata" tone="secondary">
              {formatRelativeTime(publishedAt)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface SourcePreviewSheetProps {
  source: ResolvedSource | null;
  papers: Paper[];
  initialPaperId: string;
  onClose: () => void;
  onFollowed: () => void;
}

export function SourcePreviewSheet(props: SourcePreviewSheetProps) {
  const { source, papers, initialPaperId, onClose, onFollowed } = props;
  const { t } = useTranslation();
  const [paperIds, setPaperIds] = useState([initialPaperId]);
  const follow = useAction(async ({ database }, resolvedSource: ResolvedSource) => {
    if (!(await requestSourceCapacity(database, [resolvedSource]))) return;
    await followResolvedSource(database, resolvedSource, paperIds);
    showToast({ message: t("onboarding.following", { title: getSourceTitle(resolvedSource) }) });
    onFollowed();
  });

  return (
    <Sheet
      isVisible={source !== null}
      onClose={onClose}
      title={source ? getSourceTitle(source) : ""}
      footer={
        <Button
          label={t("onboarding.preview.follow")}
          disabled={paperIds.length === 0}
          isLoading={follow.isPending}
          onPress={() => source && follow.mutate(source)}
        />
      }
    >
      <View>
        {source && <SourcePreview source={source} />}
        {papers.length > 1 && (
          <PaperPicker
            papers={papers}
            selectedIds={paperIds}
            onToggle={(paperId, isSelected) =>
              setPaperIds(
                isSelected ? [...paperIds, paperId] : paperIds.filter((id) => id !== paperId),
              )
            }
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  entry: { gap: spacing.xs, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.rule },
}));
