import {
  areTranslations,
  getRawSimilarity,
  getTextSimilarity,
  RAW_BOUNDARY,
} from "@/domain/grouping/similarity";
import type { EmbeddedText } from "@/domain/grouping/types";
import type { Item } from "@/domain/items/types";
import { foldText } from "@/domain/text/foldText";
import { DAY, HOUR } from "@/domain/time";

import { MIN_DEVELOPMENT_DELAY } from "./stories";

export interface Report
  extends EmbeddedText, Pick<Item, "id" | "storyId" | "newsroomKey" | "title"> {
  modelVersion: string;
}

/** Above `RAW_BOUNDARY`, because a newsroom's texts share its vocabulary whatever the event. */
const MIN_FOLLOW_UP_SIMILARITY = 0.4;
const DAILY_SCHEDULE_TOLERANCE = HOUR;
const MIN_RECURRING_TITLE_JACCARD = 0.5;
/** A similar report that precedes the read one by less than this covers the same event. */
const MIN_SERIES_INTERVAL = 12 * HOUR;

function hasDailySchedule(report: Report, earlier: Report): boolean {
  const interval = report.publishedAt - earlier.publishedAt;
  return Math.abs(interval - Math.round(interval / DAY) * DAY) <= DAILY_SCHEDULE_TOLERANCE;
}

function hasRecurringTitle(report: Report, earlier: Report): boolean {
  const getWords = ({ title }: Report) => new Set(foldText(title).match(/[^\d ]+/g));
  const [words, earlierWords] = [getWords(report), getWords(earlier)];
  const unionSize = new Set([...words, ...earlierWords]).size;
  return words.size + earlierWords.size - unionSize >= unionSize * MIN_RECURRING_TITLE_JACCARD;
}

/**
 * True when `report` is a later report on the event of `earlier`, and neither its translation nor
 * the next instalment of a column. `lastReadReportTime` is the latest `publishedAt` among the read
 * versions of the story of `earlier`.
 */
export function isFollowUp(report: Report, earlier: Report, lastReadReportTime: number): boolean {
  return (
    report.modelVersion === earlier.modelVersion &&
    report.publishedAt - lastReadReportTime >= MIN_DEVELOPMENT_DELAY &&
    (getRawSimilarity(report, earlier) ?? 0) >= MIN_FOLLOW_UP_SIMILARITY &&
    !areTranslations(report, earlier) &&
    !hasDailySchedule(report, earlier) &&
    !hasRecurringTitle(report, earlier)
  );
}

/**
 * True when `other` resembles `report` although it predates the event of `earlier`. The similarity
 * of `report` and `earlier` then comes from a subject that their newsroom covers routinely.
 */
export function isSeriesPredecessor(other: Report, report: Report, earlier: Report): boolean {
  return (
    earlier.publishedAt - other.publishedAt >= MIN_SERIES_INTERVAL &&
    (getTextSimilarity(report, other) ?? 0) >= RAW_BOUNDARY
  );
}
