import { useTranslation } from "react-i18next";

import { showToast } from "@/components";
import { deleteSources, getSources, restoreSources } from "@/database/repositories/sources";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { saveFile } from "@/services/files/saveFile";
import { useAction } from "@/services/query/useAction";
import { exportOpml } from "@/services/sources/opmlTransfer";

/** Deletes sources by id, and offers Undo. */
export function useDeleteSources(onDeleted?: () => void) {
  const { t } = useTranslation();
  return useUndoableAction(async (database, sourceIds: string[]) => {
    const deleted = await deleteSources(database, sourceIds);
    const [source, ...otherSources] = deleted.sources;
    onDeleted?.();
    return {
      message:
        source && otherSources.length === 0
          ? t("sources.removed", { title: getSourceTitle(source) })
          : t("sources.removedCount", { count: deleted.sources.length }),
      undo: () => restoreSources(database, deleted),
    };
  });
}

/** Reports the outcome, since a repeated failure changes nothing on screen. */
export function useRetrySource() {
  const { t } = useTranslation();
  return useAction(async ({ database, refresher }, source: Source) => {
    await refresher.retrySource(source);
    const lastError = (await getSources(database)).find(({ id }) => id === source.id)?.lastError;
    const title = getSourceTitle(source);
    showToast({ message: t(`sources.retry.${lastError ? "failed" : "succeeded"}`, { title }) });
  });
}

export function useExportOpml() {
  const { t } = useTranslation();
  return useAction(async ({ database }) => {
    const text = await exportOpml(database, t("sources.exportTitle"));
    await saveFile("endpaper-sources.opml", text, "text/xml");
  });
}
