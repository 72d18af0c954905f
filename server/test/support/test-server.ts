import type { NestExpressApplication } from "@nestjs/platform-express";
import supertest from "supertest";
import { createSampleNetwork } from "../../dev/sample-network.js";
import { createApplication } from "../../src/application.js";
import { parseConfig } from "../../src/config/config.js";
import type { Registration } from "../../src/installations/installations.schemas.js";
import type { NetworkOptions } from "../../src/network/network-options.js";

/** A registered installation, and a supertest agent that sends its bearer token. */
export type TestDevice = Registration & { http: supertest.Agent };

export interface TestServer {
  url: string;
  application: NestExpressApplication;
  registerDevice(deviceName?: string): Promise<TestDevice>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** Defaults to a network that admits only `*.localhost`. */
  network?: NetworkOptions;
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
  { network = createSampleNetwork({ sampleHostsOnly: true }), environment }: TestServerOptions = {},
): Promise<TestServer> {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    ...environment,
  });
  const application = await createApplication({ config, network });
  await application.listen(0, "127.0.0.1");
  const url = await application.getUrl();
  return {
    url,
    application,
    registerDevice: (deviceName) => registerDevice(url, deviceName),
    close: () => application.close(),
  };
}
