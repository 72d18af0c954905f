import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";

import { Banner, Screen } from "@/components";
import { isAccountDisabled, type MailAccount } from "@/domain/mail/mailbox";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";
import { createStyles } from "@/theme";

import { DisconnectButton } from "./DisconnectButton";
import { MailIntroduction } from "./MailIntroduction";
import { MailLoginForm } from "./MailLoginForm";
import type { MailboxOverview } from "./useMailboxOverview";

/** Connects a mailbox, or asks for the password of the connected one. */
export function MailLoginView({ overview: { account, source } }: { overview: MailboxOverview }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mail } = useServices();
  const reason = account && isAccountDisabled(account) ? "disabled" : "missing";
  const sync = useAction(() => mail.syncMailbox());

  async function resumeSync(currentAccount: MailAccount, password: string): Promise<void> {
    await mail.replacePassword(currentAccount, password);
    sync.mutate();
  }

  return (
    <Screen title={t("mail.title")} maxWidth="narrow" isScrollable contentStyle={styles.content}>
      {account ? (
        <>
          <MailIntroduction
            icon={KeyRound}
            title={t(`mail.password.${reason}Title`)}
            message={t(`mail.password.${reason}Message`, { username: account.username })}
          />
          <MailLoginForm
            key="password"
            account={account}
            onSubmit={({ password }) => resumeSync(account, password)}
          />
          <DisconnectButton account={account} />
        </>
      ) : (
        <>
          <MailIntroduction
            icon={Mail}
            title={t("mail.intro.title")}
            message={t("mail.intro.message")}
          />
          {source && (
            <Banner variant="info" icon={MonitorSmartphone} message={t("mail.intro.elsewhere")} />
          )}
          <MailLoginForm key="connection" account={null} onSubmit={mail.connectMailbox} />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.xl } }));
