-- Up Migration

CREATE TABLE sessions (
  title required_name NOT NULL,
  kind text NOT NULL CHECK (kind IN ('practice', 'qualifying', 'race', 'other')),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  location short_text NOT NULL DEFAULT '',
  note note_text NOT NULL DEFAULT '',
  is_time_confirmed boolean NOT NULL DEFAULT true,
  CONSTRAINT time_order CHECK (ends_at > starts_at),
  CONSTRAINT item_length_limit CHECK (ends_at - starts_at <= interval '14 days')
);

CREATE TABLE schedule_items (
  title required_name NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  location short_text NOT NULL DEFAULT '',
  note note_text NOT NULL DEFAULT '',
  is_time_confirmed boolean NOT NULL DEFAULT true,
  -- Empty means the whole crew, unless needs_assignee is set.
  assignee_ids uuid[] NOT NULL DEFAULT '{}',
  needs_assignee boolean NOT NULL DEFAULT false,
  CONSTRAINT time_order CHECK (ends_at > starts_at),
  CONSTRAINT item_length_limit CHECK (ends_at - starts_at <= interval '14 days')
);

CREATE TABLE meals (
  kind text NOT NULL CHECK (kind IN ('breakfast', 'lunch', 'dinner')),
  starts_at timestamptz NOT NULL,
  location short_text NOT NULL DEFAULT '',
  note note_text NOT NULL DEFAULT ''
);

CREATE TABLE hotels (
  name required_name NOT NULL,
  address short_text NOT NULL DEFAULT '',
  check_in date NOT NULL,
  check_out date NOT NULL,
  note note_text NOT NULL DEFAULT '',
  member_ids uuid[] NOT NULL DEFAULT '{}',
  is_whole_crew boolean NOT NULL,
  CONSTRAINT stay_order CHECK (check_out >= check_in)
);

-- The columns, keys, editor policy and triggers that the four tables share.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['sessions', 'schedule_items', 'meals', 'hotels'] LOOP
    EXECUTE format($ddl$
      ALTER TABLE %1$I
        ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        ADD event_id uuid NOT NULL,
        ADD team_id uuid,
        ADD owner_user_id uuid,
        ADD updated_at timestamptz NOT NULL DEFAULT now(),
        ADD updated_device_id uuid,
        ADD CHECK (num_nonnulls(team_id, owner_user_id) = 1),
        ADD FOREIGN KEY (event_id, team_id) REFERENCES events (id, team_id) ON DELETE CASCADE,
        ADD FOREIGN KEY (event_id, owner_user_id) REFERENCES events (id, owner_user_id)
          ON DELETE CASCADE,
        ENABLE ROW LEVEL SECURITY;

      CREATE INDEX ON %1$I (event_id);

      CREATE POLICY editor_access ON %1$I TO gridcall_user
        USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids()))
          OR owner_user_id = (SELECT get_current_user_id()));

      GRANT SELECT, INSERT, DELETE, UPDATE (updated_at, updated_device_id)
        ON %1$I TO gridcall_user;

      CREATE TRIGGER copy_event_owner BEFORE INSERT ON %1$I
        FOR EACH ROW EXECUTE FUNCTION copy_event_owner();
      CREATE TRIGGER update_event_version AFTER INSERT OR UPDATE OR DELETE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION update_event_version();
    $ddl$, table_name);
  END LOOP;
END
$$;

CREATE POLICY crew_read ON sessions FOR SELECT TO gridcall_user
  USING (event_id = ANY (ARRAY(SELECT list_assigned_event_ids())));
CREATE POLICY crew_read ON schedule_items FOR SELECT TO gridcall_user
  USING (event_id = ANY (ARRAY(SELECT list_assigned_event_ids())));
CREATE POLICY crew_read ON meals FOR SELECT TO gridcall_user
  USING (event_id = ANY (ARRAY(SELECT list_assigned_event_ids())));
CREATE POLICY crew_read ON hotels FOR SELECT TO gridcall_user
  USING (event_id = ANY (ARRAY(SELECT list_assigned_event_ids()))
    AND (is_whole_crew OR member_ids && ARRAY(SELECT id FROM list_own_memberships())));

GRANT UPDATE (title, kind, starts_at, ends_at, location, note, is_time_confirmed)
  ON sessions TO gridcall_user;
GRANT UPDATE (title, starts_at, ends_at, location, note, is_time_confirmed, assignee_ids,
    needs_assignee)
  ON schedule_items TO gridcall_user;
GRANT UPDATE (kind, starts_at, location, note) ON meals TO gridcall_user;
GRANT UPDATE (name, address, check_in, check_out, note, member_ids, is_whole_crew)
  ON hotels TO gridcall_user;

-- Triggers fire in name order, so the next two see the team_id that
-- copy_event_owner sets.

-- One person's task must not become the whole crew's when that person leaves.
CREATE FUNCTION filter_assignees() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.assignee_ids := filter_current_members(NEW.team_id, NEW.assignee_ids);
  NEW.needs_assignee := NEW.assignee_ids = '{}';
  RETURN NEW;
END
$$;

CREATE TRIGGER filter_assignees BEFORE INSERT OR UPDATE ON schedule_items
  FOR EACH ROW WHEN (NEW.assignee_ids <> '{}') EXECUTE FUNCTION filter_assignees();

-- The default depends on the list as it was sent, so an emptied room never
-- becomes the whole crew's.
CREATE FUNCTION filter_room_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.is_whole_crew := coalesce(NEW.is_whole_crew, NEW.member_ids = '{}');
  NEW.member_ids := filter_current_members(NEW.team_id, NEW.member_ids);
  RETURN NEW;
END
$$;

CREATE TRIGGER filter_room_members BEFORE INSERT OR UPDATE ON hotels
  FOR EACH ROW EXECUTE FUNCTION filter_room_members();
