import { expect, onTestFinished, test } from "vitest";
import { getErrorCode } from "../../src/common/errors.js";
import { type DovecotOptions, type DovecotServer, startDovecot } from "./dovecot-server.js";
import { startDroppingProxy } from "./dropping-proxy.js";
import { createMailClient, createMessage, createTestMailbox } from "./test-mailbox.js";

const OTHER_MESSAGES = ["unseen", "flagged \\Flagged", "deleted \\Deleted"];

async function startTestDovecot(options: DovecotOptions = {}) {
  const dovecot = await startDovecot(options);
  onTestFinished(() => dovecot.stop());
  return dovecot;
}

/** Fills an inbox with a newsletter followed by `OTHER_MESSAGES`. */
async function createFilledMailbox(
  dovecot: DovecotServer,
  newsletter = createMessage("newsletter"),
) {
  const mailbox = createTestMailbox(dovecot, [
    newsletter,
    ...["unseen", "flagged", "deleted"].map((subject) => createMessage(subject)),
  ]);
  await mailbox.addFlag(3, "\\Flagged");
  await mailbox.addFlag(4, "\\Deleted");
  const references = (await mailbox.listHeaders()).headers.slice(0, 1);
  return { mailbox, references };
}

test.each([
  ["with MOVE", {}, "Trash"],
  [
    "with a localized Trash",
    { mailboxes: { "Old/Trash": null, "Corbeille": "\\Trash" } },
    "Corbeille",
  ],
  [
    "without MOVE or SPECIAL-USE",
    { capabilities: "IMAP4rev1 UIDPLUS", mailboxes: { "Deleted Messages": null } },
    "Deleted Messages",
  ],
])("a server %s moves only the newsletter", async (_description, options, trashPath) => {
  const { mailbox, references } = await createFilledMailbox(await startTestDovecot(options));
  expect(await mailbox.moveToTrash(references)).toEqual(["moved"]);
  expect(await mailbox.describeMessages(trashPath)).toEqual(["newsletter"]);
  expect(await mailbox.describeMessages("INBOX")).toEqual(OTHER_MESSAGES);
});

test.each([
  ["without a Trash", { mailboxes: {} }, "noTrash"],
  ["without MOVE or UIDPLUS", { capabilities: "IMAP4rev1" }, "unsupported"],
])("a server %s changes nothing", async (_description, options, expectedOutcome) => {
  const { mailbox, references } = await createFilledMailbox(await startTestDovecot(options));
  expect(await mailbox.moveToTrash(references)).toEqual([expectedOutcome]);
  expect(await mailbox.describeMessages("INBOX")).toEqual(["newsletter", ...OTHER_MESSAGES]);
});

test("a message that has left the inbox is gone", async () => {
  const { mailbox, references } = await createFilledMailbox(await startTestDovecot());
  await mailbox.moveToTrash(references);
  expect(await mailbox.moveToTrash(references)).toEqual(["gone"]);
  expect(await mailbox.describeMessages("INBOX")).toEqual(OTHER_MESSAGES);
});

test.each([true, false])(
  "after UIDVALIDITY changes, the message with the old UID stays (hasMessageId: %s)",
  async (hasMessageId) => {
    const dovecot = await startTestDovecot();
    const newsletter = createMessage("newsletter", { hasMessageId });
    const { mailbox, references } = await createFilledMailbox(dovecot, newsletter);
    dovecot.recreateMailboxes(mailbox.login.username);
    dovecot.deliverMessages(mailbox.login.username, [createMessage("personal"), newsletter]);
    expect(await mailbox.moveToTrash(references)).toEqual(["moved"]);
    expect(await mailbox.describeMessages("Trash")).toEqual(["newsletter"]);
    expect(await mailbox.describeMessages("INBOX")).toEqual(["personal"]);
  },
);

test("a UID that belongs to another message moves nothing", async () => {
  const { mailbox, references } = await createFilledMailbox(await startTestDovecot());
  expect(
    await mailbox.moveToTrash(references.map((reference) => ({ ...reference, uid: 2 }))),
  ).toEqual(["gone"]);
  expect(await mailbox.describeMessages("Trash")).toEqual([]);
});

test("a connection dropped at any command fails visibly, and a retry completes the move", async () => {
  const dovecot = await startTestDovecot();
  const results: (string | undefined)[] = [];
  while (results.at(-1) !== "moved") {
    const { mailbox, references } = await createFilledMailbox(dovecot);
    const proxy = await startDroppingProxy(dovecot.port, results.length + 1);
    const client = createMailClient({ ...mailbox.login, port: proxy.port }, [dovecot.certificate]);
    const result = await client.moveToTrash(references).then(([outcome]) => outcome, getErrorCode);
    proxy.stop();
    results.push(result);
    expect(["connectionFailed", "moved"]).toContain(result);

    await mailbox.moveToTrash(references);
    expect(await mailbox.describeMessages("Trash")).toEqual(["newsletter"]);
    expect(await mailbox.describeMessages("INBOX")).toEqual(OTHER_MESSAGES);
  }
  expect(results.length).toBeGreaterThan(5);
});
