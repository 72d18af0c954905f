import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getPapers, PAPER_TOPICS } from "@/database/repositories/papers";
import type { Paper } from "@/domain/papers/paper";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { useServices } from "@/services/ServicesContext";

export function usePapers() {
  return useDatabaseQuery({
    queryKey: ["papers"],
    topics: PAPER_TOPICS,
    read: getPapers,
    isPersisted: true,
  });
}

/** Returns a function that names a paper; the default paper's name is translated until renamed. */
export function usePaperName(): (paper: Pick<Paper, "name">) => string {
  const { t } = useTranslation();
  return (paper) => paper.name || t("paper.defaultName");
}

/** Returns, by paper id, the number of unread stories that opening the paper would show. */
export function useUnreadCounts(isEnabled = true): Record<string, number> {
  const { editions, refresher } = useServices();
  const completedRunCount = useStore(refresher.status, (status) => status.completedRunCount);
  const { data } = useDatabaseQuery({
    queryKey: ["unreadCounts", completedRunCount],
    topics: [...PAPER_TOPICS, "editions", "readState"],
    isEnabled,
    keepsPreviousData: true,
    async read(database) {
      const counts: Record<string, number> = {};
      for (const { id } of await getPapers(database)) {
        const { stories } = await editions.previewPaper(id);
        counts[id] = stories.filter((story) => !story.isRead).length;
      }
      return counts;
    },
  });
  return data ?? {};
}
