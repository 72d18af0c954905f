import { createTestDatabase } from "@test/createTestDatabase";
import { createItem, createParagraphs } from "@test/factories";
import { storeEdition, storeItem } from "@test/storeLibrary";

import { DAY } from "@/domain/time";

import { getEarlierArticles } from "./storyContext";

const LAST_WEEK = Date.now() - 7 * DAY;

const current = createItem({
  title: 'Belmara ferry strike "ends" after harbour deal',
  blocks: createParagraphs(
    "The ferry strike in Belmara ended on Friday when the Seafarers Union accepted a pay offer from Coastline Ferries.",
    "Crossings from Belmara resume on Monday. The ferry strike stranded passengers for nine days, and Coastline Ferries promised refunds.",
  ),
});

function createEarlierReport() {
  return createItem({
    title: "Ferry strike halts Belmara crossings",
    publishedAt: LAST_WEEK,
    blocks: createParagraphs(
      "A ferry strike began in Belmara after the Seafarers Union rejected new rosters at Coastline Ferries.",
      "Hundreds of passengers queued at the terminal. Union leaders want overtime restored before crossings restart.",
    ),
  });
}

test("an earlier report from a past edition is found, and a weak match is not", async () => {
  const database = createTestDatabase();
  const earlier = await storeItem(database, createEarlierReport());
  const unrelated = await storeItem(database, {
    title: "Belmara opens its map room",
    publishedAt: LAST_WEEK,
    blocks: createParagraphs(
      "The city library in Belmara has put four centuries of charts on show.",
    ),
  });
  await storeEdition(database, [earlier, unrelated], { builtAt: LAST_WEEK });

  const articles = await getEarlierArticles(database, current, current.blocks);

  expect(articles.map(({ id }) => id)).toEqual([earlier.id]);
});

test("a report that was in no past edition is not offered", async () => {
  const database = createTestDatabase();
  await storeItem(database, createEarlierReport());

  expect(await getEarlierArticles(database, current, current.blocks)).toEqual([]);
});
