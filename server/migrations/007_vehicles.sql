-- Up Migration

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('racecar', 'truck')),
  label required_name NOT NULL,
  plate_or_number optional_name NOT NULL DEFAULT '',
  driver_membership_id uuid,
  event_ids uuid[] NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  FOREIGN KEY (driver_membership_id, team_id) REFERENCES memberships (id, team_id)
    ON DELETE SET NULL (driver_membership_id)
);

CREATE INDEX ON vehicles (team_id);

ALTER TABLE vehicles ENABLE ROW LEVEL SECURITY;

CREATE POLICY manager_access ON vehicles TO gridcall_user
  USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids())));
CREATE POLICY crew_read ON vehicles FOR SELECT TO gridcall_user
  USING (driver_membership_id = ANY (ARRAY(SELECT id FROM list_own_memberships()))
    OR event_ids && ARRAY(SELECT list_assigned_event_ids()));

GRANT SELECT, INSERT, DELETE,
  UPDATE (kind, label, plate_or_number, driver_membership_id, event_ids,
    updated_at, updated_device_id)
  ON vehicles TO gridcall_user;

-- A vehicle can also go to drafts and to events of other crew. This view lists
-- only the events that the caller's row policies show.
CREATE VIEW visible_vehicles WITH (security_invoker) AS
  SELECT id, team_id, kind, label, plate_or_number, driver_membership_id, updated_at,
    ARRAY(
      SELECT event_id FROM unnest(event_ids) WITH ORDINALITY AS listed (event_id, position)
      WHERE event_id = ANY (ARRAY(SELECT id FROM events)) ORDER BY position
    ) AS event_ids
  FROM vehicles;

GRANT SELECT ON visible_vehicles TO gridcall_user;

-- Drops a driver who has left and events that are deleted, which an offline
-- edit can still name. Raises for an id of another team.
CREATE FUNCTION filter_vehicle_references() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.driver_membership_id IS NOT NULL THEN
    NEW.driver_membership_id :=
      (filter_current_members(NEW.team_id, ARRAY[NEW.driver_membership_id]))[1];
  END IF;
  IF EXISTS (
    SELECT FROM events WHERE id = ANY (NEW.event_ids) AND team_id IS DISTINCT FROM NEW.team_id
  ) THEN
    RAISE foreign_key_violation USING MESSAGE = 'An event id does not belong to the team';
  END IF;
  NEW.event_ids := ARRAY(
    SELECT id FROM events WHERE id = ANY (NEW.event_ids) ORDER BY array_position(NEW.event_ids, id));
  RETURN NEW;
END
$$;

CREATE TRIGGER filter_vehicle_references BEFORE INSERT OR UPDATE ON vehicles
  FOR EACH ROW EXECUTE FUNCTION filter_vehicle_references();
CREATE TRIGGER update_team_version AFTER INSERT OR UPDATE OR DELETE ON vehicles
  FOR EACH ROW EXECUTE FUNCTION update_team_version();

CREATE FUNCTION detach_event_vehicles() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- When the whole team is being deleted, its vehicles go with it.
  UPDATE vehicles SET event_ids = array_remove(event_ids, OLD.id)
  WHERE team_id = (SELECT id FROM teams WHERE id = OLD.team_id) AND OLD.id = ANY (event_ids);
  RETURN NULL;
END
$$;

CREATE TRIGGER detach_event_vehicles AFTER DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION detach_event_vehicles();
