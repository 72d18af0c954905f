import type { Database } from "@/database/database";
import {
  CARRY_WINDOW,
  type Appearance,
  type Candidate,
  type EditionInput,
} from "@/domain/editions/buildEdition";
import type { Edition } from "@/domain/editions/types";
import type { Paper } from "@/domain/papers/paper";
import { createAnyPhraseExpression } from "@/domain/search/searchQuery";

import { selectEditions } from "./editions";
import { getStoryMembers } from "./items";
import { getActiveMutes } from "./mutes";
import { getRecord } from "./records";
import { IS_READ_SQL } from "./storyConditions";

interface CandidateRow {
  itemId: string;
  sourceId: string;
  sequence: number;
  assignedAt: number;
}

function selectCandidateRows(
  database: Database,
  paper: Paper,
  current: Edition | null,
  now: number,
): Promise<CandidateRow[]> {
  return database.select<CandidateRow>(
    `SELECT id AS itemId, source_id AS sourceId, sequence,
            (SELECT updated_at FROM records
             WHERE records.kind = 'paperSource' AND records.id = ? || ':' || source_id) AS assignedAt
     FROM items CROSS JOIN item_sources ON item_id = id
     WHERE +source_id IN (SELECT value FROM json_each(?)) AND sequence IN (
       SELECT sequence FROM items WHERE first_seen_at >= ?
       UNION ALL
       SELECT sequence FROM items WHERE sequence > ?
       UNION ALL
       SELECT sequence FROM items WHERE kind = 'newsletter' AND NOT ${IS_READ_SQL}
       UNION ALL
       SELECT sequence FROM items WHERE story_id IN (
         SELECT story_id FROM edition_stories JOIN items ON id = lead_item_id WHERE edition_id = ?))
     ORDER BY sequence`,
    [
      paper.id,
      JSON.stringify(paper.sourceIds),
      now - CARRY_WINDOW,
      current?.lastItemSequence ?? Number.MAX_SAFE_INTEGER,
      current?.id ?? null,
    ],
  );
}

async function filterByKeywords(
  database: Database,
  rows: CandidateRow[],
  keywords: string[],
): Promise<CandidateRow[]> {
  const expression = createAnyPhraseExpression(keywords);
  if (expression === "") return rows;
  const matches = await database.select<{ rowid: number }>(
    "SELECT rowid FROM item_search WHERE item_search MATCH ? AND rowid >= ?",
    [expression, rows[0]?.sequence ?? 0],
  );
  const matchingSequences = new Set(matches.map((match) => match.rowid));
  return rows.filter((row) => matchingSequences.has(row.sequence));
}

async function getAppearances(
  database: Database,
  paperId: string,
  storyIds: string[],
): Promise<Map<string, Appearance>> {
  const rows = await database.select<Appearance & { storyId: string }>(
    `SELECT story_id AS storyId, built_at AS builtAt, finished_at AS finishedAt
     FROM items
     CROSS JOIN edition_stories ON lead_item_id = items.id
     CROSS JOIN editions ON editions.id = edition_id
     WHERE story_id IN (SELECT value FROM json_each(?)) AND paper_id = ?
     ORDER BY edition_id`,
    [JSON.stringify(storyIds), paperId],
  );
  return new Map(rows.map((row) => [row.storyId, row]));
}

async function getRemoteProgress(database: Database, paperId: string) {
  const progress = await getRecord(database, "paperProgress", paperId);
  if (!progress) return null;
  const localEditions = await selectEditions(database, "WHERE paper_id = ? AND finished_at = ?", [
    paperId,
    progress.finishedAt,
  ]);
  return localEditions.length === 0 ? progress : null;
}

export async function getLastItemSequence(database: Database): Promise<number> {
  const [row] = await database.select<{ sequence: number | null }>(
    "SELECT max(sequence) AS sequence FROM items",
  );
  return row?.sequence ?? 0;
}

/** Reads everything that `buildEdition` needs for the edition that would follow `current`. */
export async function getEditionInput(
  database: Database,
  paper: Paper,
  current: Edition | null,
  language: string,
): Promise<EditionInput> {
  const now = Date.now();
  const rows = await filterByKeywords(
    database,
    await selectCandidateRows(database, paper, current, now),
    paper.topicKeywords,
  );
  const candidates = new Map<string, Candidate>(
    rows.map(({ itemId, sourceId, sequence, assignedAt }) => [
      itemId,
      { sourceId, assignedAt, isNew: sequence > (current?.lastItemSequence ?? 0) },
    ]),
  );
  const members = await getStoryMembers(database, [...candidates.keys()]);
  const storyIds = members.map((item) => item.storyId);
  return {
    candidates,
    members,
    appearances: await getAppearances(database, paper.id, storyIds),
    remoteProgress: await getRemoteProgress(database, paper.id),
    mutedPhrases: (await getActiveMutes(database)).map((mute) => mute.phrase),
    language,
    now,
  };
}
