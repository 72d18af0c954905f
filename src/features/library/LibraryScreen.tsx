import { useTranslation } from "react-i18next";

import { Screen } from "@/components";

export function LibraryScreen() {
  const { t } = useTranslation();
  return <Screen title={t("navigation.library")} header="large" />;
}
