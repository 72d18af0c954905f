import type { Database } from "@/database/database";
import { getSources, SOURCE_TOPICS } from "@/database/repositories/sources";
import { getSourceTitle } from "@/domain/sources/title";
import type { Source } from "@/domain/sources/types";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

/** SQLite would sort "É" after "Z", and "10" before "2". */
async function getSortedSources(database: Database): Promise<Source[]> {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const sources = await getSources(database);
  return sources.sort((first, second) => compare(getSourceTitle(first), getSourceTitle(second)));
}

export function useSources() {
  return useDatabaseQuery({ queryKey: ["sources"], topics: SOURCE_TOPICS, read: getSortedSources });
}
