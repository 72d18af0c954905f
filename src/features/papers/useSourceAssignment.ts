import { addMemberships, removeMemberships } from "@/database/repositories/papers";
import type { Paper } from "@/domain/papers/paper";
import { useAction } from "@/services/query/useAction";

export function getSourcePaperIds(papers: Paper[], sourceId: string): string[] {
  return papers.filter((paper) => paper.sourceIds.includes(sourceId)).map((paper) => paper.id);
}

/** Returns the PaperPicker props that show a followed source's papers and store each change. */
export function useSourceAssignment(papers: Paper[], sourceId: string) {
  const { mutate } = useAction(({ database }, change: { paperId: string; isSelected: boolean }) => {
    const storeChange = change.isSelected ? addMemberships : removeMemberships;
    return storeChange(database, [{ paperId: change.paperId, sourceId }]);
  });
  return {
    papers,
    selectedIds: getSourcePaperIds(papers, sourceId),
    onToggle: (paperId: string, isSelected: boolean) => mutate({ paperId, isSelected }),
  };
}
