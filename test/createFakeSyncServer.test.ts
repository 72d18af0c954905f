import { createFakeSyncServer } from "./createFakeSyncServer";
import { defineSyncContract } from "./syncContract";

// e2e/sync.spec.ts runs the same suite against the real server.
defineSyncContract(test, {
  baseUrl: "https://server.example",
  fetch: createFakeSyncServer().fetch,
});
