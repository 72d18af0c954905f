import ListFilter from "lucide-react-native/icons/list-filter";
import { useTranslation } from "react-i18next";

import { Button } from "@/components";
import type { PaperView } from "@/domain/editions/views";

import { EndCardFrame } from "./EndCardFrame";

interface ViewEndCardProps {
  view: Exclude<PaperView, "all">;
  storyCount: number;
  onShowAll: () => void;
}

export function ViewEndCard({ view, storyCount, onShowAll }: ViewEndCardProps) {
  const { t } = useTranslation();
  return (
    <EndCardFrame
      icon={ListFilter}
      title={t(storyCount === 0 ? "paper.viewEnd.emptyTitle" : "paper.viewEnd.title")}
      subtitle={t(`paper.viewEnd.${view}`)}
    >
      <Button label={t("paper.viewEnd.showAll")} variant="secondary" onPress={onShowAll} />
    </EndCardFrame>
  );
}
