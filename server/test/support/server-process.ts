import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

type EntryProcess = ChildProcessByStdio<null, Readable, Readable>;

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The Node.js arguments that run TypeScript without a build. */
export const SWC_ARGUMENTS = ["--import", "@swc-node/register/esm-register"];

/** Runs Node.js. Paths in `args` are relative to the server's directory. */
export function spawnNode(args: string[], environment: Record<string, string>): EntryProcess {
  return spawn(process.execPath, args, {
    cwd: new URL("../..", import.meta.url),
    env: { ...process.env, PORT: "0", SAMPLE_HOSTS_ONLY: "1", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
}

/** Starts the dev entry in its own process, on a free port, admitting only `*.localhost`. */
export async function startServerProcess(
  environment: Record<string, string>,
  args = [...SWC_ARGUMENTS, "dev/main.ts"],
): Promise<ServerProcess> {
  const child = spawnNode(args, environment);
  const exited = once(child, "exit");
  child.stderr.pipe(process.stderr);
  for await (const line of createInterface(child.stdout)) {
    const port = /listening on port (\d+)/.exec(line)?.[1];
    if (port === undefined || child.pid === undefined) continue;
    child.stdout.resume();
    return {
      url: `http://127.0.0.1:${port}`,
      pid: child.pid,
      async stop(signal = "SIGTERM") {
        child.kill(signal);
        await exited;
      },
    };
  }
  throw new Error("The server process exited before it listened.");
}
