import { describeSource, findVideo } from "./describeSource";

const CHANNEL_ID = "UCabcdefghijklmnopqrstuv";
const YOUTUBE_FEED = "https://www.youtube.com/feeds/videos.xml";

describe.each([
  [
    `http://m.youtube.com/channel/${CHANNEL_ID}/videos`,
    "youtube",
    `${YOUTUBE_FEED}?channel_id=${CHANNEL_ID}`,
  ],
  ["youtube.com/watch?v=abcdefghijk&list=PL12", "youtube", `${YOUTUBE_FEED}?playlist_id=PL12`],
  ["youtube.com/user/ada", "youtube", `${YOUTUBE_FEED}?user=ada`],
  ["dailymotion.com/user/Ada/1", "dailymotion", "https://www.dailymotion.com/ada"],
  ["dailymotion.com/playlist/x5ab", "dailymotion", "https://www.dailymotion.com/playlist/x5ab"],
  ["vimeo.com/ada", "vimeo", "https://vimeo.com/ada/videos/rss"],
  ["vimeo.com/channels/docs", "vimeo", "https://vimeo.com/channels/docs/videos/rss"],
  [
    "tube.example/feeds/videos.xml?accountId=4",
    "peertube",
    "https://tube.example/feeds/videos.xml?accountId=4",
  ],
  ["social.example/users/Ada.rss", "mastodon", "https://social.example/@ada.rss"],
  ["bsky.app/profile/did:plc:ada", "bluesky", "https://bsky.app/profile/did:plc:ada/rss"],
  ["https://news.example.org/rss?utm_source=x", "feed", "https://news.example.org/rss"],
])("%s", (address, providerId, url) => {
  test(`belongs to ${providerId}`, () => {
    expect(describeSource(address)).toMatchObject({ providerId, url });
  });

  test("is the same source when its stored address is imported", () => {
    expect(describeSource(url)).toEqual(describeSource(address));
  });
});

test.each([
  ["youtu.be/abcdefghijk?si=1", "https://www.youtube-nocookie.com/embed/abcdefghijk"],
  ["youtube.com/shorts/abcdefghijk", "https://www.youtube-nocookie.com/embed/abcdefghijk"],
  ["dai.ly/x8abc", "https://geo.dailymotion.com/player.html?video=x8abc"],
  ["vimeo.com/1234/ab12", "https://player.vimeo.com/video/1234?h=ab12"],
  [
    "tube.example/w/9c9de5e8Ga1bLm2nPq3rSt",
    "https://tube.example/videos/embed/9c9de5e8Ga1bLm2nPq3rSt",
  ],
])("findVideo gives the player of %s", (address, embedUrl) => {
  expect(findVideo(address)).toMatchObject({ type: "video", embedUrl });
});

test.each([
  "youtube.com/@ada",
  "wiki.example/w/Harbour",
  "youtube.com.example/watch?v=abcdefghijk",
])("findVideo returns null for %s", (address) => expect(findVideo(address)).toBeNull());
