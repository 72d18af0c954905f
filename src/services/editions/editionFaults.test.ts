import { openTestConnection } from "@test/openTestConnection";
import {
  followSource,
  getTitles,
  markRead,
  MORNING,
  openPaper,
  publishFeed,
  refreshPaper,
  services,
  setTime,
  startServices,
} from "@test/paperScenario";

import { createDatabase } from "@/database/database";
import { finishEdition, getCurrentEdition } from "@/database/repositories/editions";
import { countPendingItems } from "@/database/repositories/items";
import { putRecords } from "@/database/repositories/records";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import { isStorageFullError } from "@/services/storageErrors";

const MIDNIGHT = new Date(2026, 2, 11).getTime();

test("nothing is lost when the app is killed at any write of a refresh", async () => {
  let killCount = 0;
  for (let isKilled = true; isKilled; killCount += 1) {
    const connection = openTestConnection();
    let remainingWriteCount = Infinity;
    async function run(...parameters) {
      if (remainingWriteCount-- <= 0) throw new Error("The process was killed.");
      return connection.run(...parameters);
    }
    startServices({ database: createDatabase(async () => ({ ...connection, run })) });
    const entries = [{ slug: "harvest" }, { slug: "train" }];
    const source = await followSource(entries);
    remainingWriteCount = killCount;
    await services.refresher.refreshSources();
    await services.editions.rebuildPaper(DEFAULT_PAPER_ID).catch(() => undefined);
    isKilled = remainingWriteCount < 0;

    startServices({ database: createDatabase(async () => connection) });
    publishFeed(source, entries);
    await services.refresher.refreshSources();
    expect(getTitles(await openPaper())).toEqual(["harvest", "train"]);
    expect(await countPendingItems(services.database)).toBe(0);
  }
  expect(killCount).toBeGreaterThan(10);
}, 60_000);

test("stories that did not fit into full storage arrive once space is available", async () => {
  const source = await followSource([{ slug: "harvest" }]);
  await services.refresher.refreshSources();
  const { id } = await openPaper();
  const slugs = [..."abcdefghijklmnopqrstuvwxyz"].map((letter) => `story${letter}`);
  publishFeed(
    source,
    slugs.map((slug) => ({ slug })),
  );
  await services.database.select("PRAGMA max_page_count = 1");
  await services.refresher.refreshSources("manual");
  expect(isStorageFullError(services.refresher.status.getState().error)).toBe(true);
  expect((await getCurrentEdition(services.database, DEFAULT_PAPER_ID)).id).toBe(id);

  await services.database.select("PRAGMA max_page_count = 1000000");
  expect(getTitles(await refreshPaper())).toEqual(["harvest", ...slugs].sort());
}, 60_000);

describe("midnight while reading", () => {
  async function readPastMidnight() {
    setTime(MIDNIGHT - 10 * MINUTE);
    const source = await followSource([{ slug: "harvest" }, { slug: "train" }]);
    const edition = await openPaper();
    setTime(MIDNIGHT + 25 * MINUTE);
    return { source, edition };
  }

  test("a refresh in the background leaves the edition in place", async () => {
    const { source, edition } = await readPastMidnight();
    publishFeed(source, [{ slug: "flood" }]);
    await services.refresher.refreshSources();
    expect(await services.editions.countNewStories(DEFAULT_PAPER_ID)).toBe(1);
    expect(await getCurrentEdition(services.database, DEFAULT_PAPER_ID)).toEqual(edition);
  });

  test("the next opening carries the unread stories into the new day", async () => {
    const { source, edition } = await readPastMidnight();
    await markRead({ cards: edition.cards.filter(({ lead }) => lead.title === "harvest") });
    publishFeed(source, [{ slug: "flood" }]);
    const nextEdition = await openPaper();
    expect([edition.date, nextEdition.date]).toEqual(["2026-03-10", "2026-03-11"]);
    expect(getTitles(nextEdition)).toEqual(["flood", "train"]);
  });

  test("an edition that is finished after midnight leaves its skipped stories behind", async () => {
    const { source, edition } = await readPastMidnight();
    await finishEdition(services.database, edition.id);
    publishFeed(source, [{ slug: "flood" }]);
    expect(getTitles(await openPaper())).toEqual(["flood"]);
  });
});

test("news resumes after a clock that was a year ahead is corrected", async () => {
  const source = await followSource([{ slug: "harvest" }]);
  await markRead(await openPaper());
  setTime(MORNING + 365 * DAY);
  publishFeed(source, [{ slug: "harvest", time: MORNING - HOUR }]);
  await refreshPaper();

  setTime(MORNING + DAY);
  publishFeed(source, [{ slug: "flood" }]);
  expect(getTitles(await openPaper())).toEqual(["flood"]);
});

test("a story that is published while the clock is a year ahead is not lost", async () => {
  const source = await followSource([{ slug: "harvest" }]);
  await markRead(await openPaper());
  publishFeed(source, [{ slug: "flood" }]);
  setTime(MORNING + 365 * DAY);
  await refreshPaper();

  setTime(MORNING + HOUR);
  publishFeed(source, [{ slug: "train" }, { slug: "flood" }]);
  expect(getTitles(await refreshPaper())).toEqual(["flood", "train"]);
});

test("an edition finished elsewhere hides its own stories, but none of a later source", async () => {
  await followSource([{ slug: "harvest" }]);
  await putRecords(services.database, "paperProgress", [
    { id: DEFAULT_PAPER_ID, builtAt: MORNING + MINUTE, finishedAt: MORNING + HOUR },
  ]);
  setTime(MORNING + DAY);
  await followSource([{ slug: "essay", time: MORNING - 5 * DAY }]);
  expect(getTitles(await openPaper())).toEqual(["essay"]);
});
