import { wrap } from "comlink";
import retry from "p-retry";

import type { Connection } from "./connection";
import type { SqliteWorker } from "./sqliteWorker";

const WORKER_URL = "/sqlite/worker.js";

async function startWorker(): Promise<Connection> {
  const worker = new Worker(WORKER_URL, { type: "module" });
  const remote = wrap<SqliteWorker>(worker);
  const loadFailure = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error(`The SQLite worker at ${WORKER_URL} failed to load`));
  });
  try {
    await Promise.race([remote.open(), loadFailure]);
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    select: (sql, parameters) => remote.select(sql, parameters),
    run: (sql, parameters) => remote.run(sql, parameters),
    runScript: (sql) => remote.run(sql, []),
  };
}

/** Retries, because a page that is closing releases its file handles with a delay. */
export function openConnection(): Promise<Connection> {
  return retry(startWorker, { retries: 6, minTimeout: 100 });
}
