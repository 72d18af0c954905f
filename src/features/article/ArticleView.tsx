import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components";
import type { Highlight } from "@/database/repositories/highlights";
import { markItemOpened } from "@/database/repositories/readStates";
import type { VideoBlock } from "@/domain/content/blocks";
import { ConnectionBanner } from "@/features/connection/ConnectionBanner";
import { useShortcuts } from "@/features/keyboard/useShortcuts";
import { useRemoteImagePermission } from "@/features/mail/useRemoteImagePermission";
import { translateContentWarning } from "@/i18n/translateContentWarning";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";
import { useConnectionStatus } from "@/stores/connectionStore";

import type { Article } from "./articleQueries";
import { ArticleSheets, type SheetName } from "./ArticleSheets";
import { ArticleSkeleton } from "./ArticleSkeleton";
import { ArticleToolbar } from "./ArticleToolbar";
import ArticleDocument from "./document/ArticleDocument";
import type { ActionId, DocumentEvent, Notice } from "./document/types";
import type { ViewedImage } from "./ImageViewer";
import { LazyImageViewer } from "./LazyImageViewer";
import { addLeadImage } from "./leadImage";
import { ListenBar } from "./ListenBar";
import { useAppearance } from "./useAppearance";
import { useArticleActions } from "./useArticleActions";
import { useDocumentHost } from "./useDocumentHost";
import { useFooterModel } from "./useFooterModel";
import { useHeaderModel } from "./useHeaderModel";
import { useHighlighting } from "./useHighlighting";
import type { ReadingSession } from "./useReadingSession";
import { useStoryContext } from "./useStoryContext";
import { useTextStatus } from "./useTextStatus";
import { VideoPlayer } from "./VideoPlayer";

interface ArticleViewProps {
  article: Article;
  highlights: Highlight[];
  highlightId?: string;
  /** Read at the first render only. */
  initialOffset: number;
  onOffsetChange: (textOffset: number) => Promise<void>;
  session: ReadingSession;
}

/** One opening of one item: key it by the item's id. */
export function ArticleView(props: ArticleViewProps) {
  const { article, highlightId, session } = props;
  const [initialOffset] = useState(props.initialOffset);
  const isPainted = useDeferredValue(true, false);
  const { item } = article;
  const { imageUrl } = item;
  const blocks = useMemo(() => addLeadImage(imageUrl, article.blocks), [imageUrl, article.blocks]);
  const { t } = useTranslation();
  const { database, images } = useServices();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isRevealed, setIsRevealed] = useState(highlightId !== undefined);
  const [spokenOffset, setSpokenOffset] = useState<number | null>(null);
  const [viewedImage, setViewedImage] = useState<ViewedImage | null>(null);
  const [video, setVideo] = useState<VideoBlock | null>(null);
  const host = useDocumentHost(initialOffset);

  const { isLoading, notice } = useTextStatus(item);
  const warning: Notice | null =
    item.contentWarning === null || isRevealed
      ? null
      : {
          title: t("paper.card.contentWarning"),
          message: translateContentWarning(item.contentWarning, t),
          actions: [{ id: "revealText", label: t("article.actions.reveal") }],
        };
  const isSpeaking = session.isListening && !isLoading;
  const context = useStoryContext(article);
  const header = useHeaderModel(article, context, warning !== null);
  const footer = useFooterModel(item, context, session.position, !(isLoading || notice || warning));
  const appearance = useAppearance(isSpeaking);
  const actions = useArticleActions(article);
  const highlighting = useHighlighting(article, props.highlights, highlightId);
  const imagePermission = useRemoteImagePermission(item);
  const isConnected = useConnectionStatus() === "connected";

  const { mutate: markRead } = useAction(() => markItemOpened(database, item.id));
  useEffect(() => markRead(), [markRead]);

  useShortcuts({
    j: session.openNext,
    k: session.openPrevious,
    s: actions.toggleSaved,
    l: actions.toggleReadLater,
    m: actions.toggleRead,
  });

  const documentActions: Record<ActionId, () => void> = {
    ...actions,
    addToShelf: () => setOpenSheet("shelves"),
    openNext: session.openNext,
    revealText: () => setIsRevealed(true),
    showImages: imagePermission.allowImages,
    showVersions: () => setOpenSheet("versions"),
  };

  async function handleEvent(event: DocumentEvent): Promise<void> {
    switch (event.type) {
      case "ready":
        return host.reportReady();
      case "action":
        return documentActions[event.id]();
      case "openItem":
        return (event.isVersion ? session.showItem : session.pushItem)(event.itemId);
      case "openLink":
        return actions.openLink(event.url);
      case "openImage":
        return setViewedImage(event);
      case "playVideo":
        session.setIsListening(false);
        return setVideo(event.video);
      case "addHighlight":
        return highlighting.createHighlight(event);
      case "openHighlight":
        return highlighting.openHighlight(event.highlightId);
      case "scroll":
        host.reportOffset(event.textOffset);
        return props.onOffsetChange(event.textOffset);
    }
  }

  function toggleListening() {
    setIsRevealed(true);
    session.setIsListening(!session.isListening);
  }

  const showsBlocks = !isLoading && warning === null;
  const startOffset =
    host.restartOffset ?? (highlightId === undefined ? initialOffset : highlighting.targetOffset);

  return (
    <Screen
      title={item.title}
      titleContent={null}
      banner={<ConnectionBanner />}
      actions={
        <ArticleToolbar
          article={article}
          actions={actions}
          isListening={session.isListening}
          onToggleListening={toggleListening}
          onOpenPanel={() => setOpenSheet("panel")}
          onAddToShelf={documentActions.addToShelf}
        />
      }
      footer={
        isSpeaking && (
          <ListenBar
            article={showsBlocks ? article : { ...article, blocks: [] }}
            getStartOffset={host.getOffset}
            onPassageChange={setSpokenOffset}
            onFinish={session.continueListening}
            onClose={() => session.setIsListening(false)}
          />
        )
      }
    >
      {video && (
        <VideoPlayer video={video} onOpenLink={actions.openLink} onClose={() => setVideo(null)} />
      )}
      <View style={{ flex: 1 }}>
        {!host.isReady && <ArticleSkeleton />}
        <ArticleDocument
          key={host.instanceKey}
          dom={host.domProps}
          appearance={appearance}
          labels={t("article.document", { returnObjects: true })}
          header={header}
          blocks={showsBlocks ? blocks : []}
          language={item.language}
          isLoading={isLoading}
          notice={warning ?? notice}
          footer={footer}
          highlights={highlighting.marks}
          startOffset={showsBlocks ? (startOffset ?? 0) : 0}
          spokenOffset={spokenOffset}
          playingUrl={video?.watchUrl ?? null}
          allowsRemoteImages={imagePermission.isAllowed}
          isConnected={isConnected}
          onEvent={handleEvent}
          loadImage={(url, isExplicit) =>
            images.loadImage({ url, size: "full", isEmbedded: true, isExplicit })
          }
        />
      </View>
      {isPainted && (
        <ArticleSheets
          article={article}
          openSheet={openSheet}
          highlightSheet={highlighting.sheetProps}
          onSelectVersion={session.showItem}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {viewedImage && <LazyImageViewer image={viewedImage} onClose={() => setViewedImage(null)} />}
    </Screen>
  );
}
