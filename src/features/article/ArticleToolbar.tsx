import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import Clock from "lucide-react-native/icons/clock";
import ExternalLink from "lucide-react-native/icons/external-link";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Headphones from "lucide-react-native/icons/headphones";
import Link from "lucide-react-native/icons/link";
import Newspaper from "lucide-react-native/icons/newspaper";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import Split from "lucide-react-native/icons/split";
import { useTranslation } from "react-i18next";

import { IconButton, MenuButton, Text, Touchable } from "@/components";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { useItemShelfIds } from "@/features/stories/useStoryActions";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import type { Article } from "./articleQueries";
import type { ArticleActions } from "./useArticleActions";

interface ArticleToolbarProps {
  article: Article;
  actions: ArticleActions;
  isListening: boolean;
  onToggleListening: () => void;
  onOpenPanel: () => void;
  onAddToShelf: () => void;
}

export function ArticleToolbar({ article, actions, isListening, ...props }: ArticleToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { item, versions } = article;
  const shelfIds = useItemShelfIds(item.id);
  const isSaved = shelfIds.includes(SAVED_SHELF_ID);
  const isQueued = shelfIds.includes(READ_LATER_SHELF_ID);
  const isRead = item.readAt !== null;
  const hasUrl = item.url !== null;
  const hasPage = hasUrl && (item.kind === "article" || item.kind === "webpage");

  const menuItems = [
    {
      label: t(`paper.shelves.readLater.${isQueued ? "remove" : "add"}`),
      icon: Clock,
      onPress: actions.toggleReadLater,
    },
    { label: t("article.actions.addToShelf"), icon: FolderPlus, onPress: props.onAddToShelf },
    { label: t("article.actions.followStory"), icon: Newspaper, onPress: actions.followStory },
    hasUrl && {
      label: t("article.actions.copyLink"),
      icon: Link,
      hasDividerAbove: true,
      onPress: actions.copyLink,
    },
    hasUrl && {
      label: t("article.actions.openInBrowser"),
      icon: ExternalLink,
      onPress: actions.openInBrowser,
    },
    {
      label: t(isRead ? "paper.actions.markUnread" : "paper.actions.markRead"),
      icon: isRead ? Circle : Check,
      hasDividerAbove: true,
      onPress: actions.toggleRead,
    },
    versions.length > 1 && {
      label: t("article.actions.split"),
      icon: Split,
      onPress: actions.splitFromStory,
    },
    hasPage && { label: t("article.actions.reload"), icon: RefreshCw, onPress: actions.reloadText },
  ];

  return (
    <>
      <Touchable
        aria-label={t("reading.panelTitle")}
        aria-haspopup="dialog"
        feedback="highlight"
        onPress={props.onOpenPanel}
        style={styles.panelButton}
      >
        <Text variant="headline" isCentered allowFontScaling={false} numberOfLines={1}>
          Aa
        </Text>
      </Touchable>
      <IconButton
        icon={Headphones}
        label={t("article.actions.listen")}
        aria-expanded={isListening}
        tone={isListening ? "accent" : "ink"}
        onPress={props.onToggleListening}
      />
      <IconButton
        icon={Bookmark}
        label={t(`paper.shelves.saved.${isSaved ? "remove" : "add"}`)}
        tone={isSaved ? "accent" : "ink"}
        isFilled={isSaved}
        onPress={actions.toggleSaved}
      />
      <IconButton icon={Share} label={t("article.actions.share")} onPress={actions.shareItem} />
      <MenuButton label={t("common.more")} items={menuItems} />
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  panelButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingBottom: 2,
    borderRadius: radius.full,
  },
}));
