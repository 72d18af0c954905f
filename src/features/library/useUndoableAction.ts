import { useTranslation } from "react-i18next";

import { showToast } from "@/components";
import type { Database } from "@/database/database";
import { useAction } from "@/services/query/useAction";

type Undo = () => Promise<void>;

/** Returns a function that runs `edit`, then shows its message with an Undo button. */
export function useUndoableAction<Variables>(
  edit: (database: Database, variables: Variables) => Promise<{ message: string; undo: Undo }>,
): (variables: Variables) => void {
  const { t } = useTranslation();
  const { mutate: runUndo } = useAction((_services, undo: Undo) => undo());
  const { mutate } = useAction(async ({ database }, variables: Variables) => {
    const { message, undo } = await edit(database, variables);
    showToast({ message, actionLabel: t("common.undo"), onAction: () => runUndo(undo) });
  });
  return mutate;
}
