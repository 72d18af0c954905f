export const CREATE_GROUPING_TABLES = `
  -- What grouping compares, for recent items only. Each BLOB is an array of 32-bit integers.
  CREATE TABLE item_signatures (
    item_sequence INTEGER PRIMARY KEY REFERENCES items (sequence) ON DELETE CASCADE,
    newsroom_key TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    passage_hashes BLOB NOT NULL,
    has_full_text INTEGER NOT NULL DEFAULT 0,
    language TEXT,
    shingle_count INTEGER NOT NULL DEFAULT 0,
    shingle_hashes BLOB,
    model_version TEXT,
    opening_vector BLOB,
    body_vector BLOB
  );
  CREATE INDEX item_signatures_by_newsroom ON item_signatures (newsroom_key);
  CREATE INDEX item_signatures_by_creation ON item_signatures (created_at);

  -- An item whose text changes while it is being grouped must not keep the old text's result.
  CREATE TRIGGER remove_stale_signature AFTER UPDATE OF needs_grouping ON items
  WHEN NEW.needs_grouping = 1 BEGIN
    DELETE FROM item_signatures WHERE item_sequence = NEW.sequence;
  END
`;
