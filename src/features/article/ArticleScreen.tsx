import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen, Text } from "@/components";
import { getItem, getItemBlocks } from "@/database/repositories/items";
import { setStoriesRead } from "@/database/repositories/readStates";
import { getPlainText } from "@/domain/content/blocks";
import type { ScreenProps } from "@/features/navigation/routes";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

export function ArticleScreen({ route }: ScreenProps<"Article">) {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const { data } = useDatabaseQuery({
    queryKey: ["article", itemId],
    topics: ["items"],
    read: async (database) => ({
      item: await getItem(database, itemId),
      blocks: await getItemBlocks(database, itemId),
    }),
  });
  const { mutate: markRead } = useAction(({ database }, id: string) =>
    setStoriesRead(database, [id], true),
  );
  useEffect(() => markRead(itemId), [markRead, itemId]);
  return (
    <Screen title={data?.item?.title ?? t("common.appName")} titleContent={null} isScrollable>
      {data?.item && (
        <>
          <Text variant="masthead" headingLevel={1} isContent>
            {data.item.title}
          </Text>
          <Text variant="body" isContent>
            {getPlainText(data.blocks)}
          </Text>
        </>
      )}
    </Screen>
  );
}
