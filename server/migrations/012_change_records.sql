-- Up Migration

-- The outcome of every pushed change, kept for the life of the account, since a
-- phone can replay a change after any length of time offline.
CREATE TABLE change_records (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  id uuid,
  outcome json NOT NULL DEFAULT '{"status":"applied"}',
  PRIMARY KEY (user_id, id)
);

ALTER TABLE change_records ENABLE ROW LEVEL SECURITY;

CREATE POLICY owner_access ON change_records TO gridcall_user
  USING (user_id = (SELECT get_current_user_id()));

GRANT SELECT, INSERT, UPDATE (outcome) ON change_records TO gridcall_user;

-- Returns the recorded outcome of a replay. Otherwise records the change, locks
-- team_ids and returns null. A replay that races the original waits for the
-- user's lock, and then finds the committed record.
CREATE FUNCTION claim_change(change_id uuid, team_ids uuid[]) RETURNS json
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(uuid_hash_extended(get_current_user_id(), 0));
  INSERT INTO change_records (user_id, id) VALUES (get_current_user_id(), change_id)
  ON CONFLICT DO NOTHING;
  IF NOT FOUND THEN
    RETURN (
      SELECT outcome FROM change_records WHERE user_id = get_current_user_id() AND id = change_id);
  END IF;
  PERFORM lock_teams(team_ids);
  RETURN NULL;
END
$$;

-- Distinguishes a row that the policies hide from one that is deleted. It
-- reveals no more than the primary key does to an insert with the same id.
CREATE FUNCTION has_row(entity_table regclass, row_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_found boolean;
BEGIN
  IF NOT EXISTS (SELECT FROM pg_policy WHERE polrelid = entity_table) THEN
    RAISE insufficient_privilege USING MESSAGE = 'entity_table has no row policy';
  END IF;
  EXECUTE format('SELECT EXISTS (SELECT FROM %s WHERE id = $1)', entity_table)
    INTO is_found USING row_id;
  RETURN is_found;
END
$$;

GRANT EXECUTE ON FUNCTION claim_change, has_row TO gridcall_user;
