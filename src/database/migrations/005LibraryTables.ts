export const CREATE_LIBRARY_TABLES = `
  CREATE INDEX library_entries_by_shelf
    ON records (kind, data ->> 'shelfId', data ->> 'kind', data ->> 'savedAt')
    WHERE data ->> 'shelfId' IS NOT NULL;
  CREATE INDEX library_entries_by_time ON records (data ->> 'savedAt', data ->> 'shelfId')
    WHERE kind = 'libraryEntry' AND data IS NOT NULL;
  CREATE INDEX highlights_by_time ON records (data ->> 'createdAt')
    WHERE kind = 'highlight' AND data IS NOT NULL;

  -- SQL cannot fold text, so the triggers only queue a highlight, and the next search indexes it.
  CREATE TABLE highlight_search_rows (
    sequence INTEGER PRIMARY KEY,
    highlight_id TEXT NOT NULL UNIQUE,
    is_indexed INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX unindexed_highlights ON highlight_search_rows (sequence) WHERE is_indexed = 0;
  INSERT INTO highlight_search_rows (highlight_id)
    SELECT id FROM records WHERE kind = 'highlight' AND data IS NOT NULL;

  -- The rowid is highlight_search_rows.sequence.
  CREATE VIRTUAL TABLE highlight_search USING fts5 (
    text, note, content = '', contentless_delete = 1, tokenize = 'ascii'
  );
  CREATE TRIGGER remove_highlight_from_search AFTER DELETE ON highlight_search_rows BEGIN
    DELETE FROM highlight_search WHERE rowid = OLD.sequence;
  END;
  CREATE TRIGGER queue_inserted_highlight AFTER INSERT ON records WHEN NEW.kind = 'highlight' BEGIN
    DELETE FROM highlight_search_rows WHERE highlight_id = NEW.id;
    INSERT INTO highlight_search_rows (highlight_id) SELECT NEW.id WHERE NEW.data IS NOT NULL;
  END;
  CREATE TRIGGER queue_updated_highlight AFTER UPDATE ON records WHEN NEW.kind = 'highlight' BEGIN
    DELETE FROM highlight_search_rows WHERE highlight_id = NEW.id;
    INSERT INTO highlight_search_rows (highlight_id) SELECT NEW.id WHERE NEW.data IS NOT NULL;
  END;

  -- Items whose images are stored. "content_key" changes when the item's content does.
  CREATE TABLE prefetched_items (
    item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
    content_key TEXT NOT NULL
  ) WITHOUT ROWID
`;
