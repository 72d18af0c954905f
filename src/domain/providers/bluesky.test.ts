import { getPlainText } from "@/domain/content/blocks";
import { createHttpError, createWebWithReplies, getEntryBlocks } from "@test/feedFixtures";

import { resolveSource } from "./resolveSource";

const API = "https://public.api.bsky.app/xrpc/";
const HANDLE_URL = `${API}com.atproto.identity.resolveHandle?handle=ada.bsky.social`;
const FEED_URL = `${API}app.bsky.feed.getAuthorFeed?actor=did:plc:ada&filter=posts_and_author_threads&limit=100`;
const AUTHOR = { did: "did:plc:ada", handle: "ada.bsky.social", displayName: "Ada Obi" };
const OPT_OUT_LABELS = [{ val: "!no-unauthenticated" }];

const getUri = (id) => `at://did:plc:ada/app.bsky.feed.post/${id}`;

function createPost(id, parentId = null, overrides = {}) {
  const reply = parentId
    ? { root: { uri: getUri(1) }, parent: { uri: getUri(parentId) } }
    : undefined;
  const createdAt = new Date(Date.UTC(2026, 2, 10, 0, id)).toISOString();
  return {
    uri: getUri(id),
    author: AUTHOR,
    record: { text: `Part ${id}`, createdAt, reply },
    ...overrides,
  };
}

function resolveProfile(page, replies = {}, input = "ada.bsky.social") {
  const web = createWebWithReplies({
    [HANDLE_URL]: { did: AUTHOR.did },
    [`${API}app.bsky.actor.getProfile?actor=${AUTHOR.did}`]: AUTHOR,
    [FEED_URL]: page,
    ...replies,
  });
  return resolveSource(input, web.fetchResource);
}

const getTexts = ({ entries }) => entries.map((entry) => getPlainText(getEntryBlocks(entry)));
const resolveBlocks = async (post) =>
  getEntryBlocks((await resolveProfile({ feed: [{ post }] })).entries[0]);

test.each(["@Ada.bsky.social", "did:plc:ada", "bsky.app/profile/ada.bsky.social/post/1"])(
  "%s is stored by its DID",
  async (input) => {
    expect(await resolveProfile({ feed: [] }, {}, input)).toMatchObject({
      kind: "social",
      title: "Ada Obi",
      url: "https://bsky.app/profile/did:plc:ada/rss",
      entries: [],
    });
  },
);

test("a thread is one entry without reposts", async () => {
  const repost = { post: createPost(9), reason: { $type: "app.bsky.feed.defs#reasonRepost" } };
  const feed = [repost, { post: createPost(2, 1) }, { post: createPost(1) }];
  expect(getTexts(await resolveProfile({ feed }))).toEqual(["Part 1\nPart 2"]);
});

test("an empty page with a cursor is not the end", async () => {
  const replies = { [`${FEED_URL}&cursor=next`]: { feed: [{ post: createPost(1) }] } };
  expect(getTexts(await resolveProfile({ feed: [], cursor: "next" }, replies))).toEqual(["Part 1"]);
});

test("missing parts are loaded without other accounts' branches", async () => {
  const otherPost = createPost(3, 1, { author: { did: "did:plc:other" } });
  const replies = [
    { post: otherPost, replies: [{ post: createPost(4, 3) }] },
    { post: createPost(2, 1) },
  ];
  const threadUrl = `${API}app.bsky.feed.getPostThread?uri=${encodeURIComponent(getUri(1))}&depth=100&parentHeight=0`;
  const source = await resolveProfile(
    { feed: [{ post: createPost(1), opThreadPostCount: 2 }] },
    { [threadUrl]: { thread: { post: createPost(1), replies } } },
  );
  expect(getTexts(source)).toEqual(["Part 1\nPart 2"]);
});

test("facet offsets count UTF-8 bytes", async () => {
  const facets = [
    { index: { byteStart: 8, byteEnd: 11 }, features: [{ uri: "https://a.example/" }] },
  ];
  const [block] = await resolveBlocks(
    createPost(1, null, { record: { text: "é 🌊 map!", facets } }),
  );
  expect(block.content).toEqual([
    { text: "é 🌊 " },
    { text: "map", href: "https://a.example/" },
    { text: "!" },
  ]);
});

test.each([
  [[], ["paragraph", "figure", "quote"]],
  [OPT_OUT_LABELS, ["paragraph", "figure"]],
])("a quoted author with labels %j gives blocks %j", async (labels, expectedTypes) => {
  const embed = {
    $type: "app.bsky.embed.recordWithMedia#view",
    media: {
      $type: "app.bsky.embed.images#view",
      images: [{ fullsize: "https://a.example/1.jpg" }],
    },
    record: {
      record: { uri: getUri(8), author: { did: "did:plc:other", labels }, value: { text: "Hi" } },
    },
  };
  const blocks = await resolveBlocks(createPost(1, null, { embed }));
  expect(blocks.map((block) => block.type)).toEqual(expectedTypes);
});

test("a post with a warning label is titled with the author's name", async () => {
  const post = createPost(1, null, { labels: [{ val: "graphic-media" }] });
  expect((await resolveProfile({ feed: [{ post }] })).entries).toMatchObject([
    { title: "Ada Obi", contentWarning: "Sensitive content" },
  ]);
});

test("an author who opted out is refused", async () => {
  const post = createPost(1, null, { author: { ...AUTHOR, labels: OPT_OUT_LABELS } });
  await expect(resolveProfile({ feed: [{ post }] })).rejects.toMatchObject({ code: "optedOut" });
});

test.each([
  [400, "notFound"],
  [429, "rateLimited"],
])("status %i is reported as %s", async (httpStatus, code) => {
  await expect(resolveProfile(createHttpError(httpStatus))).rejects.toMatchObject({ code });
});
