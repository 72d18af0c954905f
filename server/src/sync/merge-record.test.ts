import fc from "fast-check";
import { expect, test } from "vitest";
import { clampRecord, mergeRecord } from "./merge-record.js";

const time = fc.integer({ min: 0, max: 4 });
const setting = fc.record({
  kind: fc.constant("setting"),
  id: fc.constant("theme"),
  updatedAt: time,
  data: fc.option(fc.record({ value: fc.constantFrom("a", "b", 1, true) })),
});
const readState = fc.record({
  kind: fc.constant("readState"),
  id: fc.constant("item"),
  updatedAt: time,
  data: fc.option(fc.record({ readAt: fc.option(time) })),
});
const versionPair = fc.oneof(fc.tuple(setting, setting), fc.tuple(readState, readState));
const PARAMETERS = { seed: 6, numRuns: 500 };

test("merging is commutative", () => {
  fc.assert(
    fc.property(versionPair, ([first, second]) => {
      expect(mergeRecord(first, second)).toEqual(mergeRecord(second, first));
    }),
    PARAMETERS,
  );
});

test("merging a version again changes nothing", () => {
  fc.assert(
    fc.property(versionPair, ([first, second]) => {
      const merged = mergeRecord(first, second);
      expect(mergeRecord(merged, second)).toEqual(merged);
    }),
    PARAMETERS,
  );
});

test("data beats a tombstone with the same updatedAt", () => {
  const record = { kind: "setting", id: "theme", updatedAt: 1, data: { value: "dark" } };
  expect(mergeRecord({ ...record, data: null }, record)).toBe(record);
});

test("an edit in the millisecond of the stored version stays later than it", () => {
  const stored = { kind: "setting", id: "theme", updatedAt: 10, data: { value: "dark" } };
  expect(clampRecord({ ...stored, updatedAt: 99 }, stored, 10).updatedAt).toBe(11);
});
