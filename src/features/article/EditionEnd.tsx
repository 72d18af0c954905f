import { useTranslation } from "react-i18next";

import { Screen } from "@/components";
import type { EditionContent } from "@/domain/editions/types";
import { useShortcuts } from "@/features/keyboard/useShortcuts";
import { openTab } from "@/features/navigation/navigationRef";
import { FinalCard } from "@/features/paper/FinalCard";
import { useCurrentEdition } from "@/features/paper/paperQueries";
import { useAction } from "@/services/query/useAction";

interface EditionEndProps {
  edition: EditionContent;
  onPrevious: () => void;
}

/** The page after the edition's last story. */
export function EditionEnd({ edition, onPrevious }: EditionEndProps) {
  const { t } = useTranslation();
  const { paperId } = edition;
  const currentEdition = useCurrentEdition(paperId);
  const { mutate: refreshPaper } = useAction(({ editions }) => editions.refreshPaper(paperId));
  useShortcuts({ k: onPrevious });

  function openNextEdition() {
    refreshPaper();
    openTab("Paper", { paperId });
  }

  return (
    <Screen title={t("paper.final.archiveTitle")} titleContent={null} isScrollable>
      {!currentEdition.isPending && (
        <FinalCard
          edition={edition}
          isReached
          onRefresh={currentEdition.data?.id === edition.id ? openNextEdition : undefined}
        />
      )}
    </Screen>
  );
}
