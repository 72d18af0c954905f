import type { ChildProcess } from "node:child_process";
import { once } from "node:events";

export interface Supervisor {
  /** Registers `cleanup`. Cleanups run in reverse order at shutdown. */
  addCleanup(cleanup: () => unknown): void;
  /** Terminates `child` at shutdown, and shuts down when `child` exits. */
  addProcess(child: ChildProcess): void;
}

/** Runs `start` and keeps its services up until a signal, an error or a child process's exit. */
export function runSupervised(start: (supervisor: Supervisor) => Promise<void>): void {
  const cleanups: (() => unknown)[] = [];
  let isShuttingDown = false;

  async function shutDown(exitCode: number): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    for (const cleanup of cleanups.reverse()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown(0));

  start({
    addCleanup: (cleanup) => cleanups.push(cleanup),
    addProcess(child) {
      const exit = once(child, "exit");
      void exit.then(([exitCode]) => shutDown(exitCode ?? 1));
      cleanups.push(() => {
        child.kill();
        return exit;
      });
    },
  }).catch((error: Error) => {
    console.error(error.message);
    return shutDown(1);
  });
}
