import { runEntryPoint } from "../common/startup-error.js";
import { parseConfig } from "../config/config.js";
import { withDatabase } from "../database/database.js";
import { migrateToLatest } from "../database/migrate.js";

await runEntryPoint(async () => {
  const names = await withDatabase(parseConfig(process.env).DATABASE_URL, migrateToLatest);
  console.log(names.length > 0 ? `Applied ${names.join(", ")}.` : "No pending migrations.");
});
