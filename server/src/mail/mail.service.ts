import { Inject, Injectable } from "@nestjs/common";
import { ConcurrencyLimiter } from "../rate-limiting/concurrency-limiter.js";
import {
  type RateLimit,
  RateLimiterService,
  RateLimitException,
} from "../rate-limiting/rate-limiter.service.js";
import { MAIL_GATEWAY, MailError, type MailGateway, type MailSession } from "./mail-gateway.js";
import type { MailFailure, MailLogin } from "./mail.schemas.js";

export const INSTALLATION_LOGIN_LIMIT: RateLimit = {
  name: "failed mail logins",
  maxCount: 10,
  windowSeconds: 900,
};
/** Higher, because a mobile carrier puts many readers behind one address. */
const NETWORK_LOGIN_LIMIT: RateLimit = {
  name: "failed mail logins from one network",
  maxCount: 100,
  windowSeconds: 900,
};

/** The login limits count open sessions too, which bounds the queue. */
export const SESSION_CONCURRENCY = { perInstallation: 2, perProcess: 64 };

interface MailCaller {
  installationId: string;
  clientNetwork: string;
}

export type MailResult<Payload> = ({ status: "ok" } & Payload) | MailFailure;

@Injectable()
export class MailService {
  private readonly sessions = new ConcurrencyLimiter(SESSION_CONCURRENCY);

  constructor(
    @Inject(MAIL_GATEWAY) private readonly gateway: MailGateway,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  /**
   * Runs `operation` in a mail session. The attempt is counted first and refunded unless the login
   * was refused, so that concurrent guesses cannot pass the limit.
   */
  async runOperation<Payload extends object>(
    caller: MailCaller,
    login: MailLogin,
    operation: (session: MailSession) => Promise<Payload>,
  ): Promise<MailResult<Payload>> {
    const counters = [
      { limit: INSTALLATION_LOGIN_LIMIT, key: caller.installationId },
      { limit: NETWORK_LOGIN_LIMIT, key: caller.clientNetwork },
    ];
    let refundableCounters: typeof counters = [];
    try {
      for (const counter of counters) {
        refundableCounters.push(counter);
        await this.rateLimiter.consume(counter.limit, counter.key);
      }
      const payload = await this.sessions.runTask(caller.installationId, () =>
        this.gateway.runSession(login, operation),
      );
      return { status: "ok", ...payload };
    } catch (error) {
      if (error instanceof RateLimitException) {
        return { status: "error", code: "rateLimited", serverMessage: null };
      }
      if (!(error instanceof MailError)) throw error;
      if (error.code === "authenticationFailed") refundableCounters = [];
      return { status: "error", code: error.code, serverMessage: error.serverMessage };
    } finally {
      for (const { limit, key } of refundableCounters) await this.rateLimiter.refund(limit, key);
    }
  }
}
