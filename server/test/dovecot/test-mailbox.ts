import { randomUUID } from "node:crypto";
import { ImapFlow } from "imapflow";
import { createSampleNetwork } from "../../dev/sample-network.js";
import { ImapGateway, type ImapTimeouts } from "../../src/mail/imap-gateway.js";
import { fetchBodies, listHeaders, moveToTrash } from "../../src/mail/inbox-operations.js";
import type { MailCursor, MailLogin, MessageReference } from "../../src/mail/mail.schemas.js";
import { NetworkPolicy } from "../../src/network/network-policy.js";
import { DOVECOT_HOST, DOVECOT_PASSWORD, type DovecotServer } from "./dovecot-server.js";

const DAY_MS = 86_400_000;

interface MessageOptions {
  ageDays?: number;
  body?: string;
  hasMessageId?: boolean;
}

export function createMessage(subject: string, options: MessageOptions = {}) {
  const { ageDays = 1, body = `Text of ${subject}`, hasMessageId = true } = options;
  const headers = [
    "From: The Tideline <letter@tideline.example>",
    `Subject: ${subject}`,
    ...(hasMessageId ? [`Message-ID: <${subject}@tideline.example>`] : []),
    "List-Unsubscribe: <https://tideline.example/unsubscribe>",
  ];
  return {
    source: [...headers, "", body, ""].join("\r\n"),
    receivedAt: new Date(Date.now() - ageDays * DAY_MS),
  };
}

/** Binds the production gateway to `login`. Its network admits only `*.localhost`. */
export function createMailClient(
  login: MailLogin,
  trustedCertificates: string[],
  timeouts?: ImapTimeouts,
) {
  const network = createSampleNetwork({ sampleHostsOnly: true, trustedCertificates });
  const gateway = new ImapGateway(new NetworkPolicy(network), timeouts);
  return {
    listHeaders: (cursor: MailCursor | null = null) =>
      gateway.runSession(login, (session) =>
        listHeaders(session, cursor, new Date(Date.now() - 14 * DAY_MS)),
      ),
    fetchBodies: (references: MessageReference[]) =>
      gateway.runSession(login, (session) => fetchBodies(session, references)),
    moveToTrash: (references: MessageReference[]) =>
      gateway.runSession(login, (session) => moveToTrash(session, references)),
  };
}

/** Creates a new user's mailbox that holds `messages`. */
export function createTestMailbox(
  dovecot: DovecotServer,
  messages: ReturnType<typeof createMessage>[],
) {
  const { port, certificate } = dovecot;
  const login = { host: DOVECOT_HOST, port, username: randomUUID(), password: DOVECOT_PASSWORD };
  dovecot.deliverMessages(login.username, messages);

  /** Acts as the reader's other mail program. */
  async function runOtherClient<Result>(path: string, work: (client: ImapFlow) => Promise<Result>) {
    const client = new ImapFlow({
      host: "127.0.0.1",
      servername: DOVECOT_HOST,
      port,
      secure: true,
      tls: { ca: certificate },
      auth: { user: login.username, pass: login.password },
      logger: false,
    });
    await client.connect();
    await client.mailboxOpen(path);
    return work(client).finally(() => client.logout());
  }

  return {
    ...createMailClient(login, [certificate]),
    login,
    addFlag: (uid: number, flag: string) =>
      runOtherClient("INBOX", (client) => client.messageFlagsAdd([uid], [flag], { uid: true })),
    /** Describes each message of the mailbox `path` as its subject followed by its flags. */
    describeMessages: (path: string) =>
      runOtherClient(path, async (client) => {
        const uids = (await client.search({ all: true }, { uid: true })) || [];
        if (uids.length === 0) return [];
        const rows = await client.fetchAll(uids, { envelope: true, flags: true }, { uid: true });
        return rows.map(({ envelope, flags = [] }) =>
          [envelope?.subject, ...[...flags].filter((flag) => flag !== "\\Recent")].join(" "),
        );
      }),
  };
}
