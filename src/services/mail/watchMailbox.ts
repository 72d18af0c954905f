import type { ChangeTopic, Database } from "@/database/database";
import { updateMoveQueue } from "@/database/repositories/mailMoveQueue";
import { SECOND } from "@/domain/time";

import type { MailService } from "./mailService";

/** Longer than the Undo toast is shown, so that a last-moment tap still cancels the move. */
export const MOVE_DELAY = 8 * SECOND;
const QUEUE_TOPICS: ChangeTopic[] = ["readState", "mail", "mailSender"];

interface MailboxListener {
  /** Receives the items whose messages will move after `MOVE_DELAY`. */
  onQueued: (itemIds: string[]) => void;
  onError: (error: unknown) => void;
}

/**
 * Queues each newsletter that becomes read, here or on a linked device. Only the open app queues,
 * so that every move can be undone. Returns the function that stops watching.
 */
export function watchMailbox(
  { database, mail }: { database: Database; mail: MailService },
  { onQueued, onError }: MailboxListener,
): () => void {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  async function queueReadMessages(): Promise<void> {
    const itemIds = await updateMoveQueue(database, Date.now() + MOVE_DELAY);
    if (itemIds.length === 0) return;
    onQueued(itemIds);
    // The margin covers timers that fire slightly before the wall clock reaches the due time.
    const timer = setTimeout(
      () => {
        timers.delete(timer);
        mail.moveDueMessages().catch(onError);
      },
      MOVE_DELAY + SECOND / 10,
    );
    timers.add(timer);
  }

  function handleChange(topics: ChangeTopic[]): void {
    if (topics.includes("source")) mail.eraseOrphanedAccount().catch(onError);
    if (topics.some((topic) => QUEUE_TOPICS.includes(topic))) queueReadMessages().catch(onError);
  }

  handleChange(["source", "readState"]);
  const unsubscribe = database.subscribe(handleChange);
  return () => {
    unsubscribe();
    timers.forEach(clearTimeout);
  };
}
