-- Up Migration

CREATE TABLE personal_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('workshop', 'travel', 'timeoff', 'other')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  all_day boolean NOT NULL DEFAULT true,
  start_time time,
  end_time time,
  reason short_text,
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  UNIQUE (user_id, id),
  CHECK (deleted_at IS NULL OR reason IS NULL),
  CONSTRAINT date_order CHECK (end_date >= start_date),
  CONSTRAINT block_length_limit CHECK (end_date - start_date < 366),
  CONSTRAINT wall_time_order CHECK (all_day OR start_date <> end_date OR end_time > start_time)
);

CREATE INDEX ON personal_blocks (user_id, start_date, end_date) WHERE deleted_at IS NULL;

ALTER TABLE personal_blocks ENABLE ROW LEVEL SECURITY;

CREATE POLICY owner_access ON personal_blocks TO gridcall_user
  USING (user_id = (SELECT get_current_user_id()));

GRANT SELECT, INSERT,
  UPDATE (type, start_date, end_date, all_day, start_time, end_time, reason, deleted_at,
    updated_at, updated_device_id)
  ON personal_blocks TO gridcall_user;

-- Runs once for each statement, because it counts all of the user's blocks.
CREATE FUNCTION update_block_owner_versions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner_id uuid;
BEGIN
  FOR owner_id IN SELECT DISTINCT user_id FROM new_blocks LOOP
    UPDATE users SET scope_version = DEFAULT WHERE id = owner_id;
    CONTINUE WHEN TG_OP = 'UPDATE';
    -- The update locks the user's row, so the count includes concurrent inserts.
    IF (SELECT count(*) FROM personal_blocks WHERE user_id = owner_id AND deleted_at IS NULL) > 5000
    THEN
      PERFORM raise_violation('user_block_limit');
    END IF;
  END LOOP;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_block_owner_versions_on_insert AFTER INSERT ON personal_blocks
  REFERENCING NEW TABLE AS new_blocks EXECUTE FUNCTION update_block_owner_versions();
CREATE TRIGGER update_block_owner_versions_on_update AFTER UPDATE ON personal_blocks
  REFERENCING NEW TABLE AS new_blocks EXECUTE FUNCTION update_block_owner_versions();
