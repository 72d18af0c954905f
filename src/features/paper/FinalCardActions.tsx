import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components";
import { countShelfEntries } from "@/database/repositories/libraryEntries";
import { setStoriesRead } from "@/database/repositories/readStates";
import type { EditionContent, StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID } from "@/domain/library";
import { openTab } from "@/features/navigation/navigationRef";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

import { useFailingSourceCount, useNewStoryCount } from "./paperQueries";

export function MarkRestButton({ cards }: { cards: StoryCard[] }) {
  const { t } = useTranslation();
  // A read newsletter moves to the trash, so only the reader's own choice marks one.
  const itemIds = cards
    .filter((card) => !card.isRead && card.versions.every((item) => item.kind !== "newsletter"))
    .map((card) => card.lead.id);
  const markRest = useUndoableAction(async (database) => {
    await setStoriesRead(database, itemIds, true);
    return {
      message: t("paper.final.markedRest", { count: itemIds.length }),
      undo: () => setStoriesRead(database, itemIds, false),
    };
  });
  if (itemIds.length === 0) return null;
  return (
    <Button
      label={t("paper.final.markRest")}
      variant="secondary"
      onPress={() => markRest.mutate()}
    />
  );
}

interface NextStepsProps {
  edition: EditionContent;
  onRefresh: () => void;
}

export function NextSteps({ edition, onRefresh }: NextStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newStoryCount = useNewStoryCount(edition.paperId);
  const failingSourceCount = useFailingSourceCount();
  const { data: readLaterCount = 0 } = useDatabaseQuery({
    queryKey: ["shelfEntryCount", READ_LATER_SHELF_ID],
    topics: ["libraryEntry"],
    read: (database) => countShelfEntries(database, READ_LATER_SHELF_ID),
  });
  const openReadLater = () => openTab("Library", { shelfId: READ_LATER_SHELF_ID });

  return (
    <>
      {readLaterCount > 0 && (
        <Button
          label={t("paper.final.readLater", { count: readLaterCount })}
          variant="secondary"
          onPress={openReadLater}
        />
      )}
      {newStoryCount > 0 && (
        <Button
          label={t("paper.final.nextEdition", { count: newStoryCount })}
          variant="text"
          onPress={onRefresh}
        />
      )}
      {edition.cards.length === 0 && (
        <Button
          label={t("paper.empty.addSources")}
          variant="secondary"
          onPress={() => navigation.navigate("AddSources", { paperId: edition.paperId })}
        />
      )}
      {failingSourceCount > 0 && (
        <Button
          label={t("paper.final.failingSources", { count: failingSourceCount })}
          variant="text"
          onPress={() => navigation.navigate("Sources")}
        />
      )}
    </>
  );
}
