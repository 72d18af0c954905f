// SQL conditions on a row of the table `items`, shared by search, prefetching and eviction.

/** The item is on a shelf or has a highlight. The "+" drops the affinity that rules out the index. */
export const IS_KEPT_SQL = `EXISTS (
  SELECT 1 FROM records INDEXED BY records_by_item
  WHERE records.kind IN ('libraryEntry', 'highlight') AND data ->> 'itemId' = +items.id)`;

/** The id of the latest edition that holds the item's story, or NULL. */
export const LAST_EDITION_ID_SQL = `(
  SELECT max(edition_id) FROM items AS members
  CROSS JOIN edition_stories ON lead_item_id = members.id
  WHERE members.story_id = items.story_id)`;

/** Selects every version of every story in the current edition of each existing paper. */
export const CURRENT_ITEMS_SQL = `
  SELECT members.sequence, members.story_id, edition_id, position,
         members.id = lead_item_id AS is_lead
  FROM edition_stories
  CROSS JOIN items AS leads ON leads.id = lead_item_id
  CROSS JOIN items AS members ON members.story_id = leads.story_id
  WHERE edition_id IN (
    SELECT max(id) FROM editions GROUP BY paper_id
    HAVING NOT EXISTS (
      SELECT 1 FROM records WHERE kind = 'paper' AND records.id = paper_id AND data IS NULL))`;

/** Selects the items that must be readable offline. A lower rank is needed sooner. */
export const OFFLINE_ITEMS_SQL = `
  SELECT sequence, position + iif(is_lead, 0, 1000) AS rank FROM (${CURRENT_ITEMS_SQL})
  UNION ALL
  SELECT sequence, 2000 FROM records INDEXED BY records_by_item
  CROSS JOIN items ON items.id = data ->> 'itemId'
  WHERE records.kind IN ('libraryEntry', 'highlight') AND data ->> 'itemId' IS NOT NULL`;

/** Selects the image URLs in the bodies of the items that `itemCondition` selects. */
export function createBodyImagesSql(itemCondition: string): string {
  return `SELECT coalesce(value ->> 'url', value ->> 'thumbnailUrl') AS url
    FROM items CROSS JOIN item_bodies ON item_id = items.id CROSS JOIN json_each(blocks)
    WHERE ${itemCondition} AND coalesce(value ->> 'url', value ->> 'thumbnailUrl') IS NOT NULL`;
}
