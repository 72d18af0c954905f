import { createHttpError, createRss, createWebWithReplies } from "@test/feedFixtures";

import { fetchSourceUpdate } from "./fetchSourceUpdate";

const FEED_URL = "https://news.example.org/rss";

function fetchUpdate(reply, validators = null) {
  const source = { id: "source", providerId: "feed", fetchUrl: FEED_URL, validators };
  return fetchSourceUpdate(source, createWebWithReplies({ [FEED_URL]: reply }).fetchResource);
}

test("matching validators give an unchanged update", async () => {
  const { validators } = await fetchUpdate(createRss([]));
  expect(await fetchUpdate(createRss([]), validators)).toEqual({ status: "unchanged", validators });
});

test.each([
  [403, "forbidden"],
  [404, "notFound"],
  [410, "gone"],
  [429, "rateLimited"],
  [503, "httpError"],
])("status %i is %s and keeps Retry-After", async (httpStatus, code) => {
  await expect(fetchUpdate(createHttpError(httpStatus, 90))).rejects.toMatchObject({
    code,
    retryAfterSeconds: 90,
  });
});

test("an error page with status 200 is a failure", async () => {
  await expect(fetchUpdate("<html>Maintenance</html>")).rejects.toMatchObject({ code: "noFeed" });
});

test.each([
  [true, "https://new.example.org/rss"],
  [false, null],
])("isPermanentRedirect %s gives permanentUrl %s", async (isPermanentRedirect, expected) => {
  const url = "https://new.example.org/rss";
  const update = await fetchUpdate({ status: "ok", url, isPermanentRedirect, body: createRss([]) });
  expect(update.permanentUrl).toBe(expected);
});

test("titles fit a synced record", async () => {
  const title = "x".repeat(3000);
  const update = await fetchUpdate(createRss([`<title>${title}</title>`], title));
  expect([update.title.length, update.entries[0].title.length]).toEqual([200, 1000]);
});

test("an untitled feed is named after its host", async () => {
  expect((await fetchUpdate(createRss([], ""))).title).toBe("news.example.org");
});
