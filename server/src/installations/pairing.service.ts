import { HttpStatus, Injectable } from "@nestjs/common";
import { generateAccessCode, hashAccessCode } from "../common/access-code.js";
import { ApiException } from "../common/api-exception.js";
import { Database, getTimeFromNow } from "../database/database.js";
import type { Installation } from "./bearer.guard.js";
import { DevicesService } from "./devices.service.js";
import type { PairingCode, Scope } from "./installations.schemas.js";

const CODE_LENGTH = 10;
const CODE_LIFETIME_SECONDS = 5 * 60;

@Injectable()
export class PairingService {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesService,
  ) {}

  /** Replaces the installation's previous code. */
  async createCode(installationId: string): Promise<PairingCode> {
    const code = generateAccessCode(CODE_LENGTH);
    const values = {
      codeHash: hashAccessCode(code),
      expiresAt: getTimeFromNow(CODE_LIFETIME_SECONDS),
    };
    await this.database
      .insertInto("pairingCodes")
      .values({ installationId, ...values })
      .onConflict((conflict) => conflict.column("installationId").doUpdateSet(values))
      .execute();
    return { code, expiresInSeconds: CODE_LIFETIME_SECONDS };
  }

  /** Consumes the code, and moves `installation` to the scope of the device that issued it. */
  redeemCode(installation: Installation, code: string): Promise<Scope> {
    return this.database.transaction().execute(async (transaction) => {
      const target = await transaction
        .deleteFrom("pairingCodes")
        .using("installations")
        .whereRef("installations.id", "=", "pairingCodes.installationId")
        .where("codeHash", "=", hashAccessCode(code))
        .where("expiresAt", ">", getTimeFromNow(0))
        .returning("installations.scopeId")
        .executeTakeFirst();
      if (!target) {
        const message = "The pairing code is unknown, used or expired.";
        throw new ApiException(HttpStatus.NOT_FOUND, "invalidCode", message);
      }
      if (target.scopeId === installation.scopeId) {
        const message = "The installation already belongs to the scope of this pairing code.";
        throw new ApiException(HttpStatus.CONFLICT, "sameScope", message);
      }
      await this.devices.joinScope(transaction, installation, target.scopeId);
      return target;
    });
  }
}
