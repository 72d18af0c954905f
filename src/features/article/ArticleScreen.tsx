import { useTranslation } from "react-i18next";

import { ErrorState, Screen } from "@/components";
import type { ScreenProps } from "@/features/navigation/routes";

import { useArticle, useItemHighlights, useReadingPosition } from "./articleQueries";
import { ArticleSkeleton } from "./ArticleSkeleton";
import { ArticleView } from "./ArticleView";
import { EditionEnd } from "./EditionEnd";
import { MissingArticle } from "./MissingArticle";
import { useReadingSession } from "./useReadingSession";

export function ArticleScreen(props: ScreenProps<"Article">) {
  const { t } = useTranslation();
  const { itemId, highlightId } = props.route.params;
  const articleQuery = useArticle(itemId);
  const highlightsQuery = useItemHighlights(itemId);
  const position = useReadingPosition(itemId);
  const article = articleQuery.data;
  const session = useReadingSession(props, article?.item);

  if (session.finishedEdition) {
    return <EditionEnd edition={session.finishedEdition} onPrevious={session.returnToLastStory} />;
  }
  if (article === undefined || !highlightsQuery.data || position.isPending) {
    const failedQuery = [articleQuery, highlightsQuery].find((query) => query.isError);
    return (
      <Screen title={t("common.appName")} titleContent={null} isScrollable={!!failedQuery}>
        {failedQuery ? <ErrorState onRetry={failedQuery.refetch} /> : <ArticleSkeleton />}
      </Screen>
    );
  }
  if (article === null) return <MissingArticle highlights={highlightsQuery.data} />;
  return (
    <ArticleView
      key={itemId}
      article={article}
      highlights={highlightsQuery.data}
      highlightId={highlightId}
      initialOffset={position.textOffset}
      onOffsetChange={position.savePosition}
      session={session}
    />
  );
}
