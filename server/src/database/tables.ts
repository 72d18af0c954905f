import type { Generated } from "kysely";

export interface Tables {
  scopes: {
    id: Generated<string>;
    /** The last revision issued to a record of this scope. */
    revision: Generated<number>;
    byteCount: Generated<number>;
  };
  installations: {
    id: Generated<string>;
    scopeId: string;
    tokenHash: string;
    deviceName: string;
    createdAt: Generated<Date>;
    lastSyncedAt: Date | null;
  };
  pairingCodes: { codeHash: string; installationId: string; expiresAt: Date };
  offerCodes: { codeHash: string; scopeId: string | null; createdAt: Generated<Date> };
  /** Ids and data are JSON text, because text and jsonb reject NUL and lone surrogates. */
  records: {
    scopeId: string;
    kind: string;
    idJson: string;
    dataJson: string;
    updatedAt: number;
    clampedVersionHash: string | null;
    revision: number;
  };
  feedCache: {
    urlHash: string;
    /** Incremented whenever an upstream request completes. */
    version: Generated<number>;
    expiresAt: Generated<Date>;
    leaseExpiresAt: Date | null;
    errorJson: string | null;
    /** The metadata and the body are encrypted by `FeedCacheKey`. */
    metadata: Buffer | null;
    body: Buffer | null;
  };
  /** The layout that rate-limiter-flexible requires. */
  rateLimits: { key: string; points: number; expire: number | null };
}
