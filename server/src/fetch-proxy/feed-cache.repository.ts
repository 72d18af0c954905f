import { Injectable } from "@nestjs/common";
import DataLoader from "dataloader";
import { sql } from "kysely";
import { Database, getTimeFromNow } from "../database/database.js";
import type { ErrorResult, OkResult } from "./fetch.schemas.js";
import { FETCH_TIMEOUT_SECONDS } from "./upstream.service.js";

/** Outlasts an upstream request, so it expires only when its holder died. */
const LEASE_SECONDS = FETCH_TIMEOUT_SECONDS + 3;

export type FeedMetadata = Omit<OkResult, "body">;

/** The outcome of an upstream request. The body is absent when the cache holds it already. */
export type FeedOutcome = ErrorResult | (FeedMetadata & { body?: string });

export interface FeedEntry {
  version: number;
  isFresh: boolean;
  /** Describes the stored body, which a later error does not remove. */
  metadata: FeedMetadata | null;
  error: ErrorResult | null;
}

@Injectable()
export class FeedCacheRepository {
  /** Reads the entries that are requested in one tick with one query. */
  private readonly entryLoader = new DataLoader(
    (urlHashes: readonly string[]) => this.selectEntries(urlHashes),
    { cache: false, maxBatchSize: 1_000 },
  );

  constructor(private readonly database: Database) {}

  getEntry(urlHash: string): Promise<FeedEntry> {
    return this.entryLoader.load(urlHash);
  }

  /** Reads the body together with its metadata, which may be newer than an earlier entry's. */
  async getResult(urlHash: string): Promise<OkResult> {
    const { metadataJson, body } = await this.database
      .selectFrom("feedCache")
      .select(["metadataJson", "body"])
      .where("urlHash", "=", urlHash)
      .where("body", "is not", null)
      .$narrowType<{ metadataJson: string; body: Buffer }>()
      .executeTakeFirstOrThrow();
    return { ...(JSON.parse(metadataJson) as FeedMetadata), body: body.toString() };
  }

  /** Succeeds for one caller among all replicas, and only while the entry is at `version`. */
  async acquireLease(urlHash: string, version: number): Promise<boolean> {
    const leaseExpiresAt = getTimeFromNow(LEASE_SECONDS);
    const row = await this.database
      .insertInto("feedCache")
      .values({ urlHash, leaseExpiresAt })
      .onConflict((conflict) =>
        conflict
          .column("urlHash")
          .doUpdateSet({ leaseExpiresAt, expiresAt: getTimeFromNow(0) })
          .where("feedCache.version", "=", version)
          .where(sql<boolean>`coalesce(feed_cache.lease_expires_at < now(), true)`),
      )
      .returning("urlHash")
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Stores the outcome and releases the lease. */
  async saveOutcome(urlHash: string, outcome: FeedOutcome, freshSeconds: number): Promise<void> {
    await this.database
      .updateTable("feedCache")
      .set({
        ...toColumns(outcome),
        version: sql`version + 1`,
        expiresAt: getTimeFromNow(freshSeconds),
        leaseExpiresAt: null,
      })
      .where("urlHash", "=", urlHash)
      .execute();
  }

  private async selectEntries(urlHashes: readonly string[]): Promise<FeedEntry[]> {
    const rows = await this.database
      .selectFrom("feedCache")
      .select(["urlHash", "version", "metadataJson", "errorJson"])
      .select(sql<boolean>`expires_at > now()`.as("isFresh"))
      .where("urlHash", "in", urlHashes)
      .execute();
    const rowsByHash = new Map(rows.map((row) => [row.urlHash, row]));
    return urlHashes.map((urlHash) => {
      const row = rowsByHash.get(urlHash);
      return {
        version: row?.version ?? 0,
        isFresh: row?.isFresh ?? false,
        metadata: JSON.parse(row?.metadataJson ?? "null") as FeedMetadata | null,
        error: JSON.parse(row?.errorJson ?? "null") as ErrorResult | null,
      };
    });
  }
}

function toColumns(outcome: FeedOutcome) {
  if (outcome.status === "error") return { errorJson: JSON.stringify(outcome) };
  const { body, ...metadata } = outcome;
  return {
    errorJson: null,
    metadataJson: JSON.stringify(metadata),
    ...(body !== undefined && { body: Buffer.from(body) }),
  };
}
