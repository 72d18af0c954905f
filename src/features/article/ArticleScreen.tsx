import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function ArticleScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.appName")} />;
}
