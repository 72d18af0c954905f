import { setTimeout as sleep } from "node:timers/promises";
import { Inject, Injectable } from "@nestjs/common";
import { CONFIG, type Config } from "../config/config.js";
import { FeedCacheKey } from "./feed-cache-key.js";
import {
  FeedCacheRepository,
  type FeedLease,
  type FeedMetadata,
  type FeedOutcome,
} from "./feed-cache.repository.js";
import { FetchError } from "./fetch-error.js";
import { createOkResult, getNotModifiedResult, refreshValidators } from "./fetch-results.js";
import type { FetchResult, Validators } from "./fetch.schemas.js";
import { HostLimitError } from "./host-limits.js";
import { UpstreamService } from "./upstream.service.js";

const ACCEPT =
  "application/atom+xml, application/rss+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8";
/** Feeds arrive under many wrong media types, so only those that cannot be text are refused. */
const BINARY_MEDIA_TYPE_PATTERN = /^(image|audio|video|font)\/|^application\/(pdf|zip)$/;
const UNCACHEABLE_PATTERN = /\b(no-store|no-cache|private|max-age=0)(?![\w-])/i;
/** Applies to an error without Retry-After. Either way, only the failed URL is paused. */
const ERROR_FRESH_SECONDS = 5;
const LEASE_POLL_MILLISECONDS = 100;

interface FeedRequest {
  url: URL;
  key: FeedCacheKey;
  installationId: string;
}

/**
 * Serves feeds from the shared cache. Concurrent readers of one URL share one upstream request:
 * within a process through a promise, and among replicas through a lease on the cache row.
 */
@Injectable()
export class FeedService {
  private readonly pendingOutcomes = new Map<string, Promise<FeedOutcome>>();

  constructor(
    private readonly cache: FeedCacheRepository,
    private readonly upstream: UpstreamService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async fetchFeed(
    url: URL,
    validators: Validators | undefined,
    installationId: string,
  ): Promise<FetchResult> {
    const key = new FeedCacheKey(url);
    const outcome = await this.getSharedOutcome({ url, key, installationId });
    if (outcome.status === "error") return outcome;
    const { body } = outcome;
    return (
      getNotModifiedResult(outcome.validators, validators) ??
      (body === undefined ? await this.cache.getResult(key) : { ...outcome, body }) ??
      // The entry was deleted after its metadata was read.
      this.fetchFeed(url, validators, installationId)
    );
  }

  private getSharedOutcome(request: FeedRequest): Promise<FeedOutcome> {
    const { urlHash } = request.key;
    const pendingOutcome = this.pendingOutcomes.get(urlHash);
    if (pendingOutcome) {
      return pendingOutcome.catch((error: unknown) => {
        if (error instanceof HostLimitError) return this.getSharedOutcome(request);
        throw error;
      });
    }
    const outcome = this.getOutcome(request).finally(() => this.pendingOutcomes.delete(urlHash));
    this.pendingOutcomes.set(urlHash, outcome);
    return outcome;
  }

  private async getOutcome(request: FeedRequest): Promise<FeedOutcome> {
    let entry = await this.cache.getEntry(request.key);
    const initialVersion = entry.version;
    for (;;) {
      if (entry.outcome && (entry.isFresh || entry.version > initialVersion)) return entry.outcome;
      const lease = await this.cache.acquireLease(request.key, entry.version);
      if (lease) return this.refreshEntry(request, lease);
      await sleep(LEASE_POLL_MILLISECONDS);
      entry = await this.cache.getEntry(request.key);
    }
  }

  private async refreshEntry(request: FeedRequest, lease: FeedLease): Promise<FeedOutcome> {
    const { outcome, freshSeconds } = await this.requestFeed(request, lease.metadata).catch(
      async (error: unknown) => {
        if (!(error instanceof FetchError) || error instanceof HostLimitError) {
          await this.cache.releaseLease(lease);
          throw error;
        }
        const pauseSeconds = error.result.retryAfterSeconds ?? ERROR_FRESH_SECONDS;
        return {
          outcome: error.result,
          freshSeconds: Math.min(pauseSeconds, this.config.FEED_CACHE_SECONDS),
        };
      },
    );
    await this.cache.saveOutcome(lease, outcome, freshSeconds);
    return outcome;
  }

  /** Sends only the cache's validators: a 304 to a client's would leave no body to share. */
  private async requestFeed(
    { url, installationId }: FeedRequest,
    cached: FeedMetadata | null,
  ): Promise<{ outcome: FeedOutcome; freshSeconds: number }> {
    const response = await this.upstream.download({
      url,
      installationId,
      accept: ACCEPT,
      isMediaTypeAccepted: (mediaType) => !BINARY_MEDIA_TYPE_PATTERN.test(mediaType),
      validators: cached?.validators,
    });
    const isUncacheable = UNCACHEABLE_PATTERN.test(response.headers.get("Cache-Control") ?? "");
    const freshSeconds = isUncacheable ? 0 : this.config.FEED_CACHE_SECONDS;
    if (response.bytes) return { outcome: createOkResult(response, response.bytes), freshSeconds };
    if (!cached) throw new FetchError("httpError", { httpStatus: 304 });
    const outcome = {
      ...cached,
      url: response.url.href,
      isPermanentRedirect: response.isPermanentRedirect,
      validators: refreshValidators(cached.validators, response),
    };
    return { outcome, freshSeconds };
  }
}
