import type { MailSession } from "./mail-gateway.js";
import {
  MAX_MESSAGE_BYTES,
  type MailCursor,
  type MessageBody,
  type MessageHeader,
  type MessageReference,
  type MoveOutcome,
} from "./mail.schemas.js";
import { HEADER_FIELD_NAMES, parseMessageBody, parseMessageHeader } from "./message-parser.js";

export const HEADER_PAGE_SIZE = 500;

export interface HeaderPage {
  headers: MessageHeader[];
  cursor: MailCursor;
  hasMore: boolean;
}

async function readHeaders(session: MailSession, uids: number[], uidValidity: string) {
  const entries: { header: MessageHeader; sizeBytes: number }[] = [];
  if (uids.length === 0) return entries;
  for (const rawHeader of await session.fetchHeaders(uids, HEADER_FIELD_NAMES)) {
    const header = await parseMessageHeader(rawHeader, uidValidity);
    if (header) entries.push({ header, sizeBytes: rawHeader.sizeBytes });
  }
  return entries;
}

/** Lists one page of the messages after `cursor`. A changed UIDVALIDITY restarts the listing. */
export async function listHeaders(
  session: MailSession,
  cursor: MailCursor | null,
  since: Date,
): Promise<HeaderPage> {
  const { uidValidity, uidNext } = await session.openInbox("readOnly");
  const previousUid = cursor?.uidValidity === uidValidity ? cursor.lastUid : 0;
  const hasNewMessages = uidNext === null || uidNext > previousUid + 1;
  const matches = hasNewMessages
    ? await session.searchUids({ minimumUid: previousUid + 1, since })
    : [];
  // The IMAP range "N:*" includes the last message even when its UID is below N.
  const newUids = matches
    .filter((uid) => uid > previousUid)
    .sort((first, second) => first - second);
  const pageUids = newUids.slice(0, HEADER_PAGE_SIZE);
  const hasMore = newUids.length > pageUids.length;
  const lastListedUid = pageUids.at(-1) ?? previousUid;
  const lastUid = hasMore ? lastListedUid : Math.max(lastListedUid, (uidNext ?? 1) - 1);
  const entries = await readHeaders(session, pageUids, uidValidity);
  return {
    headers: entries.map(({ header }) => header),
    cursor: { uidValidity, lastUid },
    hasMore,
  };
}

/**
 * Returns the current UID and size of the referenced message, or null when it has left the inbox.
 * A candidate counts only if its fingerprint matches, so a reused UID never selects other mail.
 */
async function locateMessage(
  session: MailSession,
  reference: MessageReference,
  uidValidity: string,
): Promise<{ uid: number; sizeBytes: number } | null> {
  const { uid, messageId, senderAddress, fingerprint } = reference;
  const candidateUids =
    reference.uidValidity === uidValidity
      ? [uid]
      : await session.searchUids(
          messageId
            ? { headerName: "message-id", substring: messageId }
            : { headerName: "from", substring: senderAddress },
        );
  const candidates = await readHeaders(
    session,
    candidateUids.slice(-HEADER_PAGE_SIZE),
    uidValidity,
  );
  const match = candidates.find(({ header }) => header.fingerprint === fingerprint);
  return match ? { uid: match.header.uid, sizeBytes: match.sizeBytes } : null;
}

/** Returns the bodies of a prefix of `references` that totals at most `MAX_MESSAGE_BYTES`. */
export async function fetchBodies(
  session: MailSession,
  references: MessageReference[],
): Promise<MessageBody[]> {
  const { uidValidity } = await session.openInbox("readOnly");
  const bodies: MessageBody[] = [];
  let totalBytes = 0;
  for (const reference of references) {
    const message = await locateMessage(session, reference, uidValidity);
    if (!message || message.sizeBytes > MAX_MESSAGE_BYTES) {
      bodies.push({ status: message ? "tooLarge" : "gone" });
      continue;
    }
    if (totalBytes + message.sizeBytes > MAX_MESSAGE_BYTES) break;
    const source = await session.fetchSource(message.uid);
    totalBytes += source?.length ?? 0;
    if (!source) bodies.push({ status: "gone" });
    // Some servers only estimate RFC822.SIZE.
    else if (source.length > MAX_MESSAGE_BYTES) bodies.push({ status: "tooLarge" });
    else bodies.push(await parseMessageBody(source));
  }
  return bodies;
}

export async function moveToTrash(
  session: MailSession,
  references: MessageReference[],
): Promise<MoveOutcome[]> {
  const trashPath = await session.findTrashPath();
  const { uidValidity } = await session.openInbox("readWrite");
  const outcomes: MoveOutcome[] = [];
  for (const reference of references) {
    const message = await locateMessage(session, reference, uidValidity);
    if (!message) outcomes.push("gone");
    else if (trashPath === null) outcomes.push("noTrash");
    else outcomes.push(await session.moveMessage(message.uid, trashPath));
  }
  return outcomes;
}
