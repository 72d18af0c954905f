import type { RateLimiterService } from "./rate-limiter.service.js";

const INSTALLATION_LIMIT = { name: "wrong codes per device", maxCount: 10, windowSeconds: 600 };
const NETWORK_LIMIT = { name: "wrong codes per network", maxCount: 100, windowSeconds: 600 };

interface CodeAttempt {
  installationId: string;
  clientNetwork: string;
}

/** Runs `redeem` within the limits on guessing. Counting first makes parallel guesses count too. */
export async function limitCodeAttempts<Result>(
  rateLimiter: RateLimiterService,
  { installationId, clientNetwork }: CodeAttempt,
  redeem: () => Promise<Result>,
): Promise<Result> {
  await rateLimiter.consume(INSTALLATION_LIMIT, installationId);
  await rateLimiter.consume(NETWORK_LIMIT, clientNetwork);
  const result = await redeem();
  await rateLimiter.refund(INSTALLATION_LIMIT, installationId);
  await rateLimiter.refund(NETWORK_LIMIT, clientNetwork);
  return result;
}
