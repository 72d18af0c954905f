import { expect, test } from "vitest";
import { MemoryQuota } from "./memory-quota.js";

const LIMITS = { perInstallation: 10, perProcess: 15 };
const finishTask = async () => undefined;

test.each([
  ["a", 1, false],
  ["b", 5, true],
  ["b", 6, false],
])("while a holds its maximum, %s can hold %i: %s", async (id, amount, expected) => {
  const quota = new MemoryQuota(LIMITS);
  void quota.runIfWithinLimits("a", 10, () => new Promise(() => {}));
  expect(await quota.runIfWithinLimits(id, amount, finishTask)).toBe(expected);
});

test("a failed task releases its amount", async () => {
  const quota = new MemoryQuota(LIMITS);
  await expect(
    quota.runIfWithinLimits("a", 10, () => Promise.reject(new Error())),
  ).rejects.toThrow();
  expect(await quota.runIfWithinLimits("a", 10, finishTask)).toBe(true);
});
