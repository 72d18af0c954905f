import { useStore } from "zustand";

import { EDITION_TOPICS, getCurrentEdition, getEdition } from "@/database/repositories/editions";
import { SOURCE_TOPICS } from "@/database/repositories/sources";
import { countFailingSources } from "@/database/repositories/sourceStates";
import { useMailboxStatus } from "@/features/mail/useMailboxStatus";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { useServices } from "@/services/ServicesContext";

export function useCurrentEdition(paperId: string) {
  return useDatabaseQuery({
    queryKey: ["currentEdition", paperId],
    topics: EDITION_TOPICS,
    read: (database) => getCurrentEdition(database, paperId),
    isPersisted: true,
  });
}

export function useEdition(editionId: number | undefined) {
  return useDatabaseQuery({
    queryKey: ["edition", editionId],
    topics: EDITION_TOPICS,
    read: (database) => getEdition(database, editionId ?? 0),
    isEnabled: editionId !== undefined,
  });
}

/** Counts the stories that arrived since the current edition, after each complete refresh. */
export function useNewStoryCount(paperId: string, isEnabled = true): number {
  const { editions, refresher } = useServices();
  const completedRunCount = useStore(refresher.status, (status) => status.completedRunCount);
  const { data } = useDatabaseQuery({
    queryKey: ["newStoryCount", paperId, completedRunCount],
    topics: ["editions"],
    read: () => editions.countNewStories(paperId),
    isEnabled,
  });
  return data ?? 0;
}

export function useFailingSourceCount(): number {
  const { data } = useDatabaseQuery({
    queryKey: ["failingSourceCount"],
    topics: SOURCE_TOPICS,
    read: countFailingSources,
  });
  const failingMailboxCount = useMailboxStatus()?.needsAttention ? 1 : 0;
  return (data ?? 0) + failingMailboxCount;
}
