import { Injectable } from "@nestjs/common";
import pLimit, { type LimitFunction } from "p-limit";
import { FeedService } from "./feed.service.js";
import { toErrorResult } from "./fetch-error.js";
import type { FetchLine, FetchRequest, FetchResult } from "./fetch.schemas.js";
import { PageService } from "./page.service.js";
import { parseUpstreamUrl } from "./upstream-request.js";

const MAX_CONCURRENT_REQUESTS = 50;
/** Keeps one slow host from occupying all of a batch's concurrency. */
const MAX_CONCURRENT_REQUESTS_PER_HOST = 8;

@Injectable()
export class BatchService {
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
    signal: AbortSignal,
  ): Promise<void> {
    const limitBatch = pLimit(MAX_CONCURRENT_REQUESTS);
    const hostLimits = new Map<string | undefined, LimitFunction>();
    await Promise.all(
      requests.map((request, index) => {
        const host = URL.parse(request.url)?.host;
        const limitHost = hostLimits.get(host) ?? pLimit(MAX_CONCURRENT_REQUESTS_PER_HOST);
        hostLimits.set(host, limitHost);
        return limitHost(() =>
          limitBatch(async () => {
            if (signal.aborted) return;
            const result = await this.fetchResource(request, signal).catch(toErrorResult);
            await writeLine({ index, result });
          }),
        );
      }),
    );
  }

  private async fetchResource(request: FetchRequest, signal: AbortSignal): Promise<FetchResult> {
    const url = parseUpstreamUrl(request.url);
    return request.kind === "feed"
      ? this.feeds.fetchFeed(url, request.validators)
      : this.pages.fetchPage(url, request.validators, signal);
  }
}
