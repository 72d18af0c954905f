import { afterAll, onTestFinished } from "vitest";
import { Database } from "../../src/database/database.js";
import { createTestDatabase } from "./test-database.js";
import { startTestOrigin, type TestOrigin } from "./test-origin.js";
import { startTestServer, type TestServer, type TestServerOptions } from "./test-server.js";

interface ServerFixture {
  server: TestServer;
  database: Database;
  databaseUrl: string;
  /** Starts another instance on the same database, until the current test ends. */
  startReplica: (options?: TestServerOptions) => Promise<TestServer>;
}

/** Starts a server on its own database, for all tests of the calling file. */
export async function setUpServer(options?: TestServerOptions): Promise<ServerFixture> {
  const testDatabase = await createTestDatabase();
  const server = await startTestServer(testDatabase.url, options);
  afterAll(async () => {
    await server.close();
    await testDatabase.drop();
  });
  return {
    server,
    database: server.application.get(Database),
    databaseUrl: testDatabase.url,
    async startReplica(replicaOptions) {
      const replica = await startTestServer(testDatabase.url, replicaOptions);
      onTestFinished(() => replica.close());
      return replica;
    },
  };
}

/** Starts an origin that runs until the current test ends. */
export async function setUpOrigin(
  ...args: Parameters<typeof startTestOrigin>
): Promise<TestOrigin> {
  const origin = await startTestOrigin(...args);
  onTestFinished(() => origin.close());
  return origin;
}
