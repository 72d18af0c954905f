import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { expect, test } from "vitest";
import {
  createSampleMailbox,
  SAMPLE_MAIL_HOST,
  SAMPLE_MAIL_PASSWORD,
} from "../../dev/sample-mailbox.js";
import { setUpServer } from "../../test/support/server-fixture.js";
import { INSTALLATION_LOGIN_LIMIT } from "./mail.service.js";

const { server } = await setUpServer({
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

test("a listed message can be fetched and then moved", async () => {
  const post = await createPoster();
  const login = createLogin();
  const { headers } = await post("/mail/headers", { login, cursor: null, since: 0 });
  const request = { login, messages: headers.slice(0, 1) };
  expect((await post("/mail/bodies", request)).bodies[0].html).toContain("river ferry");
  expect((await post("/mail/trash", request)).outcomes).toEqual(["moved"]);
  expect((await post("/mail/bodies", request)).bodies).toEqual([{ status: "gone" }]);
});
