import { getSources, SOURCE_TOPICS } from "@/database/repositories/sources";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

export function useSources() {
  return useDatabaseQuery({ queryKey: ["sources"], topics: SOURCE_TOPICS, read: getSources });
}
