import { loadTestEmbedder } from "@test/loadTestEmbedder";
import { FERRY_REPORTS, INDEPENDENT_FERRY_REPORT, OTHER_FERRY_REPORT } from "@test/newsTexts";
import {
  followSource,
  getTitles,
  markRead,
  MORNING,
  publishFeed,
  refreshPaper,
  services,
  setTime,
  startServices,
} from "@test/paperScenario";

import { HOUR } from "@/domain/time";

const FORECASTS = [
  `Showers will cross the Marvella coast this morning before a westerly wind clears the cloud.
Temperatures should reach 14 degrees in Belcastro, with fog in the Tessaly valley overnight.
The meteorological office forecasts gusts at sea and a light frost on the uplands.`,
  `The meteorological office forecasts a dry day on the Marvella coast once the fog has lifted.
A westerly wind brings cloud, gusts and showers to Belcastro by evening, at about 12 degrees.
Overnight temperatures fall in the Tessaly valley, and the uplands will have frost.`,
  `Frost on the uplands and fog in the Tessaly valley give way to sunshine after breakfast.
Belcastro can expect temperatures of 15 degrees, the meteorological office forecasts.
Cloud and showers return to the Marvella coast overnight, as the westerly wind rises in gusts.`,
];

/** Publishes one article at `hours` after `MORNING`, and returns the edition that results. */
function publishArticle(source, hours, slug, text) {
  setTime(MORNING + hours * HOUR);
  publishFeed(source, [{ slug, time: Date.now() }]);
  const paragraphs = text.split("\n").map((line) => `<p>${line}</p>`);
  const page = `<html><body><article>${paragraphs.join("")}</article></body></html>`;
  services.web.replies.set(new URL(`/${slug}`, source.url).href, page);
  return refreshPaper();
}

function getUpdateTitles({ cards }) {
  return getTitles({ cards: cards.filter((card) => card.isUpdate) });
}

let source;

beforeEach(async () => {
  startServices({ loadEmbedder: loadTestEmbedder });
  source = await followSource([]);
});

describe("after a report was read", () => {
  beforeEach(async () => markRead(await publishArticle(source, 0, "aground", FERRY_REPORTS.en)));

  test("its newsroom's follow-up is an unread update", async () => {
    const { cards } = await publishArticle(source, 6, "inquiry", INDEPENDENT_FERRY_REPORT);
    expect(cards).toMatchObject([{ lead: { title: "inquiry" }, isUpdate: true, isRead: false }]);
  });

  test("an unopened follow-up is still an update in the next edition", async () => {
    await publishArticle(source, 6, "inquiry", INDEPENDENT_FERRY_REPORT);
    const edition = await publishArticle(source, 8, "weather", FORECASTS[0]);
    expect(getTitles(edition)).toEqual(["inquiry", "weather"]);
    expect(getUpdateTitles(edition)).toEqual(["inquiry"]);
  });

  test.each([
    ["a second report of the same hours", 2, INDEPENDENT_FERRY_REPORT],
    ["a report more than 48 hours later", 54, INDEPENDENT_FERRY_REPORT],
    ["a similar but distinct event", 6, OTHER_FERRY_REPORT],
    ["its own translation", 6, FERRY_REPORTS.fr],
  ])("%s from its newsroom is a plain card", async (_, hours, text) => {
    const { cards } = await publishArticle(source, hours, "second", text);
    expect(cards).toMatchObject([{ lead: { title: "second" }, isUpdate: false, isRead: false }]);
  });
});

test("the delay of a follow-up counts from the last version that was read", async () => {
  const otherSource = await followSource([]);
  await publishArticle(source, 0, "aground", FERRY_REPORTS.en);
  await markRead(await publishArticle(otherSource, 5, "naufrage", FERRY_REPORTS.fr));
  const { cards } = await publishArticle(source, 6, "inquiry", INDEPENDENT_FERRY_REPORT);
  expect(cards).toMatchObject([{ lead: { title: "inquiry" }, isUpdate: false }]);
});

test("a follow-up hides no unread report and is no update", async () => {
  await publishArticle(source, 0, "aground", FERRY_REPORTS.en);
  const edition = await publishArticle(source, 6, "inquiry", INDEPENDENT_FERRY_REPORT);
  expect(getTitles(edition)).toEqual(["aground", "inquiry"]);
  expect(getUpdateTitles(edition)).toEqual([]);
});

describe("a column", () => {
  /** Publishes `[hours, slug]` instalments, reads all but the last, and returns the last's card. */
  async function publishInstalments(...instalments) {
    let edition = { cards: [] };
    for (const [index, [hours, slug]] of instalments.entries()) {
      await markRead(edition);
      edition = await publishArticle(source, hours, slug, FORECASTS[index]);
    }
    return edition.cards;
  }

  test("passes the similarity test, so that only its recurrence can rule out an update", async () => {
    const cards = await publishInstalments([0, "showers"], [30, "dry"]);
    expect(cards).toMatchObject([{ isUpdate: true }]);
  });

  test("that appears at the same time of day is no update", async () => {
    const cards = await publishInstalments([0, "showers"], [24.5, "dry"]);
    expect(cards).toMatchObject([{ isUpdate: false }]);
  });

  test("with a recurring title is no update", async () => {
    const cards = await publishInstalments(
      [0, "weather-for-tuesday-10"],
      [30, "weather-for-wednesday-11"],
    );
    expect(cards).toMatchObject([{ isUpdate: false }]);
  });

  test("with an instalment before the read one is no update", async () => {
    const cards = await publishInstalments([0, "showers"], [40, "dry"], [70, "sunshine"]);
    expect(cards).toMatchObject([{ isUpdate: false }]);
  });
});
