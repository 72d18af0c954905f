import type { FetchErrorCode, FetchResult } from "@/domain/fetching";
import { getRetryTime } from "@/domain/sources/schedule";

import type { Item } from "./types";

type FetchFailure = Extract<FetchResult, { status: "error" }>;

/** Statuses with which a site asks for a login, a payment or a real browser. */
const BLOCKING_STATUSES = [401, 402, 403];
const TRANSIENT_CODES: FetchErrorCode[] = ["connectionFailed", "timeout", "rateLimited"];
const TRANSIENT_STATUSES = [408, 429];
const MAX_RETRY_COUNT = 4;
const MIN_RETAINED_WORD_RATIO = 0.5;

export function isBlockingError({ httpStatus }: FetchFailure): boolean {
  return BLOCKING_STATUSES.includes(httpStatus ?? 0);
}

/** Returns when to request the page again, or null after a permanent failure or the last retry. */
export function getPageRetryTime(
  { code, httpStatus, retryAfterSeconds }: FetchFailure,
  previousFailureCount: number,
  now: number,
): number | null {
  const status = httpStatus ?? 0;
  const isTransient =
    TRANSIENT_CODES.includes(code) || TRANSIENT_STATUSES.includes(status) || status >= 500;
  return isTransient && previousFailureCount < MAX_RETRY_COUNT
    ? getRetryTime(previousFailureCount, retryAfterSeconds, now)
    : null;
}

/** A page with far less text than is stored is an error page, a home page or a teaser. */
export function isLossOfText(stored: Item, extracted: Pick<Item, "wordCount">): boolean {
  return extracted.wordCount < stored.wordCount * MIN_RETAINED_WORD_RATIO;
}
