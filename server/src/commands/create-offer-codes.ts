import { runEntryPoint, StartupError } from "../common/startup-error.js";
import { parseConfig } from "../config/config.js";
import { withDatabase } from "../database/database.js";
import { assertMigrated } from "../database/migrate.js";
import { generateOfferCode, insertOfferCodes } from "../entitlements/offer-codes.js";

const MAX_CODE_COUNT = 10_000;

await runEntryPoint(async () => {
  const count = Number(process.argv[2] ?? 1);
  if (!Number.isInteger(count) || count < 1 || count > MAX_CODE_COUNT) {
    throw new StartupError(`Usage: npm run create:offer-codes -- [count, 1 to ${MAX_CODE_COUNT}]`);
  }
  const codes = Array.from({ length: count }, generateOfferCode);
  await withDatabase(parseConfig(process.env).DATABASE_URL, async (database) => {
    await assertMigrated(database);
    await insertOfferCodes(database, codes);
  });
  console.log(codes.join("\n"));
});
