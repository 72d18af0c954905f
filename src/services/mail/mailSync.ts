import type { Database } from "@/database/database";
import { updateMailAccount } from "@/database/repositories/mailAccount";
import {
  deleteMailMessage,
  getUnfiledNewsletters,
  saveMailMessages,
  setMailMessageState,
} from "@/database/repositories/mailMessages";
import { getDueMoves, saveMoveError } from "@/database/repositories/mailMoveQueue";
import type { Block } from "@/domain/content/blocks";
import { extractNewsletter } from "@/domain/extraction/extractNewsletter";
import { createStableId } from "@/domain/hashing";
import { classifyMessage } from "@/domain/mail/classifyMessage";
import {
  getSenderNewsroomKey,
  MAIL_SCAN_WINDOW,
  MAILBOX_SOURCE_ID,
  MailError,
  type MailAccount,
  type MailMessage,
} from "@/domain/mail/mailbox";
import type { SourceEntry } from "@/domain/sources/types";
import { ingestEntries } from "@/services/refresh/ingestEntries";

import type { MailClient, MessageBody } from "./mailClient";

/** The server accepts at most 20 messages a request. */
const BATCH_SIZE = 20;
/** Bounds the logins of one run against a mail server that refuses every body. */
const MAX_REFUSED_BODY_COUNT = 5;

/** Stores the headers that arrived after the account's cursor, each page with its new cursor. */
export async function listNewMessages(
  database: Database,
  client: MailClient,
  account: MailAccount,
): Promise<void> {
  const startTime = Date.now();
  const since = Math.min(account.lastSyncAt ?? startTime, startTime) - MAIL_SCAN_WINDOW;
  let { cursor } = account;
  for (let hasMore = true; hasMore;) {
    const page = await client.listHeaders(cursor, since);
    ({ cursor, hasMore } = page);
    const messages = page.headers
      .filter((header) => header.senderAddress !== "")
      .map((header) => ({
        ...header,
        itemId: createStableId("mail", header.fingerprint),
        category: classifyMessage(header),
      }));
    await database.transaction(async (transaction) => {
      await saveMailMessages(transaction, messages);
      await updateMailAccount(transaction, { cursor });
    });
  }
  await updateMailAccount(database, { lastSyncAt: startTime });
}

function createEntry(message: MailMessage, blocks: Block[]): SourceEntry {
  return {
    id: message.itemId,
    kind: "newsletter",
    url: null,
    title: message.subject || message.senderName || message.senderAddress,
    author: null,
    publishedAt: message.receivedAt,
    declaredLanguage: null,
    imageUrl: null,
    newsroomKey: getSenderNewsroomKey(message.senderAddress),
    contentWarning: null,
    content: { type: "blocks", blocks },
  };
}

function extractBlocks(body: MessageBody): Block[] {
  if (body.status !== "ok") return [];
  const inlineImages = Object.fromEntries(
    body.inlineImages.map((image) => [image.contentId, image.dataUrl]),
  );
  return extractNewsletter({ html: body.html, text: body.text, inlineImages });
}

async function fileMessage(database: Database, message: MailMessage, body: MessageBody) {
  if (body.status === "gone") return deleteMailMessage(database, message.itemId);
  const blocks = extractBlocks(body);
  if (blocks.length === 0) return setMailMessageState(database, message.itemId, "skipped");
  const source = { id: MAILBOX_SOURCE_ID, title: message.senderName || message.senderAddress };
  await ingestEntries(database, source, [createEntry(message, blocks)]);
  return setMailMessageState(database, message.itemId, "filed");
}

/** A damaged message makes the mail server refuse the command, or end the connection. */
function isBodyRefusal(error: unknown): error is MailError {
  return error instanceof MailError && ["commandRefused", "connectionFailed"].includes(error.code);
}

/**
 * Fetches the bodies of the listed newsletters, and of no other message, and stores them as items.
 * A refused message stays listed; later runs retry it alone, after the messages not yet requested.
 * Resolves to the last refusal, or null.
 */
export async function fileNewsletters(
  database: Database,
  client: MailClient,
  account: MailAccount,
): Promise<MailError | null> {
  const saveRefusedIds = (refusedItemIds: string[]) =>
    updateMailAccount(database, { refusedItemIds });
  const deferredIds = [...(account.refusedItemIds ?? [])];
  const refusedIds: string[] = [];
  let refusal: MailError | null = null;
  let batchSize = BATCH_SIZE;
  while (refusedIds.length < MAX_REFUSED_BODY_COUNT) {
    const excludedIds = [...deferredIds, ...refusedIds];
    const messages = await getUnfiledNewsletters(database, excludedIds, batchSize);
    const [firstMessage] = messages;
    if (!firstMessage) {
      if (deferredIds.length === 0) break;
      deferredIds.shift();
      continue;
    }
    try {
      const bodies = await client.fetchBodies(messages);
      for (const [index, message] of messages.entries()) {
        const body = bodies[index];
        if (body) await fileMessage(database, message, body);
      }
    } catch (error) {
      // Halving after a timeout could take minutes, so the batch is deferred and the run ends.
      if (error instanceof MailError && error.code === "timeout") {
        await saveRefusedIds([...excludedIds, ...messages.map(({ itemId }) => itemId)]);
      }
      if (!isBodyRefusal(error)) throw error;
      // One message fails its whole request, so the batch is halved until that message is alone.
      batchSize = messages.length > 1 ? Math.ceil(messages.length / 2) : BATCH_SIZE;
      if (messages.length > 1) continue;
      refusedIds.push(firstMessage.itemId);
      refusal = error;
    }
  }
  await saveRefusedIds([...deferredIds, ...refusedIds]);
  return refusal;
}

/** Moves the queued messages that are due. A message that fails stays queued with its error. */
export async function moveDueMessages(database: Database, client: MailClient): Promise<void> {
  const attemptedIds = new Set<string>();
  for (;;) {
    // Each batch reads the queue again, since the reader can withdraw a message meanwhile.
    const messages = (await getDueMoves(database, Date.now()))
      .filter(({ itemId }) => !attemptedIds.has(itemId))
      .slice(0, BATCH_SIZE);
    if (messages.length === 0) return;
    const outcomes = await client.moveToTrash(messages);
    for (const [index, { itemId }] of messages.entries()) {
      attemptedIds.add(itemId);
      const outcome = outcomes[index] ?? "refused";
      if (outcome === "moved" || outcome === "gone") {
        await setMailMessageState(database, itemId, "removed");
      } else {
        await saveMoveError(database, [itemId], outcome);
      }
    }
  }
}
