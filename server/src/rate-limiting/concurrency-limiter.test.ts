import { setImmediate as flushTasks } from "node:timers/promises";
import { expect, test } from "vitest";
import { ConcurrencyLimiter } from "./concurrency-limiter.js";

/** Submits one unfinished task for each of `installationIds`. */
async function submitTasks(installationIds) {
  const limiter = new ConcurrencyLimiter({ perInstallation: 2, perProcess: 3 });
  const started = [];
  for (const id of installationIds) {
    limiter.runTask(id, () => new Promise((_, fail) => started.push({ id, fail }))).catch(() => {});
  }
  await flushTasks();
  return started;
}

test("one installation's backlog does not delay another's task", async () => {
  const started = await submitTasks(["a", "a", "a", "a", "b"]);
  expect(started.map(({ id }) => id)).toEqual(["a", "a", "b"]);
});

test("tasks wait at the limit of the process", async () => {
  expect(await submitTasks(["a", "b", "c", "d"])).toHaveLength(3);
});

test("a failed task frees its slot", async () => {
  const started = await submitTasks(["a", "a", "a"]);
  started[0].fail(new Error());
  await flushTasks();
  expect(started).toHaveLength(3);
});
