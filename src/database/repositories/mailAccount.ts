import type { Database } from "@/database/database";
import type { MailAccount } from "@/domain/mail/mailbox";

import { getDeviceValue, setDeviceValue } from "./deviceValues";

const ACCOUNT_KEY = "mail.account";

export function getMailAccount(database: Database): Promise<MailAccount | null> {
  return getDeviceValue<MailAccount>(database, ACCOUNT_KEY);
}

export async function setMailAccount(
  database: Database,
  account: MailAccount | null,
): Promise<void> {
  await setDeviceValue(database, ACCOUNT_KEY, account);
  database.notifyChange("mail");
}

export function updateMailAccount(
  database: Database,
  changes: Partial<MailAccount>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const account = await getMailAccount(transaction);
    if (account) await setMailAccount(transaction, { ...account, ...changes });
  });
}
