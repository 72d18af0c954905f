import { randomBytes } from "node:crypto";
import { gzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createSampleNetwork } from "../dev/sample-network.js";
import { getTimeFromNow } from "../src/database/database.js";
import { DatabaseLifecycleService } from "../src/database/database-lifecycle.service.js";
import { FeedCacheKey } from "../src/fetch-proxy/feed-cache-key.js";
import { FeedCacheRepository } from "../src/fetch-proxy/feed-cache.repository.js";
import { fetchLines, fetchResult } from "./support/device-requests.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";

const { server, database, startReplica } = await setUpServer();
const device = await server.registerDevice();
const cache = server.application.get(FeedCacheRepository);
const FEED = "<rss><script>kept\0</script></rss>";

function clearCache() {
  return database.deleteFrom("feedCache").execute();
}

function expireCache(seconds = 1) {
  return database
    .updateTable("feedCache")
    .set({ expiresAt: getTimeFromNow(-seconds) })
    .execute();
}

describe("content", () => {
  test("returns a feed unchanged, from the origin and from the cache", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.writeHead(200, { "Content-Encoding": "gzip" }).end(gzipSync(FEED)),
    );
    const result = await fetchResult(device, `${origin.url}/feed`);
    expect(result).toMatchObject({ status: "ok", body: FEED, isPermanentRedirect: false });
    expect(await fetchResult(device, `${origin.url}/feed`)).toEqual(result);
    expect(origin.requests).toHaveLength(1);
  });

  test.each([
    ["Content-Type", 'text/xml; charset="windows-1252"', ""],
    ["the XML declaration", "text/xml", '<?xml version="1.0" encoding="windows-1252"?>'],
  ])("decodes the charset named in %s", async (_, contentType, declaration) => {
    const origin = await setUpOrigin((_, response) =>
      response
        .setHeader("Content-Type", contentType)
        .end(Buffer.from(`${declaration}c\x9cur`, "latin1")),
    );
    expect((await fetchResult(device, origin.url)).body).toBe(`${declaration}cœur`);
  });

  test("strips a page", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.end("<p>Text</p><script>run()</script>"),
    );
    expect((await fetchResult(device, origin.url, { kind: "page" })).body).toBe("<p>Text</p>");
  });

  test("passes on an error page with status 200, and recovers afterwards", async () => {
    const bodies = ["<html>Maintenance</html>", FEED];
    const origin = await setUpOrigin((_, response) => response.end(bodies.shift()));
    const { body, validators } = await fetchResult(device, origin.url);
    expect(body).toContain("Maintenance");
    await expireCache();
    expect((await fetchResult(device, origin.url, { validators })).body).toBe(FEED);
  });

  test.each([
    [[301, 308], true],
    [[301, 302], false],
  ])("redirects %j are permanent: %s", async (statuses, isPermanentRedirect) => {
    const origin = await setUpOrigin((request, response) => {
      const hop = Number(request.url.slice(1));
      response.writeHead(statuses[hop] ?? 200, { Location: `/${hop + 1}` }).end(FEED);
    });
    const result = await fetchResult(device, `${origin.url}/0`);
    expect(result).toMatchObject({ url: `${origin.url}/2`, isPermanentRedirect });
  });

  test("sends the consent cookie to youtube.com and not across a redirect", async () => {
    const origin = await setUpOrigin((request, response) =>
      response
        .writeHead(request.url === "/start" ? 302 : 200, {
          Location: "https://youtube.com.localhost/end",
        })
        .end(),
    );
    const network = createSampleNetwork({ sampleHostsOnly: true, providerPort: origin.port });
    const replica = await startReplica({ network });
    await fetchResult(await replica.registerDevice(), "https://www.youtube.com/start");
    expect(origin.requests.map(({ headers }) => [headers.host, headers.cookie])).toEqual([
      ["www.youtube.com", "SOCS=CAI"],
      ["youtube.com.localhost", undefined],
    ]);
  });
});

