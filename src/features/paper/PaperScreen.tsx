import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function PaperScreen() {
  const { t } = useTranslation();
  return <Screen title={t("navigation.paper")} header="large" />;
}
