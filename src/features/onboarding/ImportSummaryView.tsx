import { StackActions, useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, ListRow, Text } from "@/components";
import { FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { openTab } from "@/features/navigation/navigationRef";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useFormatters } from "@/i18n/useFormatters";
import type { ImportSummary } from "@/services/sources/opmlTransfer";
import { useIsUnlocked } from "@/stores/settingsStore";
import { createStyles } from "@/theme";

function CountRow({ count, ...props }: { title: string; subtitle?: string; count: number }) {
  const { formatNumber } = useFormatters();
  if (count === 0) return null;
  return <ListRow {...props} accessory={<Text variant="headline">{formatNumber(count)}</Text>} />;
}

export function ImportSummaryView({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const newCount = summary.addedCount + summary.pausedCount;
  // The reader can unlock from this view, which resumes the paused sources.
  const pausedCount = useIsUnlocked() ? 0 : summary.pausedCount;

  return (
    <EmptyState
      icon={Check}
      title={t(newCount > 0 ? "onboarding.import.doneTitle" : "onboarding.import.nothingNewTitle")}
    >
      <View style={styles.counts}>
        <CountRow title={t("onboarding.import.added")} count={newCount - pausedCount} />
        <CountRow title={t("onboarding.import.followed")} count={summary.followedCount} />
        <CountRow
          title={t("onboarding.import.paused")}
          subtitle={t("onboarding.import.pausedHint", { count: FREE_SOURCE_LIMIT })}
          count={pausedCount}
        />
        <CountRow
          title={t("onboarding.import.skipped")}
          subtitle={t("onboarding.import.skippedHint")}
          count={summary.skippedCount}
        />
      </View>
      <Button
        label={t("onboarding.startReading")}
        onPress={() => openTab("Paper", { paperId: DEFAULT_PAPER_ID })}
      />
      {pausedCount > 0 && (
        <Button
          label={t("sources.liftLimit")}
          variant="secondary"
          onPress={() => void requestUnlock("sources")}
        />
      )}
      <Button
        label={t("onboarding.import.review")}
        variant="text"
        onPress={() => navigation.dispatch(StackActions.popTo("Sources"))}
      />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  counts: { marginBottom: spacing.md, borderTopWidth: 1, borderColor: colors.rule },
}));
