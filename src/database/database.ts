import createLimiter from "p-limit";

import type { RecordKind } from "@/domain/records/schemas";

import type { Connection, SqlValue } from "./adapter/connection";
import { migrate } from "./migrate";
import { runAtomically } from "./runAtomically";

/** Names a group of rows that subscribers can observe. */
export type ChangeTopic =
  | RecordKind
  | "deviceValues"
  | "editions"
  | "entitlement"
  | "images"
  | "items"
  | "mail"
  | "outbox"
  | "siteSessions"
  | "sourceStates";

type ChangeListener = (topics: ChangeTopic[]) => void;

export interface Database {
  select<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /**
   * Runs `work` atomically; a nested call joins the outer transaction. `work` must use its own
   * `transaction` argument, because calls on the outer database wait until it has finished.
   */
  transaction<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result>;
  /** Notifies subscribers; inside a transaction, after it has committed. */
  notifyChange(...topics: ChangeTopic[]): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: ChangeListener): () => void;
}

async function prepareConnection(openConnection: () => Promise<Connection>): Promise<Connection> {
  const connection = await openConnection();
  await connection.runScript("PRAGMA foreign_keys = ON; PRAGMA synchronous = NORMAL");
  await migrate(connection);
  return connection;
}

/** Opens and migrates the database at first use, and serializes all access to it. */
export function createDatabase(openConnection: () => Promise<Connection>): Database {
  const listeners = new Set<ChangeListener>();
  const runExclusively = createLimiter(1);
  let connection: Connection | undefined;

  function withConnection<Result>(work: (connection: Connection) => Promise<Result>) {
    return runExclusively(async () =>
      work((connection ??= await prepareConnection(openConnection))),
    );
  }

  function notifyChange(...topics: ChangeTopic[]): void {
    if (topics.length === 0) return;
    for (const listener of listeners) listener(topics);
  }

  function subscribe(listener: ChangeListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function runTransaction<Result>(
    current: Connection,
    work: (transaction: Database) => Promise<Result>,
  ): Promise<Result> {
    const changedTopics = new Set<ChangeTopic>();
    const transaction: Database = {
      select: <Row>(sql: string, parameters: SqlValue[] = []) =>
        current.select(sql, parameters) as Promise<Row[]>,
      run: (sql, parameters = []) => current.run(sql, parameters),
      transaction: (nestedWork) => nestedWork(transaction),
      notifyChange: (...topics) => topics.forEach((topic) => changedTopics.add(topic)),
      subscribe,
    };
    const result = await runAtomically(current, () => work(transaction));
    notifyChange(...changedTopics);
    return result;
  }

  return {
    select: <Row>(sql: string, parameters: SqlValue[] = []) =>
      withConnection((current) => current.select(sql, parameters) as Promise<Row[]>),
    run: (sql, parameters = []) => withConnection((current) => current.run(sql, parameters)),
    transaction: (work) => withConnection((current) => runTransaction(current, work)),
    notifyChange,
    subscribe,
  };
}
