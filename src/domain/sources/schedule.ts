import type { Validators } from "@/domain/fetching";
import { DAY, MINUTE, SECOND } from "@/domain/time";

import type { SourceErrorCode } from "./types";

const REFRESH_INTERVAL = 30 * MINUTE;
const INITIAL_BACKOFF = 5 * MINUTE;
const MAX_BACKOFF = DAY;
/** Some origins answer 304 forever, so validators expire. */
const MAX_VALIDATOR_AGE = 8 * DAY;

export interface FetchState {
  validators: Validators | null;
  validatedAt: number | null;
  lastFetchedAt: number | null;
  lastError: SourceErrorCode | null;
  failureCount: number;
  retryAt: number | null;
}

/** "manual" is a refresh that the reader asked for. */
export type RefreshTrigger = "automatic" | "manual";

export function isFetchDue(
  state: FetchState | undefined,
  trigger: RefreshTrigger,
  now: number,
): boolean {
  if (!state) return true;
  if (state.lastError === "gone") return false;
  if (state.retryAt !== null) {
    // A delay above the maximum means that the clock was set back.
    const isBackingOff = state.retryAt > now && state.retryAt - now <= MAX_BACKOFF;
    return !isBackingOff || (trigger === "manual" && state.lastError !== "rateLimited");
  }
  return trigger === "manual" || Math.abs(now - (state.lastFetchedAt ?? 0)) >= REFRESH_INTERVAL;
}

/** Returns the origin's Retry-After time, or else an exponential backoff. */
export function getRetryTime(
  previousFailureCount: number,
  retryAfterSeconds: number | null,
  now: number,
): number {
  const delay =
    retryAfterSeconds === null
      ? INITIAL_BACKOFF * 2 ** previousFailureCount
      : retryAfterSeconds * SECOND;
  return now + Math.min(delay, MAX_BACKOFF);
}

export function getUsableValidators(state: FetchState | undefined, now: number): Validators | null {
  return state && now - (state.validatedAt ?? 0) < MAX_VALIDATOR_AGE ? state.validators : null;
}
