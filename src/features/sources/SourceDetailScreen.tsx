import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function SourceDetailScreen() {
  const { t } = useTranslation();
  return <Screen title={t("navigation.sources")} />;
}
