import createLimiter from "p-limit";

import type { FetchResource } from "@/domain/fetching";
import { createYielder } from "@/services/scheduling";

/** Releases bodies one at a time, so that parsing a burst of responses leaves room for frames. */
export function paceResponses(fetchResource: FetchResource): FetchResource {
  const runSerially = createLimiter(1);
  const yieldIfDue = createYielder();
  return async (request) => {
    const result = await fetchResource(request);
    if (result.status === "ok") await runSerially(yieldIfDue);
    return result;
  };
}
