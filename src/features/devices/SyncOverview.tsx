import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Shield from "lucide-react-native/icons/shield";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  Button,
  ButtonRow,
  confirmAction,
  ListRow,
  SectionHeader,
  showToast,
  Spinner,
  Text,
} from "@/components";
import { countOutboxEntries } from "@/database/repositories/outbox";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { createStyles } from "@/theme";

import { DeviceList } from "./DeviceList";
import { EnterCodeButton, ShowCodeButton } from "./LinkActions";
import { DEVICES_QUERY_KEY } from "./useLinkedDevices";

function SyncRow({ statusLabel }: { statusLabel: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: count } = useDatabaseQuery({
    queryKey: ["outboxCount"],
    topics: ["outbox"],
    read: countOutboxEntries,
  });
  const syncing = useAction(async ({ sync }) => {
    await sync.syncNow();
    await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
  });
  return (
    <ListRow
      icon={RefreshCw}
      title={count ? t("devices.pending", { count }) : t("devices.nonePending")}
      subtitle={statusLabel}
      trailing={
        <Button
          label={t("devices.syncNow")}
          variant="secondary"
          size="small"
          isLoading={syncing.isPending}
          onPress={() => syncing.mutate()}
        />
      }
    />
  );
}

function DeleteDataRow() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const deletion = useAction(async ({ sync }) => {
    await sync.deleteServerData();
    queryClient.removeQueries({ queryKey: DEVICES_QUERY_KEY });
    showToast({ message: t("devices.deleteData.done") });
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("devices.deleteData.title"),
      message: t("devices.deleteData.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListRow
      icon={Trash2}
      title={t("devices.deleteData.action")}
      isDestructive
      disabled={deletion.isPending}
      accessory={deletion.isPending && <Spinner />}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function SyncOverview(props: { statusLabel: string; isQuotaExceeded: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.introduction}>
        {props.isQuotaExceeded && <Banner variant="error" message={t("devices.quotaExceeded")} />}
        <Text variant="leadHeadline" headingLevel={2}>
          {t("devices.heading")}
        </Text>
        <Text variant="standfirst" tone="secondary" style={styles.message}>
          {t("devices.introduction")}
        </Text>
        <ButtonRow>
          <ShowCodeButton />
          <EnterCodeButton variant="secondary" />
        </ButtonRow>
      </View>
      <DeviceList />
      <SectionHeader title={t("devices.syncTitle")} />
      <SyncRow statusLabel={props.statusLabel} />
      <ListRow
        icon={Shield}
        title={t("devices.privacy")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <DeleteDataRow />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
  message: { marginBottom: spacing.sm },
}));
