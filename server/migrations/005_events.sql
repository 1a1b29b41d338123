-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  owner_user_id uuid REFERENCES users ON DELETE CASCADE,
  name required_name NOT NULL,
  venue_name required_name NOT NULL,
  venue_address short_text NOT NULL DEFAULT '',
  venue_lat double precision CHECK (venue_lat BETWEEN -90 AND 90),
  venue_lng double precision CHECK (venue_lng BETWEEN -180 AND 180),
  venue_tz time_zone_name NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
  published_at timestamptz,
  -- The number of other rows in the event's scope, kept by update_event_version.
  row_count integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  scope_version timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (team_id, id),
  UNIQUE (owner_user_id, id),
  CHECK (num_nonnulls(team_id, owner_user_id) = 1),
  CONSTRAINT complete_pin CHECK (num_nonnulls(venue_lat, venue_lng) <> 1),
  CONSTRAINT date_order CHECK (end_date >= start_date),
  CONSTRAINT event_length_limit CHECK (end_date - start_date < 14),
  CONSTRAINT event_row_limit CHECK (row_count <= 2000)
);

CREATE TABLE event_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL,
  team_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  CONSTRAINT unique_assignment UNIQUE (event_id, membership_id),
  FOREIGN KEY (event_id, team_id) REFERENCES events (id, team_id) ON DELETE CASCADE,
  FOREIGN KEY (membership_id, team_id) REFERENCES memberships (id, team_id) ON DELETE CASCADE
);

CREATE INDEX ON event_assignments (membership_id) INCLUDE (event_id);

-- The team events that the user sees as crew.
CREATE FUNCTION list_assigned_event_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
ROWS 50 AS $$
BEGIN
  RETURN QUERY SELECT id FROM events
    WHERE status <> 'draft' AND published_at IS NOT NULL AND id = ANY (ARRAY(
      SELECT event_id FROM event_assignments
      WHERE membership_id = ANY (ARRAY(SELECT own.id FROM list_own_memberships() AS own))));
END
$$;

ALTER TABLE events ENABLE ROW LEVEL SECURITY;
ALTER TABLE event_assignments ENABLE ROW LEVEL SECURITY;

CREATE POLICY editor_access ON events TO gridcall_user
  USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids()))
    OR owner_user_id = (SELECT get_current_user_id()));
CREATE POLICY crew_read ON events FOR SELECT TO gridcall_user
  USING (id = ANY (ARRAY(SELECT list_assigned_event_ids())));

CREATE POLICY editor_access ON event_assignments TO gridcall_user
  USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids())));
CREATE POLICY crew_read ON event_assignments FOR SELECT TO gridcall_user
  USING (event_id = ANY (ARRAY(SELECT list_assigned_event_ids())));

GRANT EXECUTE ON FUNCTION list_assigned_event_ids TO gridcall_user;
GRANT SELECT, DELETE,
  INSERT (id, team_id, owner_user_id, name, venue_name, venue_address, venue_lat, venue_lng,
    venue_tz, start_date, end_date, status, updated_at, updated_device_id),
  UPDATE (name, venue_name, venue_address, venue_lat, venue_lng,
    venue_tz, start_date, end_date, status, updated_at, updated_device_id)
  ON events TO gridcall_user;
GRANT SELECT, INSERT, DELETE, UPDATE (updated_at, updated_device_id)
  ON event_assignments TO gridcall_user;

CREATE TRIGGER advance_scope_version BEFORE UPDATE ON events
  FOR EACH ROW EXECUTE FUNCTION advance_scope_version();

CREATE FUNCTION set_event_status() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  -- A personal event has no publishing step.
  NEW.status := coalesce(NEW.status, CASE WHEN NEW.team_id IS NULL THEN 'published' ELSE 'draft' END);
  IF NEW.status = 'published' THEN
    NEW.published_at := coalesce(NEW.published_at, now());
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER set_event_status BEFORE INSERT OR UPDATE OF status ON events
  FOR EACH ROW EXECUTE FUNCTION set_event_status();

CREATE FUNCTION check_event_limit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM teams WHERE id = NEW.team_id FOR NO KEY UPDATE;
  IF (SELECT count(*) FROM events WHERE team_id = NEW.team_id) > 2000 THEN
    PERFORM raise_violation('team_event_limit');
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER check_event_limit AFTER INSERT ON events
  FOR EACH ROW WHEN (NEW.team_id IS NOT NULL) EXECUTE FUNCTION check_event_limit();

-- A row of an event carries the event's team or owner, so that its policy and
-- its composite foreign keys need no join.
CREATE FUNCTION copy_event_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  event_owner_user_id uuid;
BEGIN
  SELECT team_id, owner_user_id INTO NEW.team_id, event_owner_user_id
  FROM events WHERE id = NEW.event_id;
  IF NOT FOUND THEN
    PERFORM raise_violation('existing_event');
  END IF;
  -- A personal event has no assignments, so that table has no owner column.
  IF TG_TABLE_NAME <> 'event_assignments' THEN
    NEW.owner_user_id := event_owner_user_id;
  END IF;
  RETURN NEW;
END
$$;

CREATE FUNCTION update_event_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.event_id = NEW.event_id THEN
    UPDATE events SET scope_version = DEFAULT WHERE id = NEW.event_id;
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    UPDATE events SET row_count = row_count - 1 WHERE id = OLD.event_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    UPDATE events SET row_count = row_count + 1 WHERE id = NEW.event_id;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER copy_event_owner BEFORE INSERT ON event_assignments
  FOR EACH ROW EXECUTE FUNCTION copy_event_owner();
CREATE TRIGGER check_current_member AFTER INSERT ON event_assignments
  FOR EACH ROW EXECUTE FUNCTION check_current_member();
CREATE TRIGGER update_event_version AFTER INSERT OR UPDATE OR DELETE ON event_assignments
  FOR EACH ROW EXECUTE FUNCTION update_event_version();
