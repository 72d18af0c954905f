import { randomBytes } from "node:crypto";
import { Inject, Injectable } from "@nestjs/common";
import { hashText } from "../common/hashing.js";
import { CONFIG, type Config } from "../config/config.js";
import { Database } from "../database/database.js";
import { RateLimiterService } from "../rate-limiting/rate-limiter.service.js";
import { createScope } from "../sync/scopes.js";
import type { Registration } from "./installations.schemas.js";

const TOKEN_BYTE_COUNT = 32;

@Injectable()
export class RegistrationService {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: RateLimiterService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async registerInstallation(deviceName: string, clientNetwork: string): Promise<Registration> {
    await this.rateLimiter.consume(
      { name: "registrations", maxCount: this.config.REGISTRATIONS_PER_HOUR, windowSeconds: 3_600 },
      clientNetwork,
    );
    const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
    return this.database.transaction().execute(async (transaction) => {
      const scopeId = await createScope(transaction);
      await transaction
        .insertInto("installations")
        .values({ scopeId, deviceName, tokenHash: hashText(token) })
        .execute();
      return { token, scopeId };
    });
  }
}
