import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import supertest from "supertest";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  createSampleMailbox,
  SAMPLE_MAIL_HOST,
  SAMPLE_MAIL_PASSWORD,
} from "../../dev/sample-mailbox.js";
import { setUpServer } from "../../test/support/server-fixture.js";
import { MAIL_GATEWAY } from "./mail-gateway.js";
import { INSTALLATION_LOGIN_LIMIT, SESSION_CONCURRENCY } from "./mail.service.js";

const { server, database } = await setUpServer({
  decorateMailGateway: await createSampleMailbox("http://tideline.localhost"),
});

function createLogin(overrides = {}) {
  const password = SAMPLE_MAIL_PASSWORD;
  return { host: SAMPLE_MAIL_HOST, port: 993, username: randomUUID(), password, ...overrides };
}

async function createPoster() {
  const { http } = await server.registerDevice();
  return async (path, body) => (await http.post(path).send(body).expect(200)).body;
}

test("mail routes need an installation", async () => {
  await supertest(server.url).post("/mail/login").send({ login: createLogin() }).expect(401);
});

test("a wrong password is a result with the mail server's message", async () => {
  const post = await createPoster();
  expect(await post("/mail/login", { login: createLogin({ password: "wrong" }) })).toEqual({
    status: "error",
    code: "authenticationFailed",
    serverMessage: "Invalid credentials (Failure)",
  });
});

test("a line break in the username is an invalid request", async () => {
  const { http } = await server.registerDevice();
  const login = createLogin({ username: "ama\r\nA1 LOGOUT" });
  await http.post("/mail/login").send({ login }).expect(400);
});

test("concurrent failed logins stop at the limit", async () => {
  const post = await createPoster();
  const login = createLogin({ password: "wrong" });
  const { maxCount } = INSTALLATION_LOGIN_LIMIT;
  const results = await Promise.all(
    Array.from({ length: maxCount + 5 }, () => post("/mail/login", { login })),
  );
  expect(results.filter(({ code }) => code === "rateLimited")).toHaveLength(5);
});

test("successful logins are not limited", async () => {
  const post = await createPoster();
  for (let index = 0; index <= INSTALLATION_LOGIN_LIMIT.maxCount; index++) {
    expect(await post("/mail/login", { login: createLogin() })).toEqual({ status: "ok" });
  }
});

test("a device's sessions queue, and another device does not wait", async () => {
  const { perInstallation } = SESSION_CONCURRENCY;
  let endSessions;
  const ended = new Promise((resolve) => (endSessions = resolve));
  const runSession = vi.spyOn(server.application.get(MAIL_GATEWAY), "runSession");
  runSession.mockReturnValue(ended);
  onTestFinished(() => runSession.mockRestore());
  const [post, postFromOtherDevice] = [await createPoster(), await createPoster()];
  const body = { login: createLogin() };
  const results = Array.from({ length: perInstallation + 2 }, () => post("/mail/login", body));
  await expect.poll(() => runSession).toHaveBeenCalledTimes(perInstallation);
  results.push(postFromOtherDevice("/mail/login", body));
  await expect.poll(() => runSession).toHaveBeenCalledTimes(perInstallation + 1);
  endSessions({});
  await Promise.all(results);
  expect(runSession).toHaveBeenCalledTimes(results.length);
});

test("the database holds nothing of the login or the mail", async () => {
  const post = await createPoster();
  const login = createLogin();
  const { headers } = await post("/mail/headers", { login, cursor: null, since: 0 });
  await post("/mail/bodies", { login, messages: headers });
  const { rows } = await sql`select schema_to_xml('public', false, false, '') as dump`.execute(
    database,
  );
  expect(rows[0].dump).toContain("failed mail logins");
  for (const text of [login.host, login.username, login.password, "ferry", "tideline"]) {
    expect(rows[0].dump).not.toContain(text);
  }
});

test("a listed message can be fetched and then moved", async () => {
  const post = await createPoster();
  const login = createLogin();
  const { headers } = await post("/mail/headers", { login, cursor: null, since: 0 });
  const request = { login, messages: headers.slice(0, 1) };
  expect((await post("/mail/bodies", request)).bodies[0].html).toContain("river ferry");
  expect((await post("/mail/trash", request)).outcomes).toEqual(["moved"]);
  expect((await post("/mail/bodies", request)).bodies).toEqual([{ status: "gone" }]);
});
