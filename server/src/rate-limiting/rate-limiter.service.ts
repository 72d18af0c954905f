import { HttpStatus, Injectable } from "@nestjs/common";
import { RateLimiterPostgres, type RateLimiterRes } from "rate-limiter-flexible";
import { ApiException } from "../common/api-exception.js";
import { hashText } from "../common/hashing.js";
import { Database } from "../database/database.js";

export interface RateLimit {
  /** Unique among limits; appears in the error message. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export class RateLimitException extends ApiException {
  constructor({ name, maxCount, windowSeconds }: RateLimit, retryAfterSeconds: number) {
    const message = `The limit of ${maxCount} ${name} per ${windowSeconds} seconds was reached.`;
    super(HttpStatus.TOO_MANY_REQUESTS, "rateLimited", message, retryAfterSeconds);
  }
}

/** Fixed-window counters in PostgreSQL, shared by all replicas. Keys are stored as hashes. */
@Injectable()
export class RateLimiterService {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(private readonly database: Database) {}

  /** Counts `count` attempts for `key`, and throws RateLimitException past the limit. */
  async consume(limit: RateLimit, key: string, count = 1): Promise<void> {
    const state = await this.getLimiter(limit).penalty(hashText(key), count);
    if (state.consumedPoints > limit.maxCount) {
      throw new RateLimitException(limit, getSecondsUntilReset(state));
    }
  }

  /** Returns one consumed attempt, for limits that count only failures. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.getLimiter(limit).reward(hashText(key));
  }

  private getLimiter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database.pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    this.limiters.set(name, limiter);
    return limiter;
  }
}

function getSecondsUntilReset(state: RateLimiterRes): number {
  return Math.max(1, Math.ceil(state.msBeforeNext / 1000));
}
