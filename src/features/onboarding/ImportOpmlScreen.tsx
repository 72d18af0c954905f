import type { TFunction } from "i18next";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { announce, Button, EmptyState, Screen, SegmentedProgress } from "@/components";
import { MAX_OPML_BYTES, MAX_OPML_FEED_COUNT, OpmlError } from "@/domain/opml/parseOpml";
import { DEFAULT_PAPER_DATA } from "@/domain/papers/paper";
import { usePaperName, usePapers } from "@/features/papers/usePapers";
import type { Formatters } from "@/i18n/formatters";
import { useFormatters } from "@/i18n/useFormatters";
import { FileTooLargeError, pickFile } from "@/services/files/pickFile";
import { useAction } from "@/services/query/useAction";
import { importOpml, type ImportProgress } from "@/services/sources/opmlTransfer";
import { isStorageFullError } from "@/services/storageErrors";

import { ImportSummaryView } from "./ImportSummaryView";

const SEGMENT_COUNT = 20;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function describeImportError(error: Error, t: TFunction, { formatNumber }: Formatters): string {
  if (isStorageFullError(error)) return t("common.storageFull");
  const fallbackCode = error instanceof FileTooLargeError ? "tooLarge" : "unknown";
  return t(`onboarding.import.errors.${error instanceof OpmlError ? error.code : fallbackCode}`, {
    size: MAX_OPML_BYTES / BYTES_PER_MEGABYTE,
    limit: formatNumber(MAX_OPML_FEED_COUNT),
  });
}

function ImportProgressView({ completedCount, totalCount }: ImportProgress) {
  const { t } = useTranslation();
  const title = t("onboarding.import.progressTitle");
  const message =
    totalCount === 0
      ? t("onboarding.import.reading")
      : t("onboarding.import.progress", { completedCount, totalCount });
  const segments = Array.from(
    { length: SEGMENT_COUNT },
    (_, index) => index * totalCount < completedCount * SEGMENT_COUNT,
  );
  return (
    <EmptyState icon={FileUp} title={title} message={message}>
      <SegmentedProgress label={title} segments={segments} />
    </EmptyState>
  );
}

export function ImportOpmlScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getPaperName = usePaperName();
  const defaultPaper = usePapers().data?.find((paper) => !paper.isThemed) ?? DEFAULT_PAPER_DATA;
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const importFile = useAction(
    async ({ database }) => {
      const file = await pickFile(MAX_OPML_BYTES);
      if (!file) return null;
      setProgress({ completedCount: 0, totalCount: 0 });
      return importOpml(database, file.bytes, setProgress).finally(() => setProgress(null));
    },
    {
      onSuccess: (summary) => summary && announce(t("onboarding.import.finished")),
      onError: (error) => announce(describeImportError(error, t, formatters)),
    },
  );
  const { data: summary, error } = importFile;

  function renderContent() {
    if (progress) return <ImportProgressView {...progress} />;
    if (summary && Object.values(summary).some((count) => count > 0)) {
      return <ImportSummaryView summary={summary} />;
    }
    if (error || summary) {
      return (
        <EmptyState
          icon={FileX}
          title={t("onboarding.import.failedTitle")}
          message={
            error ? describeImportError(error, t, formatters) : t("onboarding.import.noFeeds")
          }
        >
          <Button
            label={t("onboarding.import.chooseAnother")}
            onPress={() => importFile.mutate()}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={FileUp}
        title={t("onboarding.import.introTitle")}
        message={t("onboarding.import.intro", { name: getPaperName(defaultPaper) })}
      >
        <Button label={t("onboarding.import.choose")} onPress={() => importFile.mutate()} />
      </EmptyState>
    );
  }

  return (
    <Screen title={t("onboarding.import.title")} isScrollable>
      {renderContent()}
    </Screen>
  );
}
