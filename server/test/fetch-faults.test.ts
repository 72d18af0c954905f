import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { isPublicAddress } from "../src/network/network-options.js";
import { fetchLines, fetchResult } from "./support/device-requests.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";

const { server, startReplica } = await setUpServer();
const device = await server.registerDevice();
const MEGABYTE = 1024 * 1024;

describe("address check", () => {
  const resolveHost = async () => [{ address: "127.0.0.1", family: 4 }];

  test.each(["news.localhost", "127.0.0.1", "2130706433", "[::ffff:127.0.0.1]"])(
    "the production policy refuses loopback as %s",
    async (host) => {
      const origin = await setUpOrigin((_, response) => response.end());
      const replica = await startReplica({
        network: { resolveHost, isAddressAllowed: isPublicAddress },
      });
      const result = await fetchResult(
        await replica.registerDevice(),
        `http://${host}:${origin.port}/`,
      );
      expect(result.code).toBe("addressNotAllowed");
      expect(origin.requests).toEqual([]);
    },
  );

  test.each(["internal.localhost", "127.0.0.1"])("checks a redirect to %s", async (host) => {
    const internal = await setUpOrigin((_, response) => response.end());
    const origin = await setUpOrigin((_, response) =>
      response.writeHead(302, { Location: `http://${host}:${internal.port}/` }).end(),
    );
    const isAddressAllowed = (_, hostname) => hostname === "news.localhost";
    const replica = await startReplica({ network: { resolveHost, isAddressAllowed } });
    const result = await fetchResult(await replica.registerDevice(), origin.url);
    expect(result.code).toBe("addressNotAllowed");
    expect(internal.requests).toEqual([]);
  });
});

describe("origins", () => {
  test("a stalled and a dripping origin both time out", async () => {
    const stalled = await setUpOrigin(() => undefined);
    const dripping = await setUpOrigin((_, response) => {
      const timer = setInterval(() => response.write("a"), 100);
      response.on("close", () => clearInterval(timer));
    });
    const lines = await fetchLines(
      device,
      [stalled, dripping].map(({ url }) => ({ url, kind: "feed" })),
    );
    expect(lines.map(({ result }) => result.code)).toEqual(["timeout", "timeout"]);
  });

  test("a redirect loop ends after five redirects", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.writeHead(302, { Location: "/" }).end(),
    );
    expect((await fetchResult(device, origin.url)).code).toBe("tooManyRedirects");
    expect(origin.requests).toHaveLength(6);
  });

  test("a compression bomb is refused without being expanded", async () => {
    const member = gzipSync(Buffer.alloc(10 * MEGABYTE));
    const fiveGigabytes = Buffer.concat(Array(500).fill(member));
    const origin = await setUpOrigin((_, response) =>
      response.setHeader("Content-Encoding", "gzip").end(fiveGigabytes),
    );
    const initialPeak = process.resourceUsage().maxRSS;
    expect((await fetchResult(device, origin.url)).code).toBe("tooLarge");
    await sleep(1_000);
    expect((process.resourceUsage().maxRSS - initialPeak) / 1024).toBeLessThan(200);
  });

  test("accepts 15 MB and refuses one byte more", async () => {
    const origin = await setUpOrigin((request, response) => {
      response.write(Buffer.alloc(15 * MEGABYTE, "a"));
      response.end(request.url === "/over" ? "a" : "");
    });
    expect((await fetchResult(device, `${origin.url}/at`)).status).toBe("ok");
    expect((await fetchResult(device, `${origin.url}/over`)).code).toBe("tooLarge");
  });

  test("a truncated body is a connection failure", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.writeHead(200, { "Content-Length": 100 }).write("<rss>", () => response.destroy()),
    );
    expect((await fetchResult(device, origin.url)).code).toBe("connectionFailed");
  });

  test("reports the status of an HTTP error", async () => {
    const origin = await setUpOrigin((_, response) => response.writeHead(410).end());
    expect(await fetchResult(device, origin.url)).toMatchObject({
      code: "httpError",
      httpStatus: 410,
    });
  });

  test("refuses a binary media type", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.setHeader("Content-Type", "application/pdf").end("%PDF"),
    );
    expect((await fetchResult(device, origin.url, { kind: "page" })).code).toBe(
      "unsupportedContent",
    );
  });

  test("a charset without a decoder fails only its own request", async () => {
    const origin = await setUpOrigin((_, response) =>
      response.setHeader("Content-Type", "text/xml; charset=iso-2022-kr").end("<rss/>"),
    );
    expect((await fetchResult(device, origin.url)).code).toBe("unsupportedContent");
  });
});

test("a client that does not read stops the downloads of its batch", async () => {
  const incompressibleText = randomBytes(MEGABYTE / 2).toString("base64");
  const origin = await setUpOrigin((_, response) => response.end(incompressibleText));
  const requests = Array.from({ length: 100 }, (_, index) => ({
    url: `${origin.url}/${index}`,
    kind: "page",
  }));
  const headers = { "Authorization": `Bearer ${device.token}`, "Content-Type": "application/json" };
  const request = sendHttpRequest(`${server.url}/fetch`, { method: "POST", headers });
  const [response] = await once(request.end(JSON.stringify({ requests })), "response");
  await sleep(3_000);
  expect(origin.requests.length).toBeLessThan(50);
  await once(response.resume(), "end");
  expect(origin.requests).toHaveLength(100);
});
