import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { afterEach, describe, expect, test, vi } from "vitest";
import { REQUEST_CONCURRENCY } from "../src/fetch-proxy/batch.service.js";
import { FeedCacheRepository } from "../src/fetch-proxy/feed-cache.repository.js";
import { FeedService } from "../src/fetch-proxy/feed.service.js";
import { FetchError } from "../src/fetch-proxy/fetch-error.js";
import { OPEN_REQUEST_LIMITS } from "../src/fetch-proxy/fetch-proxy.controller.js";
import { HOST_LIMIT, INSTALLATION_HOST_LIMIT } from "../src/fetch-proxy/host-limits.js";
import { IMAGE_CONCURRENCY } from "../src/fetch-proxy/image.service.js";
import { UpstreamService } from "../src/fetch-proxy/upstream.service.js";
import { RateLimiterService } from "../src/rate-limiting/rate-limiter.service.js";
import { fetchLines, fetchResult } from "./support/device-requests.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";

const { server, database } = await setUpServer();
const otherDevice = await server.registerDevice();
const rateLimiter = server.application.get(RateLimiterService);
const FEED = "<rss/>";

afterEach(() => vi.restoreAllMocks());

const setUpFeed = () => setUpOrigin((_, response) => response.end(FEED));

/** Makes every download wait for `releaseDownloads`. No timeout runs meanwhile. */
function blockDownloads() {
  let releaseDownloads;
  const released = new Promise((resolve) => (releaseDownloads = resolve));
  const download = vi
    .spyOn(server.application.get(UpstreamService), "download")
    .mockImplementation(() => released.then(() => Promise.reject(new FetchError("httpError"))));
  return { download, releaseDownloads };
}

describe("rate limits", () => {
  async function registerLimitedDevice(origin) {
    const device = await server.registerDevice();
    const { id } = await database
      .selectFrom("installations")
      .select("id")
      .where("scopeId", "=", device.scopeId)
      .executeTakeFirstOrThrow();
    const key = `${id} ${new URL(origin.url).host}`;
    await rateLimiter.consume(INSTALLATION_HOST_LIMIT, key, INSTALLATION_HOST_LIMIT.maxCount);
    return { ...device, id };
  }

  test("Retry-After pauses the feed that sent it, and no other on its host", async () => {
    const origin = await setUpOrigin((request, response) =>
      response.writeHead(request.url === "/busy" ? 429 : 200, { "Retry-After": "120" }).end(FEED),
    );
    const expected = { code: "rateLimited", retryAfterSeconds: 120 };
    const device = await server.registerDevice();
    expect(await fetchResult(device, `${origin.url}/busy`)).toMatchObject(expected);
    expect(await fetchResult(otherDevice, `${origin.url}/busy`)).toMatchObject(expected);
    expect((await fetchResult(otherDevice, `${origin.url}/other`)).body).toBe(FEED);
    expect(origin.requests.map(({ url }) => url)).toEqual(["/busy", "/other"]);
  });

  test("a device at its limit for a host leaves that host's feed to others", async () => {
    const origin = await setUpFeed();
    const device = await registerLimitedDevice(origin);
    await rateLimiter.consume(HOST_LIMIT, new URL(origin.url).host, HOST_LIMIT.maxCount - 1);
    expect((await fetchResult(device, origin.url)).code).toBe("rateLimited");
    expect((await fetchResult(otherDevice, origin.url)).body).toBe(FEED);
  });

  test("a reader who shares the request of a limited device still gets the feed", async () => {
    const origin = await setUpFeed();
    const { id } = await registerLimitedDevice(origin);
    const feeds = server.application.get(FeedService);
    const results = await Promise.allSettled(
      [id, "other"].map((caller) => feeds.fetchFeed(new URL(origin.url), undefined, caller)),
    );
    expect(results).toMatchObject([{ status: "rejected" }, { value: { body: FEED } }]);
  });

  test("a host at its limit gets no request", async () => {
    const origin = await setUpFeed();
    await rateLimiter.consume(HOST_LIMIT, new URL(origin.url).host, HOST_LIMIT.maxCount);
    expect((await fetchResult(otherDevice, origin.url)).code).toBe("rateLimited");
    expect(origin.requests).toEqual([]);
  });
});

describe("concurrency", () => {
  test("a device's batches share one limit, and another device does not wait", async () => {
    const { perInstallation } = REQUEST_CONCURRENCY;
    const { download, releaseDownloads } = blockDownloads();
    const device = await server.registerDevice();
    const requests = Array.from({ length: perInstallation }, (_, index) => ({
      url: `http://site${index}.localhost/`,
      kind: "page",
    }));
    const batches = Promise.all([fetchLines(device, requests), fetchLines(device, requests)]);
    await expect.poll(() => download).toHaveBeenCalledTimes(perInstallation);
    const otherBatch = fetchLines(otherDevice, requests.slice(0, 1));
    await expect.poll(() => download).toHaveBeenCalledTimes(perInstallation + 1);
    releaseDownloads();
    await Promise.all([batches, otherBatch]);
    expect(download).toHaveBeenCalledTimes(2 * perInstallation + 1);
  });

  test("a device's images queue, and one more than the open limit is refused", async () => {
    const { download, releaseDownloads } = blockDownloads();
    const { http } = await server.registerDevice();
    const body = { url: "http://news.localhost/", width: 1 };
    const statuses = Array.from(
      { length: OPEN_REQUEST_LIMITS.perInstallation + 1 },
      async () => (await http.post("/image").send(body)).status,
    );
    expect(await Promise.race(statuses)).toBe(429);
    expect(download).toHaveBeenCalledTimes(IMAGE_CONCURRENCY.perInstallation);
    releaseDownloads();
    expect((await Promise.all(statuses)).filter((status) => status === 429)).toHaveLength(1);
  });

  test("bodies that a client does not read are refused past 64 MB", async () => {
    const device = await server.registerDevice();
    const origin = await setUpOrigin((_, response) => response.end("a".repeat(14 * 1024 ** 2)));
    await fetchResult(device, origin.url);
    const getResult = vi.spyOn(server.application.get(FeedCacheRepository), "getResult");
    const requests = Array(8).fill({ url: origin.url, kind: "feed" });
    const request = sendHttpRequest(`${server.url}/fetch`, {
      method: "POST",
      headers: { "Authorization": `Bearer ${device.token}`, "Content-Type": "application/json" },
    });
    const [response] = await once(request.end(JSON.stringify({ requests })), "response");
    await expect.poll(() => getResult).toHaveResolvedTimes(requests.length);
    const text = Buffer.concat(await response.toArray()).toString();
    const results = text.split("\n").flatMap((line) => (line ? [JSON.parse(line).result] : []));
    expect(results).toHaveLength(requests.length);
    expect(new Set(results.map(({ status, code }) => code ?? status))).toEqual(
      new Set(["ok", "rateLimited"]),
    );
  });
});
