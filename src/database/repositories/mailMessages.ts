import type { SqlValue } from "@/database/adapter/connection";
import type { Database } from "@/database/database";
import { getSenderId, type MailMessage, type MailMessageState } from "@/domain/mail/mailbox";

/** The reader's choice for the sender of a `mail_messages` row: 1, 0 or NULL. */
export const USER_OVERRIDE_SQL = `(SELECT data ->> 'userOverride' FROM records
  WHERE kind = 'mailSender' AND id = sender_id)`;

const IS_UNFILED_NEWSLETTER_SQL = `(state = 'listed'
  AND coalesce(${USER_OVERRIDE_SQL}, category = 'newsletter'))`;

export function selectMailMessages(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<MailMessage[]> {
  return database.select<MailMessage>(
    `SELECT item_id AS itemId, sender_address AS senderAddress, sender_name AS senderName, subject,
            received_at AS receivedAt, category, uid_validity AS uidValidity, uid,
            message_id AS messageId, fingerprint
     FROM mail_messages ${clauses}`,
    parameters,
  );
}

/** A known message takes the new UID. One that is back from the trash is never moved again. */
export async function saveMailMessages(database: Database, messages: MailMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const rows = messages.map((message) => ({
    ...message,
    senderId: getSenderId(message.senderAddress),
  }));
  await database.run(
    `INSERT INTO mail_messages (item_id, sender_id, sender_address, sender_name, subject,
       received_at, category, uid_validity, uid, message_id, fingerprint)
     SELECT value ->> 'itemId', value ->> 'senderId', value ->> 'senderAddress',
            value ->> 'senderName', value ->> 'subject', value ->> 'receivedAt',
            value ->> 'category', value ->> 'uidValidity', value ->> 'uid',
            value ->> 'messageId', value ->> 'fingerprint'
     FROM json_each(?) WHERE true
     ON CONFLICT (item_id) DO UPDATE SET uid_validity = excluded.uid_validity, uid = excluded.uid,
       state = iif(state = 'removed', 'kept', state)`,
    [JSON.stringify(rows)],
  );
  database.notifyChange("mail");
}

/** Returns the latest `limit` unfiled newsletters, in order of arrival. */
export async function getUnfiledNewsletters(
  database: Database,
  excludedItemIds: string[],
  limit: number,
): Promise<MailMessage[]> {
  const messages = await selectMailMessages(
    database,
    `WHERE ${IS_UNFILED_NEWSLETTER_SQL} AND item_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY received_at DESC, uid DESC LIMIT ?`,
    [JSON.stringify(excludedItemIds), limit],
  );
  return messages.reverse();
}

export async function setMailMessageState(
  database: Database,
  itemId: string,
  state: MailMessageState,
): Promise<void> {
  await database.run("UPDATE mail_messages SET state = ?, move_error = NULL WHERE item_id = ?", [
    state,
    itemId,
  ]);
  database.notifyChange("mail");
}

export async function countSkippedMessages(database: Database): Promise<number> {
  const [row] = await database.select<{ messageCount: number }>(
    "SELECT count(*) AS messageCount FROM mail_messages WHERE state = 'skipped'",
  );
  return row?.messageCount ?? 0;
}

export async function deleteMailMessage(database: Database, itemId: string): Promise<void> {
  await database.run("DELETE FROM mail_messages WHERE item_id = ?", [itemId]);
  database.notifyChange("mail");
}

/** Deletes the headers of messages that arrived before `cutoffTime` and will not be filed. */
export function deleteExpiredHeaders(database: Database, cutoffTime: number): Promise<void> {
  return database.run(
    `DELETE FROM mail_messages
     WHERE state IN ('listed', 'skipped') AND received_at < ? AND NOT ${IS_UNFILED_NEWSLETTER_SQL}`,
    [cutoffTime],
  );
}

/** Keeps only the newsletters that the reader took back, so that reconnecting does not move them. */
export async function clearMailMessages(database: Database): Promise<void> {
  await database.run("DELETE FROM mail_messages WHERE state != 'kept'");
  database.notifyChange("mail");
}
