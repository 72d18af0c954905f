import VolumeOff from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";

import {
  Button,
  ErrorState,
  ListRow,
  ListSkeleton,
  Screen,
  SectionHeader,
  Text,
} from "@/components";
import { getActiveMutes, type Mute, saveMutes } from "@/database/repositories/mutes";
import { deleteRecords } from "@/database/repositories/records";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useFormatters } from "@/i18n/useFormatters";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { useCurrentDate } from "@/services/useCurrentDate";

import { MuteForm } from "./MuteForm";

function MuteRow({ mute: { id, phrase, expiresAt } }: { mute: Mute }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { mutate: deleteMute } = useUndoableAction(async (database) => {
    await deleteRecords(database, "mute", [id]);
    return {
      message: t("papers.mutes.removed", { phrase }),
      undo: () => saveMutes(database, [phrase], expiresAt),
    };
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
          onPress={() => deleteMute()}
        />
      }
    />
  );
}

function MuteList() {
  const { t } = useTranslation();
  const today = useCurrentDate();
  // Mutes expire at the end of a day, so the date is part of the key.
  const {
    data: mutes,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ["mutes", today],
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
