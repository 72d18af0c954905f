import { showToast } from "@/components";
import type { Database } from "@/database/database";
import { cancelMoves } from "@/database/repositories/mailMoveQueue";
import { SECOND } from "@/domain/time";
import { i18n } from "@/i18n/i18n";
import type { Services } from "@/services/createServices";
import { MOVE_DELAY, watchMailbox } from "@/services/mail/watchMailbox";

function showFailure(): void {
  showToast({ message: i18n.t("common.saveFailed") });
}

async function undoMoves(database: Database, itemIds: string[]): Promise<void> {
  const cancelledCount = await cancelMoves(database, itemIds);
  showToast({
    message: i18n.t(cancelledCount > 0 ? "mail.toast.kept" : "mail.toast.alreadyMoved"),
  });
}

/** Moves newsletters to the trash as they are read, offering Undo first. Returns a stop function. */
export function watchReadNewsletters(services: Pick<Services, "database" | "mail">): () => void {
  return watchMailbox(services, {
    onQueued: (itemIds) =>
      showToast({
        message: i18n.t("mail.toast.moving", { count: itemIds.length }),
        durationMs: MOVE_DELAY - SECOND,
        actionLabel: i18n.t("common.undo"),
        onAction: () => void undoMoves(services.database, itemIds).catch(showFailure),
      }),
    onError: showFailure,
  });
}
