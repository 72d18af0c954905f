import { useTranslation } from "react-i18next";

import { showToast } from "@/components";
import type { Database } from "@/database/database";
import { useAction } from "@/services/query/useAction";

type Undo = () => Promise<void>;

/** Runs `edit` as an action, then shows its message with an Undo button. */
export function useUndoableAction<Variables = void>(
  edit: (database: Database, variables: Variables) => Promise<{ message: string; undo: Undo }>,
) {
  const { t } = useTranslation();
  const { mutate: runUndo } = useAction((_services, undo: Undo) => undo());
  return useAction(async ({ database }, variables: Variables) => {
    const { message, undo } = await edit(database, variables);
    showToast({ message, actionLabel: t("common.undo"), onAction: () => runUndo(undo) });
  });
}
