import { generateAccessCode, hashAccessCode } from "../common/access-code.js";
import type { Database } from "../database/database.js";
import { writeRecords } from "../sync/record-rows.js";
import type { Entitlement } from "../sync/record.schemas.js";
import { type DatabaseTransaction, lockScope } from "../sync/scopes.js";

/** 80 bits, in four groups of four characters. */
export function generateOfferCode(): string {
  return Array.from({ length: 4 }, () => generateAccessCode(4)).join("-");
}

/** Stores hashes of `codes`. A code that exists already keeps its scope. */
export async function insertOfferCodes(database: Database, codes: string[]): Promise<void> {
  await database
    .insertInto("offerCodes")
    .values(codes.map((code) => ({ codeHash: hashAccessCode(code) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasOfferCode(
  database: Database | DatabaseTransaction,
  scopeId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom("offerCodes")
    .select("codeHash")
    .where("scopeId", "=", scopeId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Writes the scope's entitlement record from the codes that the scope holds. */
export async function publishEntitlement(
  transaction: DatabaseTransaction,
  scopeId: string,
): Promise<Entitlement> {
  const scope = await lockScope(transaction, scopeId);
  const unlocked = await hasOfferCode(transaction, scopeId);
  const data = { unlocked, source: "offerCode", verifiedAt: scope.serverTime } as const;
  const record = { kind: "entitlement", id: "unlock", updatedAt: scope.serverTime, data } as const;
  await writeRecords(transaction, scope, [{ record, clampedVersionHash: null }]);
  return data;
}

/** Moves every code between two scopes. The caller must hold the locks of both. */
export async function moveOfferCodes(
  transaction: DatabaseTransaction,
  sourceScopeId: string,
  targetScopeId: string,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable("offerCodes")
    .set({ scopeId: targetScopeId })
    .where("scopeId", "=", sourceScopeId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await publishEntitlement(transaction, sourceScopeId);
  await publishEntitlement(transaction, targetScopeId);
}
