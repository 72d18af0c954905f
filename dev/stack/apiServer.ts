import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { REPOSITORY_ROOT } from "../../scripts/web/paths";

export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");

const POLL_INTERVAL_MS = 250;

/** Starts the server's dev entry on `port`, with `environment` added to its variables. */
export function spawnApiServer(port: number, environment: Record<string, string>): ChildProcess {
  return spawn(process.execPath, ["--import", "@swc-node/register/esm-register", "dev/main.ts"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PORT: String(port) },
    // Standard input belongs to Expo's interactive terminal.
    stdio: ["ignore", "inherit", "inherit"],
  });
}

/** Resolves when the health check on `port` passes. The caller handles an exit of the server. */
export async function waitForApiServer(port: number): Promise<void> {
  for (;;) {
    const response = await fetch(`http://127.0.0.1:${port}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
