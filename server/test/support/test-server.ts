import type { NestExpressApplication } from "@nestjs/platform-express";
import supertest from "supertest";
import { createSampleNetwork } from "../../dev/sample-network.js";
import { createApplication } from "../../src/application.js";
import { parseConfig } from "../../src/config/config.js";
import type { ApplicationOptions } from "../../src/core.module.js";
import type { Registration } from "../../src/installations/installations.schemas.js";

/** A registered installation, and a supertest agent that sends its bearer token. */
export type TestDevice = Registration & { http: supertest.Agent };

export interface TestServer {
  url: string;
  application: NestExpressApplication;
  registerDevice(deviceName?: string): Promise<TestDevice>;
  close(): Promise<void>;
}

/** `network` defaults to one that admits only `*.localhost`. */
export interface TestServerOptions extends Omit<ApplicationOptions, "config"> {
  environment?: Record<string, string>;
}

export function createAgent(serverUrl: string, token: string): supertest.Agent {
  return supertest.agent(serverUrl).auth(token, { type: "bearer" });
}

export async function registerDevice(serverUrl: string, deviceName = "Phone"): Promise<TestDevice> {
  const response = await supertest(serverUrl)
    .post("/installations")
    .send({ deviceName })
    .expect(201);
  const registration = response.body as Registration;
  return { ...registration, http: createAgent(serverUrl, registration.token) };
}

/** Starts the application in this process, on a free loopback port. */
export async function startTestServer(
  databaseUrl: string,
  { environment, ...options }: TestServerOptions = {},
): Promise<TestServer> {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    ...environment,
  });
  const network = createSampleNetwork({ sampleHostsOnly: true });
  const application = await createApplication({ config, network, ...options });
  await application.listen(0, "127.0.0.1");
  const url = await application.getUrl();
  return {
    url,
    application,
    registerDevice: (deviceName) => registerDevice(url, deviceName),
    close: () => application.close(),
  };
}
