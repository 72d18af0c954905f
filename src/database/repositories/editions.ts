import type { SqlValue } from "@/database/adapter/connection";
import type { ChangeTopic, Database } from "@/database/database";
import type { EditionDraft } from "@/domain/editions/buildEdition";
import { createStoryCard, groupByStory } from "@/domain/editions/stories";
import type { Edition, EditionContent } from "@/domain/editions/types";

import { getStoryMembers } from "./items";
import { putRecords } from "./records";

export const EDITION_TOPICS: ChangeTopic[] = ["editions", "items", "readState"];

/** Selects editions. `clauses` follows the FROM clause of the table `editions`. */
export function selectEditions(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Edition[]> {
  return database.select<Edition>(
    `SELECT id, paper_id AS paperId, date, built_at AS builtAt, finished_at AS finishedAt,
            configuration_key AS configurationKey, last_item_sequence AS lastItemSequence,
            story_count AS storyCount, overflow_count AS overflowCount, muted_count AS mutedCount
     FROM editions ${clauses}`,
    parameters,
  );
}

async function loadCards(database: Database, edition: Edition): Promise<EditionContent> {
  const rows = await database.select<{ leadItemId: string; isUpdate: number }>(
    `SELECT lead_item_id AS leadItemId, is_update AS isUpdate
     FROM edition_stories WHERE edition_id = ? ORDER BY position`,
    [edition.id],
  );
  const members = await getStoryMembers(
    database,
    rows.map((row) => row.leadItemId),
  );
  const itemsById = new Map(members.map((item) => [item.id, item]));
  const stories = groupByStory(members);
  const cards = rows.flatMap(({ leadItemId, isUpdate }) => {
    const lead = itemsById.get(leadItemId);
    return lead ? [createStoryCard(lead, stories.get(lead.storyId) ?? [], isUpdate === 1)] : [];
  });
  return { ...edition, cards };
}

export async function getEdition(
  database: Database,
  editionId: number,
): Promise<EditionContent | null> {
  const [edition] = await selectEditions(database, "WHERE id = ?", [editionId]);
  return edition ? loadCards(database, edition) : null;
}

export async function getCurrentEdition(
  database: Database,
  paperId: string,
): Promise<EditionContent | null> {
  const [edition] = await selectEditions(database, "WHERE paper_id = ? ORDER BY id DESC LIMIT 1", [
    paperId,
  ]);
  return edition ? loadCards(database, edition) : null;
}

export type EditionHeader = Pick<
  Edition,
  "paperId" | "date" | "builtAt" | "configurationKey" | "lastItemSequence"
>;

export function insertEdition(
  database: Database,
  header: EditionHeader,
  { stories, overflowCount, mutedCount }: EditionDraft,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO editions (paper_id, date, built_at, configuration_key, last_item_sequence,
         story_count, overflow_count, muted_count)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        header.paperId,
        header.date,
        header.builtAt,
        header.configurationKey,
        header.lastItemSequence,
        stories.length,
        overflowCount,
        mutedCount,
      ],
    );
    await transaction.run(
      `INSERT INTO edition_stories (edition_id, position, lead_item_id, is_update)
       SELECT (SELECT max(id) FROM editions), key, value ->> 0, value ->> 1 FROM json_each(?)`,
      [JSON.stringify(stories.map((story) => [story.lead.id, story.isUpdate]))],
    );
    transaction.notifyChange("editions");
  });
}

/** Records that the reader reached the final card. Later calls change nothing. */
export function finishEdition(database: Database, editionId: number): Promise<void> {
  return database.transaction(async (transaction) => {
    const finishedAt = Date.now();
    const [edition] = await transaction.select<Pick<Edition, "paperId" | "builtAt">>(
      `UPDATE editions SET finished_at = ? WHERE id = ? AND finished_at IS NULL
       RETURNING paper_id AS paperId, built_at AS builtAt`,
      [finishedAt, editionId],
    );
    if (!edition) return;
    await putRecords(transaction, "paperProgress", [
      { id: edition.paperId, builtAt: edition.builtAt, finishedAt },
    ]);
    transaction.notifyChange("editions");
  });
}
