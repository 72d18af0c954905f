import { createTestDatabase } from "@test/createTestDatabase";

import * as entitlement from "@/database/repositories/entitlement";

import { loadSettings, updateSettings, useSettingsStore } from "./settingsStore";

test("a read that began before a change does not undo it", async () => {
  const database = createTestDatabase();
  let finishRead;
  jest
    .spyOn(entitlement, "getEntitlement")
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  const earlierLoad = loadSettings(database);
  await updateSettings(database, { strongContrast: true });

  finishRead({ unlocked: false });
  await earlierLoad;

  expect(useSettingsStore.getState().settings.strongContrast).toBe(true);
});
