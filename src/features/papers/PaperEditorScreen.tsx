import Newspaper from "lucide-react-native/icons/newspaper";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from "@/components";
import type { Database } from "@/database/database";
import { getItem, getItemBlocks } from "@/database/repositories/items";
import { getPlainText } from "@/domain/content/blocks";
import type { ScreenProps } from "@/features/navigation/routes";
import {
  type SourcesAndPapers,
  SourcesAndPapersLoader,
} from "@/features/sources/SourcesAndPapersLoader";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { loadTextTasks } from "@/services/text/loadTextTasks";

import { PaperEditorForm } from "./PaperEditorForm";
import { usePaperName } from "./usePapers";

async function getStoryKeywords(database: Database, itemId: string): Promise<string[]> {
  const item = await getItem(database, itemId);
  if (!item) return [];
  const text = getPlainText(await getItemBlocks(database, itemId)) || item.summary;
  const tasks = await loadTextTasks();
  return tasks.suggestKeywords(item.title, text, item.language);
}

function FollowStoryEditor({ itemId, ...data }: SourcesAndPapers & { itemId: string }) {
  const { t } = useTranslation();
  const title = t("papers.editor.followTitle");
  const {
    data: topicKeywords,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ["storyKeywords", itemId],
    topics: [],
    read: (database) => getStoryKeywords(database, itemId),
  });
  if (!topicKeywords) {
    return (
      <Screen title={title} isScrollable>
        {isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }
  const name = (topicKeywords[0] ?? "").replace(/^./u, (letter) => letter.toUpperCase());
  return (
    <PaperEditorForm
      {...data}
      title={title}
      introduction={t("papers.editor.followHint")}
      initialContent={{ name, topicKeywords, sourceIds: data.sources.map((source) => source.id) }}
    />
  );
}

export function PaperEditorScreen({ route, navigation }: ScreenProps<"PaperEditor">) {
  const { t } = useTranslation();
  const getPaperName = usePaperName();
  const { paperId, itemId } = route.params ?? {};
  const title = t(paperId ? "papers.editor.editTitle" : "papers.new");

  function renderEditor(data: SourcesAndPapers) {
    if (itemId) return <FollowStoryEditor key={itemId} itemId={itemId} {...data} />;
    const paper = data.papers.find(({ id }) => id === paperId);
    if (paperId && !paper) {
      return (
        <Screen title={title} isScrollable>
          <EmptyState
            icon={Newspaper}
            title={t("papers.editor.missingTitle")}
            message={t("papers.editor.missing")}
          >
            <Button label={t("navigation.papers")} onPress={() => navigation.popTo("Papers")} />
          </EmptyState>
        </Screen>
      );
    }
    const initialContent = paper
      ? { ...paper, name: getPaperName(paper) }
      : { name: "", topicKeywords: [], sourceIds: [] };
    return (
      <PaperEditorForm
        key={paperId}
        {...data}
        title={title}
        paperId={paper?.id}
        initialContent={initialContent}
      />
    );
  }

  return <SourcesAndPapersLoader title={title}>{renderEditor}</SourcesAndPapersLoader>;
}
