export const CREATE_SITE_SESSION_TABLES = `
  -- Sites that the reader has logged in to. The cookies themselves stay in the WebView's store.
  -- "visited_urls" is a JSON array, kept because Android can enumerate cookies only by URL.
  CREATE TABLE site_sessions (
    domain TEXT PRIMARY KEY,
    visited_urls TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) WITHOUT ROWID
`;
