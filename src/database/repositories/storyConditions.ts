// SQL conditions on a row of the table `items`, shared by grouping and editions.

export const IS_READ_SQL = `EXISTS (
  SELECT 1 FROM records
  WHERE records.kind = 'readState' AND records.id = items.id AND data ->> 'readAt' IS NOT NULL)`;
