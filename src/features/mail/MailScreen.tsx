import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from "@/components";
import { canAddSource, FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import { isAccountDisabled } from "@/domain/mail/mailbox";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useIsUnlocked } from "@/stores/settingsStore";

import { MailLoginView } from "./MailLoginView";
import { MailReviewView } from "./MailReviewView";
import { MailSettingsView } from "./MailSettingsView";
import { useMailboxOverview } from "./useMailboxOverview";

function SourceLimitState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={t("mail.locked.title", { limit: FREE_SOURCE_LIMIT })}
      message={t("mail.locked.message")}
    >
      <Button label={t("mail.locked.unlock")} onPress={() => void requestUnlock("sources")} />
      <Button
        label={t("mail.locked.manage")}
        variant="secondary"
        onPress={() => navigation.navigate("Sources", undefined, { pop: true })}
      />
    </EmptyState>
  );
}

export function MailScreen() {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked();
  const { data: overview, isError, refetch } = useMailboxOverview();

  if (!overview) {
    return (
      <Screen title={t("mail.title")} isScrollable>
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={3} />}
      </Screen>
    );
  }
  const { account, source, sourceCount, hasPassword } = overview;
  if (!account && !source && !canAddSource(sourceCount, isUnlocked)) {
    return (
      <Screen title={t("mail.title")} isScrollable>
        <SourceLimitState />
      </Screen>
    );
  }
  if (!account || !hasPassword || isAccountDisabled(account)) {
    return <MailLoginView overview={overview} />;
  }
  if (!account.isReviewed) return <MailReviewView account={account} />;
  return <MailSettingsView overview={overview} account={account} />;
}
