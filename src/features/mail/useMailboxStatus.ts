import { useTranslation } from "react-i18next";

import { isAccountDisabled } from "@/domain/mail/mailbox";
import { useFormatters } from "@/i18n/useFormatters";

import { useMailboxOverview } from "./useMailboxOverview";

interface MailboxStatus {
  /** True when the mailbox's row or badge should show a problem. */
  needsAttention: boolean;
  label: string;
}

/** Returns null while loading, and when no device has a mailbox. */
export function useMailboxStatus(): MailboxStatus | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const overview = useMailboxOverview().data;
  if (!overview) return null;
  const { account, source, hasPassword, failedMoves } = overview;
  const createProblem = (label: string) => ({ needsAttention: true, label });

  if (!account) return source && { needsAttention: false, label: t("mail.status.elsewhere") };
  if (isAccountDisabled(account)) return createProblem(t("mail.status.disabled"));
  if (!hasPassword) return createProblem(t("mail.status.needsPassword"));
  if (!account.isReviewed) return createProblem(t("mail.status.reviewing"));
  if (failedMoves.length > 0) {
    return createProblem(t("mail.status.moveFailed", { count: failedMoves.length }));
  }
  // Being offline has its own banner.
  if (account.lastError && account.lastError.code !== "serverUnreachable") {
    return createProblem(t("mail.status.checkFailed"));
  }
  const time = formatRelativeTime(account.lastSyncAt ?? 0);
  return { needsAttention: false, label: t("mail.status.checked", { time }) };
}
