import type { Database } from "@/database/database";
import { createStableId } from "@/domain/hashing";
import { foldText } from "@/domain/text/foldText";

import { getRecords, putRecords, type StoredRecord } from "./records";

export type Mute = StoredRecord<"mute">;

/** Returns the mutes that have not expired, in alphabetical order. */
export async function getActiveMutes(database: Database): Promise<Mute[]> {
  const now = Date.now();
  return (await getRecords(database, "mute"))
    .filter(({ expiresAt }) => expiresAt === null || expiresAt > now)
    .sort((first, second) => first.phrase.localeCompare(second.phrase));
}

/** Replaces a mute whose phrase differs only in case, accents or punctuation. */
export function saveMutes(
  database: Database,
  phrases: string[],
  expiresAt: number | null,
): Promise<void> {
  const mutes = phrases.map((phrase) => ({
    id: createStableId("mute", foldText(phrase)),
    phrase,
    expiresAt,
  }));
  return putRecords(database, "mute", mutes);
}
