import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  ErrorState,
  ListSkeleton,
  NewsroomAvatar,
  SectionHeader,
  SwitchRow,
  Text,
  useContentInsets,
} from "@/components";
import { getMailSenders, setSenderOverride } from "@/database/repositories/mailSenders";
import { isNewsletter } from "@/domain/mail/classifyMessage";
import type { MailSender } from "@/domain/mail/mailbox";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { createStyles } from "@/theme";

type Row = MailSender | "newsletters" | "none" | "others";

/** Groups by detected category rather than by choice, so that a row stays put when it is toggled. */
function createRows(senders: MailSender[]): Row[] {
  const detected = senders.filter((sender) => sender.category === "newsletter");
  const others = senders.filter((sender) => sender.category !== "newsletter");
  return [
    "newsletters",
    ...(detected.length > 0 ? detected : ["none" as const]),
    ...(others.length > 0 ? ["others" as const, ...others] : []),
  ];
}

interface MailSenderListProps {
  header: ReactElement;
  onSenderEnabled?: () => void;
}

export function MailSenderList({ header, onSenderEnabled }: MailSenderListProps) {
  const { t } = useTranslation();
  const { formatMetadata } = useFormatters();
  const styles = useStyles();
  const contentInsets = useContentInsets();
  const senders = useDatabaseQuery({
    queryKey: ["mail", "senders"],
    topics: ["mail", "mailSender"],
    read: getMailSenders,
  });
  const override = useAction(
    ({ database }, choice: { address: string; isEnabled: boolean }) =>
      setSenderOverride(database, choice.address, choice.isEnabled),
    { onSuccess: (_result, { isEnabled }) => isEnabled && onSenderEnabled?.() },
  );

  function renderRow({ item: row }: { item: Row }) {
    if (row === "none") {
      return (
        <Text tone="secondary" style={styles.emptyMessage}>
          {t("mail.senders.none")}
        </Text>
      );
    }
    if (typeof row === "string") return <SectionHeader title={t(`mail.senders.${row}`)} />;
    const { address, category, messageCount } = row;
    const name = row.name || address;
    const detail =
      category === "newsletter"
        ? t("mail.senders.messageCount", { count: messageCount })
        : t(`mail.category.${category}`);
    return (
      <SwitchRow
        title={name}
        subtitle={row.name ? formatMetadata([address, detail]) : detail}
        leading={<NewsroomAvatar name={name} size={38} />}
        value={isNewsletter(category, row.userOverride)}
        onValueChange={(isEnabled) => override.mutate({ address, isEnabled })}
      />
    );
  }

  return (
    <FlashList
      data={senders.data ? createRows(senders.data) : []}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === "string" ? row : `sender:${row.address}`)}
      getItemType={(row) => (typeof row === "string" ? row : "sender")}
      ListHeaderComponent={header}
      ListEmptyComponent={
        senders.isError ? <ErrorState onRetry={senders.refetch} /> : <ListSkeleton rowCount={4} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  emptyMessage: { paddingVertical: spacing.sm },
}));
