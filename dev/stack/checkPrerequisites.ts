import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { SERVER_DIRECTORY } from "./apiServer";
import { DATABASE_URL, runMaintenanceStatement } from "./database";
import type { Ports } from "./ports";

async function checkDatabase(): Promise<void> {
  if (!URL.canParse(DATABASE_URL)) {
    throw new Error("DATABASE_URL must have the form postgres://user:password@host:5432/name.");
  }
  await runMaintenanceStatement("SELECT 1").catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
}

async function checkPort(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, "listening").catch(() => {
    throw new Error(`Port ${port} is in use. Free it, or set another (see docs/development.md).`);
  });
  await once(server.close(), "close");
}

/** Rejects with a one-line message that says what to do when the stack cannot start. */
export async function checkPrerequisites(ports: Ports): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await checkDatabase();
  await Promise.all(Object.values(ports).map(checkPort));
}
