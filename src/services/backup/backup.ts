import type { Database } from "@/database/database";
import { getLiveRecords, mergeRecords } from "@/database/repositories/backup";
import { parseBackupEntry, readBackupEntries, serializeBackup } from "@/domain/backup/backupFile";
import type { RecordVersion } from "@/domain/records/schemas";
import { createYielder } from "@/services/scheduling";

export async function exportBackup(database: Database): Promise<string> {
  return serializeBackup(await getLiveRecords(database), new Date());
}

/** Returns the number of changed records. Rejects with `BackupError` before changing anything. */
export async function restoreBackup(database: Database, bytes: Uint8Array): Promise<number> {
  const yieldIfDue = createYielder();
  const records: RecordVersion[] = [];
  for (const entry of readBackupEntries(bytes)) {
    records.push(parseBackupEntry(entry, records.length));
    await yieldIfDue();
  }
  return mergeRecords(database, records);
}
