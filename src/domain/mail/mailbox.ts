import { createStableId } from "@/domain/hashing";
import type { RecordData } from "@/domain/records/schemas";
import { DAY } from "@/domain/time";

import type { MessageCategory } from "./classifyMessage";
import type { MailLogin } from "./mailLogin";

/** Equal on every device. The source record syncs, so it holds no address or username. */
export const MAILBOX_SOURCE_ID = "mailbox";
export const MAIL_SCAN_WINDOW = 14 * DAY;
const NEWSROOM_KEY_PREFIX = "mail:";

export type MailErrorCode =
  | "authenticationFailed"
  | "addressNotAllowed"
  | "connectionFailed"
  | "tlsFailed"
  | "timeout"
  | "rateLimited"
  | "commandRefused"
  | "insecureServer"
  | "passwordMissing"
  | "serverUnreachable";

export type MoveErrorCode = MailErrorCode | "noTrash" | "unsupported" | "refused";

/** A failed mail operation. The interface translates `code` and quotes `serverMessage`. */
export class MailError extends Error {
  constructor(
    readonly code: MailErrorCode,
    readonly serverMessage: string | null = null,
  ) {
    super(`Mail operation failed with code ${code}`);
    this.name = "MailError";
  }
}

/** This device's connection to a mailbox. The password is kept in secure storage. */
export interface MailAccount extends Omit<MailLogin, "password"> {
  /** Nothing is filed or moved until the reader has reviewed the senders. */
  isReviewed: boolean;
  cursor: { uidValidity: string; lastUid: number } | null;
  lastSyncAt: number | null;
  /** The newsletters whose bodies were refused or timed out, the least recently requested first. */
  refusedItemIds?: string[];
  /** The code "authenticationFailed" disables the account until a login succeeds. */
  lastError: Pick<MailError, "code" | "serverMessage"> | null;
}

/**
 * "listed": only the header is known. "filed": the body is saved as an item. "queued": read, and
 * waiting for its move. "removed": no longer in the inbox. "kept": the reader undid the move
 * or restored the message.
 * "skipped": too large or without readable content, so it stays in the inbox.
 */
export type MailMessageState = "listed" | "filed" | "queued" | "removed" | "kept" | "skipped";

export interface MailMessage {
  itemId: string;
  senderAddress: string;
  senderName: string;
  subject: string;
  receivedAt: number;
  category: MessageCategory;
  uidValidity: string;
  uid: number;
  messageId: string | null;
  fingerprint: string;
}

export interface MailSender {
  address: string;
  name: string;
  messageCount: number;
  /** "newsletter" when any message is one, and otherwise the latest message's category. */
  category: MessageCategory;
  userOverride: boolean | null;
}

export function createMailboxSource(
  title: string,
  createdAt: number,
): RecordData<"source"> & { id: string } {
  return {
    id: MAILBOX_SOURCE_ID,
    kind: "newsletter",
    providerId: "mail",
    url: "",
    siteUrl: null,
    title,
    region: null,
    isPaused: false,
    createdAt,
  };
}

export function isAccountDisabled(account: MailAccount): boolean {
  return account.lastError?.code === "authenticationFailed";
}

export function getSenderId(senderAddress: string): string {
  return createStableId("mailSender", senderAddress);
}

export function getSenderNewsroomKey(senderAddress: string): string {
  return NEWSROOM_KEY_PREFIX + senderAddress;
}

export function getSenderAddress(newsroomKey: string): string {
  return newsroomKey.slice(NEWSROOM_KEY_PREFIX.length);
}
