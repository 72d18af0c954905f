import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function SiteLoginsScreen() {
  const { t } = useTranslation();
  return <Screen title={t("navigation.settings")} />;
}
