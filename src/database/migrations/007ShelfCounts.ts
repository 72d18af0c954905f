export const CREATE_SHELF_COUNTS = `
  -- The number of live library entries by shelf and kind. A row stays when its count reaches 0.
  CREATE TABLE shelf_counts (
    shelf_id TEXT NOT NULL,
    library_kind TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    PRIMARY KEY (shelf_id, library_kind)
  ) WITHOUT ROWID;
  INSERT INTO shelf_counts
    SELECT data ->> 'shelfId', data ->> 'kind', count(*) FROM records
    WHERE kind = 'libraryEntry' AND data IS NOT NULL GROUP BY 1, 2;

  -- An entry is deleted by an update to a tombstone, so there is no trigger on DELETE.
  CREATE TRIGGER count_inserted_entry AFTER INSERT ON records
  WHEN NEW.kind = 'libraryEntry' AND NEW.data IS NOT NULL BEGIN
    INSERT INTO shelf_counts VALUES (NEW.data ->> 'shelfId', NEW.data ->> 'kind', 1)
    ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
  END;
  CREATE TRIGGER count_updated_entry AFTER UPDATE OF data ON records
  WHEN NEW.kind = 'libraryEntry' BEGIN
    UPDATE shelf_counts SET entry_count = entry_count - 1
    WHERE shelf_id = OLD.data ->> 'shelfId' AND library_kind = OLD.data ->> 'kind';
    INSERT INTO shelf_counts
    SELECT NEW.data ->> 'shelfId', NEW.data ->> 'kind', 1 WHERE NEW.data IS NOT NULL
    ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
  END;

  -- Every shelf is read from library_entries_by_shelf.
  DROP INDEX library_entries_by_time
`;
