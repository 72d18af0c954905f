import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, ListRow } from "@/components";
import type { Paper } from "@/domain/papers/paper";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { useMailboxStatus } from "@/features/mail/useMailboxStatus";
import { usePaperName } from "@/features/papers/usePapers";
import { useFormatters } from "@/i18n/useFormatters";

import { SOURCE_ICONS } from "./sourceKinds";
import { getSourceSection } from "./sourceRows";
import { useRetrySource } from "./useSourceActions";

function RetryButton({ source }: { source: Source }) {
  const { t } = useTranslation();
  const retry = useRetrySource();
  return (
    <Button
      label={t("common.retry")}
      aria-label={t("sources.retry.label", { title: getSourceTitle(source) })}
      variant="secondary"
      size="small"
      isLoading={retry.isPending}
      onPress={() => retry.mutate(source)}
    />
  );
}

function MailboxRow({ source, paperNames }: { source: Source; paperNames: string }) {
  const navigation = useNavigation();
  const { formatMetadata } = useFormatters();
  const status = useMailboxStatus();
  return (
    <ListRow
      icon={SOURCE_ICONS.newsletter}
      title={source.title}
      subtitle={formatMetadata([!status?.needsAttention && paperNames, status?.label])}
      subtitleTone={status?.needsAttention ? "danger" : "secondary"}
      onPress={() => navigation.navigate("Mail")}
    />
  );
}

export function SourceRow({ source, papers }: { source: Source; papers: Paper[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPaperName = usePaperName();
  const { formatList, formatMetadata, formatRelativeTime } = useFormatters();
  const ownPapers = papers.filter((paper) => paper.sourceIds.includes(source.id));
  const paperNames = formatList(ownPapers.map(getPaperName)) || t("sources.noPaper");
  if (source.kind === "newsletter") return <MailboxRow source={source} paperNames={paperNames} />;

  const { id, lastError, lastFetchedAt } = source;
  const section = getSourceSection(source);
  const fetchTime =
    lastFetchedAt === null ? t("sources.notFetched") : formatRelativeTime(lastFetchedAt);
  return (
    <ListRow
      icon={SOURCE_ICONS[source.kind]}
      title={getSourceTitle(source)}
      subtitle={formatMetadata([
        paperNames,
        section === "active" ? fetchTime : t("sources.sections.paused"),
      ])}
      {...(section === "failing" &&
        lastError && {
          subtitle: t(`sources.errors.${lastError}`),
          subtitleTone: "danger",
          // The list recycles rows, and the key keeps a pending retry with its own source.
          trailing: <RetryButton key={id} source={source} />,
        })}
      onPress={() => navigation.navigate("SourceDetail", { sourceId: id })}
    />
  );
}
