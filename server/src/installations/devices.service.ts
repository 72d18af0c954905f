import { HttpStatus, Injectable } from "@nestjs/common";
import { ApiException } from "../common/api-exception.js";
import { Database } from "../database/database.js";
import { hasOfferCode, moveOfferCodes } from "../entitlements/offer-codes.js";
import {
  createScope,
  type DatabaseTransaction,
  lockScope,
  lockScopes,
  ScopeChangedException,
} from "../sync/scopes.js";
import type { Installation } from "./bearer.guard.js";
import type { DeviceList, Scope } from "./installations.schemas.js";

/** Manages which installations belong to a scope. A scope ends with its last installation. */
@Injectable()
export class DevicesService {
  constructor(private readonly database: Database) {}

  async listDevices(current: Installation): Promise<DeviceList> {
    const rows = await this.database
      .selectFrom("installations")
      .select(["id", "deviceName", "createdAt", "lastSyncedAt"])
      .where("scopeId", "=", current.scopeId)
      .orderBy("createdAt")
      .execute();
    return {
      devices: rows.map((row) => ({
        id: row.id,
        name: row.deviceName,
        isCurrent: row.id === current.id,
        createdAt: row.createdAt.getTime(),
        lastSyncedAt: row.lastSyncedAt?.getTime() ?? null,
      })),
    };
  }

  /** Revokes the token of a device of the scope. */
  unlinkDevice(scopeId: string, deviceId: string): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      await lockScope(transaction, scopeId);
      const { numDeletedRows } = await transaction
        .deleteFrom("installations")
        .where("id", "=", deviceId)
        .where("scopeId", "=", scopeId)
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) {
        throw new ApiException(HttpStatus.NOT_FOUND, "notFound", "The scope has no such device.");
      }
      if (!(await hasInstallations(transaction, scopeId))) await deleteScope(transaction, scopeId);
    });
  }

  /** Deletes the records and the other devices. The caller keeps its unlock in an empty scope. */
  deleteScopeData(installation: Installation): Promise<Scope> {
    return this.database.transaction().execute(async (transaction) => {
      const scopeId = await createScope(transaction);
      await moveInstallation(transaction, installation, scopeId);
      await moveOfferCodes(transaction, installation.scopeId, scopeId);
      await deleteScope(transaction, installation.scopeId);
      return { scopeId };
    });
  }

  /** Brings the unlock along, unless the target has one and other devices stay behind. */
  async joinScope(
    transaction: DatabaseTransaction,
    installation: Installation,
    targetScopeId: string,
  ): Promise<void> {
    await moveInstallation(transaction, installation, targetScopeId);
    const isSourceEmpty = !(await hasInstallations(transaction, installation.scopeId));
    if (isSourceEmpty || !(await hasOfferCode(transaction, targetScopeId))) {
      await moveOfferCodes(transaction, installation.scopeId, targetScopeId);
    }
    if (isSourceEmpty) await deleteScope(transaction, installation.scopeId);
  }
}

async function moveInstallation(
  transaction: DatabaseTransaction,
  { id, scopeId }: Installation,
  targetScopeId: string,
): Promise<void> {
  await lockScopes(transaction, [scopeId, targetScopeId]);
  const { numUpdatedRows } = await transaction
    .updateTable("installations")
    .set({ scopeId: targetScopeId })
    .where("id", "=", id)
    .where("scopeId", "=", scopeId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ScopeChangedException();
  // A code that was issued for the previous scope must not admit anyone to this one.
  await transaction.deleteFrom("pairingCodes").where("installationId", "=", id).execute();
}

async function hasInstallations(
  transaction: DatabaseTransaction,
  scopeId: string,
): Promise<boolean> {
  const row = await transaction
    .selectFrom("installations")
    .select("id")
    .where("scopeId", "=", scopeId)
    .executeTakeFirst();
  return row !== undefined;
}

async function deleteScope(transaction: DatabaseTransaction, scopeId: string): Promise<void> {
  await transaction.deleteFrom("scopes").where("id", "=", scopeId).execute();
}
