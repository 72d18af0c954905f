import { Injectable } from "@nestjs/common";
import pLimit, { type LimitFunction } from "p-limit";
import { ConcurrencyLimiter } from "../rate-limiting/concurrency-limiter.js";
import { MemoryQuota } from "../rate-limiting/memory-quota.js";
import { FeedService } from "./feed.service.js";
import { FetchError, toErrorResult } from "./fetch-error.js";
import type { FetchLine, FetchRequest, FetchResult } from "./fetch.schemas.js";
import { PageService } from "./page.service.js";
import { type FetchCaller, parseUpstreamUrl } from "./upstream-request.js";

export const REQUEST_CONCURRENCY = { perInstallation: 100, perProcess: 1_000 };
/** Keeps one slow host from occupying all of an installation's concurrency. */
const MAX_CONCURRENT_REQUESTS_PER_HOST = 8;
/** Bounds the bodies that wait for clients that read slowly. */
const UNSENT_CHARACTER_LIMITS = { perInstallation: 64 * 1024 ** 2, perProcess: 512 * 1024 ** 2 };
const UNSENT_LIMIT_RESULT = new FetchError("rateLimited", { retryAfterSeconds: 30 }).result;

@Injectable()
export class BatchService {
  private readonly concurrency = new ConcurrencyLimiter(REQUEST_CONCURRENCY);
  private readonly unsentCharacters = new MemoryQuota(UNSENT_CHARACTER_LIMITS);

  constructor(
    private readonly feeds: FeedService,
    private readonly pages: PageService,
  ) {}

  /**
   * Passes each result to `writeLine` as it completes. A request counts toward the concurrency
   * until its line is written, so a client that reads slowly also slows the downloads.
   */
  async fetchBatch(
    requests: FetchRequest[],
    writeLine: (line: FetchLine) => Promise<void>,
    caller: FetchCaller,
  ): Promise<void> {
    const { installationId, signal } = caller;
    const hostLimits = new Map<string | undefined, LimitFunction>();
    await Promise.all(
      requests.map((request, index) => {
        const host = URL.parse(request.url)?.host;
        const limitHost = hostLimits.get(host) ?? pLimit(MAX_CONCURRENT_REQUESTS_PER_HOST);
        hostLimits.set(host, limitHost);
        return limitHost(() =>
          this.concurrency.runTask(installationId, async () => {
            if (signal.aborted) return;
            const result = await this.fetchResource(request, caller).catch(toErrorResult);
            const size = result.status === "ok" ? result.body.length : 0;
            const write = () => writeLine({ index, result });
            if (!(await this.unsentCharacters.runIfWithinLimits(installationId, size, write))) {
              // Not awaited: the refused body stays in memory until this task ends.
              void writeLine({ index, result: UNSENT_LIMIT_RESULT });
            }
          }),
        );
      }),
    );
  }

  private async fetchResource(request: FetchRequest, caller: FetchCaller): Promise<FetchResult> {
    const url = parseUpstreamUrl(request.url);
    return request.kind === "feed"
      ? this.feeds.fetchFeed(url, request.validators, caller.installationId)
      : this.pages.fetchPage(url, request.validators, caller);
  }
}
