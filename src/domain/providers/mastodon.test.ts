import { getPlainText } from "@/domain/content/blocks";
import {
  createHttpError,
  createRss,
  createWebWithReplies,
  getEntryBlocks,
} from "@test/feedFixtures";

import { resolveSource } from "./resolveSource";

const ORIGIN = "https://social.example";
const LOOKUP_URL = `${ORIGIN}/api/v1/accounts/lookup?acct=ada`;
const STATUSES_URL = `${ORIGIN}/api/v1/accounts/7/statuses?exclude_replies=true&exclude_reblogs=true&limit=40`;

function createStatus(id, parentId = null, overrides = {}) {
  return {
    id: String(id),
    url: `${ORIGIN}/@ada/${id}`,
    created_at: new Date(Date.UTC(2026, 2, 10, 0, id)).toISOString(),
    content: `<p>Part ${id}</p>`,
    account: { id: "7" },
    in_reply_to_id: parentId && String(parentId),
    in_reply_to_account_id: parentId && "7",
    ...overrides,
  };
}

function resolveProfile(statuses, replies = {}, input = `${ORIGIN}/@ada`) {
  const account = { id: "7", display_name: "Ada Obi :verified:" };
  const web = createWebWithReplies({ [LOOKUP_URL]: account, [STATUSES_URL]: statuses, ...replies });
  return resolveSource(input, web.fetchResource);
}

const getTexts = ({ entries }) => entries.map((entry) => getPlainText(getEntryBlocks(entry)));

test.each([
  "@ada@social.example",
  "Ada@Social.Example",
  `${ORIGIN}/@ada/12`,
  "other.example/@ada@social.example",
])("%s is the same source", async (input) => {
  expect(await resolveProfile([], {}, input)).toMatchObject({
    kind: "social",
    url: `${ORIGIN}/@ada.rss`,
    title: "Ada Obi",
    entries: [],
  });
});

test("WebFinger leads from a handle's domain to its server", async () => {
  const webfingerUrl = "https://ada.example/.well-known/webfinger?resource=acct:ada@ada.example";
  const replies = { [webfingerUrl]: { links: [{ rel: "self", href: `${ORIGIN}/users/ada` }] } };
  expect((await resolveProfile([], replies, "@ada@ada.example")).url).toBe(`${ORIGIN}/@ada.rss`);
});

test("a thread is one entry without boosts or replies to others", async () => {
  const source = await resolveProfile([
    createStatus(5, null, { reblog: { id: "99" } }),
    createStatus(4, 1, { in_reply_to_account_id: "8" }),
    createStatus(3, 2),
    createStatus(2, 1),
    createStatus(1),
  ]);
  expect(getTexts(source)).toEqual(["Part 1\nPart 2\nPart 3"]);
});

test("a thread keeps its id when it grows", async () => {
  const before = await resolveProfile([createStatus(1)]);
  const after = await resolveProfile([createStatus(2, 1), createStatus(1)]);
  expect(after.entries[0].id).toBe(before.entries[0].id);
});

test("a thread continues on the next page", async () => {
  const fillers = Array.from({ length: 39 }, (_, index) => createStatus(41 - index));
  const replies = { [`${STATUSES_URL}&max_id=2`]: [createStatus(1)] };
  expect(getTexts(await resolveProfile([...fillers, createStatus(2, 1)], replies))).toContain(
    "Part 1\nPart 2",
  );
});

test("a late addition loads its ancestors", async () => {
  const replies = { [`${ORIGIN}/api/v1/statuses/9/context`]: { ancestors: [createStatus(1)] } };
  expect(getTexts(await resolveProfile([createStatus(9, 1)], replies))).toEqual(["Part 1\nPart 9"]);
});

describe("an attached image", () => {
  const media_attachments = [{ type: "image", url: `${ORIGIN}/a.jpg`, description: "A pier" }];

  test("is the entry's image", async () => {
    const { entries } = await resolveProfile([createStatus(1, null, { media_attachments })]);
    expect(entries[0].imageUrl).toBe(`${ORIGIN}/a.jpg`);
  });

  test("is hidden with the text behind a content warning", async () => {
    const status = createStatus(1, null, { media_attachments, spoiler_text: "Storm damage" });
    expect((await resolveProfile([status])).entries).toMatchObject([
      { title: "Storm damage", contentWarning: "Storm damage", imageUrl: null },
    ]);
  });
});

test("a server that requires a login is read through RSS", async () => {
  const html = "<p><strong>Content warning:</strong> Food</p><hr><p>Soup</p>";
  const feed = createRss([
    `<link>${ORIGIN}/@ada/1</link><description><![CDATA[${html}]]></description>`,
  ]);
  const source = await resolveProfile([], {
    [LOOKUP_URL]: createHttpError(401),
    [`${ORIGIN}/@ada.rss`]: feed,
  });
  expect([source.entries[0].contentWarning, ...getTexts(source)]).toEqual(["Food", "Soup"]);
});

test.each([
  [404, "notFound"],
  [429, "rateLimited"],
])("status %i is reported as %s", async (httpStatus, code) => {
  const request = resolveProfile(
    [],
    { [LOOKUP_URL]: createHttpError(httpStatus) },
    "@ada@social.example",
  );
  await expect(request).rejects.toMatchObject({ code });
});
