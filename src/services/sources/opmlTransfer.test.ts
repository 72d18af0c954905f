import { createTestDatabase } from "@test/createTestDatabase";
import { createSource } from "@test/factories";

import { getPaper } from "@/database/repositories/papers";
import { addSources, getSources } from "@/database/repositories/sources";
import { createMailboxSource } from "@/domain/mail/mailbox";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { exportOpml, importOpml } from "./opmlTransfer";

const createFile = (urls) =>
  Buffer.from(
    `<opml><body>${urls.map((url) => `<outline xmlUrl="${url}"/>`).join("")}</body></opml>`,
  );
const createUrls = (count) =>
  Array.from({ length: count }, (_, index) => `https://news-${index}.example/feed`);

test("the summary accounts for every outline", async () => {
  const database = createTestDatabase();
  await addSources(database, [createSource({ url: "https://old.example/feed" })], []);
  const urls = [
    "http://www.old.example/feed/",
    "https://new.example/feed",
    "new.example/feed?utm_source=x",
    "ftp://files.example",
  ];

  expect(await importOpml(database, createFile(urls))).toEqual({
    addedCount: 1,
    pausedCount: 0,
    followedCount: 2,
    skippedCount: 1,
  });
});

test("feeds past the free limit are kept paused, in file order across batches", async () => {
  const database = createTestDatabase();
  const urls = createUrls(250);

  expect(await importOpml(database, createFile(urls))).toMatchObject({
    addedCount: 20,
    pausedCount: 230,
  });
  const activeSources = (await getSources(database)).filter((source) => !source.isOverLimit);
  expect(new Set(activeSources.map((source) => source.url))).toEqual(new Set(urls.slice(0, 20)));
  expect((await getPaper(database, DEFAULT_PAPER_ID)).sourceIds).toHaveLength(250);
});

test("an import never displaces a source that was created by a faster clock", async () => {
  const database = createTestDatabase();
  const source = createSource({ createdAt: Date.now() + 60_000 });
  await addSources(database, [source], []);

  await importOpml(database, createFile(createUrls(30)));

  expect((await getSources(database)).find(({ id }) => id === source.id).isOverLimit).toBe(false);
});

test("progress is reported for each batch", async () => {
  const onProgress = jest.fn();
  await importOpml(createTestDatabase(), createFile(createUrls(250)), onProgress);
  expect(onProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([0, 100, 200]);
});

test("sources of every provider survive an export and an import", async () => {
  const [database, otherDatabase] = [createTestDatabase(), createTestDatabase()];
  const urls = [
    "https://news.example/feed?a=1&b=2",
    "https://www.youtube.com/channel/UCaaaaaaaaaaaaaaaaaaaaaa",
    "https://tube.example/feeds/videos.xml?videoChannelName=workshop",
    "https://www.dailymotion.com/workshop",
    "https://social.example/@ines.rss",
    "https://bsky.app/profile/did:plc:abcdefghijklmnopqrstuvwx",
  ];
  const getIdentities = async (each) =>
    new Set(
      (await getSources(each)).map(({ id, kind, providerId, url }) => ({
        id,
        kind,
        providerId,
        url,
      })),
    );
  await importOpml(database, createFile(urls));

  await importOpml(otherDatabase, Buffer.from(await exportOpml(database, "Sources")));

  expect(new Set((await getSources(database)).map((source) => source.providerId)).size).toBe(6);
  expect(await getIdentities(otherDatabase)).toEqual(await getIdentities(database));
});

test("the mailbox is not exported", async () => {
  const database = createTestDatabase();
  await addSources(database, [createMailboxSource("Newsletters", 0)], []);
  expect(await exportOpml(database, "Sources")).not.toContain("<outline");
});
