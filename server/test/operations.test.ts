import { once } from "node:events";
import { text } from "node:stream/consumers";
import { Logger } from "@nestjs/common";
import { sql } from "kysely";
import supertest from "supertest";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { lockScope } from "../src/sync/scopes.js";
import { startDatabaseProxy } from "./support/database-proxy.js";
import {
  createSetting,
  fetchResult,
  pullPage,
  pullRecords,
  pushRecords,
} from "./support/device-requests.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";
import { spawnNode, startServerProcess, SWC_ARGUMENTS } from "./support/server-process.js";
import { createAgent, registerDevice } from "./support/test-server.js";

const { server, database, databaseUrl, startReplica } = await setUpServer();
const records = [createSetting("theme", "dark")];

async function runToExit(args, environment) {
  const child = spawnNode([...SWC_ARGUMENTS, ...args], environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { stdout, stderr, exitCode };
}

async function setUpProcess() {
  const serverProcess = await startServerProcess({ DATABASE_URL: databaseUrl });
  onTestFinished(() => serverProcess.stop("SIGKILL"));
  return serverProcess;
}

/** Calls `interrupt` while a push waits inside its transaction, and returns the push's outcome. */
async function interruptPush(device, interrupt) {
  const transaction = await database.startTransaction().execute();
  await lockScope(transaction, device.scopeId);
  const outcome = device.http
    .post("/sync/push")
    .send({ records })
    .catch((error) => error);
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waiting.execute(database)).rows).toHaveLength(1);
  await interrupt();
  await transaction.rollback().execute();
  return outcome;
}

describe("restarts", () => {
  test("a push fails during a PostgreSQL restart and succeeds afterwards", async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(() => proxy.stop());
    const replica = await startReplica({ environment: { DATABASE_URL: proxy.url } });
    const device = await replica.registerDevice();

    expect((await interruptPush(device, () => proxy.stop())).status).toBe(500);
    await supertest(replica.url).get("/health").expect(503);
    await proxy.restart();

    await supertest(replica.url).get("/health").expect(200);
    await pushRecords(device, records);
    expect(await pullRecords(device)).toEqual(records);
  });

  test("a push whose server is killed succeeds on another instance", async () => {
    const serverProcess = await setUpProcess();
    const device = await registerDevice(serverProcess.url);
    expect(await interruptPush(device, () => serverProcess.stop("SIGKILL"))).toBeInstanceOf(Error);

    const reconnected = { ...device, http: createAgent(server.url, device.token) };
    await pushRecords(reconnected, records);
    expect(await pullRecords(reconnected)).toEqual(records);
  });

  test("SIGTERM drains an open request before the process exits", async () => {
    const serverProcess = await setUpProcess();
    let stopped;
    const origin = await setUpOrigin((_, response) => {
      stopped = serverProcess.stop();
      setTimeout(() => response.end("<rss/>"), 1_000);
    });
    const result = await fetchResult(await registerDevice(serverProcess.url), origin.url);
    expect(result.body).toBe("<rss/>");
    await stopped;
  });
});

describe("commands", () => {
  test("an unreachable database gives one line without the password", async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.stop();
    const url = Object.assign(new URL(proxy.url), { password: "secret" }).href;
    const { stderr, exitCode } = await runToExit(["src/main.ts"], { DATABASE_URL: url });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/);
    expect(stderr).not.toContain("secret");
  });

  test("invalid configuration gives one line that names the variable", async () => {
    const { stderr, exitCode } = await runToExit(["src/main.ts"], { PORT: "http" });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Invalid environment variable PORT: .*\n$/);
  });

  test("the operator's offer codes can be redeemed", async () => {
    const { stdout } = await runToExit(["src/commands/create-offer-codes.ts", "2"], {
      DATABASE_URL: databaseUrl,
    });
    const codes = stdout.trim().split("\n");
    expect(codes).toHaveLength(2);
    const device = await server.registerDevice();
    await device.http.post("/entitlement/redeem").send({ code: codes[1] }).expect(200);
  });
});

test("replacing the scope ids after a restore keeps tokens and records", async () => {
  const device = await server.registerDevice();
  await pushRecords(device, records);
  await sql`update scopes set id = gen_random_uuid()`.execute(database);
  const page = await pullPage(device);
  expect(page.scopeId).not.toBe(device.scopeId);
  expect(page.records).toEqual(records);
});

test("an internal error is logged and answered without its message", async () => {
  const device = await server.registerDevice();
  const logError = vi.spyOn(Logger.prototype, "error").mockImplementation(() => undefined);
  vi.spyOn(database, "transaction").mockImplementation(() => {
    throw new Error(`https://news.localhost/article ${device.token}`);
  });
  onTestFinished(() => vi.restoreAllMocks());
  const response = await device.http.post("/sync/push").send({ records }).expect(500);
  expect(logError).toHaveBeenCalledOnce();
  expect(JSON.stringify([logError.mock.calls, response.body])).not.toContain("news.localhost");
});

test("a preflight is cached for a day", async () => {
  const response = await supertest(server.url)
    .options("/fetch")
    .set({ "Origin": "https://app.localhost", "Access-Control-Request-Headers": "authorization" });
  expect(response.headers).toMatchObject({
    "access-control-allow-headers": "authorization",
    "access-control-max-age": "86400",
  });
});
