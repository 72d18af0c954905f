import memoize from "lodash/memoize";

import type { Database } from "@/database/database";
import {
  getNewsroomReports,
  getReadReports,
  getReports,
} from "@/database/repositories/groupingInput";
import { isFollowUp, isSeriesPredecessor, type Report } from "@/domain/editions/followUps";
import type { StoryCard } from "@/domain/editions/types";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import { createYielder } from "@/services/scheduling";

/** Returns a function that tells whether a report follows up a read report of its newsroom. */
function createFollowUpDetector(database: Database, readReports: Report[]) {
  const yieldControl = createYielder();
  const loadNewsroomReports = memoize((key: string) => getNewsroomReports(database, key));
  const readReportsByNewsroom = new Map<string, Report[]>();
  const lastReadReportTimes = new Map<string, number>();
  // In ascending order, so that each story keeps its latest time and each newsroom's first match
  // is the report that introduced the event.
  for (const report of readReports.sort((left, right) => left.publishedAt - right.publishedAt)) {
    appendToGroup(readReportsByNewsroom, report.newsroomKey, report);
    lastReadReportTimes.set(report.storyId, report.publishedAt);
  }

  async function findReport(reports: Report[], predicate: (report: Report) => boolean) {
    for (const report of reports) {
      if (predicate(report)) return report;
      await yieldControl();
    }
    return null;
  }

  return async function followsReadReport(report: Report): Promise<boolean> {
    const earlier = await findReport(readReportsByNewsroom.get(report.newsroomKey) ?? [], (other) =>
      isFollowUp(report, other, lastReadReportTimes.get(other.storyId)!),
    );
    if (!earlier) return false;
    const predecessor = await findReport(await loadNewsroomReports(report.newsroomKey), (other) =>
      isSeriesPredecessor(other, report, earlier),
    );
    return predecessor === null;
  };
}

/**
 * Sets `isUpdate` on each card with a version that follows up a read report of the same newsroom.
 * Grouping keeps such a report in a story of its own, so the card is shown either way.
 */
export async function markFollowUps<Card extends StoryCard>(
  database: Database,
  cards: Card[],
): Promise<Card[]> {
  const readReports = await getReadReports(database);
  if (readReports.length === 0) return cards;
  const followsReadReport = createFollowUpDetector(database, readReports);
  const versionIds = cards
    .filter((card) => !card.isUpdate)
    .flatMap((card) => card.versions.map(({ id }) => id));
  const storyIds = new Set<string>();
  for (const report of await getReports(database, versionIds)) {
    if (await followsReadReport(report)) storyIds.add(report.storyId);
  }
  return cards.map((card) =>
    storyIds.has(card.lead.storyId) ? { ...card, isUpdate: true } : card,
  );
}
