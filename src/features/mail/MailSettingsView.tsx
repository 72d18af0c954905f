import Image from "lucide-react-native/icons/image";
import Mail from "lucide-react-native/icons/mail";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { Button, IconButton, ListRow, Screen } from "@/components";
import { blockAllSenderImages, getSendersWithImages } from "@/database/repositories/mailSenders";
import { MAILBOX_SOURCE_ID, type MailAccount } from "@/domain/mail/mailbox";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import { usePapers } from "@/features/papers/usePapers";
import { useSourceAssignment } from "@/features/papers/useSourceAssignment";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

import { DisconnectButton } from "./DisconnectButton";
import { MailNotices } from "./MailNotices";
import { MailPaperPicker } from "./MailPaperPicker";
import { MailSenderList } from "./MailSenderList";
import type { MailboxOverview } from "./useMailboxOverview";

function ImagePermissionRow() {
  const { t } = useTranslation();
  const { data: senders = [] } = useDatabaseQuery({
    queryKey: ["mail", "sendersWithImages"],
    topics: ["mailSender"],
    read: getSendersWithImages,
  });
  const reset = useAction(({ database }) => blockAllSenderImages(database));
  if (senders.length === 0) return null;
  return (
    <ListRow
      icon={Image}
      title={t("mail.images.title")}
      subtitle={t("mail.images.allowed", { count: senders.length })}
      trailing={
        <Button
          label={t("mail.images.reset")}
          variant="secondary"
          size="small"
          onPress={() => reset.mutate()}
        />
      }
    />
  );
}

interface MailSettingsViewProps {
  overview: MailboxOverview;
  account: MailAccount;
}

/** The connected mailbox: its status, papers and senders. */
export function MailSettingsView({ overview, account }: MailSettingsViewProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const papers = usePapers().data ?? [];
  const sync = useAction(({ mail }) => mail.syncMailbox());
  const startSync = () => sync.mutate();
  const assignment = useSourceAssignment(papers, MAILBOX_SOURCE_ID);

  const time = formatRelativeTime(account.lastSyncAt ?? 0);
  const header = (
    <>
      <ListRow
        icon={Mail}
        title={account.username}
        subtitle={sync.isPending ? t("mail.status.checking") : t("mail.status.checked", { time })}
        trailing={
          <IconButton
            icon={RefreshCw}
            variant="secondary"
            label={t("mail.checkNow")}
            disabled={sync.isPending}
            onPress={startSync}
            style={{ marginEnd: -6 }}
          />
        }
      />
      <ImagePermissionRow />
      <MailNotices overview={overview} onRetry={startSync} />
      <MailPaperPicker {...assignment} />
    </>
  );

  return (
    <Screen
      title={t("mail.title")}
      banner={<ConnectionBanner />}
      actions={<DisconnectButton account={account} isInHeader />}
    >
      <MailSenderList header={header} onSenderEnabled={startSync} />
    </Screen>
  );
}
