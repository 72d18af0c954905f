import { createTestDatabase } from "@test/createTestDatabase";
import { createRss, createWebWithReplies } from "@test/feedFixtures";

import { getPaper } from "@/database/repositories/papers";
import { getSources } from "@/database/repositories/sources";
import { saveFetchSuccess } from "@/database/repositories/sourceStates";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { createSourceDraft, followSources } from "./followSources";
import { isAddress, lookUpAddress } from "./lookUpAddress";

const FEED_URL = "https://news.example.org/feed";
const draft = createSourceDraft({ title: "Harbour Post", feedUrl: FEED_URL });

async function createDatabaseWithSource() {
  const database = createTestDatabase();
  await followSources(database, [draft], []);
  return database;
}

test("another spelling of a followed source only gains the paper", async () => {
  const database = await createDatabaseWithSource();
  const feedUrl = "http://www.news.example.org/feed/?utm_medium=rss";

  await followSources(
    database,
    [createSourceDraft({ title: "Other", feedUrl })],
    [DEFAULT_PAPER_ID],
  );

  expect(await getSources(database)).toMatchObject([{ title: "Harbour Post", url: FEED_URL }]);
  expect((await getPaper(database, DEFAULT_PAPER_ID)).sourceIds).toEqual([draft.id]);
});

test("a followed address is recognized without a request", async () => {
  const web = createWebWithReplies({});
  const result = await lookUpAddress(
    await createDatabaseWithSource(),
    web.fetchResource,
    "feed://NEWS.example.org/feed",
  );
  expect(result.status).toBe("followed");
  expect(web.requests).toEqual([]);
});

test("the address that a followed source has moved to is a duplicate", async () => {
  const database = await createDatabaseWithSource();
  const permanentUrl = "https://moved.example.org/rss";
  await saveFetchSuccess(database, draft.id, {
    validators: null,
    content: { seenItemIds: [], permanentUrl },
  });
  const web = createWebWithReplies({ [permanentUrl]: createRss([]) });

  expect(await lookUpAddress(database, web.fetchResource, permanentUrl)).toMatchObject({
    status: "followed",
    source: { id: draft.id },
  });
});

test.each([
  ["example.org", true],
  ["@ines@social.example", true],
  ["@ines.bsky.social", true],
  ["daily nation", false],
  ["", false],
])("isAddress(%j) is %s", (input, expected) => {
  expect(isAddress(input)).toBe(expected);
});
