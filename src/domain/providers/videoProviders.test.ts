import {
  createHttpError,
  createRss,
  createWebWithReplies,
  getEntryBlocks,
} from "@test/feedFixtures";

import { resolveSource } from "./resolveSource";

const CHANNEL_ID = "UCabcdefghijklmnopqrstuv";
const YOUTUBE_FEED = `https://www.youtube.com/feeds/videos.xml?channel_id=${CHANNEL_ID}`;
const PEERTUBE_FEED = "http://tube.localhost:4300/feeds/videos.xml?videoChannelName=kiln";
const DAILYMOTION_API =
  "https://api.dailymotion.com/user/kiln/videos?fields=id,title,description,url,thumbnail_url,created_time,owner.screenname&sort=recent&limit=30";
const VIMEO_FEED = "https://vimeo.com/kiln/videos/rss";

const resolve = (input, replies) =>
  resolveSource(input, createWebWithReplies(replies).fetchResource);

function createYoutubeFeed(paths) {
  const entries = paths.map(
    (
      path,
    ) => `<entry><title>Glazing</title><link rel="alternate" href="https://www.youtube.com/${path}"/>
      <media:group><media:thumbnail url="https://images.example/t.jpg" width="480"/>
      <media:description>Clay &lt;3</media:description></media:group></entry>`,
  );
  return `<feed><title>Kiln</title>${entries.join("")}</feed>`;
}

describe.each([
  [`youtube.com/channel/${CHANNEL_ID}`, YOUTUBE_FEED, createYoutubeFeed([])],
  ["http://tube.localhost:4300/c/kiln/videos", PEERTUBE_FEED, createRss([])],
  ["dailymotion.com/kiln", DAILYMOTION_API, { list: [], has_more: false }],
  ["vimeo.com/kiln", VIMEO_FEED, createRss([])],
])("%s", (address, requestUrl, emptyReply) => {
  test("is a video source when it is empty", async () => {
    const source = await resolve(address, { [requestUrl]: emptyReply });
    expect(source).toMatchObject({ kind: "video", entries: [] });
  });

  test("reports status 404", async () => {
    await expect(resolve(address, {})).rejects.toMatchObject({ code: "notFound" });
  });

  test("reports status 429 with its delay", async () => {
    const request = resolve(address, { [requestUrl]: createHttpError(429, 60) });
    await expect(request).rejects.toMatchObject({ code: "rateLimited", retryAfterSeconds: 60 });
  });
});

describe("YouTube", () => {
  const pageUrl = "https://www.youtube.com/@kiln";

  test("a handle leads to the feed of the page's own channel", async () => {
    const page = `{"channelId":"UC${"x".repeat(22)}","externalId":"${CHANNEL_ID}"}`;
    const replies = { [pageUrl]: page, [YOUTUBE_FEED]: createYoutubeFeed([]) };
    expect((await resolve("youtube.com/@kiln/videos", replies)).url).toBe(YOUTUBE_FEED);
  });

  test("the consent page is a temporary failure", async () => {
    const consent = { status: "ok", url: "https://consent.youtube.com/m", body: "" };
    await expect(resolve(pageUrl, { [pageUrl]: consent })).rejects.toMatchObject({
      code: "httpError",
    });
  });

  test("an entry is the player and the description", async () => {
    const replies = { [YOUTUBE_FEED]: createYoutubeFeed(["watch?v=abcdefghijk"]) };
    expect(getEntryBlocks((await resolve(YOUTUBE_FEED, replies)).entries[0])).toMatchObject([
      { type: "video", title: "Glazing", thumbnailUrl: "https://images.example/t.jpg" },
      { type: "paragraph", content: [{ text: "Clay <3" }] },
    ]);
  });

  test.each([
    [["shorts/aaaaaaaaaaa", "watch?v=bbbbbbbbbbb"], "bbbbbbbbbbb"],
    [["shorts/aaaaaaaaaaa"], "aaaaaaaaaaa"],
  ])("Shorts are kept only without other videos: %j", async (paths, videoId) => {
    const { entries } = await resolve(YOUTUBE_FEED, { [YOUTUBE_FEED]: createYoutubeFeed(paths) });
    expect(entries).toMatchObject([{ url: `https://www.youtube.com/watch?v=${videoId}` }]);
  });

  test("a single video is not a source", async () => {
    await expect(resolve("youtu.be/abcdefghijk", {})).rejects.toMatchObject({
      code: "singleVideo",
    });
  });
});

test("a remote PeerTube account is read from its home server", async () => {
  const feed = createRss(["<title>Glazing</title><link>https://home.example/w/abc</link>"]);
  const replies = { "https://home.example/feeds/videos.xml?accountName=kiln": feed };
  const { entries } = await resolve("tube.example/a/kiln@home.example", replies);
  expect(getEntryBlocks(entries[0])[0].embedUrl).toBe("https://home.example/videos/embed/abc");
});

test("Dailymotion reads the next page", async () => {
  const createVideo = (id) => ({
    id,
    "title": id,
    "created_time": 100,
    "owner.screenname": "Kiln",
  });
  const source = await resolve("dailymotion.com/kiln", {
    [DAILYMOTION_API]: { list: [createVideo("x1")], has_more: true },
    [`${DAILYMOTION_API}&page=2`]: { list: [createVideo("x2")], has_more: true },
  });
  expect(source).toMatchObject({
    title: "Kiln",
    entries: [{ title: "x1", publishedAt: 100_000 }, { title: "x2" }],
  });
});

test("Vimeo keeps the player's hash and shortens the title", async () => {
  const embedUrl = "https://player.vimeo.com/video/12?h=ab";
  const item = `<link>https://vimeo.com/12</link><media:content medium="video"><media:player url="${embedUrl}"/></media:content>`;
  const source = await resolve(VIMEO_FEED, {
    [VIMEO_FEED]: createRss([item], "Vimeo / Kiln’s videos"),
  });
  expect([source.title, getEntryBlocks(source.entries[0])[0].embedUrl]).toEqual(["Kiln", embedUrl]);
});
