import { useTranslation } from "react-i18next";

import { FilterTabs } from "@/components";
import { PAPER_VIEWS, type PaperView } from "@/domain/editions/views";

export function ViewTabs(props: { value: PaperView; onChange: (view: PaperView) => void }) {
  const { t } = useTranslation();
  const options = PAPER_VIEWS.map((value) => ({ value, label: t(`paper.views.${value}`) }));
  return <FilterTabs label={t("paper.views.label")} options={options} {...props} />;
}
