import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function BrowserScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.appName")} />;
}
