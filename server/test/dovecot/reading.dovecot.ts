import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { HEADER_PAGE_SIZE } from "../../src/mail/inbox-operations.js";
import { type DovecotServer, startDovecot } from "./dovecot-server.js";
import { createMailClient, createMessage, createTestMailbox } from "./test-mailbox.js";

let dovecot: DovecotServer;
beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot.stop());

const getSubjects = (page: { headers: { subject: string }[] }) =>
  page.headers.map((header) => header.subject);
const createBody = (megabytes: number) => `${"x".repeat(1022)}\r\n`.repeat(megabytes * 1024);

describe("login", () => {
  test("a wrong password fails with the server's message", async () => {
    const login = { ...createTestMailbox(dovecot, []).login, password: "wrong" };
    await expect(
      createMailClient(login, [dovecot.certificate]).listHeaders(),
    ).rejects.toMatchObject({
      code: "authenticationFailed",
      serverMessage: "Authentication failed.",
    });
  });

  test("an untrusted certificate is refused", async () => {
    const client = createMailClient(createTestMailbox(dovecot, []).login, []);
    await expect(client.listHeaders()).rejects.toMatchObject({ code: "tlsFailed" });
  });

  test("a certificate for another host is refused", async () => {
    const login = { ...createTestMailbox(dovecot, []).login, host: "other.localhost" };
    const client = createMailClient(login, [dovecot.certificate]);
    await expect(client.listHeaders()).rejects.toMatchObject({ code: "tlsFailed" });
  });
});

describe("listHeaders", () => {
  test("an empty inbox lists nothing", async () => {
    expect(await createTestMailbox(dovecot, []).listHeaders()).toMatchObject({ headers: [] });
  });

  test("the first listing covers 14 days", async () => {
    const mailbox = createTestMailbox(dovecot, [
      createMessage("old", { ageDays: 16 }),
      createMessage("recent", { ageDays: 13 }),
    ]);
    expect(getSubjects(await mailbox.listHeaders())).toEqual(["recent"]);
  });

  test("a listing without new mail is empty", async () => {
    const mailbox = createTestMailbox(dovecot, [createMessage("first")]);
    const { cursor } = await mailbox.listHeaders();
    expect(await mailbox.listHeaders(cursor)).toEqual({ headers: [], cursor, hasMore: false });
  });

  test("a later listing holds only new mail", async () => {
    const mailbox = createTestMailbox(dovecot, [createMessage("first")]);
    const { cursor } = await mailbox.listHeaders();
    dovecot.deliverMessages(mailbox.login.username, [createMessage("second")]);
    expect(getSubjects(await mailbox.listHeaders(cursor))).toEqual(["second"]);
  });

  test("pages cover every message once", async () => {
    const subjects = Array.from({ length: HEADER_PAGE_SIZE + 3 }, (_, index) => `issue-${index}`);
    const mailbox = createTestMailbox(
      dovecot,
      subjects.map((subject) => createMessage(subject)),
    );
    const firstPage = await mailbox.listHeaders();
    const secondPage = await mailbox.listHeaders(firstPage.cursor);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...getSubjects(firstPage), ...getSubjects(secondPage)]).toEqual(subjects);
  });

  test("a changed UIDVALIDITY restarts the listing", async () => {
    const mailbox = createTestMailbox(dovecot, [createMessage("first"), createMessage("second")]);
    const { cursor } = await mailbox.listHeaders();
    dovecot.recreateMailboxes(mailbox.login.username);
    dovecot.deliverMessages(mailbox.login.username, [createMessage("third")]);
    expect(getSubjects(await mailbox.listHeaders(cursor))).toEqual(["third"]);
  });
});

describe("fetchBodies", () => {
  test("fetching leaves the message unseen", async () => {
    const mailbox = createTestMailbox(dovecot, [createMessage("first")]);
    const bodies = await mailbox.fetchBodies((await mailbox.listHeaders()).headers);
    expect(bodies).toMatchObject([{ status: "ok", text: "Text of first\n" }]);
    expect(await mailbox.describeMessages("INBOX")).toEqual(["first"]);
  });

  test("a message over 15 MB is refused and the next one is returned", async () => {
    const mailbox = createTestMailbox(dovecot, [
      createMessage("large", { body: createBody(15) }),
      createMessage("small"),
    ]);
    const bodies = await mailbox.fetchBodies((await mailbox.listHeaders()).headers);
    expect(bodies.map((body) => body.status)).toEqual(["tooLarge", "ok"]);
  });

  test("a response ends before it exceeds 15 MB", async () => {
    const mailbox = createTestMailbox(dovecot, [
      createMessage("first", { body: createBody(14) }),
      createMessage("second", { body: createBody(2) }),
    ]);
    const bodies = await mailbox.fetchBodies((await mailbox.listHeaders()).headers);
    expect(bodies.map((body) => body.status)).toEqual(["ok"]);
  });
});
