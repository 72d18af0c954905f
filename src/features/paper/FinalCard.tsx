import { useIsFocused } from "@react-navigation/native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import Check from "lucide-react-native/icons/check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Text } from "@/components";
import { finishEdition } from "@/database/repositories/editions";
import type { EditionContent } from "@/domain/editions/types";
import { getEditionTotals } from "@/domain/editions/views";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { EndCardFrame } from "./EndCardFrame";
import { MarkRestButton, NextSteps } from "./FinalCardActions";

interface FinalCardProps {
  edition: EditionContent;
  /** True while the card is scrolled into view. */
  isReached: boolean;
  /** Absent for an edition from the archive, which reading does not finish. */
  onRefresh?: () => void;
}

export function FinalCard({ edition, isReached, onRefresh }: FinalCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateline, formatNumber } = useFormatters();
  const { newsroomCount, repeatCount } = getEditionTotals(edition.cards);
  const { mutate: markFinished } = useAction(({ database }, id: number) =>
    finishEdition(database, id),
  );
  const isCurrent = onRefresh !== undefined;
  const isEmpty = edition.cards.length === 0;
  const isFocused = useIsFocused();
  const isFinishing =
    isReached && isFocused && isCurrent && !isEmpty && edition.finishedAt === null;

  useEffect(() => {
    if (!isFinishing) return;
    markFinished(edition.id);
    if (Platform.OS !== "web") void notificationAsync(NotificationFeedbackType.Success);
  }, [isFinishing, markFinished, edition.id]);

  const figures = [
    ["stories", edition.cards.length],
    ["sources", newsroomCount],
    ["repeats", repeatCount],
  ] as const;
  const notes = [
    isCurrent && t(isEmpty ? "paper.final.nothingNew" : "paper.final.message"),
    edition.overflowCount > 0 && t("paper.final.overflow", { count: edition.overflowCount }),
    edition.mutedCount > 0 && t("paper.final.muted", { count: edition.mutedCount }),
  ].filter((note) => note !== false);

  return (
    <EndCardFrame
      icon={Check}
      title={t(isCurrent ? "paper.final.title" : "paper.final.archiveTitle")}
      subtitle={formatDateline(edition.builtAt)}
    >
      {!isEmpty && (
        <View style={styles.figures}>
          {figures.map(([name, count], index) => (
            <View key={name} accessible style={[styles.figure, index > 0 && styles.ruledFigure]}>
              <Text variant="masthead" isCentered>
                {formatNumber(count)}
              </Text>
              <Text variant="metadata" tone="secondary" isCentered>
                {t(`paper.final.${name}`, { count })}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={styles.group}>
        {notes.map((note) => (
          <Text key={note} variant="standfirst" tone="secondary" isCentered>
            {note}
          </Text>
        ))}
      </View>
      <View style={styles.group}>
        <MarkRestButton cards={edition.cards} />
        {onRefresh && <NextSteps edition={edition} onRefresh={onRefresh} />}
      </View>
    </EndCardFrame>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  figures: { flexDirection: "row" },
  figure: { flex: 1, padding: spacing.xs },
  ruledFigure: { borderStartWidth: 1, borderColor: colors.rule },
  group: { gap: spacing.sm },
}));
