import { execFileSync } from "node:child_process";

const HEAP_LIMIT_MEGABYTES = 96;

test.each([
  ["deepPage", "failed"],
  ["deepFeed", "tooLarge"],
  ["deepOpml", "tooDeep"],
  ["longOpml", "tooManyFeeds"],
  ["largeOpml", "tooLarge"],
])("%s is refused with %s under a heap limit", (inputName, expected) => {
  const nodeOptions = [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`, "--import", "tsx"];
  const output = execFileSync(
    process.execPath,
    [...nodeOptions, require.resolve("./readOversizedInput.ts"), inputName],
    { encoding: "utf8" },
  );
  expect(output.trim()).toBe(expected);
});
