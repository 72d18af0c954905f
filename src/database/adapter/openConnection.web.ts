import retry from "p-retry";

import type { Connection } from "./connection";
import { connectWorker } from "./connectWorker.web";
import type { SqliteWorker } from "./sqliteWorker";

async function startWorker(): Promise<Connection> {
  const worker = new Worker("/sqlite/worker.js", { type: "module" });
  const remote = await connectWorker<SqliteWorker>(worker);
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
