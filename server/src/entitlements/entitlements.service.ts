import { HttpStatus, Injectable } from "@nestjs/common";
import { hashAccessCode } from "../common/access-code.js";
import { ApiException } from "../common/api-exception.js";
import { Database } from "../database/database.js";
import type { Entitlement } from "../sync/record.schemas.js";
import { lockScopes } from "../sync/scopes.js";
import { hasOfferCode, publishEntitlement } from "./offer-codes.js";

@Injectable()
export class EntitlementsService {
  constructor(private readonly database: Database) {}

  async getEntitlement(scopeId: string): Promise<Entitlement> {
    const unlocked = await hasOfferCode(this.database, scopeId);
    return { unlocked, source: "offerCode", verifiedAt: Date.now() };
  }

  /** Unlocks the scope, and takes the code from the scope that held it. */
  redeemCode(scopeId: string, code: string): Promise<Entitlement> {
    const codeHash = hashAccessCode(code);
    return this.database.transaction().execute(async (transaction) => {
      const offerCode = await transaction
        .selectFrom("offerCodes")
        .select("scopeId")
        .where("codeHash", "=", codeHash)
        .executeTakeFirst();
      if (!offerCode) {
        throw new ApiException(HttpStatus.NOT_FOUND, "invalidCode", "The offer code is unknown.");
      }
      const previousScopeId = offerCode.scopeId;
      await lockScopes(transaction, previousScopeId ? [scopeId, previousScopeId] : [scopeId]);
      const { numUpdatedRows } = await transaction
        .updateTable("offerCodes")
        .set({ scopeId })
        .where("codeHash", "=", codeHash)
        .where("scopeId", "is not distinct from", previousScopeId)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) {
        const message = "A concurrent request redeemed the offer code.";
        throw new ApiException(HttpStatus.CONFLICT, "codeInUse", message);
      }
      if (previousScopeId && previousScopeId !== scopeId) {
        await publishEntitlement(transaction, previousScopeId);
      }
      return publishEntitlement(transaction, scopeId);
    });
  }
}
