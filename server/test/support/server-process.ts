import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

type EntryProcess = ChildProcessByStdio<null, Readable, Readable>;

export interface ServerProcess {
  url: string;
  child: EntryProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a TypeScript entry point, given relative to the server's directory. */
export function spawnEntryPoint(args: string[], environment: Record<string, string>): EntryProcess {
  return spawn(process.execPath, ["--import", "@swc-node/register/esm-register", ...args], {
    cwd: new URL("../..", import.meta.url),
    env: { ...process.env, PORT: "0", SAMPLE_HOSTS_ONLY: "1", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
}

/** Starts the dev entry in its own process, on a free port, admitting only `*.localhost`. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawnEntryPoint(["dev/main.ts"], environment);
  const exited = once(child, "exit");
  child.stderr.pipe(process.stderr);
  for await (const line of createInterface(child.stdout)) {
    const port = /listening on port (\d+)/.exec(line)?.[1];
    if (port === undefined) continue;
    child.stdout.resume();
    return {
      url: `http://127.0.0.1:${port}`,
      child,
      async stop(signal = "SIGTERM") {
        child.kill(signal);
        await exited;
      },
    };
  }
  throw new Error("The server process exited before it listened.");
}
