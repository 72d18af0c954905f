import {
  MailError,
  type MailGatewayDecorator,
  type MailSession,
} from "../src/mail/mail-gateway.js";
import { createSampleMessages, type SampleMessage } from "./sample-messages.js";

/** Every username has its own copy of the sample messages, until the server restarts. */
export const SAMPLE_MAIL_HOST = "mail.localhost";
export const SAMPLE_MAIL_PASSWORD = "sample-password";
/** Presents the same username's Trash as its inbox, so that tests can inspect it. */
const SAMPLE_TRASH_HOST = "trash.mail.localhost";
/** A username with this prefix has no Trash, so every move fails. */
const NO_TRASH_PREFIX = "no-trash";

type Mailbox = Map<number, SampleMessage>;

function createSession(inbox: Mailbox, trash: Mailbox | null, uidValidity: string): MailSession {
  return {
    openInbox: () => Promise.resolve({ uidValidity, uidNext: null }),
    searchUids: (criteria) => {
      const matches = [...inbox].filter(([uid, { source, receivedAt }]) =>
        "since" in criteria
          ? uid >= criteria.minimumUid && receivedAt >= criteria.since.getTime()
          : source.includes(criteria.substring),
      );
      return Promise.resolve(matches.map(([uid]) => uid));
    },
    fetchHeaders: (uids) =>
      Promise.resolve(
        [...inbox]
          .filter(([uid]) => uids.includes(uid))
          .map(([uid, { source, receivedAt }]) => ({
            uid,
            receivedAt,
            sizeBytes: source.length,
            bytes: Buffer.from(source.slice(0, source.indexOf("\r\n\r\n"))),
          })),
      ),
    fetchSource: (uid) => {
      const message = inbox.get(uid);
      return Promise.resolve(message ? Buffer.from(message.source) : null);
    },
    findTrashPath: () => Promise.resolve(trash && "Trash"),
    moveMessage: (uid) => {
      const message = inbox.get(uid);
      if (!message || !trash) return Promise.resolve("refused");
      trash.set(trash.size + 1, message);
      inbox.delete(uid);
      return Promise.resolve("moved");
    },
  };
}

/** Serves the two sample hosts from memory, and passes every other host to IMAP. */
export async function createSampleMailbox(sampleOrigin: string): Promise<MailGatewayDecorator> {
  const messages = await createSampleMessages(sampleOrigin);
  const uidValidity = String(Date.now());
  const mailboxes = new Map<string, { inbox: Mailbox; trash: Mailbox }>();

  return (imapGateway) => ({
    async runSession(login, operation) {
      const { host, username, password } = login;
      if (host !== SAMPLE_MAIL_HOST && host !== SAMPLE_TRASH_HOST) {
        return imapGateway.runSession(login, operation);
      }
      if (password !== SAMPLE_MAIL_PASSWORD) {
        throw new MailError("authenticationFailed", "Invalid credentials (Failure)");
      }
      const mailbox = mailboxes.get(username) ?? {
        inbox: new Map(messages.map((message, index) => [index + 1, message])),
        trash: new Map<number, SampleMessage>(),
      };
      mailboxes.set(username, mailbox);
      const hasTrash = host === SAMPLE_MAIL_HOST && !username.startsWith(NO_TRASH_PREFIX);
      const inbox = host === SAMPLE_MAIL_HOST ? mailbox.inbox : mailbox.trash;
      return operation(createSession(inbox, hasTrash ? mailbox.trash : null, uidValidity));
    },
  });
}
