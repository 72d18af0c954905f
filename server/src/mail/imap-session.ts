import type { ImapFlow } from "imapflow";

import {
  MailError,
  type InboxState,
  type MailSession,
  type RawHeader,
  type SearchCriteria,
} from "./mail-gateway.js";
import { MAX_MESSAGE_BYTES } from "./mail.schemas.js";

/** imapflow fetches with BODY.PEEK, so no method marks a message as seen. */
export class ImapSession implements MailSession {
  constructor(private readonly client: ImapFlow) {}

  async openInbox(mode: "readOnly" | "readWrite"): Promise<InboxState> {
    const inbox = await this.client.mailboxOpen("INBOX", { readOnly: mode === "readOnly" });
    return { uidValidity: String(inbox.uidValidity), uidNext: inbox.uidNext || null };
  }

  async searchUids(criteria: SearchCriteria): Promise<number[]> {
    const query =
      "since" in criteria
        ? { uid: `${criteria.minimumUid}:*`, since: criteria.since }
        : { header: { [criteria.headerName]: criteria.substring } };
    const uids = await this.client.search(query, { uid: true });
    this.assertInboxOpen();
    if (!uids) throw new MailError("commandRefused");
    return uids;
  }

  async fetchHeaders(uids: number[], fieldNames: string[]): Promise<RawHeader[]> {
    const query = { uid: true, size: true, internalDate: true, headers: fieldNames };
    const headersByUid = new Map<number, RawHeader>();
    for await (const message of this.client.fetch(uids, query, { uid: true })) {
      // An unsolicited flag update arrives as a FETCH response without headers.
      if (!message.headers) continue;
      headersByUid.set(message.uid, {
        uid: message.uid,
        sizeBytes: message.size ?? 0,
        receivedAt: new Date(message.internalDate ?? NaN).getTime() || Date.now(),
        bytes: message.headers,
      });
    }
    this.assertInboxOpen();
    return [...headersByUid.values()];
  }

  async fetchSource(uid: number): Promise<Uint8Array | null> {
    const query = { source: { maxLength: MAX_MESSAGE_BYTES + 1 } };
    const message = await this.client.fetchOne(String(uid), query, { uid: true });
    this.assertInboxOpen();
    return (message && message.source) || null;
  }

  async findTrashPath(): Promise<string | null> {
    const mailboxes = await this.client.list();
    return mailboxes.find(({ specialUse }) => specialUse === "\\Trash")?.path ?? null;
  }

  async moveMessage(uid: number, destinationPath: string) {
    // With neither extension, imapflow sends a plain EXPUNGE, which would permanently remove every
    // message flagged \Deleted. IMAP4rev2 includes both.
    const { capabilities, enabled } = this.client;
    if (!capabilities.has("MOVE") && !capabilities.has("UIDPLUS") && !enabled.has("IMAP4REV2")) {
      return "unsupported";
    }
    const result = await this.client.messageMove(String(uid), destinationPath, { uid: true });
    if (!result) this.assertInboxOpen();
    return result ? "moved" : "refused";
  }

  /** After a disconnect imapflow returns empty results, which must not be read as "gone". */
  private assertInboxOpen(): void {
    if (!this.client.usable || !this.client.mailbox) throw new MailError("connectionFailed");
  }
}
