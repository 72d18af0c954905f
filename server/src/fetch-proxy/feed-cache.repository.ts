import { Injectable } from "@nestjs/common";
import DataLoader from "dataloader";
import { sql } from "kysely";
import { Database, getTimeFromNow } from "../database/database.js";
import type { FeedCacheKey } from "./feed-cache-key.js";
import type { ErrorResult, OkResult } from "./fetch.schemas.js";
import { FETCH_TIMEOUT_SECONDS } from "./upstream.service.js";

/** Outlasts an upstream request, so it expires only when its holder died. */
const LEASE_SECONDS = FETCH_TIMEOUT_SECONDS + 3;
const MAX_CACHE_BYTES = 4 * 1024 ** 3;
/** A replica evicts after writing this much, which is also how far it can exceed the maximum. */
const EVICTION_INTERVAL_BYTES = MAX_CACHE_BYTES / 32;
/** Approximates a row without its body, so that rows of failed feeds count too. */
const ROW_OVERHEAD_BYTES = 512;

export type FeedMetadata = Omit<OkResult, "body">;

/** The outcome of an upstream request. The body is absent when the cache holds it already. */
export type FeedOutcome = ErrorResult | (FeedMetadata & { body?: string });

interface FeedEntry {
  version: number;
  isFresh: boolean;
  outcome: FeedOutcome | null;
}

export interface FeedLease {
  key: FeedCacheKey;
  version: number;
  /** Describes the stored body, which a later error does not remove. */
  metadata: FeedMetadata | null;
}

/** Any row can be deleted at any time, by eviction or by the operator. */
@Injectable()
export class FeedCacheRepository {
  /** Reads the entries that are requested in one tick with one query. */
  private readonly entryLoader = new DataLoader(
    (keys: readonly FeedCacheKey[]) => this.selectEntries(keys),
    { cache: false, maxBatchSize: 1_000 },
  );
  /** Starts at zero, so that frequent restarts cannot postpone eviction. */
  private bytesUntilEviction = 0;

  constructor(private readonly database: Database) {}

  getEntry(key: FeedCacheKey): Promise<FeedEntry> {
    return this.entryLoader.load(key);
  }

  /** Reads the body together with its metadata, which may be newer than an earlier entry's. */
  async getResult(key: FeedCacheKey): Promise<OkResult | null> {
    const row = await this.database
      .selectFrom("feedCache")
      .select(["metadata", "body"])
      .where("urlHash", "=", key.urlHash)
      .executeTakeFirst();
    const metadata = decryptMetadata(key, row?.metadata);
    return metadata && row?.body ? { ...metadata, body: key.decryptText(row.body) } : null;
  }

  /** Succeeds for one caller among all replicas, and only while the entry is at `version`. */
  async acquireLease(key: FeedCacheKey, version: number): Promise<FeedLease | null> {
    const leaseExpiresAt = getTimeFromNow(LEASE_SECONDS);
    const row = await this.database
      .insertInto("feedCache")
      .values({ urlHash: key.urlHash, leaseExpiresAt })
      .onConflict((conflict) =>
        conflict
          .column("urlHash")
          .doUpdateSet({ leaseExpiresAt, expiresAt: getTimeFromNow(0) })
          .where("feedCache.version", "=", version)
          .where(sql<boolean>`coalesce(feed_cache.lease_expires_at < now(), true)`),
      )
      .returning(["version", "metadata"])
      .executeTakeFirst();
    if (!row) return null;
    this.bytesUntilEviction -= ROW_OVERHEAD_BYTES;
    return { key, version: row.version, metadata: decryptMetadata(key, row.metadata) };
  }

  /** Stores the outcome and releases the lease. */
  async saveOutcome(lease: FeedLease, outcome: FeedOutcome, freshSeconds: number): Promise<void> {
    const columns = toColumns(lease.key, outcome);
    await this.updateLeasedRow(lease)
      .set({ ...columns, version: lease.version + 1, expiresAt: getTimeFromNow(freshSeconds) })
      .execute();
    this.bytesUntilEviction -= (columns.metadata?.length ?? 0) + (columns.body?.length ?? 0);
    if (this.bytesUntilEviction > 0) return;
    this.bytesUntilEviction = EVICTION_INTERVAL_BYTES;
    await this.evictEntries(MAX_CACHE_BYTES);
  }

  async releaseLease(lease: FeedLease): Promise<void> {
    await this.updateLeasedRow(lease).execute();
  }

  /** Deletes the entries that were requested longest ago, until the rest fit in `maxBytes`. */
  async evictEntries(maxBytes: number): Promise<void> {
    await sql`
      with ranked as (
        select url_hash, sum(
          ${sql.lit(ROW_OVERHEAD_BYTES)} + coalesce(length(metadata) + length(body), 0)
        ) over (order by expires_at desc, url_hash) as total_bytes
        from feed_cache
      )
      delete from feed_cache where url_hash in (
        select url_hash from feed_cache join ranked using (url_hash)
        where total_bytes > ${maxBytes} for update of feed_cache skip locked
      )
    `.execute(this.database);
  }

  /** The version keeps a revalidation from describing a body that was deleted meanwhile. */
  private updateLeasedRow({ key, version }: FeedLease) {
    return this.database
      .updateTable("feedCache")
      .set({ leaseExpiresAt: null })
      .where("urlHash", "=", key.urlHash)
      .where("version", "=", version);
  }

  private async selectEntries(keys: readonly FeedCacheKey[]): Promise<FeedEntry[]> {
    const urlHashes = keys.map((key) => key.urlHash);
    const rows = await this.database
      .selectFrom("feedCache")
      .select(["urlHash", "version", "metadata", "errorJson"])
      .select(sql<boolean>`expires_at > now()`.as("isFresh"))
      .where("urlHash", "in", urlHashes)
      .execute();
    const rowsByHash = new Map(rows.map((row) => [row.urlHash, row]));
    return keys.map((key) => {
      const row = rowsByHash.get(key.urlHash);
      return {
        version: row?.version ?? 0,
        isFresh: row?.isFresh ?? false,
        outcome: row?.errorJson
          ? (JSON.parse(row.errorJson) as ErrorResult)
          : decryptMetadata(key, row?.metadata),
      };
    });
  }
}

function decryptMetadata(key: FeedCacheKey, bytes?: Buffer | null): FeedMetadata | null {
  return bytes ? (JSON.parse(key.decryptText(bytes)) as FeedMetadata) : null;
}

function toColumns(
  key: FeedCacheKey,
  outcome: FeedOutcome,
): { errorJson: string | null; metadata?: Buffer; body?: Buffer } {
  if (outcome.status === "error") return { errorJson: JSON.stringify(outcome) };
  const { body, ...metadata } = outcome;
  return {
    errorJson: null,
    metadata: key.encryptText(JSON.stringify(metadata)),
    ...(body !== undefined && { body: key.encryptText(body) }),
  };
}
