export const CREATE_MAIL_TABLES = `
  -- The inbox's recent headers and the move queue. "state" is a MailMessageState.
  CREATE TABLE mail_messages (
    item_id TEXT PRIMARY KEY,
    sender_id TEXT NOT NULL,
    sender_address TEXT NOT NULL,
    sender_name TEXT NOT NULL,
    subject TEXT NOT NULL,
    received_at INTEGER NOT NULL,
    category TEXT NOT NULL,
    uid_validity TEXT NOT NULL,
    uid INTEGER NOT NULL,
    message_id TEXT,
    fingerprint TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'listed',
    move_due_at INTEGER,
    move_error TEXT
  );
  CREATE INDEX mail_messages_by_state ON mail_messages (state)
`;
