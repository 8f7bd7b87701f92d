-- The app tokenizes the text, because no built-in tokenizer splits Chinese or Japanese. The ascii
-- tokenizer then only splits at the spaces. The table stores no copy of the text.
CREATE VIRTUAL TABLE message_search USING fts5(
  subject, sender, recipients, snippet, body,
  content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2'
);

-- A migration that rebuilds one of the tables below drops its triggers and must recreate them.
CREATE TRIGGER search_queue_after_message_insert AFTER INSERT ON messages
BEGIN
  INSERT OR IGNORE INTO search_queue (message_id) VALUES (new.id);
END;

CREATE TRIGGER search_queue_after_message_update
AFTER UPDATE OF subject, sender_name, sender_email, "to", cc, bcc, snippet, date ON messages
BEGIN
  INSERT OR IGNORE INTO search_queue (message_id) VALUES (new.id);
END;

CREATE TRIGGER search_queue_after_body_insert AFTER INSERT ON message_bodies
BEGIN
  INSERT OR IGNORE INTO search_queue (message_id) VALUES (new.message_id);
END;

CREATE TRIGGER message_search_after_document_delete AFTER DELETE ON search_documents
BEGIN
  DELETE FROM message_search WHERE rowid = old.id;
END;

-- A deleted row's tokens stay in the index until its segment is merged.
CREATE TRIGGER message_search_after_account_delete AFTER DELETE ON accounts
BEGIN
  INSERT INTO message_search (message_search) VALUES ('optimize');
END;

CREATE TRIGGER recent_searches_after_account_delete AFTER DELETE ON accounts
WHEN NOT EXISTS (SELECT 1 FROM accounts)
BEGIN
  DELETE FROM recent_searches;
END;

INSERT INTO search_queue (message_id) SELECT id FROM messages ORDER BY date DESC;
