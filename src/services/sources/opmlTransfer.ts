import chunk from "lodash/chunk";

import type { Database } from "@/database/database";
import { addSources, getSources } from "@/database/repositories/sources";
import { type OpmlFeed, parseOpmlInSteps } from "@/domain/opml/parseOpml";
import { serializeOpml } from "@/domain/opml/serializeOpml";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { MAX_URL_LENGTH } from "@/domain/records/limits";
import { runInSlices } from "@/services/runInSlices";
import { createYielder, yieldToEventLoop } from "@/services/scheduling";

import {
  createSourceDraft,
  createSourceFinder,
  createSourceRecords,
  type SourceDraft,
} from "./followSources";

const WRITE_BATCH_SIZE = 100;

export interface ImportSummary {
  /** New sources that are fetched. */
  addedCount: number;
  /** New sources that the free tier's limit pauses: the last ones in the file. */
  pausedCount: number;
  /** Feeds that were followed before, or that repeat an earlier one in the file. */
  followedCount: number;
  /** Feeds without a usable address. */
  skippedCount: number;
}

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

function createImportDraft(feed: OpmlFeed): SourceDraft {
  const draft = createSourceDraft(feed);
  return feed.isSite && draft.kind === "feed" ? { ...draft, kind: "site" } : draft;
}

/**
 * Adds the feeds of an OPML file to the default paper, without a request. Rejects with `OpmlError`
 * before it stores anything. An interrupted import can be repeated.
 */
export async function importOpml(
  database: Database,
  bytes: Uint8Array,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportSummary> {
  const sources = await getSources(database);
  const findSource = createSourceFinder(sources);
  const yieldIfDue = createYielder();
  let skippedCount = 0;
  let followedCount = 0;
  const newDrafts = new Map<string, SourceDraft>();
  for (const feed of await runInSlices(parseOpmlInSteps(bytes, () => skippedCount++))) {
    await yieldIfDue();
    const draft = createImportDraft(feed);
    if (draft.url.length > MAX_URL_LENGTH) skippedCount++;
    else if (newDrafts.has(draft.id) || findSource(draft.url)) followedCount++;
    else newDrafts.set(draft.id, draft);
  }

  const records = createSourceRecords([...newDrafts.values()], sources);
  for (const [index, batch] of chunk(records, WRITE_BATCH_SIZE).entries()) {
    onProgress?.({ completedCount: index * WRITE_BATCH_SIZE, totalCount: records.length });
    await addSources(database, batch, [DEFAULT_PAPER_ID]);
    await yieldToEventLoop();
  }

  const pausedCount = (await getSources(database)).filter(
    (source) => source.isOverLimit && newDrafts.has(source.id),
  ).length;
  return {
    addedCount: records.length - pausedCount,
    pausedCount,
    followedCount,
    skippedCount,
  };
}

/** Lists the oldest source first, so that an import on the free tier keeps the same ones active. */
export async function exportOpml(database: Database, title: string): Promise<string> {
  const feeds = (await getSources(database))
    .filter((source) => source.kind !== "newsletter")
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((source) => ({
      title: source.title || null,
      feedUrl: source.fetchUrl,
      siteUrl: source.siteUrl,
      groupName: null,
      isSite: source.kind === "site",
    }));
  return serializeOpml(title, feeds);
}
