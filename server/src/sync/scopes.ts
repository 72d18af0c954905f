import { HttpStatus } from "@nestjs/common";
import { sql, type Transaction } from "kysely";
import { ApiException } from "../common/api-exception.js";
import type { Tables } from "../database/tables.js";

export type DatabaseTransaction = Transaction<Tables>;

export interface LockedScope {
  id: string;
  revision: number;
  byteCount: number;
  /** The database's clock in epoch milliseconds. */
  serverTime: number;
}

export const SERVER_TIME = sql<number>`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

/** A concurrent request moved or deleted the scope. A retry authenticates against the new state. */
export class ScopeChangedException extends ApiException {
  constructor() {
    super(HttpStatus.SERVICE_UNAVAILABLE, "scopeChanged", "The scope changed; retry the request.");
  }
}

export async function createScope(transaction: DatabaseTransaction): Promise<string> {
  const { id } = await transaction
    .insertInto("scopes")
    .defaultValues()
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Locks a scope's row until the transaction ends. Every writer of the scope holds this lock, so
 * revisions become visible in the order in which they were issued and a pull never skips one.
 */
export async function lockScope(
  transaction: DatabaseTransaction,
  scopeId: string,
): Promise<LockedScope> {
  const scope = await transaction
    .selectFrom("scopes")
    .select(["id", "revision", "byteCount", SERVER_TIME.as("serverTime")])
    .where("id", "=", scopeId)
    .forUpdate()
    .executeTakeFirst();
  if (!scope) throw new ScopeChangedException();
  return scope;
}

/** Locks several scopes in id order, which rules out deadlocks between two such transactions. */
export async function lockScopes(
  transaction: DatabaseTransaction,
  scopeIds: string[],
): Promise<void> {
  for (const scopeId of scopeIds.toSorted()) await lockScope(transaction, scopeId);
}
