-- Keeps unread_totals in step with thread_list_entries, whose rows are inserted and deleted but
-- never updated. An unread entry moves its list row from one set of accounts to another: the set
-- of its unread duplicates, and that set with its own account.
CREATE TRIGGER unread_totals_after_entry_insert AFTER INSERT ON thread_list_entries
WHEN new.is_unread
BEGIN
  UPDATE unread_totals SET row_count = row_count - 1
  WHERE list_key = new.list_key AND account_ids = (
    SELECT json_group_array(account_id ORDER BY account_id) FROM thread_list_entries
    WHERE duplicate_key = new.duplicate_key AND list_key = new.list_key AND is_unread
      AND thread_id != new.thread_id
  );
  INSERT INTO unread_totals (list_key, account_ids, row_count)
  SELECT new.list_key, json_group_array(account_id ORDER BY account_id), 1 FROM (
    SELECT account_id FROM thread_list_entries
    WHERE duplicate_key = new.duplicate_key AND list_key = new.list_key AND is_unread
      AND thread_id != new.thread_id
    UNION ALL SELECT new.account_id
  ) WHERE true
  ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;

CREATE TRIGGER unread_totals_after_entry_delete AFTER DELETE ON thread_list_entries
WHEN old.is_unread
BEGIN
  UPDATE unread_totals SET row_count = row_count - 1
  WHERE list_key = old.list_key AND account_ids = (
    SELECT json_group_array(account_id ORDER BY account_id) FROM (
      SELECT account_id FROM thread_list_entries
      WHERE duplicate_key = old.duplicate_key AND list_key = old.list_key AND is_unread
      UNION ALL SELECT old.account_id
    )
  );
  INSERT INTO unread_totals (list_key, account_ids, row_count)
  SELECT old.list_key, json_group_array(account_id ORDER BY account_id), 1 FROM thread_list_entries
  WHERE duplicate_key = old.duplicate_key AND list_key = old.list_key AND is_unread
  HAVING count(*) > 0
  ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;

CREATE TRIGGER unread_totals_after_last_row AFTER UPDATE ON unread_totals
WHEN new.row_count = 0
BEGIN
  DELETE FROM unread_totals WHERE list_key = new.list_key AND account_ids = new.account_ids;
END;
