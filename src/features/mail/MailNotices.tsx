import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components";
import { createStyles } from "@/theme";

import { describeMailFailure } from "./describeMailError";
import type { MailboxOverview } from "./useMailboxOverview";

interface MailNoticesProps {
  overview: MailboxOverview;
  onRetry: () => void;
}

export function MailNotices({ overview, onRetry }: MailNoticesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account, source, failedMoves, skippedCount } = overview;
  const [failedMove] = failedMoves;
  const failure = failedMove
    ? t("mail.notice.moveFailed", {
        count: failedMoves.length,
        reason: t(`mail.error.${failedMove.errorCode}`),
      })
    : account?.lastError && describeMailFailure(t, account.lastError);

  return (
    <View>
      {failure ? (
        <Banner
          variant="error"
          icon={CircleAlert}
          message={failure}
          actionLabel={t("common.retry")}
          onAction={onRetry}
          style={styles.notice}
        />
      ) : null}
      {(source?.isPaused || source?.isOverLimit) && (
        <Banner
          variant="info"
          icon={Info}
          message={t("mail.notice.paused")}
          style={styles.notice}
        />
      )}
      {skippedCount > 0 && (
        <Banner
          variant="info"
          icon={Info}
          message={t("mail.notice.skipped", { count: skippedCount })}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ notice: { marginTop: spacing.md } }));
