import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { createRss } from "@test/feedFixtures";

const createDatedFeed = (date) =>
  createRss([`<title>A</title><pubDate>${date.toUTCString()}</pubDate>`]);
const BODIES = {
  "/live": createDatedFeed(new Date()),
  "/old": createDatedFeed(new Date("2020-01-01")),
  "/blank": createRss([]),
  "/parked": "<html>Domain for sale</html>",
  "/removed": null,
};

test("reports each dead entry with its reason and exits with code 1", async () => {
  const server = createServer(({ url }, response) => {
    response.writeHead(BODIES[url] ? 200 : 404).end(BODIES[url]);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;
  const temporaryDirectory = mkdtempSync(join(tmpdir(), "endpaper-directory-"));
  const directoryPath = join(temporaryDirectory, "directory.json");
  const entries = Object.keys(BODIES).map((path) => ({ title: path, feedUrl: origin + path }));
  writeFileSync(directoryPath, JSON.stringify(entries));

  const commandArguments = ["--import", "tsx", "scripts/checkDirectory.ts", directoryPath];
  const result = await promisify(execFile)(process.execPath, commandArguments).catch(
    (error) => error,
  );
  server.close();
  rmSync(temporaryDirectory, { recursive: true });

  expect(result.code).toBe(1);
  expect(result.stdout.replaceAll(origin, "").trim().split("\n")).toEqual([
    "stale\t/old\t/old",
    "empty\t/blank\t/blank",
    "noFeed\t/parked\t/parked",
    "notFound\t/removed\t/removed",
    "4 of 5 entries are dead.",
  ]);
});
