import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { confirmAction, showToast } from "@/components";
import { getPlainText } from "@/domain/content/blocks";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { openLink } from "@/features/navigation/openLink";
import { useStoryActions } from "@/features/stories/useStoryActions";
import { saveFile } from "@/services/files/saveFile";
import { shareLink } from "@/services/links/systemLinks";
import { useAction } from "@/services/query/useAction";

import type { Article } from "./articleQueries";

export type ArticleActions = ReturnType<typeof useArticleActions>;

export function useArticleActions({ item, blocks }: Article) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleShelf, setRead } = useStoryActions();

  const { mutate: copyLink } = useAction(async () => {
    await setStringAsync(item.url ?? "");
    showToast({ message: t("article.actions.linkCopied") });
  });

  const { mutate: shareItem } = useAction(async () => {
    if (item.url === null) {
      await saveFile("newsletter.txt", `${item.title}\n\n${getPlainText(blocks)}`, "text/plain");
    } else if (!(await shareLink(item.url, item.title))) copyLink();
  });

  const { mutate: reloadText } = useAction(
    ({ articles }) => {
      showToast({ message: t("article.actions.reloading") });
      return articles.extractItem(item);
    },
    {
      onSuccess: (state) =>
        showToast({
          message: t(`article.actions.${state === "ok" ? "reloaded" : "reloadFailed"}`),
        }),
      onError: () => showToast({ message: t("article.actions.reloadFailed") }),
    },
  );

  const { mutate: splitFromStory } = useAction(async ({ grouper }) => {
    const isConfirmed = await confirmAction({
      title: t("article.actions.splitTitle"),
      message: t("article.actions.splitMessage"),
      confirmLabel: t("article.actions.splitConfirm"),
    });
    if (!isConfirmed) return;
    await grouper.splitItem(item.id);
    showToast({ message: t("article.actions.splitDone") });
  });

  function toggleRead(): void {
    const isRead = item.readAt === null;
    const message = t(isRead ? "paper.actions.markedRead" : "paper.actions.markedUnread");
    setRead({ item, isRead }, { onSuccess: () => showToast({ message }) });
  }

  return {
    openLink,
    toggleRead,
    copyLink: () => copyLink(),
    shareItem: () => shareItem(),
    reloadText: () => reloadText(),
    splitFromStory: () => splitFromStory(),
    openInBrowser: () => openLink(item.url),
    toggleSaved: () => toggleShelf({ shelfId: SAVED_SHELF_ID, item }),
    toggleReadLater: () => toggleShelf({ shelfId: READ_LATER_SHELF_ID, item }),
    followStory: () => navigation.navigate("PaperEditor", { itemId: item.id }),
    logIn: () => navigation.navigate("Browser", { itemId: item.id }),
  };
}
