import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import { getRecord, updateRecord } from "@/database/repositories/records";
import {
  saveFetchFailure,
  saveFetchSuccesses,
  type FetchSuccess,
} from "@/database/repositories/sourceStates";
import type { FetchResource } from "@/domain/fetching";
import { fetchSourceUpdate } from "@/domain/providers/fetchSourceUpdate";
import { getRetryTime, getUsableValidators, type FetchState } from "@/domain/sources/schedule";
import { getSourceTitle } from "@/domain/sources/title";
import { SourceError, type Source, type SourceUpdate } from "@/domain/sources/types";
import { ApiError, ServerUnreachableError } from "@/services/api/errors";
import { runInSlices } from "@/services/runInSlices";

import { ingestSourceContent } from "./ingestEntries";

/** Any exception from a provider becomes a `SourceError`; failures of our server pass through. */
async function fetchUpdate(
  fetchResource: FetchResource,
  source: Source,
  state: FetchState | undefined,
): Promise<SourceUpdate | SourceError> {
  const validators = getUsableValidators(state, Date.now());
  try {
    return await fetchSourceUpdate(
      { ...source, validators, stepRunner: runInSlices },
      fetchResource,
    );
  } catch (error) {
    if (error instanceof ServerUnreachableError || error instanceof ApiError) throw error;
    return error instanceof SourceError ? error : new SourceError("noFeed", String(error));
  }
}

async function storeContent(
  database: Database,
  sourceId: string,
  content: Extract<SourceUpdate, { status: "changed" }>,
): Promise<void> {
  // The reader may have renamed or deleted the source during the request.
  const source = await getRecord(database, "source", sourceId);
  if (!source) return;
  // An imported source can lack a title until its first fetch.
  const title = source.title || content.title;
  if (title !== source.title) await updateRecord(database, "source", sourceId, { title });
  const identity = { id: sourceId, title: getSourceTitle({ ...source, title }) };
  await ingestSourceContent(database, identity, content);
}

/**
 * Returns a function that fetches one source. The source's own failure is stored; a failure of our
 * server or storage rejects.
 */
export function createSourceFetcher(database: Database, fetchResource: FetchResource) {
  const unchangedSources = new Map<string, FetchSuccess>();
  const runSerially = createLimiter(1);

  /** Stores all the responses that arrived during the previous write in one statement. */
  async function flushUnchangedSources(): Promise<void> {
    if (unchangedSources.size === 0) return;
    const successes = Object.fromEntries(unchangedSources);
    unchangedSources.clear();
    await saveFetchSuccesses(database, successes);
  }

  return async function fetchSource(source: Source, state: FetchState | undefined): Promise<void> {
    const update = await fetchUpdate(fetchResource, source, state);
    if (update instanceof SourceError) {
      const retryAt = getRetryTime(state?.failureCount ?? 0, update.retryAfterSeconds, Date.now());
      await saveFetchFailure(database, source.id, update.code, retryAt);
    } else if (update.status === "unchanged") {
      unchangedSources.set(source.id, { validators: update.validators });
      await runSerially(flushUnchangedSources);
    } else {
      await storeContent(database, source.id, update);
    }
  };
}
