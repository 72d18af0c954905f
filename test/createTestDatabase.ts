import { createDatabase, type Database } from "@/database/database";

import { openTestConnection } from "./openTestConnection";

export function createTestDatabase(): Database {
  return createDatabase(async () => openTestConnection());
}
