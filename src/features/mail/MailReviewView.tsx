import Inbox from "lucide-react-native/icons/inbox";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ErrorState, ErrorText, ListSkeleton, Screen } from "@/components";
import { MAILBOX_SOURCE_ID, type MailAccount } from "@/domain/mail/mailbox";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { openTab } from "@/features/navigation/navigationRef";
import { usePapers } from "@/features/papers/usePapers";
import { getSourcePaperIds } from "@/features/papers/useSourceAssignment";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { describeMailError, describeMailFailure } from "./describeMailError";
import { DisconnectButton } from "./DisconnectButton";
import { MailIntroduction } from "./MailIntroduction";
import { MailPaperPicker } from "./MailPaperPicker";
import { MailSenderList } from "./MailSenderList";

/** Scans a newly connected mailbox, and lets the reader confirm its senders and papers. */
export function MailReviewView({ account }: { account: MailAccount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const papers = (usePapers().data ?? []).filter((paper) => !paper.isOverLimit);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  // A linked device may have chosen the papers already.
  const assignedIds = getSourcePaperIds(papers, MAILBOX_SOURCE_ID);
  const paperIds = chosenIds ?? (assignedIds.length > 0 ? assignedIds : [DEFAULT_PAPER_ID]);

  const { mutate: startScan, ...scan } = useAction(({ mail }) => mail.syncMailbox());
  useEffect(() => startScan(), [startScan]);

  const completion = useAction(
    async ({ mail, editions }) => {
      await mail.finishReview(t("mail.title"), paperIds);
      for (const paperId of paperIds) await editions.rebuildPaper(paperId);
    },
    // The footer shows the failure.
    { onSuccess: () => openTab("Paper", { paperId: paperIds[0] }), onError: () => undefined },
  );

  if (account.lastSyncAt === null) {
    const hasFailed = !scan.isPending && (scan.isError || account.lastError !== null);
    return (
      <Screen title={t("mail.title")} isScrollable contentStyle={styles.scan}>
        {hasFailed ? (
          <ErrorState
            title={t("mail.status.checkFailed")}
            message={account.lastError ? describeMailFailure(t, account.lastError) : undefined}
            onRetry={startScan}
          >
            <DisconnectButton account={account} />
          </ErrorState>
        ) : (
          <>
            <MailIntroduction
              icon={Inbox}
              title={t("mail.review.title")}
              message={t("mail.review.scanning")}
            />
            <ListSkeleton rowCount={5} />
          </>
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <MailIntroduction
        icon={Inbox}
        title={t("mail.review.title")}
        message={t("mail.review.message")}
      />

      <MailPaperPicker
        papers={papers}
        selectedIds={paperIds}
        onToggle={(paperId, isSelected) =>
          setChosenIds(
            isSelected ? [...paperIds, paperId] : paperIds.filter((id) => id !== paperId),
          )
        }
      />
    </>
  );
  const footer = (
    <>
      {completion.error && <ErrorText message={describeMailError(t, completion.error)} />}
      <ButtonRow>
        <Button
          label={t("mail.review.finish")}
          isLoading={completion.isPending}
          onPress={() => completion.mutate()}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={t("mail.title")}
      actions={<DisconnectButton account={account} isInHeader />}
      footer={footer}
    >
      <MailSenderList header={header} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ scan: { gap: spacing.lg } }));
