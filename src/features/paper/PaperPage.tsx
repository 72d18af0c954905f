import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { announce, Banner, ErrorState, Screen, showToast } from "@/components";
import type { PaperView } from "@/domain/editions/views";
import type { Paper } from "@/domain/papers/paper";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import { SyncBanner } from "@/features/devices/SyncBanner";
import { useShortcuts } from "@/features/keyboard/useShortcuts";
import { usePaperName } from "@/features/papers/usePapers";
import { isStorageFullError } from "@/services/storageErrors";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";
import { getConnectionStatus, useConnectionStatus } from "@/stores/connectionStore";
import { useBreakpoint } from "@/theme";

import { Dateline } from "./Dateline";
import { EditionList } from "./EditionList";
import { EditionSkeleton } from "./EditionSkeleton";
import { PaperActions } from "./PaperActions";
import { EmptyPaper, PausedPaper } from "./PaperPlaceholders";
import { useCurrentEdition } from "./paperQueries";
import { PaperSwitcher } from "./PaperSwitcher";
import { usePaperOpening } from "./usePaperOpening";
import { ViewTabs } from "./ViewTabs";

function useManualRefresh(paperId: string, onStart?: () => void) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAction(async ({ editions }) => {
    if (await editions.refreshPaper(paperId)) announce(t("paper.refresh.built"));
    else if (getConnectionStatus() === "connected") {
      showToast({ message: t("paper.refresh.nothingNew") });
    }
  });

  const onRefresh = useCallback(() => {
    onStart?.();
    mutate();
  }, [onStart, mutate]);

  return { isRefreshing: isPending, onRefresh };
}

export function PaperPage({ paper, papers }: { paper: Paper; papers: Paper[] }) {
  const { t } = useTranslation();
  const getPaperName = usePaperName();
  const [view, setView] = useState<PaperView>("all");
  const { data: edition, isError: isUnreadable } = useCurrentEdition(paper.id);
  const opening = usePaperOpening(paper, edition);
  const refresh = useManualRefresh(paper.id, opening.isError ? opening.reset : undefined);
  const isConnected = useConnectionStatus() === "connected";
  const refreshError = useStore(useServices().refresher.status, (status) => status.error);
  const error = opening.error ?? refreshError;
  const errorMessage = t(isStorageFullError(error) ? "common.storageFull" : "paper.refresh.failed");
  const isRefreshing = opening.isPending || refresh.isRefreshing;
  const hasStories = edition != null && edition.cards.length > 0;
  const isFirstRun = paper.sourceIds.length === 0 && papers.length === 1;
  // In a wide window, the sidebar already shows the name of the app.
  const showsAppName = !useBreakpoint().isWide && isFirstRun;
  useShortcuts({ r: refresh.onRefresh });

  function selectPlaceholder() {
    if (paper.isOverLimit) return <PausedPaper />;
    if (paper.sourceIds.length === 0) return <EmptyPaper paper={paper} />;
    if (hasStories || isRefreshing) return null;
    if (error || isUnreadable) {
      return <ErrorState message={errorMessage} onRetry={() => opening.mutate(paper.id)} />;
    }
    if (isConnected) return null;
    return (
      <ErrorState
        icon={CloudOff}
        title={t("paper.connection.emptyTitle")}
        message={t("paper.connection.emptyMessage")}
        onRetry={refresh.onRefresh}
      />
    );
  }

  const placeholder = selectPlaceholder();
  return (
    <Screen
      title={showsAppName ? t("common.appName") : getPaperName(paper)}
      header="large"
      maxWidth="wide"
      isScrollable={placeholder !== null}
      titleContent={isFirstRun ? undefined : <PaperSwitcher paper={paper} papers={papers} />}
      actions={
        <PaperActions paperId={paper.id} onRefresh={isFirstRun ? undefined : refresh.onRefresh} />
      }
      subheader={!placeholder && <ViewTabs value={view} onChange={setView} />}
      banner={
        <>
          {isConnected && <SyncBanner />}
          {!placeholder && error && <Banner icon={TriangleAlert} message={errorMessage} />}
          {!placeholder && hasStories && <ConnectionBanner />}
        </>
      }
    >
      {placeholder ?? (
        <>
          <Dateline edition={edition ?? null} isRefreshing={isRefreshing} />
          {edition && (hasStories || !isRefreshing) ? (
            <EditionList
              key={`${edition.id} ${view}`}
              edition={edition}
              view={view}
              onViewChange={setView}
              {...refresh}
            />
          ) : (
            <EditionSkeleton />
          )}
        </>
      )}
    </Screen>
  );
}
