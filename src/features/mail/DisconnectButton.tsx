import { useTranslation } from "react-i18next";

import { Button, confirmAction } from "@/components";
import type { MailAccount } from "@/domain/mail/mailbox";
import { useAction } from "@/services/query/useAction";

interface DisconnectButtonProps {
  account: MailAccount;
  isInHeader?: boolean;
}

export function DisconnectButton({ account, isInHeader }: DisconnectButtonProps) {
  const { t } = useTranslation();
  const disconnection = useAction(({ mail }) => mail.disconnectMailbox());

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("mail.disconnect.title"),
      message: t(account.isReviewed ? "mail.disconnect.message" : "mail.disconnect.reviewMessage"),
      confirmLabel: t("mail.disconnect.action"),
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  return (
    <Button
      label={t("mail.disconnect.action")}
      variant={isInHeader ? "text" : "secondary"}
      size={isInHeader ? "small" : undefined}
      isLoading={disconnection.isPending}
      onPress={() => void confirmDisconnection()}
    />
  );
}
