export const CREATE_PAGE_RETRY_TABLES = `
  -- Failed pages, with their next attempt. retry_at is NULL when no retry follows.
  CREATE TABLE page_retries (
    item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    failure_count INTEGER NOT NULL,
    retry_at INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX due_page_retries ON page_retries (retry_at) WHERE retry_at IS NOT NULL
`;
