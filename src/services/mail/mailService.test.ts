import { createFakeMailbox, FAKE_MAIL_LOGIN } from "@test/createFakeMailbox";
import { createMailServices } from "@test/createMailServices";
import { createTestServices } from "@test/createTestServices";

import { getCurrentEdition } from "@/database/repositories/editions";
import { getItemBlocks } from "@/database/repositories/items";
import { getMailAccount } from "@/database/repositories/mailAccount";
import { countSkippedMessages } from "@/database/repositories/mailMessages";
import { getMailSenders, setSenderOverride } from "@/database/repositories/mailSenders";
import { getSources } from "@/database/repositories/sources";
import { getImageUrls } from "@/domain/content/blocks";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { DAY } from "@/domain/time";
import { createApi } from "@/services/api/createApi";

const getTitles = (items) => items.map((item) => item.title);

afterEach(() => jest.restoreAllMocks());

describe("the password's transport", () => {
  function createServicesAt(baseUrl, trustedServerUrl) {
    const mailbox = createFakeMailbox();
    const tokenStore = { getToken: async () => "token", setToken: async () => {} };
    const api = createApi({
      baseUrl,
      tokenStore,
      getDeviceName: () => "Phone",
      fetch: mailbox.fetch,
    });
    return { ...createTestServices({ api, trustedServerUrl }), mailbox };
  }

  test("nothing is sent to a server address without TLS", async () => {
    const { mail, mailbox } = createServicesAt("http://server.example", "http://dev.example");
    await expect(mail.connectMailbox(FAKE_MAIL_LOGIN)).rejects.toMatchObject({
      code: "insecureServer",
    });
    expect(mailbox.requests).toEqual([]);
  });

  test.each([
    ["http://localhost:3000", null],
    ["http://dev.example:3000", "http://dev.example:3000"],
  ])("the password is sent to %s when the trusted address is %s", async (baseUrl, trustedUrl) => {
    const { mail, mailbox } = createServicesAt(baseUrl, trustedUrl);
    await mail.connectMailbox(FAKE_MAIL_LOGIN);
    expect(mailbox.requests).toEqual([{ path: "/mail/login", body: { login: FAKE_MAIL_LOGIN } }]);
  });
});

describe("connecting", () => {
  test("a wrong password rejects with the server's message and stores nothing", async () => {
    const { mail, database } = await createMailServices("disconnected");
    await expect(mail.connectMailbox({ ...FAKE_MAIL_LOGIN, password: "x" })).rejects.toMatchObject({
      serverMessage: "Bad credentials",
    });
    expect([await getMailAccount(database), await mail.hasPassword()]).toEqual([null, false]);
  });

  test("iCloud falls back to the name before the at sign", async () => {
    const { mail, mailbox, database } = await createMailServices("disconnected");
    mailbox.login.username = "ama";
    await mail.connectMailbox({ ...FAKE_MAIL_LOGIN, host: "imap.mail.me.com" });
    expect((await getMailAccount(database)).username).toBe("ama");
  });

  test("senders are classified, and nothing is filed before the review", async () => {
    const { database, getItems } = await createMailServices("reviewing");
    const categories = (await getMailSenders(database)).map((sender) => sender.category);
    expect(categories.sort()).toEqual(["loginCode", "newsletter", "personal"]);
    expect(await getItems()).toEqual([]);
  });

  test("the first scan covers 14 days", async () => {
    const { mail, mailbox, database } = await createMailServices("disconnected");
    mailbox.inbox[0].receivedAt = Date.now() - 13 * DAY;
    mailbox.inbox[1].receivedAt = Date.now() - 15 * DAY;
    await mail.connectMailbox(FAKE_MAIL_LOGIN);
    await mail.syncMailbox();
    const names = (await getMailSenders(database)).map((sender) => sender.name);
    expect(names).toEqual(["Parcelbox", "The Tideline"]);
  });

  test("an unfinished review keeps only the newsletters' headers after 14 days", async () => {
    const { mail, database } = await createMailServices("reviewing");
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 15 * DAY);
    await mail.syncMailbox();
    expect(await getMailSenders(database)).toMatchObject([{ name: "The Tideline" }]);
  });

  test("synced records name neither the account nor a sender", async () => {
    const { database } = await createMailServices("connected");
    await setSenderOverride(database, "efua@family.example", false);
    const rows = await database.select("SELECT id, data FROM records JOIN outbox USING (kind, id)");
    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(/@|example/);
  });

  test("disconnecting erases the password, the headers and the source", async () => {
    const { mail, database } = await createMailServices("connected");
    await mail.disconnectMailbox();
    expect(await mail.hasPassword()).toBe(false);
    expect([await getMailSenders(database), await getSources(database)]).toEqual([[], []]);
  });
});

