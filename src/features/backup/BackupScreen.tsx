import { format } from "date-fns/format";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { announce, Banner, Button, ButtonRow, Divider, Screen, Text } from "@/components";
import { BackupError, MAX_BACKUP_BYTES } from "@/domain/backup/backupFile";
import { useFormatters } from "@/i18n/useFormatters";
import { exportBackup, restoreBackup } from "@/services/backup/backup";
import { FileTooLargeError, pickFile } from "@/services/files/pickFile";
import { saveFile } from "@/services/files/saveFile";
import { useAction } from "@/services/query/useAction";
import { isStorageFullError } from "@/services/storageErrors";
import { createStyles } from "@/theme";

function FailureBanner({ error, action }: { error: Error; action: "export" | "restore" }) {
  const { t } = useTranslation();
  const limit = useFormatters().formatByteSize(MAX_BACKUP_BYTES);

  function getMessage(): string {
    if (isStorageFullError(error)) return t("common.storageFull");
    const isOversized = error instanceof FileTooLargeError;
    const code = error instanceof BackupError ? error.code : isOversized ? "tooLarge" : "failed";
    return code === "tooLarge" || code === "failed"
      ? t(`settings.backup.${action}.${code}`, { limit })
      : t(`settings.backup.restore.${code}`);
  }

  return <Banner variant="error" icon={CircleAlert} message={getMessage()} />;
}

function SectionText({ action }: { action: "export" | "restore" }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="leadHeadline" headingLevel={2}>
        {t(`settings.backup.${action}.title`)}
      </Text>
      <Text variant="standfirst" tone="secondary">
        {t(`settings.backup.${action}.message`)}
      </Text>
    </>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const exporting = useAction(
    async ({ database }) => {
      const name = `endpaper-backup-${format(new Date(), "yyyy-MM-dd")}.json`;
      await saveFile(name, await exportBackup(database), "application/json");
    },
    { onError: () => undefined },
  );
  const restoring = useAction(
    async ({ database }) => {
      const file = await pickFile(MAX_BACKUP_BYTES);
      if (!file) return null;
      const count = await restoreBackup(database, file.bytes);
      return count === 0
        ? t("settings.backup.restore.unchanged")
        : t("settings.backup.restore.done", { count });
    },
    { onSuccess: (message) => message && announce(message), onError: () => undefined },
  );

  return (
    <Screen title={t("settings.backup.title")} isScrollable contentStyle={styles.content}>
      <View style={styles.section}>
        <SectionText action="export" />
        {exporting.error && <FailureBanner error={exporting.error} action="export" />}
        <ButtonRow>
          <Button
            label={t("settings.backup.export.action")}
            icon={Download}
            isLoading={exporting.isPending}
            onPress={() => exporting.mutate()}
          />
        </ButtonRow>
      </View>
      <Divider />
      <View style={styles.section}>
        <SectionText action="restore" />
        {restoring.error && <FailureBanner error={restoring.error} action="restore" />}
        {restoring.data ? (
          <Banner variant="info" icon={CircleCheck} message={restoring.data} />
        ) : null}
        <ButtonRow>
          <Button
            label={t("settings.backup.restore.action")}
            icon={Upload}
            variant="secondary"
            isLoading={restoring.isPending}
            onPress={() => restoring.mutate()}
          />
        </ButtonRow>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  section: { gap: spacing.md },
}));
