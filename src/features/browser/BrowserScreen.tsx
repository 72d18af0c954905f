import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from "@/components";
import { getItem } from "@/database/repositories/items";
import { openTab } from "@/features/navigation/navigationRef";
import type { ScreenProps } from "@/features/navigation/routes";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

import { SiteBrowser } from "./SiteBrowser";

export function BrowserScreen({ route }: ScreenProps<"Browser">) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const query = useDatabaseQuery({
    queryKey: ["browserUrl", itemId],
    topics: ["items"],
    read: async (database) => (await getItem(database, itemId))?.url ?? null,
  });

  if (query.data) return <SiteBrowser key={itemId} itemId={itemId} articleUrl={query.data} />;
  return (
    <Screen title={t("browser.title")} isScrollable>
      {query.isPending && <ListSkeleton />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon={FileQuestionMark}
          title={t("browser.missing.title")}
          message={t("browser.missing.message")}
        >
          <Button label={t("article.missing.action")} onPress={() => openTab("Paper")} />
        </EmptyState>
      )}
    </Screen>
  );
}
