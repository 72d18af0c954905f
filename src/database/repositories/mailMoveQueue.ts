import type { Database } from "@/database/database";
import type { MailMessage, MoveErrorCode } from "@/domain/mail/mailbox";

import { selectMailMessages, USER_OVERRIDE_SQL } from "./mailMessages";

/** A message may move while its item is read, its body is saved and its sender is not turned off. */
const IS_MOVABLE_SQL = `(
  ${USER_OVERRIDE_SQL} IS NOT 0
  AND EXISTS (SELECT 1 FROM item_bodies WHERE item_bodies.item_id = mail_messages.item_id)
  AND EXISTS (SELECT 1 FROM records WHERE kind = 'readState' AND id = mail_messages.item_id
              AND data ->> 'readAt' IS NOT NULL))`;

/** Aligns the queue with read state. Returns the ids of the items that it added. */
export function updateMoveQueue(database: Database, moveDueAt: number): Promise<string[]> {
  return database.transaction(async (transaction) => {
    const dequeuedRows = await transaction.select(
      `UPDATE mail_messages SET state = 'filed', move_error = NULL
       WHERE state = 'queued' AND NOT ${IS_MOVABLE_SQL} RETURNING item_id`,
    );
    const queuedRows = await transaction.select<{ itemId: string }>(
      `UPDATE mail_messages SET state = 'queued', move_due_at = ?
       WHERE state = 'filed' AND ${IS_MOVABLE_SQL} RETURNING item_id AS itemId`,
      [moveDueAt],
    );
    if (dequeuedRows.length + queuedRows.length > 0) transaction.notifyChange("mail");
    return queuedRows.map((row) => row.itemId);
  });
}

export function getDueMoves(database: Database, now: number): Promise<MailMessage[]> {
  return selectMailMessages(
    database,
    `WHERE state = 'queued' AND move_due_at <= ? AND ${IS_MOVABLE_SQL} ORDER BY move_due_at`,
    [now],
  );
}

/** Resolves to the number of messages that had not moved yet. */
export async function cancelMoves(database: Database, itemIds: string[]): Promise<number> {
  const rows = await database.select(
    `UPDATE mail_messages SET state = 'kept', move_error = NULL
     WHERE state IN ('filed', 'queued') AND item_id IN (SELECT value FROM json_each(?))
     RETURNING item_id`,
    [JSON.stringify(itemIds)],
  );
  database.notifyChange("mail");
  return rows.length;
}

export async function saveMoveError(
  database: Database,
  itemIds: string[],
  errorCode: MoveErrorCode,
): Promise<void> {
  await database.run(
    `UPDATE mail_messages SET move_error = ?
     WHERE state = 'queued' AND item_id IN (SELECT value FROM json_each(?))`,
    [errorCode, JSON.stringify(itemIds)],
  );
  database.notifyChange("mail");
}

interface FailedMove {
  itemId: string;
  errorCode: MoveErrorCode;
}

export function getFailedMoves(database: Database): Promise<FailedMove[]> {
  return database.select<FailedMove>(
    `SELECT item_id AS itemId, move_error AS errorCode FROM mail_messages
     WHERE state = 'queued' AND move_error IS NOT NULL ORDER BY move_due_at DESC`,
  );
}
