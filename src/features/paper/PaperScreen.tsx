import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState, Screen } from "@/components";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import type { ScreenProps } from "@/features/navigation/routes";
import { usePapers } from "@/features/papers/usePapers";
import { selectPaper, useSettingsStore } from "@/stores/settingsStore";

import { EditionSkeleton } from "./EditionSkeleton";
import { PaperPage } from "./PaperPage";

export function PaperScreen({ route }: ScreenProps<"Paper">) {
  const { t } = useTranslation();
  const { data: papers, isError, refetch } = usePapers();
  const storedPaperId = useSettingsStore((state) => state.selectedPaperId);
  const paperId = route.params?.paperId ?? storedPaperId;
  const paper =
    papers?.find(({ id }) => id === paperId) ?? papers?.find(({ id }) => id === DEFAULT_PAPER_ID);

  useEffect(() => {
    if (paper) selectPaper(paper.id);
  }, [paper]);

  if (papers && paper) return <PaperPage key={paper.id} paper={paper} papers={papers} />;
  return (
    <Screen title={t("common.appName")} header="large" maxWidth="wide" isScrollable={isError}>
      {isError ? <ErrorState onRetry={refetch} /> : <EditionSkeleton />}
    </Screen>
  );
}
