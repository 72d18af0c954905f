import {
  type RateLimiterService,
  RateLimitException,
} from "../rate-limiting/rate-limiter.service.js";
import { FetchError } from "./fetch-error.js";

export const HOST_LIMIT = { name: "requests per host", maxCount: 6_000, windowSeconds: 60 };
/** Leaves room for 1,000 sources and their pages on one host, and most of HOST_LIMIT to others. */
export const INSTALLATION_HOST_LIMIT = {
  name: "requests per device and host",
  maxCount: 2_500,
  windowSeconds: 60,
};

/** A refusal by this server. Unlike an origin's failure, it must not be shared with other readers. */
export class HostLimitError extends FetchError {
  constructor(retryAfterSeconds: number | null) {
    super("rateLimited", { retryAfterSeconds });
  }
}

/** The installation's limit comes first, so a request that it refuses does not count for the host. */
export async function consumeHostLimits(
  rateLimiter: RateLimiterService,
  installationId: string,
  { host }: URL,
): Promise<void> {
  try {
    await rateLimiter.consume(INSTALLATION_HOST_LIMIT, `${installationId} ${host}`);
    await rateLimiter.consume(HOST_LIMIT, host);
  } catch (error) {
    throw error instanceof RateLimitException ? new HostLimitError(error.retryAfterSeconds) : error;
  }
}
