import { DAY, MINUTE } from "@/domain/time";

import { getRetryTime, getUsableValidators, isFetchDue } from "./schedule";

const now = 100 * DAY;
const validators = { etag: '"a"', lastModified: null, bodyHash: null };
const fetchedState = {
  validators,
  validatedAt: now,
  lastFetchedAt: now,
  lastError: null,
  failureCount: 0,
  retryAt: null,
};
const failedState = { ...fetchedState, lastError: "timeout", retryAt: now + MINUTE };

test.each([
  ["a source fetched 29 minutes ago", fetchedState, "automatic", now + 29 * MINUTE, false],
  ["a source fetched 30 minutes ago", fetchedState, "automatic", now + 30 * MINUTE, true],
  ["a manual refresh of a fresh source", fetchedState, "manual", now, true],
  ["a source in backoff", failedState, "automatic", now, false],
  ["a manual refresh of a source in backoff", failedState, "manual", now, true],
  ["a rate-limited source", { ...failedState, lastError: "rateLimited" }, "manual", now, false],
  ["a source that is gone", { ...failedState, lastError: "gone" }, "manual", now + DAY, false],
  ["a fresh source after the clock was set back", fetchedState, "automatic", now - DAY, true],
  ["a failed source after the clock was set back", failedState, "automatic", now - 2 * DAY, true],
])("isFetchDue for %s", (_name, state, trigger, time, expected) => {
  expect(isFetchDue(state, trigger, time)).toBe(expected);
});

test("the backoff doubles up to one day", () => {
  const delays = [0, 1, 2, 2000].map((failureCount) => getRetryTime(failureCount, null, 0));
  expect(delays).toEqual([5 * MINUTE, 10 * MINUTE, 20 * MINUTE, DAY]);
});

test("Retry-After replaces the backoff", () => {
  expect(getRetryTime(5, 120, 0)).toBe(2 * MINUTE);
});

test("validators expire after eight days", () => {
  expect(getUsableValidators(fetchedState, now + 7 * DAY)).toEqual(validators);
  expect(getUsableValidators(fetchedState, now + 8 * DAY)).toBeNull();
});
