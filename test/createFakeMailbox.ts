import type { components } from "@/services/api/schema.generated";

type Schemas = components["schemas"];

export const FAKE_MAIL_LOGIN = {
  host: "imap.post.example",
  port: 993,
  username: "ama@post.example",
  password: "app-password",
};

interface FakeMessage extends Omit<Schemas["MailMessageHeader"], "uidValidity"> {
  body: Schemas["MailMessageBody"];
  /** Fails every request for bodies that names this message. */
  isRefused?: boolean;
}

/** Implements the server's mail routes over a newsletter, a personal message and a login code. */
export function createFakeMailbox() {
  let nextUid = 1;
  const mailbox = {
    inbox: [] as FakeMessage[],
    trash: [] as FakeMessage[],
    login: { ...FAKE_MAIL_LOGIN },
    /** While set, every operation fails with this code. */
    failureCode: null as Schemas["MailFailure"]["code"] | null,
    /** While set, every move of a message in the inbox has this outcome. */
    moveFailure: null as Schemas["MailMoveOutcome"] | null,
    /** Runs before each request is answered. */
    onRequest: (_path: string): unknown => undefined,
    requests: [] as { path: string; body: any }[],
    deliverMessage,
    fetch: (async (url: string, { body }: RequestInit) => {
      const request = { path: new URL(url).pathname, body: JSON.parse(body as string) };
      mailbox.requests.push(request);
      await mailbox.onRequest(request.path);
      return Response.json(handleRequest(request.path, request.body));
    }) as typeof fetch,
  };

  function deliverMessage(overrides: Partial<FakeMessage> & { subject: string }): void {
    const uid = nextUid++;
    mailbox.inbox.push({
      uid,
      messageId: `<${uid}@post.example>`,
      fingerprint: `fingerprint-${uid}`,
      senderAddress: "letter@tideline.example",
      senderName: "The Tideline",
      receivedAt: Date.now(),
      hasListUnsubscribe: true,
      listPost: null,
      autoSubmitted: null,
      body: { status: "ok", html: null, text: `The text of message ${uid}.`, inlineImages: [] },
      ...overrides,
    });
  }

  function findMessage({ fingerprint }: Schemas["MailMessageReference"]) {
    return mailbox.inbox.find((message) => message.fingerprint === fingerprint);
  }

  function moveMessage(reference: Schemas["MailMessageReference"]): Schemas["MailMoveOutcome"] {
    const message = findMessage(reference);
    if (!message) return "gone";
    if (mailbox.moveFailure) return mailbox.moveFailure;
    mailbox.trash.push(...mailbox.inbox.splice(mailbox.inbox.indexOf(message), 1));
    return "moved";
  }

  function handleRequest(path: string, { login, cursor, since, messages }: any) {
    if (path === "/installations") return { token: "token" };
    if (mailbox.failureCode) {
      return { status: "error", code: mailbox.failureCode, serverMessage: null };
    }
    if (login.username !== mailbox.login.username || login.password !== mailbox.login.password) {
      return { status: "error", code: "authenticationFailed", serverMessage: "Bad credentials" };
    }
    switch (path) {
      case "/mail/headers": {
        const headers = mailbox.inbox
          .filter(({ uid, receivedAt }) => uid > (cursor?.lastUid ?? 0) && receivedAt >= since)
          .map(({ body: _body, isRefused: _isRefused, ...header }) => ({
            ...header,
            uidValidity: "1",
          }));
        const nextCursor = { uidValidity: "1", lastUid: nextUid - 1 };
        return { status: "ok", headers, cursor: nextCursor, hasMore: false };
      }
      case "/mail/bodies": {
        if (messages.some((reference: any) => findMessage(reference)?.isRefused)) {
          return { status: "error", code: "commandRefused", serverMessage: "Cannot read message" };
        }
        const bodies = messages
          .map(findMessage)
          .map((message?: FakeMessage) => message?.body ?? { status: "gone" });
        return { status: "ok", bodies };
      }
      case "/mail/trash":
        return { status: "ok", outcomes: messages.map(moveMessage) };
      default:
        return { status: "ok" };
    }
  }

  deliverMessage({
    subject: "The river ferry returns",
    body: {
      status: "ok",
      html: `<table><tr><td><p>The ferry carried four million passengers last year.</p>
        <img src="https://tideline.example/ferry.jpg" width="600" height="400">
        <img src="https://tideline.example/a.gif" width="1" height="1"></td></tr></table>`,
      text: null,
      inlineImages: [],
    },
  });
  deliverMessage({
    subject: "Lunch on Sunday?",
    senderAddress: "efua@family.example",
    senderName: "Aunt Efua",
    hasListUnsubscribe: false,
  });
  deliverMessage({
    subject: "Your login code",
    senderAddress: "hello@parcelbox.example",
    senderName: "Parcelbox",
  });
  return mailbox;
}
