import type { Database } from "@/database/database";
import { updateRecord } from "@/database/repositories/records";
import { saveFetchFailure, saveFetchSuccess } from "@/database/repositories/sourceStates";
import type { FetchResource } from "@/domain/fetching";
import { fetchSourceUpdate } from "@/domain/providers/fetchSourceUpdate";
import { getRetryTime, getUsableValidators, type FetchState } from "@/domain/sources/schedule";
import { getSourceTitle } from "@/domain/sources/title";
import { SourceError, type Source } from "@/domain/sources/types";

import { ingestSourceContent } from "./ingestEntries";

/** Fetches one source. Its own failure is stored; a failure of our server or storage rejects. */
export async function fetchSource(
  database: Database,
  fetchResource: FetchResource,
  source: Source,
  state: FetchState | undefined,
): Promise<void> {
  try {
    const validators = getUsableValidators(state, Date.now());
    const update = await fetchSourceUpdate({ ...source, validators }, fetchResource);
    if (update.status === "unchanged") {
      await saveFetchSuccess(database, source.id, { validators: update.validators });
      return;
    }
    // An imported source can lack a title until its first fetch.
    const title = source.title || update.title;
    if (title !== source.title) await updateRecord(database, "source", source.id, { title });
    const identity = { id: source.id, title: getSourceTitle({ ...source, title }) };
    await ingestSourceContent(database, identity, update);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    const retryAt = getRetryTime(state?.failureCount ?? 0, error.retryAfterSeconds, Date.now());
    await saveFetchFailure(database, source.id, error.code, retryAt);
  }
}
