import {
  createPage,
  followSource,
  getTitles,
  markRead,
  MORNING,
  openPaper,
  publishFeed,
  refreshPaper,
  services,
  setTime,
} from "@test/paperScenario";

import { finishEdition } from "@/database/repositories/editions";
import { getItemBlocks } from "@/database/repositories/items";
import { addMemberships } from "@/database/repositories/papers";
import { putRecords } from "@/database/repositories/records";
import { getSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_DATA } from "@/domain/papers/paper";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import { ServerUnreachableError } from "@/services/api/errors";

describe("the first edition", () => {
  test("does not exist without sources", async () => {
    expect(await openPaper()).toBeNull();
  });

  test("shows a wire story once, with both newsrooms", async () => {
    await followSource([{ slug: "bridge-opens", subject: "wire" }]);
    await followSource([{ slug: "new-crossing", subject: "wire" }]);
    expect((await openPaper()).cards.map((card) => card.versions.length)).toEqual([2]);
  });

  test("shows one pill for an article in two feeds of one site", async () => {
    await followSource([{ slug: "port" }], { url: "https://news.example/home.xml" });
    await followSource([{ slug: "port" }], { url: "https://news.example/business.xml" });
    expect((await openPaper()).cards.map((card) => card.versions.length)).toEqual([1]);
  });

  test("admits only the last 48 hours of a source", async () => {
    await followSource([{ slug: "recent" }, { slug: "old", time: MORNING - 3 * DAY }]);
    expect(getTitles(await openPaper())).toEqual(["recent"]);
  });

  test("admits the three newest items of a quiet source", async () => {
    await followSource(
      [5, 3, 6, 4].map((age) => ({ slug: `day${age}`, time: MORNING - age * DAY })),
    );
    expect(getTitles(await openPaper())).toEqual(["day3", "day4", "day5"]);
  });

  test("is not held up by a source that never answers", async () => {
    await followSource([{ slug: "harvest" }]);
    const stalledSource = await followSource([]);
    services.web.replies.set(stalledSource.url, () => new Promise(() => undefined));
    expect(getTitles(await openPaper())).toEqual(["harvest"]);
  });
});

describe("pull to refresh", () => {
  test("keeps the edition when nothing is new", async () => {
    await followSource([{ slug: "harvest" }]);
    const { id } = await openPaper();
    expect((await refreshPaper()).id).toBe(id);
  });

  test("includes a backdated item and the unopened stories", async () => {
    const source = await followSource([{ slug: "harvest" }]);
    await openPaper();
    setTime(MORNING + 20 * MINUTE);
    publishFeed(source, [{ slug: "harvest" }, { slug: "late", time: MORNING - 30 * MINUTE }]);
    expect(getTitles(await refreshPaper())).toEqual(["harvest", "late"]);
  });

  test("finds a new item after the clock was set back", async () => {
    const source = await followSource([{ slug: "harvest" }]);
    await openPaper();
    setTime(MORNING - 5 * DAY);
    publishFeed(source, [{ slug: "train" }]);
    expect(getTitles(await refreshPaper())).toContain("train");
  });

  test("only adds a pill for a late version", async () => {
    await followSource([{ slug: "bridge", subject: "wire" }]);
    const lateSource = await followSource([]);
    const { id } = await openPaper();
    publishFeed(lateSource, [{ slug: "crossing", subject: "wire" }]);
    const edition = await refreshPaper();
    expect([edition.id, edition.cards[0].versions.length]).toEqual([id, 2]);
  });

  test("keeps a story read when its headline and link change", async () => {
    const source = await followSource([{ slug: "9-brige-shut", subject: "bridge" }]);
    await markRead(await openPaper());
    publishFeed(source, [{ slug: "9-bridge-shut", subject: "bridge" }]);
    expect((await refreshPaper()).cards).toMatchObject([{ isRead: true, versions: [{}] }]);
  });

  test("keeps a story read when the scheme of its GUID changes", async () => {
    const source = await followSource([{ slug: "port", guid: "http://news.example/port" }]);
    const edition = await openPaper();
    await markRead(edition);
    publishFeed(source, [{ slug: "port", guid: "https://news.example/port" }]);
    expect(await refreshPaper()).toMatchObject({ id: edition.id, cards: [{ isRead: true }] });
  });
});

