import pLimit from "p-limit";

import type { FetchResource, FetchResult } from "@/domain/fetching";
import { loadSource } from "@/domain/providers/loadSource";
import { SourceError } from "@/domain/sources/types";
import { DAY } from "@/domain/time";

import { decodeBody } from "../server/src/fetch-proxy/decode-body";

const CONCURRENCY = 6;
const TIMEOUT_MILLISECONDS = 15_000;
const MAX_AGE = 90 * DAY;

export interface CheckedEntry {
  title: string;
  feedUrl: string;
}

/** Requests a feed directly, so that the check needs neither the server nor a database. */
const fetchDirectly: FetchResource = async ({ url }): Promise<FetchResult> => {
  const failure = { status: "error", httpStatus: null, retryAfterSeconds: null } as const;
  const signal = AbortSignal.timeout(TIMEOUT_MILLISECONDS);
  try {
    const response = await fetch(url, { signal, headers: { "User-Agent": "Endpaper/1.0" } });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!response.ok) return { ...failure, code: "httpError", httpStatus: response.status };
    const contentType = response.headers.get("Content-Type");
    return {
      status: "ok",
      url: response.url,
      isPermanentRedirect: false,
      contentType,
      body: decodeBody(bytes, contentType),
      validators: { etag: null, lastModified: null, bodyHash: null },
    };
  } catch {
    return { ...failure, code: signal.aborted ? "timeout" : "connectionFailed" };
  }
};

/** Returns a `SourceErrorCode`, "empty", "stale" (no entry for 90 days), or null for a live feed. */
async function findFailureReason(feedUrl: string): Promise<string | null> {
  try {
    const { entries } = await loadSource(feedUrl, fetchDirectly);
    if (entries.length === 0) return "empty";
    const cutoff = Date.now() - MAX_AGE;
    return entries.every(({ publishedAt }) => (publishedAt ?? cutoff) < cutoff) ? "stale" : null;
  } catch (error) {
    if (error instanceof SourceError) return error.code;
    throw error;
  }
}

export async function findDeadEntries(entries: readonly CheckedEntry[]) {
  const results = await pLimit(CONCURRENCY).map(entries, async ({ title, feedUrl }) => ({
    title,
    feedUrl,
    reason: await findFailureReason(feedUrl),
  }));
  return results.filter((result) => result.reason !== null);
}
