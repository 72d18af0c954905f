import type { Database } from "@/database/database";
import { getSenderId, type MailSender } from "@/domain/mail/mailbox";
import type { RecordData } from "@/domain/records/schemas";

import { USER_OVERRIDE_SQL } from "./mailMessages";
import { getRecord, getRecords, putRecords } from "./records";

/** Returns the senders of the stored headers, the most recent first. */
export async function getMailSenders(database: Database): Promise<MailSender[]> {
  // With a single max() in the query, SQLite takes the bare columns from the latest message.
  const rows = await database.select<
    Omit<MailSender, "userOverride"> & { userOverride: number | null; receivedAt: number }
  >(
    `SELECT sender_address AS address, sender_name AS name,
            count(*) AS messageCount, max(received_at) AS receivedAt,
            iif(sum(category = 'newsletter') > 0, 'newsletter', category) AS category,
            ${USER_OVERRIDE_SQL} AS userOverride
     FROM mail_messages GROUP BY sender_id ORDER BY receivedAt DESC`,
  );
  return rows.map((row) => ({
    ...row,
    userOverride: row.userOverride === null ? null : row.userOverride === 1,
  }));
}

function updateSenderRecord(
  database: Database,
  address: string,
  changes: Partial<RecordData<"mailSender">>,
): Promise<void> {
  const id = getSenderId(address);
  return database.transaction(async (transaction) => {
    const record = await getRecord(transaction, "mailSender", id);
    await putRecords(transaction, "mailSender", [
      { id, address, userOverride: null, showsImages: false, ...record, ...changes },
    ]);
  });
}

/** Turning a sender off also withdraws its filed messages from later editions and from the queue. */
export function setSenderOverride(
  database: Database,
  address: string,
  userOverride: boolean,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await updateSenderRecord(transaction, address, { userOverride });
    if (userOverride) return;
    const condition = "sender_id = ? AND state IN ('filed', 'queued')";
    await transaction.run(
      `DELETE FROM item_sources
       WHERE item_id IN (SELECT item_id FROM mail_messages WHERE ${condition})`,
      [getSenderId(address)],
    );
    await transaction.run(
      `UPDATE mail_messages SET state = 'listed', move_error = NULL WHERE ${condition}`,
      [getSenderId(address)],
    );
    transaction.notifyChange("mail", "items");
  });
}

export async function canShowSenderImages(database: Database, address: string): Promise<boolean> {
  return (await getRecord(database, "mailSender", getSenderId(address)))?.showsImages ?? false;
}

export function allowSenderImages(database: Database, address: string): Promise<void> {
  return updateSenderRecord(database, address, { showsImages: true });
}

export async function getSendersWithImages(database: Database) {
  return (await getRecords(database, "mailSender")).filter((record) => record.showsImages);
}

export function blockAllSenderImages(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const records = await getSendersWithImages(transaction);
    await putRecords(
      transaction,
      "mailSender",
      records.map((record) => ({ ...record, showsImages: false })),
    );
  });
}
