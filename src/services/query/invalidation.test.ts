import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { createTestDatabase } from "@test/createTestDatabase";

import type { ChangeTopic } from "@/database/database";
import { sleep } from "@/services/scheduling";

import { invalidateOnChange } from "./invalidation";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createObservedDatabase() {
  const database = createTestDatabase();
  const queryClient = new QueryClient();
  let version = 0;
  invalidateOnChange(database, queryClient);

  return {
    queryClient,
    changeTopic(topic: ChangeTopic) {
      version += 1;
      database.notifyChange(topic);
    },
    /** Observes a query whose result is the number of changes before its read started. */
    observeTopic(topic: ChangeTopic, readMilliseconds: number) {
      const read = jest.fn(async () => {
        const readVersion = version;
        await sleep(readMilliseconds);
        return readVersion;
      });
      const queryKey = [topic, readMilliseconds];
      const observer = new QueryObserver(queryClient, {
        queryKey,
        queryFn: read,
        meta: { topics: [topic] },
      });
      observer.subscribe(() => undefined);
      return { read, getVersion: () => queryClient.getQueryData(queryKey) };
    },
  };
}

test("a change during the first read is read afterwards", async () => {
  const { changeTopic, observeTopic } = createObservedDatabase();
  const query = observeTopic("items", 50);

  changeTopic("items");
  await jest.advanceTimersByTimeAsync(110);

  expect(query.getVersion()).toBe(1);
});

test("a change to another topic causes no read", async () => {
  const { changeTopic, observeTopic } = createObservedDatabase();
  const query = observeTopic("items", 1);

  changeTopic("mute");
  await jest.advanceTimersByTimeAsync(1_000);

  expect(query.read).toHaveBeenCalledTimes(1);
});

test("a slow query does not delay a fast one", async () => {
  const { changeTopic, observeTopic } = createObservedDatabase();
  observeTopic("items", 10_000);
  const fastQuery = observeTopic("items", 1);

  changeTopic("items");
  await jest.advanceTimersByTimeAsync(10);

  expect(fastQuery.getVersion()).toBe(1);
});

test("a burst of changes causes few reads, and the last one sees every change", async () => {
  const { changeTopic, observeTopic } = createObservedDatabase();
  const query = observeTopic("items", 1);

  for (let index = 0; index < 100; index++) {
    changeTopic("items");
    await jest.advanceTimersByTimeAsync(3);
  }
  await jest.advanceTimersByTimeAsync(1_000);

  expect(query.getVersion()).toBe(100);
  expect(query.read.mock.calls.length).toBeLessThanOrEqual(5);
});

test("a query without observers becomes stale without a scan of the cache", async () => {
  const { queryClient, changeTopic } = createObservedDatabase();
  const queryKey = ["prefetched"];
  await queryClient.prefetchQuery({ queryKey, queryFn: () => 0, meta: { topics: ["items"] } });
  const findAll = jest.spyOn(queryClient.getQueryCache(), "findAll");

  changeTopic("items");

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  expect(findAll).not.toHaveBeenCalled();
});

test("a change during a prefetch leaves its result stale", async () => {
  const { queryClient, changeTopic } = createObservedDatabase();
  const queryKey = ["prefetched"];
  const queryFn = () => sleep(50).then(() => 0);
  void queryClient.prefetchQuery({ queryKey, queryFn, meta: { topics: ["items"] } });

  changeTopic("items");
  await jest.advanceTimersByTimeAsync(60);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 0, isInvalidated: true });
});
