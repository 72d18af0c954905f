import type { APIRequestContext, Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { PORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { expectStoryCount, refreshPaper } from "./support/paper";
import { selectText } from "./support/reader";

// The login of server/dev/sample-mailbox.ts, whose second host presents the Trash as an inbox.
const INBOX_HOST = "mail.localhost";
const TRASH_HOST = "trash.mail.localhost";
const PASSWORD = "sample-password";
const NEWSLETTER_SUBJECT = "How a ten-minute timetable saved the river ferry";
const OTHER_SUBJECTS = ["Lunch on Sunday?", "482913 is your Parcelbox login code"];

/** Returns a function that lists the subjects in `username`'s inbox or Trash. */
async function createSubjectReader(request: APIRequestContext, username: string) {
  const serverUrl = `http://127.0.0.1:${PORTS.server}`;
  const registration = await request.post(`${serverUrl}/installations`, {
    data: { deviceName: "Mail program" },
  });
  const { token } = await registration.json();
  return async (host: string) => {
    const response = await request.post(`${serverUrl}/mail/headers`, {
      headers: { Authorization: `Bearer ${token}` },
      data: { login: { host, port: 993, username, password: PASSWORD }, cursor: null, since: 0 },
    });
    return (await response.json()).headers.map((header: { subject: string }) => header.subject);
  };
}

async function connectMailbox(page: Page, username: string): Promise<void> {
  await page.goto("/mail");
  await page.getByLabel("Email address or username").fill(username);
  await page.getByLabel("App password", { exact: true }).fill(PASSWORD);
  await page.getByLabel("Mail server").fill(INBOX_HOST);
  await page.getByRole("button", { name: "Test and connect" }).click();
  await page.getByRole("button", { name: "Add to my paper" }).click();
}

async function openNewsletter(page: Page): Promise<void> {
  await page.getByText(NEWSLETTER_SUBJECT).click();
  await expect(page.getByRole("heading", { name: "Three crossings, compared" })).toBeVisible();
}

test("acceptance check 10: a newsletter appears in the paper and is in the trash after reading", async ({
  page,
  request,
}) => {
  const username = randomUUID();
  const listSubjects = await createSubjectReader(request, username);
  await connectMailbox(page, username);
  await expect(page.getByText(NEWSLETTER_SUBJECT)).toBeVisible();
  await expectStoryCount(page, 1);
  expect(await listSubjects(TRASH_HOST)).toEqual([]);

  await openNewsletter(page);
  await expect.poll(() => listSubjects(TRASH_HOST)).toEqual([NEWSLETTER_SUBJECT]);
  expect(await listSubjects(INBOX_HOST)).toEqual(OTHER_SUBJECTS);
});

test("a newsletter's remote image waits for the reader, and its pixel is never requested", async ({
  page,
}) => {
  const remoteUrls = new Set<string>();
  page.on("request", (request) => {
    const text = `${request.url()} ${request.postData()}`;
    const [url] = /tideline\.localhost:\d+[\w/.-]+/.exec(text) ?? [];
    if (url) remoteUrls.add(url.slice(url.indexOf("/")));
  });
  await connectMailbox(page, randomUUID());
  await openNewsletter(page);
  await expect(page.getByRole("img", { name: /Ferry passengers/ })).toBeVisible();
  expect([...remoteUrls]).toEqual([]);

  await page.getByRole("button", { name: "Show images" }).click();
  await page.getByRole("heading", { name: "Also this week" }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("img", { name: "The landing at dawn" })).toBeVisible();
  expect([...remoteUrls]).toEqual(["/images/harbour-3.jpg"]);
});

test("after a reload the password is asked for again, and the queued move completes", async ({
  page,
  request,
}) => {
  const username = randomUUID();
  const listSubjects = await createSubjectReader(request, username);
  await connectMailbox(page, username);
  await openNewsletter(page);
  const undoButton = page.getByRole("button", { name: "Undo" });
  await expect(undoButton).toBeVisible();

  await page.goto("/mail");
  await expect(page.getByRole("heading", { name: "Enter your app password" })).toBeVisible();
  await page.getByLabel("App password", { exact: true }).fill(PASSWORD);
  await page.getByRole("button", { name: "Reconnect" }).click();
  await expect(async () => {
    await page.getByRole("button", { name: "Check mail now" }).click();
    expect(await listSubjects(TRASH_HOST)).toEqual([NEWSLETTER_SUBJECT]);
  }).toPass();
});

test("a failed move shows on the mailbox's row in Sources", async ({ page }) => {
  await connectMailbox(page, `no-trash-${randomUUID()}`);
  await openNewsletter(page);
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.getByRole("button", { name: /^Sources/ }).click();
  await page.getByText("1 newsletter couldn’t be moved to the trash").click();
  await expect(page.getByText(/This mailbox has no trash folder/)).toBeVisible();
});

test("a newsletter is highlighted, and search finds the highlight and the body", async ({
  page,
}) => {
  const passage = "A school choir has recorded";
  await connectMailbox(page, randomUUID());
  await openNewsletter(page);
  await selectText(page, passage);
  await page.getByRole("button", { name: "Highlight", exact: true }).click();
  await expect(page.locator("mark")).toHaveText(passage);

  await page.goto("/search?query=umbrellas");
  await expect(page.getByText(NEWSLETTER_SUBJECT).filter({ visible: true })).toBeVisible();
  await page.getByRole("searchbox").fill("choir");
  await page.getByText(passage, { exact: true }).click();
  await expect(page.getByRole("article").locator("mark")).toBeInViewport();
});

test("a newsletter is readable offline with its inline image, and moves once online", async ({
  page,
  context,
  request,
}) => {
  const username = randomUUID();
  const listSubjects = await createSubjectReader(request, username);
  await connectMailbox(page, username);
  await expect(page.getByText(NEWSLETTER_SUBJECT)).toBeVisible();

  await context.setOffline(true);
  await openNewsletter(page);
  const chart = page.locator('img[alt^="Ferry passengers"]');
  await expect.poll(() => chart.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await page.goBack();

  await context.setOffline(false);
  await expect(async () => {
    await refreshPaper(page);
    expect(await listSubjects(TRASH_HOST)).toEqual([NEWSLETTER_SUBJECT]);
  }).toPass();
});
