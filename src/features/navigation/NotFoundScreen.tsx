import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components";

import { openTab } from "./navigationRef";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const title = t("navigation.notFound.title");
  return (
    <Screen title={title} titleContent={null} isScrollable>
      <EmptyState title={title} message={t("navigation.notFound.message")}>
        <Button label={t("navigation.notFound.action")} onPress={() => openTab("Paper")} />
      </EmptyState>
    </Screen>
  );
}
