import { setTimeout as sleep } from "node:timers/promises";
import { Inject, Injectable } from "@nestjs/common";
import { hashText } from "../common/hashing.js";
import { CONFIG, type Config } from "../config/config.js";
import {
  FeedCacheRepository,
  type FeedMetadata,
  type FeedOutcome,
} from "./feed-cache.repository.js";
import { FetchError, toErrorResult } from "./fetch-error.js";
import { createOkResult, getNotModifiedResult, refreshValidators } from "./fetch-results.js";
import type { FetchResult, Validators } from "./fetch.schemas.js";
import { UpstreamService } from "./upstream.service.js";

const ACCEPT =
  "application/atom+xml, application/rss+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8";
/** Feeds arrive under many wrong media types, so only those that cannot be text are refused. */
const BINARY_MEDIA_TYPE_PATTERN = /^(image|audio|video|font)\/|^application\/(pdf|zip)$/;
const UNCACHEABLE_PATTERN = /\b(no-store|no-cache|private|max-age=0)(?![\w-])/i;
const MAX_ERROR_FRESH_SECONDS = 5;
const LEASE_POLL_MILLISECONDS = 100;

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

  async fetchFeed(url: URL, validators: Validators | undefined): Promise<FetchResult> {
    const urlHash = hashText(url.href);
    let pendingOutcome = this.pendingOutcomes.get(urlHash);
    if (!pendingOutcome) {
      pendingOutcome = this.getOutcome(url, urlHash).finally(() =>
        this.pendingOutcomes.delete(urlHash),
      );
      this.pendingOutcomes.set(urlHash, pendingOutcome);
    }
    const outcome = await pendingOutcome;
    if (outcome.status === "error") return outcome;
    const { body } = outcome;
    return (
      getNotModifiedResult(outcome.validators, validators) ??
      (body === undefined ? this.cache.getResult(urlHash) : { ...outcome, body })
    );
  }

  private async getOutcome(url: URL, urlHash: string): Promise<FeedOutcome> {
    let entry = await this.cache.getEntry(urlHash);
    const initialVersion = entry.version;
    for (;;) {
      const outcome = entry.error ?? entry.metadata;
      if (outcome && (entry.isFresh || entry.version > initialVersion)) return outcome;
      if (await this.cache.acquireLease(urlHash, entry.version)) {
        const refreshed = await this.requestFeed(url, entry.metadata).catch((error: unknown) => ({
          outcome: toErrorResult(error),
          freshSeconds: Math.min(this.config.FEED_CACHE_SECONDS, MAX_ERROR_FRESH_SECONDS),
        }));
        await this.cache.saveOutcome(urlHash, refreshed.outcome, refreshed.freshSeconds);
        return refreshed.outcome;
      }
      await sleep(LEASE_POLL_MILLISECONDS);
      entry = await this.cache.getEntry(urlHash);
    }
  }

  /** Sends only the cache's validators: a 304 to a client's would leave no body to share. */
  private async requestFeed(
    url: URL,
    cached: FeedMetadata | null,
  ): Promise<{ outcome: FeedOutcome; freshSeconds: number }> {
    const response = await this.upstream.download({
      url,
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
