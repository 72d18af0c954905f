import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function PapersScreen() {
  const { t } = useTranslation();
  return <Screen title={t("navigation.papers")} />;
}
