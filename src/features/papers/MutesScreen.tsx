import VolumeOff from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";

import {
  Button,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  SectionHeader,
  showToast,
  Text,
} from "@/components";
import { getActiveMutes, type Mute, saveMutes } from "@/database/repositories/mutes";
import { deleteRecords } from "@/database/repositories/records";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

import { MuteForm } from "./MuteForm";

function MuteRow({ mute: { id, phrase, expiresAt } }: { mute: Mute }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const restore = useAction(({ database }) => saveMutes(database, [phrase], expiresAt));
  const unmute = useAction(async ({ database }) => {
    await deleteRecords(database, "mute", [id]);
    showToast({
      message: t("papers.mutes.removed", { phrase }),
      actionLabel: t("common.undo"),
      onAction: () => restore.mutate(),
    });
  });
  return (
    <ListRow
      icon={VolumeOff}
      title={phrase}
      subtitle={
        expiresAt === null
          ? t("papers.mutes.forever")
          : t("papers.mutes.until", { date: formatShortDate(expiresAt) })
      }
      trailing={
        <Button
          label={t("papers.mutes.unmute")}
          aria-label={t("papers.mutes.unmuteLabel", { phrase })}
          variant="secondary"
          size="small"
          onPress={() => unmute.mutate()}
        />
      }
    />
  );
}

function MuteList() {
  const { t } = useTranslation();
  // Mutes expire at the end of a day, so the date is part of the key.
  const {
    data: mutes,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ["mutes", new Date().toDateString()],
    topics: ["mute"],
    read: getActiveMutes,
  });
  if (!mutes) return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={2} />;
  if (mutes.length === 0) return <Text tone="secondary">{t("papers.mutes.empty")}</Text>;
  return mutes.map((mute) => <MuteRow key={mute.id} mute={mute} />);
}

export function MutesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("papers.mutes.title")} isScrollable>
      <Text variant="standfirst" tone="secondary">
        {t("papers.mutes.intro")}
      </Text>
      <MuteForm />
      <SectionHeader title={t("papers.mutes.listTitle")} />
      <MuteList />
    </Screen>
  );
}
