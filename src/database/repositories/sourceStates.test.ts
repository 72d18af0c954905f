import { createTestDatabase } from "@test/createTestDatabase";
import { createSource } from "@test/factories";

import { FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";

import { addSources } from "./sources";
import { countFailingSources, saveFetchFailure } from "./sourceStates";

test("counts the failures of fetched sources only", async () => {
  const database = createTestDatabase();
  const sources = Array.from({ length: FREE_SOURCE_LIMIT + 1 }, (_, index) =>
    createSource({ isPaused: index === 0 }),
  );
  await addSources(database, sources, []);
  const [paused, active] = sources;
  const overLimit = sources.at(-1);
  for (const { id } of [paused, active, overLimit]) {
    await saveFetchFailure(database, id, "timeout", 0);
  }

  expect(await countFailingSources(database)).toBe(1);
});
