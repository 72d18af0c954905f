import { useEffect } from "react";

import { showToast } from "@/components";
import { cancelMoves } from "@/database/repositories/mailMoveQueue";
import { SECOND } from "@/domain/time";
import { i18n } from "@/i18n/i18n";
import { MOVE_DELAY, watchMailbox } from "@/services/mail/watchMailbox";
import { useServices } from "@/services/ServicesContext";

function showFailure(): void {
  showToast({ message: i18n.t("common.saveFailed") });
}

/** Moves newsletters to the trash as they are read, and offers Undo first. Mount it once. */
export function MailUndoToastAgent() {
  const { database, mail } = useServices();

  useEffect(() => {
    function offerUndo(itemIds: string[]): void {
      showToast({
        message: i18n.t("mail.toast.moving", { count: itemIds.length }),
        durationMs: MOVE_DELAY - SECOND,
        actionLabel: i18n.t("common.undo"),
        onAction: () => {
          cancelMoves(database, itemIds).then((cancelledCount) => {
            const message = i18n.t(
              cancelledCount > 0 ? "mail.toast.kept" : "mail.toast.alreadyMoved",
            );
            showToast({ message });
          }, showFailure);
        },
      });
    }
    return watchMailbox({ database, mail }, { onQueued: offerUndo, onError: showFailure });
  }, [database, mail]);

  return null;
}
