import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { z } from "zod";

import type { RecordVersion } from "@/domain/records/schemas";
import { parseVersion } from "@/domain/sync/parseVersion";
import { resolveUrl } from "@/domain/urls";

export const MAX_BACKUP_BYTES = 100_000_000;

const FORMAT = "endpaper-backup";
/** Increment it when a record kind or field is added, so that older releases refuse the file. */
const VERSION = 1;
/** The latest time that `Date` can hold. */
const MAX_TIME = 8.64e15;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.unknown() });
const bodySchema = z.object({ version: z.literal(VERSION), records: z.array(z.unknown()) });

type BackupErrorCode = "tooLarge" | "foreign" | "newer" | "damaged";

/** The interface translates `code`; `message` is for developers. */
export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Writes one record a line. Throws rather than write a file that `readBackupEntries` refuses. */
export function serializeBackup(records: RecordVersion[], exportedAt: Date): string {
  const text = [
    `{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${exportedAt.toISOString()}","records":[`,
    records.map((record) => JSON.stringify(record)).join(",\n"),
    "]}\n",
  ].join("\n");
  assertSize(new TextEncoder().encode(text));
  return text;
}

function assertSize({ length }: Uint8Array): void {
  if (length <= MAX_BACKUP_BYTES) return;
  throw new BackupError("tooLarge", `The size of ${length} bytes exceeds ${MAX_BACKUP_BYTES}.`);
}

function decodeBackup(bytes: Uint8Array): unknown {
  const encoding = getBOMEncoding(bytes) ?? "utf-8";
  try {
    // Replacing invalid bytes would restore garbled text without notice.
    return JSON.parse(new TextDecoder(encoding, { fatal: true }).decode(bytes));
  } catch {
    const isBackup = new TextDecoder(encoding).decode(bytes).includes(FORMAT);
    throw new BackupError(isBackup ? "damaged" : "foreign", `The file is not JSON in ${encoding}.`);
  }
}

/** Checks the file as a whole, and returns the entries to pass to `parseBackupEntry`. */
export function readBackupEntries(bytes: Uint8Array): unknown[] {
  assertSize(bytes);
  const json = decodeBackup(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError("foreign", `The file's format is not "${FORMAT}".`);
  if (typeof header.version === "number" && header.version > VERSION) {
    throw new BackupError("newer", `Version ${header.version} is newer than ${VERSION}.`);
  }
  const body = bodySchema.safeParse(json).data;
  if (!body) throw new BackupError("damaged", "The file's version or records are invalid.");
  return body.records;
}

/** The app opens these addresses, so a file must not bring in any but HTTP(S) ones. */
function hasForeignUrl({ data }: RecordVersion): boolean {
  const { url, siteUrl } = data as { url?: string | null; siteUrl?: string | null };
  return [url, siteUrl].some((address) => address && resolveUrl(address) === null);
}

export function parseBackupEntry(entry: unknown, index: number): RecordVersion {
  const record = parseVersion(entry);
  if (!record?.data || record.updatedAt > MAX_TIME || hasForeignUrl(record)) {
    throw new BackupError("damaged", `The record at index ${index} is invalid.`);
  }
  return record;
}