describe("filing", () => {
  test("the newsletter appears in the paper", async () => {
    const { editions, database } = await createMailServices("connected");
    await editions.openPaper(DEFAULT_PAPER_ID);
    const { cards } = await getCurrentEdition(database, DEFAULT_PAPER_ID);
    expect(cards.map((card) => card.lead)).toMatchObject([
      { title: "The river ferry returns", sourceName: "The Tideline", imageUrl: null },
    ]);
  });

  test("the body keeps its picture and drops its tracking pixel", async () => {
    const { database, getItems } = await createMailServices("connected");
    const blocks = await getItemBlocks(database, (await getItems())[0].id);
    expect(getImageUrls(blocks)).toEqual(["https://tideline.example/ferry.jpg"]);
  });

  test("only the newsletter's body is requested, once", async () => {
    const { mail, mailbox } = await createMailServices("connected");
    await mail.syncMailbox();
    const requests = mailbox.requests.filter(({ path }) => path === "/mail/bodies");
    expect(requests.flatMap(({ body }) => body.messages.map(({ uid }) => uid))).toEqual([1]);
  });

  test("the reader's choices override the classification", async () => {
    const { mail, database, getItems } = await createMailServices("reviewing");
    await setSenderOverride(database, "letter@tideline.example", false);
    await setSenderOverride(database, "efua@family.example", true);
    await mail.finishReview("Newsletters", [DEFAULT_PAPER_ID]);
    expect(getTitles(await getItems())).toEqual(["Lunch on Sunday?"]);
  });

  test("a login code from a newsletter's sender is not filed", async () => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    mailbox.deliverMessage({ subject: "Your sign-in link" });
    await mail.syncMailbox();
    expect(await getItems()).toHaveLength(1);
  });

  test("mail that arrived during a long absence is filed", async () => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    mailbox.deliverMessage({ subject: "Next issue" });
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 40 * DAY);
    await mail.syncMailbox();
    expect(getTitles(await getItems())).toContain("Next issue");
  });

  test("an oversized newsletter is reported and does not block the next one", async () => {
    const { mail, mailbox, database, getItems } = await createMailServices("connected");
    mailbox.deliverMessage({ subject: "Large issue", body: { status: "tooLarge" } });
    mailbox.deliverMessage({ subject: "Next issue" });
    await mail.syncMailbox();
    expect(getTitles(await getItems()).slice(1)).toEqual(["Next issue"]);
    expect(await countSkippedMessages(database)).toBe(1);
  });
});

describe("a body that the mail server refuses", () => {
  test.each([1, 30])("does not hold up a later newsletter, with %i refused", async (count) => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    for (let index = 0; index < count; index++) {
      mailbox.deliverMessage({ subject: "Damaged issue", isRefused: true });
    }
    mailbox.deliverMessage({ subject: "Next issue" });
    await mail.syncMailbox();
    expect(getTitles(await getItems()).slice(1)).toEqual(["Next issue"]);
  });

  test.each([
    [5, 2],
    [12, 3],
  ])("with %i refused, an older newsletter is filed within %i syncs", async (count, syncCount) => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    mailbox.deliverMessage({ subject: "Older issue" });
    for (let index = 0; index < count; index++) {
      mailbox.deliverMessage({ subject: "Damaged issue", isRefused: true });
    }
    for (let index = 0; index < syncCount; index++) await mail.syncMailbox();
    expect(getTitles(await getItems()).slice(1)).toEqual(["Older issue"]);
  });

  test("is retried in turn with the other refused bodies", async () => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    for (let index = 0; index < 7; index++) {
      mailbox.deliverMessage({ subject: `Issue ${index}`, isRefused: true });
    }
    await mail.syncMailbox();
    await mail.syncMailbox();
    mailbox.inbox.find(({ subject }) => subject === "Issue 0").isRefused = false;
    await mail.syncMailbox();
    expect(getTitles(await getItems()).slice(1)).toEqual(["Issue 0"]);
  });

  test("is reported, and filed once the server sends it", async () => {
    const { mail, mailbox, database, getItems } = await createMailServices("connected");
    mailbox.deliverMessage({ subject: "Damaged issue", isRefused: true });
    await mail.syncMailbox();
    expect((await getMailAccount(database)).lastError.serverMessage).toBe("Cannot read message");

    mailbox.inbox.at(-1).isRefused = false;
    await mail.syncMailbox();
    expect(getTitles(await getItems())).toContain("Damaged issue");
    expect((await getMailAccount(database)).lastError).toBeNull();
  });

  test("does not prevent the end of the review", async () => {
    const { mail, mailbox, database, getItems } = await createMailServices("reviewing");
    mailbox.deliverMessage({ subject: "Damaged issue", isRefused: true });
    await mail.syncMailbox();
    await mail.finishReview("Newsletters", [DEFAULT_PAPER_ID]);
    expect((await getMailAccount(database)).isReviewed).toBe(true);
    expect(getTitles(await getItems())).toEqual(["The river ferry returns"]);
  });
});

describe("failures", () => {
  test("a body that always times out does not hold up the rest of its batch", async () => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    for (const subject of ["Stalled issue", "Next issue"]) mailbox.deliverMessage({ subject });
    const stalledUid = mailbox.inbox.at(-2).uid;
    mailbox.onRequest = () => {
      const { messages = [] } = mailbox.requests.at(-1).body;
      mailbox.failureCode = messages.some(({ uid }) => uid === stalledUid) ? "timeout" : null;
    };
    for (let index = 0; index < 3; index++) await mail.syncMailbox();
    expect(getTitles(await getItems()).slice(1)).toEqual(["Next issue"]);
  });

  test("a refused login disables the account", async () => {
    const { mail, mailbox } = await createMailServices("connected");
    mailbox.login.password = "new-password";
    mailbox.requests.length = 0;
    await mail.syncMailbox();
    await mail.syncMailbox();
    expect(mailbox.requests).toHaveLength(1);
  });

  test("a new password enables the account again", async () => {
    const { mail, mailbox, database, getItems } = await createMailServices("connected");
    mailbox.login.password = "new-password";
    mailbox.deliverMessage({ subject: "Next issue" });
    await mail.syncMailbox();
    await mail.replacePassword(await getMailAccount(database), "new-password");
    await mail.syncMailbox();
    expect(await getItems()).toHaveLength(2);
  });

  test("a timeout does not disable the account", async () => {
    const { mail, mailbox, getItems } = await createMailServices("connected");
    mailbox.failureCode = "timeout";
    mailbox.deliverMessage({ subject: "Next issue" });
    await mail.syncMailbox();
    mailbox.failureCode = null;
    await mail.syncMailbox();
    expect(await getItems()).toHaveLength(2);
  });
});
