import { FAKE_MAIL_LOGIN } from "@test/createFakeMailbox";
import { createMailServices } from "@test/createMailServices";

import {
  cancelMoves,
  getFailedMoves,
  updateMoveQueue,
} from "@/database/repositories/mailMoveQueue";
import { setSenderOverride } from "@/database/repositories/mailSenders";
import { setStoriesRead } from "@/database/repositories/readStates";
import { deleteSource } from "@/database/repositories/sources";
import { MAILBOX_SOURCE_ID } from "@/domain/mail/mailbox";
import { SECOND } from "@/domain/time";

import { MOVE_DELAY, watchMailbox } from "./watchMailbox";

afterEach(() => jest.useRealTimers());

/** Connects a mailbox and marks its newsletter read, which queues the move. */
async function readNewsletter() {
  const services = await createMailServices("connected");
  jest.useFakeTimers();
  const onQueued = jest.fn();
  const stopWatching = watchMailbox(services, {
    onQueued,
    onError: (error) => {
      throw error;
    },
  });
  const itemIds = (await services.getItems()).map((item) => item.id);
  await setStoriesRead(services.database, itemIds, true);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, itemIds, onQueued, stopWatching };
}

const advancePastDelay = () => jest.advanceTimersByTimeAsync(MOVE_DELAY + SECOND);

test("a read newsletter moves to the trash alone", async () => {
  const { mailbox } = await readNewsletter();
  await advancePastDelay();
  expect(mailbox.trash.map((message) => message.subject)).toEqual(["The river ferry returns"]);
});

test("the listener is told once about a queued item", async () => {
  const { onQueued, itemIds } = await readNewsletter();
  await advancePastDelay();
  expect(onQueued.mock.calls).toEqual([[itemIds]]);
});

test("a sync during the undo period moves nothing", async () => {
  const { mail, mailbox } = await readNewsletter();
  await mail.syncMailbox();
  expect(mailbox.trash).toEqual([]);
});

test.each([
  ["undoing", ({ database, itemIds }) => cancelMoves(database, itemIds)],
  ["marking it unread", ({ database, itemIds }) => setStoriesRead(database, itemIds, false)],
  [
    "turning its sender off",
    ({ database }) => setSenderOverride(database, "letter@tideline.example", false),
  ],
  ["losing its body", ({ database }) => database.run("DELETE FROM item_bodies")],
])("%s keeps the newsletter in the inbox", async (_description, applyChange) => {
  const context = await readNewsletter();
  await applyChange(context);
  await advancePastDelay();
  await context.mail.syncMailbox();
  await advancePastDelay();
  expect(context.mailbox.trash).toEqual([]);
});

test("a move that was queued when the app closed runs at the next sync", async () => {
  const { mail, mailbox, stopWatching } = await readNewsletter();
  stopWatching();
  await advancePastDelay();
  await mail.syncMailbox();
  expect(mailbox.trash).toHaveLength(1);
});

test.each([
  [{ moveFailure: "noTrash" }, "noTrash"],
  [{ failureCode: "timeout" }, "timeout"],
])("a move that fails with %j is reported and retried", async (failure, errorCode) => {
  const { mail, mailbox, database } = await readNewsletter();
  Object.assign(mailbox, failure);
  await advancePastDelay();
  expect(await getFailedMoves(database)).toMatchObject([{ errorCode }]);

  Object.assign(mailbox, { moveFailure: null, failureCode: null });
  await mail.syncMailbox();
  expect(mailbox.trash).toHaveLength(1);
  expect(await getFailedMoves(database)).toEqual([]);
});

test("a message that is already gone counts as moved", async () => {
  const { mailbox, database } = await readNewsletter();
  mailbox.inbox.shift();
  await advancePastDelay();
  expect(await database.select("SELECT 1 FROM mail_messages WHERE state = 'queued'")).toEqual([]);
});

test("a newsletter that the reader restores from the trash is not moved again", async () => {
  const { mail, mailbox } = await readNewsletter();
  await advancePastDelay();
  mailbox.deliverMessage({ ...mailbox.trash.pop(), uid: 4 });
  await mail.syncMailbox();
  await advancePastDelay();
  expect(mailbox.trash).toEqual([]);
});

test("a restored newsletter also stays after the mailbox is connected again", async () => {
  const { mail, mailbox } = await readNewsletter();
  await advancePastDelay();
  mailbox.deliverMessage({ ...mailbox.trash.pop(), uid: 4 });
  await mail.syncMailbox();
  await mail.disconnectMailbox();
  await mail.connectMailbox(FAKE_MAIL_LOGIN);
  await mail.syncMailbox();
  const review = mail.finishReview("Newsletters", []);
  await advancePastDelay();
  await review;
  expect(mailbox.trash).toEqual([]);
});

test("a mailbox that refuses changes still delivers newsletters", async () => {
  const { mail, mailbox, getItems } = await readNewsletter();
  mailbox.onRequest = (path) => {
    mailbox.failureCode = path === "/mail/trash" ? "commandRefused" : null;
  };
  await advancePastDelay();
  mailbox.deliverMessage({ subject: "Next issue" });
  await Promise.all([mail.syncMailbox(), advancePastDelay()]);
  expect(await getItems()).toHaveLength(2);
});

test("a body that the mail server refuses does not hold up a pending move", async () => {
  const { mail, mailbox, stopWatching } = await readNewsletter();
  stopWatching();
  await advancePastDelay();
  mailbox.deliverMessage({ subject: "Damaged issue", isRefused: true });
  await Promise.all([mail.syncMailbox(), advancePastDelay()]);
  expect(mailbox.trash.map((message) => message.subject)).toEqual(["The river ferry returns"]);
});

test("newsletters that are marked unread during an earlier batch are not moved", async () => {
  const { mail, mailbox, database, getItems } = await createMailServices("connected");
  for (let index = 0; index < 20; index++) mailbox.deliverMessage({ subject: `Issue ${index}` });
  await mail.syncMailbox();
  const itemIds = (await getItems()).map((item) => item.id);
  await setStoriesRead(database, itemIds, true);
  await updateMoveQueue(database, 0);
  mailbox.onRequest = () => setStoriesRead(database, itemIds, false);
  await mail.moveDueMessages();
  expect(mailbox.trash).toHaveLength(20);
});

test("deleting the source erases the password", async () => {
  const { mail, database } = await readNewsletter();
  await deleteSource(database, MAILBOX_SOURCE_ID);
  await jest.advanceTimersByTimeAsync(0);
  expect(await mail.hasPassword()).toBe(false);
});