describe("opening the paper again", () => {
  let source;
  let firstEdition;

  beforeEach(async () => {
    source = await followSource([{ slug: "future", time: new Date(2031, 0).getTime() }]);
    firstEdition = await openPaper();
    publishFeed(source, [{ slug: "future", time: new Date(2031, 0).getTime() }, { slug: "train" }]);
  });

  test("keeps an unfinished edition of the same day", async () => {
    setTime(MORNING + 5 * HOUR);
    expect((await openPaper()).id).toBe(firstEdition.id);
  });

  test("builds an edition more than 30 minutes after finishing", async () => {
    await finishEdition(services.database, firstEdition.id);
    setTime(MORNING + 31 * MINUTE);
    expect(getTitles(await openPaper())).toEqual(["future", "train"]);
  });

  test("leaves a skipped story with a future date behind on the next day", async () => {
    await finishEdition(services.database, firstEdition.id);
    setTime(MORNING + DAY);
    expect(getTitles(await openPaper())).toEqual(["train"]);
  });

  test("builds an edition after a source was added", async () => {
    await followSource([{ slug: "library" }]);
    expect(getTitles(await openPaper())).toEqual(["future", "library"]);
  });
});

describe("themed papers", () => {
  async function createPaper(source, topicKeywords) {
    await putRecords(services.database, "paper", [
      { ...DEFAULT_PAPER_DATA, id: "work", topicKeywords },
    ]);
    await addMemberships(services.database, [{ paperId: "work", sourceId: source.id }]);
  }

  test("keywords match the full text, ignoring case and accents", async () => {
    const source = await followSource([{ slug: "first", subject: "énergie" }, { slug: "second" }]);
    await createPaper(source, ["ENERGIE3w7", "unrelated"]);
    expect(getTitles(await openPaper("work"))).toEqual(["first"]);
  });

  test("a story read in one paper is read in the other", async () => {
    await createPaper(await followSource([{ slug: "harvest" }]), []);
    await openPaper("work");
    await markRead(await openPaper());
    expect((await openPaper("work")).cards[0].isRead).toBe(true);
  });
});

describe("faults", () => {
  test("a failing source records its error", async () => {
    services.web.replies.delete((await followSource([])).url);
    await openPaper();
    expect(await getSources(services.database)).toMatchObject([{ lastError: "notFound" }]);
  });

  test("a page that was missed while the server was unreachable is fetched later", async () => {
    const source = await followSource([{ slug: "harvest" }]);
    const pageUrl = new URL("/harvest", source.url).href;
    services.web.replies.set(pageUrl, () => Promise.reject(new ServerUnreachableError("down")));
    expect((await openPaper()).cards[0].lead.extractionState).toBe("pending");
    await services.refresher.refreshSources();
    services.web.replies.set(pageUrl, createPage("harvest"));
    await services.refresher.refreshSources();
    expect((await openPaper()).cards[0].lead.extractionState).toBe("ok");
  });

  test("a refresh that is interrupted between two items loses neither", async () => {
    await followSource([{ slug: "harvest" }, { slug: "train" }]);
    await services.database.run(
      `CREATE TRIGGER interrupt BEFORE INSERT ON items WHEN NEW.title = 'train'
       BEGIN SELECT raise(ABORT, 'interrupted'); END`,
    );
    await services.refresher.refreshSources();
    await services.database.run("DROP TRIGGER interrupt");
    expect(getTitles(await openPaper())).toEqual(["harvest", "train"]);
  });

  test("a failed refetch keeps the extracted text", async () => {
    await followSource([{ slug: "harvest" }]);
    const { lead } = (await openPaper()).cards[0];
    services.web.replies.delete(lead.url);
    await services.articles.extractItem(lead);
    expect(await getItemBlocks(services.database, lead.id)).toHaveLength(6);
  });
});
