import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { SegmentedProgress, Text } from "@/components";
import type { EditionContent } from "@/domain/editions/types";
import { getEditionTotals } from "@/domain/editions/views";
import { useFormatters } from "@/i18n/useFormatters";
import type { RefreshProgress } from "@/services/refresh/refresher";
import { useServices } from "@/services/ServicesContext";
import { createStyles, useBreakpoint } from "@/theme";

/** Where each phase starts on the progress bar, and its share of the bar. */
const PHASE_RANGES = { sources: [0, 0.4], articles: [0.4, 0.5], grouping: [0.9, 0.1] } as const;

function getProgressPercent({ phase, completedCount, totalCount }: RefreshProgress): number {
  const [start, share] = PHASE_RANGES[phase];
  return Math.round(100 * (start + (share * completedCount) / Math.max(1, totalCount)));
}

function useReadingStatus(edition: EditionContent | null): string {
  const { t } = useTranslation();
  const { formatMetadata } = useFormatters();
  const cards = edition?.cards ?? [];
  const { readCount, remainingMinutes } = getEditionTotals(cards);
  const isStarted = readCount > 0;
  return formatMetadata([
    cards.length > 0 &&
      (isStarted
        ? t("paper.dateline.read", { readCount, totalCount: cards.length })
        : t("paper.dateline.stories", { count: cards.length })),
    remainingMinutes > 0 &&
      t(isStarted ? "paper.dateline.minutesLeft" : "paper.length.short", {
        count: remainingMinutes,
      }),
  ]);
}

interface DatelineProps {
  edition: EditionContent | null;
  /** Shows the progress of a refresh in place of the reading progress. */
  isRefreshing?: boolean;
}

export function Dateline({ edition, isRefreshing }: DatelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gutter } = useBreakpoint("wide");
  const { formatDateline } = useFormatters();
  const readingStatus = useReadingStatus(edition);
  const progress = useStore(useServices().refresher.status, (status) =>
    isRefreshing ? status.progress : null,
  );
  const status = progress ? t(`paper.refresh.${progress.phase}`, { ...progress }) : readingStatus;

  return (
    <View style={[styles.dateline, { marginHorizontal: gutter }]}>
      <View style={styles.line}>
        <Text variant="kicker">{formatDateline(edition?.builtAt ?? new Date())}</Text>
        <Text variant="kicker" tone={progress ? "accent" : "secondary"}>
          {status}
        </Text>
      </View>
      {progress ? (
        <View
          accessible
          role="progressbar"
          aria-label={t("paper.refresh.label")}
          aria-valuenow={getProgressPercent(progress)}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${getProgressPercent(progress)}%` }]} />
        </View>
      ) : (
        <SegmentedProgress
          label={t("paper.dateline.label")}
          segments={edition?.cards.map((card) => card.isRead) ?? []}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // The padding keeps scrolled text off the progress bar.
  dateline: { paddingBottom: spacing.xs, borderTopWidth: 2, borderColor: colors.ink },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  track: { height: 3, backgroundColor: colors.fill },
  bar: { height: 3, backgroundColor: colors.accent },
}));
