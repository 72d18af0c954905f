import type { Database } from "@/database/database";
import { addMemberships, createMemberships } from "@/database/repositories/papers";
import { putRecords, type StoredRecord } from "@/database/repositories/records";
import { getSources } from "@/database/repositories/sources";
import { describeSource } from "@/domain/providers/describeSource";
import { getSourceTitle } from "@/domain/sources/title";
import type { ResolvedSource, Source } from "@/domain/sources/types";
import { getUrlKey } from "@/domain/urls";
import { ingestSourceContent } from "@/services/refresh/ingestEntries";

export type SourceDraft = Omit<StoredRecord<"source">, "isPaused" | "createdAt">;

interface KnownFeed {
  title: string | null;
  feedUrl: string;
  siteUrl?: string | null;
  region?: string | null;
}

/** Describes a directory, ready-made or imported feed without a request. */
export function createSourceDraft(feed: KnownFeed): SourceDraft {
  const { title, feedUrl, siteUrl = null, region = null } = feed;
  return { ...describeSource(feedUrl), title: title ?? "", siteUrl, region };
}

/** Returns a lookup by source URL that ignores spelling and knows permanent redirects. */
export function createSourceFinder(sources: Source[]): (url: string) => Source | undefined {
  const sourcesByKey = new Map<string, Source>();
  for (const source of sources) sourcesByKey.set(getUrlKey(source.fetchUrl), source);
  for (const source of sources) sourcesByKey.set(getUrlKey(source.url), source);
  return (url) => sourcesByKey.get(getUrlKey(url));
}

/** Free-tier limits keep the oldest sources active, so creation times follow the list's order. */
export function createSourceRecords(
  drafts: SourceDraft[],
  existingSources: Source[],
): StoredRecord<"source">[] {
  const startTime = existingSources.reduce(
    (time, source) => Math.max(time, source.createdAt + 1),
    Date.now(),
  );
  return drafts.map((draft, index) => ({
    ...draft,
    isPaused: false,
    createdAt: startTime + index,
  }));
}

/** Assigns `drafts` to `paperIds`. A source that is followed already keeps its name and state. */
export function followSources(
  database: Database,
  drafts: SourceDraft[],
  paperIds: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const sources = await getSources(transaction);
    const findSource = createSourceFinder(sources);
    const newDrafts = drafts.filter((draft) => !findSource(draft.url));
    await putRecords(transaction, "source", createSourceRecords(newDrafts, sources));
    const sourceIds = drafts.map((draft) => (findSource(draft.url) ?? draft).id);
    await addMemberships(transaction, createMemberships(paperIds, sourceIds));
  });
}

/** Also stores the entries that the lookup fetched, so that the source is not requested again. */
export async function followResolvedSource(
  database: Database,
  { entries, validators, ...source }: ResolvedSource,
  paperIds: string[],
): Promise<void> {
  await followSources(database, [{ ...source, region: null }], paperIds);
  await ingestSourceContent(
    database,
    { id: source.id, title: getSourceTitle(source) },
    { entries, validators, permanentUrl: null },
  );
}
