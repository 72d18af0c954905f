export const CREATE_CORE_TABLES = `
  -- Everything that the reader made. "data" is JSON, or NULL for a tombstone.
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    data TEXT,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;
  CREATE INDEX records_by_item ON records (kind, data ->> 'itemId')
    WHERE data ->> 'itemId' IS NOT NULL;

  -- Records that the server has not acknowledged. Each edit takes a new sequence number.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    UNIQUE (kind, id)
  );

  CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE source_states (
    source_id TEXT PRIMARY KEY,
    redirect_url TEXT,
    validators TEXT,
    validated_at INTEGER,
    last_fetched_at INTEGER,
    last_error TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER,
    seen_item_ids TEXT
  );

  -- "sequence" orders items by arrival, whatever the device's clock says.
  CREATE TABLE items (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    story_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    url TEXT,
    title TEXT NOT NULL,
    author TEXT,
    source_name TEXT NOT NULL,
    newsroom_key TEXT NOT NULL,
    published_at INTEGER NOT NULL,
    first_seen_at INTEGER NOT NULL,
    language TEXT,
    summary TEXT NOT NULL,
    image_url TEXT,
    content_warning TEXT,
    extraction_state TEXT NOT NULL,
    word_count INTEGER NOT NULL,
    is_duplicate INTEGER NOT NULL DEFAULT 0,
    needs_grouping INTEGER NOT NULL DEFAULT 1
  );
  CREATE INDEX items_by_story ON items (story_id);
  CREATE INDEX items_by_first_seen ON items (first_seen_at);
  CREATE INDEX pending_items ON items (sequence) WHERE extraction_state = 'pending';
  CREATE INDEX ungrouped_items ON items (sequence) WHERE needs_grouping = 1;
  CREATE INDEX newsletter_items ON items (sequence) WHERE kind = 'newsletter';

  CREATE TABLE item_sources (
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    source_id TEXT NOT NULL,
    PRIMARY KEY (item_id, source_id)
  ) WITHOUT ROWID;

  -- The full text when the item's extraction_state is 'ok', and otherwise the feed's excerpt.
  CREATE TABLE item_bodies (
    item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    blocks TEXT NOT NULL
  );

  CREATE TABLE reading_positions (
    item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    text_offset INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- The rowid is items.sequence. Text is stored folded, and only as an index. Without the prefix
  -- indexes, a query of one to three letters would merge the postings of thousands of words.
  CREATE VIRTUAL TABLE item_search USING fts5 (
    title, body, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
  );
  CREATE TRIGGER remove_item_from_search AFTER DELETE ON items BEGIN
    DELETE FROM item_search WHERE rowid = OLD.sequence;
  END;

  CREATE TABLE editions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    paper_id TEXT NOT NULL,
    date TEXT NOT NULL,
    built_at INTEGER NOT NULL,
    finished_at INTEGER,
    configuration_key TEXT NOT NULL,
    last_item_sequence INTEGER NOT NULL,
    story_count INTEGER NOT NULL,
    overflow_count INTEGER NOT NULL,
    muted_count INTEGER NOT NULL
  );
  CREATE INDEX editions_by_paper ON editions (paper_id);
  CREATE INDEX editions_by_date ON editions (date);

  CREATE TABLE edition_stories (
    edition_id INTEGER NOT NULL REFERENCES editions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    lead_item_id TEXT NOT NULL REFERENCES items (id),
    is_update INTEGER NOT NULL,
    PRIMARY KEY (edition_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX edition_stories_by_item ON edition_stories (lead_item_id);

  CREATE TABLE cached_images (
    key TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    natural_width INTEGER NOT NULL,
    natural_height INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    stored_at INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX cached_images_by_url ON cached_images (url)
`;