describe("cache", () => {
  const respondConditionally = (request, response) =>
    response
      .writeHead(request.headers["if-none-match"] === '"v1"' ? 304 : 200, { ETag: '"v1"' })
      .end(FEED);

  test("revalidates an expired feed, and still serves its body to a new reader", async () => {
    const origin = await setUpOrigin(respondConditionally);
    await fetchResult(device, origin.url);
    await expireCache();
    expect((await fetchResult(device, origin.url)).body).toBe(FEED);
    expect(origin.requests[1].headers["if-none-match"]).toBe('"v1"');
  });

  test("recognises an unchanged body when the origin sends no validators", async () => {
    const origin = await setUpOrigin((_, response) => response.end(FEED));
    const { validators } = await fetchResult(device, origin.url);
    await clearCache();
    expect(await fetchResult(device, origin.url, { validators })).toEqual({
      status: "notModified",
      validators,
    });
  });

  test("forwards the validators of a page", async () => {
    const origin = await setUpOrigin(respondConditionally);
    const validators = { etag: '"v1"', lastModified: "a\r\nInjected: 1", bodyHash: null };
    const result = await fetchResult(device, origin.url, { kind: "page", validators });
    expect(result.status).toBe("notModified");
    expect(origin.requests[0].headers).not.toHaveProperty("injected");
  });

  test("honours Cache-Control: no-cache", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.setHeader("Cache-Control", "no-cache").end(FEED),
    );
    await fetchResult(device, origin.url);
    await fetchResult(device, origin.url);
    expect(origin.requests).toHaveLength(2);
  });

  test("100 readers of one feed through two instances cause one upstream request", async () => {
    const origin = await setUpOrigin((_, response) => setTimeout(() => response.end(FEED), 300));
    const devices = [device, await (await startReplica()).registerDevice()];
    const results = await Promise.all(
      Array.from({ length: 100 }, (_, index) => fetchResult(devices[index % 2], origin.url)),
    );
    expect(results.map((result) => result.body)).toEqual(Array(100).fill(FEED));
    expect(origin.requests).toHaveLength(1);
  });

  test("takes over the lease of an instance that died", async () => {
    const origin = await setUpOrigin((_, response) => response.end(FEED));
    await fetchResult(device, origin.url);
    await expireCache();
    await database
      .updateTable("feedCache")
      .set({ leaseExpiresAt: getTimeFromNow(0.3) })
      .execute();
    expect((await fetchResult(device, origin.url)).body).toBe(FEED);
    expect(origin.requests).toHaveLength(2);
  });

  test("stores neither the URL nor the text of a private feed", async () => {
    const origin = await setUpOrigin((_, response) => response.end("<rss>secret</rss>"));
    await clearCache();
    await fetchResult(device, `${origin.url}/feed?token=secret`);
    const row = await database.selectFrom("feedCache").selectAll().executeTakeFirstOrThrow();
    expect(Object.values(row).join()).not.toMatch(/secret|localhost/);
    const otherKey = new FeedCacheKey(new URL(`${origin.url}/feed`));
    expect(() => otherKey.decryptText(row.body)).toThrow();
  });

  test("downloads a feed again whose entry is deleted between two reads", async () => {
    const origin = await setUpOrigin(respondConditionally);
    await fetchResult(device, origin.url);
    const getResult = vi.spyOn(cache, "getResult").mockImplementationOnce(async (key) => {
      await clearCache();
      return cache.getResult(key);
    });
    onTestFinished(() => getResult.mockRestore());
    expect((await fetchResult(device, origin.url)).body).toBe(FEED);
  });

  test("downloads a feed again whose entry is deleted during revalidation", async () => {
    const origin = await setUpOrigin(async (request, response) => {
      if (request.headers["if-none-match"]) await clearCache();
      respondConditionally(request, response);
    });
    await fetchResult(device, origin.url);
    await expireCache();
    expect((await fetchResult(device, origin.url)).body).toBe(FEED);
  });

  test("evicts the feeds that were requested longest ago", async () => {
    const body = randomBytes(10_000).toString("base64");
    const origin = await setUpOrigin((_, response) => response.end(body));
    await clearCache();
    for (const path of ["a", "b", "c"]) await fetchResult(device, `${origin.url}/${path}`);
    await cache.evictEntries(25_000);
    for (const path of ["a", "b", "c"]) await fetchResult(device, `${origin.url}/${path}`);
    expect(origin.requests.map(({ url }) => url)).toEqual(["/a", "/b", "/c", "/a"]);
  });

  test("deletes feeds a day after their expiry", async () => {
    const origin = await setUpOrigin((_, response) => response.end(FEED));
    await fetchResult(device, origin.url);
    await expireCache(25 * 3_600);
    await server.application.get(DatabaseLifecycleService).deleteExpiredRows();
    expect(await database.selectFrom("feedCache").selectAll().execute()).toEqual([]);
  });
});

describe("batches", () => {
  test("streams a result while many requests to a stalled host are open", async () => {
    const stalled = await setUpOrigin(() => undefined);
    const fast = await setUpOrigin((_, response) => response.end(FEED));
    const urls = [...Array.from({ length: 99 }, (_, index) => `${stalled.url}/${index}`), fast.url];
    const response = await fetch(`${server.url}/fetch`, {
      method: "POST",
      headers: { "Authorization": `Bearer ${device.token}`, "Content-Type": "application/json" },
      body: JSON.stringify({ requests: urls.map((url) => ({ url, kind: "page" })) }),
    });
    let text = "";
    for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
      text += chunk;
      if (text.includes("}\n")) break;
    }
    expect(response.headers.get("Content-Encoding")).toBe("gzip");
    expect(JSON.parse(text)).toMatchObject({ index: 99, result: { status: "ok" } });
    // Leaving the loop disconnected the client, which must end the upstream requests.
    await expect.poll(() => stalled.requests.every(({ socket }) => socket.destroyed)).toBe(true);
  });

  test("an invalid URL fails only its own request", async () => {
    const origin = await setUpOrigin((_, response) => response.end(FEED));
    const urls = [
      "no url",
      "ftp://news.localhost/",
      "http://user:secret@news.localhost/",
      origin.url,
    ];
    const lines = await fetchLines(
      device,
      urls.map((url) => ({ url, kind: "feed" })),
    );
    const codes = lines.sort((a, b) => a.index - b.index).map(({ result }) => result.code);
    expect(codes).toEqual(["invalidUrl", "invalidUrl", "invalidUrl", undefined]);
  });

  test("refuses more than 100 requests", async () => {
    const requests = Array(101).fill({ url: "no url", kind: "feed" });
    const response = await device.http.post("/fetch").send({ requests }).expect(400);
    expect(response.body.message).toContain("100");
  });
});
