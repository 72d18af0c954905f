import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorState, Screen } from "@/components";
import type { PaperView } from "@/domain/editions/views";
import { canOpenArchiveDay, FREE_ARCHIVE_DAYS } from "@/domain/entitlements/policy";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import type { ScreenProps } from "@/features/navigation/routes";
import { usePaperName, usePapers } from "@/features/papers/usePapers";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useIsUnlocked } from "@/stores/settingsStore";

import { Dateline } from "./Dateline";
import { EditionList } from "./EditionList";
import { EditionSkeleton } from "./EditionSkeleton";
import { useEdition } from "./paperQueries";
import { ViewTabs } from "./ViewTabs";

/** Shows one edition from the archive. */
export function EditionScreen({ route, navigation }: ScreenProps<"Edition">) {
  const { t } = useTranslation();
  const { editionId } = route.params;
  const getPaperName = usePaperName();
  const isUnlocked = useIsUnlocked();
  const [view, setView] = useState<PaperView>("all");
  const editionQuery = useEdition(editionId);
  const edition = editionQuery.data;
  const paper = usePapers().data?.find(({ id }) => id === edition?.paperId);

  function selectPlaceholder() {
    if (editionQuery.isError) return <ErrorState onRetry={editionQuery.refetch} />;
    if (edition === null) {
      return (
        <EmptyState title={t("paper.edition.missingTitle")} message={t("paper.edition.missing")}>
          <Button
            label={t("navigation.archive")}
            onPress={() => navigation.replace("Archive", {})}
          />
        </EmptyState>
      );
    }
    if (!edition || canOpenArchiveDay(new Date(edition.builtAt), new Date(), isUnlocked))
      return null;
    return (
      <EmptyState
        icon={Lock}
        title={t("paper.edition.lockedTitle")}
        message={t("paper.edition.locked", { count: FREE_ARCHIVE_DAYS })}
      >
        <Button label={t("paper.paused.action")} onPress={() => void requestUnlock("archive")} />
      </EmptyState>
    );
  }

  const placeholder = selectPlaceholder();
  return (
    <Screen
      title={paper ? getPaperName(paper) : t("navigation.archive")}
      maxWidth="wide"
      isScrollable={placeholder !== null}
      subheader={!placeholder && <ViewTabs value={view} onChange={setView} />}
      banner={<ConnectionBanner />}
    >
      {placeholder ??
        (edition ? (
          <>
            <Dateline edition={edition} />
            <EditionList key={view} edition={edition} view={view} onViewChange={setView} />
          </>
        ) : (
          <EditionSkeleton />
        ))}
    </Screen>
  );
}
