-- Up Migration

-- A self-entered leg has an owner_user_id and is in the owner's scope. A leg
-- that a manager booked belongs to the team and is in the event's scope.
CREATE TABLE travel_legs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid REFERENCES users ON DELETE CASCADE,
  team_id uuid,
  membership_id uuid,
  event_id uuid CONSTRAINT existing_event REFERENCES events ON DELETE CASCADE,
  block_id uuid,
  mode text NOT NULL CHECK (mode IN ('flight', 'train', 'car', 'ferry')),
  from_text short_text NOT NULL CHECK (btrim(from_text) <> ''),
  to_text short_text NOT NULL CHECK (btrim(to_text) <> ''),
  depart_at timestamptz NOT NULL,
  depart_tz time_zone_name NOT NULL,
  arrive_at timestamptz NOT NULL,
  arrive_tz time_zone_name NOT NULL,
  booking_ref optional_name NOT NULL DEFAULT '',
  note note_text NOT NULL DEFAULT '',
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  FOREIGN KEY (event_id, team_id) REFERENCES events (id, team_id) ON DELETE CASCADE,
  FOREIGN KEY (membership_id, team_id) REFERENCES memberships (id, team_id) ON DELETE CASCADE,
  FOREIGN KEY (block_id, owner_user_id) REFERENCES personal_blocks (id, user_id),
  CONSTRAINT travel_order CHECK (arrive_at >= depart_at),
  CONSTRAINT leg_owner CHECK (CASE WHEN owner_user_id IS NULL
    THEN num_nulls(team_id, membership_id, event_id) = 0 AND block_id IS NULL
    ELSE team_id IS NULL AND membership_id IS NULL END)
);

CREATE INDEX ON travel_legs (owner_user_id);
CREATE INDEX ON travel_legs (membership_id);
CREATE INDEX ON travel_legs (event_id);
CREATE INDEX ON travel_legs (block_id);

ALTER TABLE travel_legs ENABLE ROW LEVEL SECURITY;

CREATE POLICY editor_access ON travel_legs TO gridcall_user
  USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids()))
    OR owner_user_id = (SELECT get_current_user_id()));
CREATE POLICY crew_read ON travel_legs FOR SELECT TO gridcall_user
  USING (membership_id = ANY (ARRAY(SELECT id FROM list_own_memberships()))
    AND event_id = ANY (ARRAY(SELECT list_assigned_event_ids())));

GRANT SELECT, INSERT, DELETE,
  UPDATE (membership_id, event_id, block_id, mode, from_text, to_text, depart_at, depart_tz,
    arrive_at, arrive_tz, booking_ref, note, updated_at, updated_device_id)
  ON travel_legs TO gridcall_user;

CREATE TRIGGER check_current_member AFTER INSERT OR UPDATE ON travel_legs
  FOR EACH ROW WHEN (NEW.team_id IS NOT NULL) EXECUTE FUNCTION check_current_member();

-- A self-entered leg must not change the version of the event that it names.
CREATE TRIGGER update_event_version AFTER INSERT OR UPDATE ON travel_legs
  FOR EACH ROW WHEN (NEW.team_id IS NOT NULL) EXECUTE FUNCTION update_event_version();
CREATE TRIGGER update_event_version_on_delete AFTER DELETE ON travel_legs
  FOR EACH ROW WHEN (OLD.team_id IS NOT NULL) EXECUTE FUNCTION update_event_version();

CREATE FUNCTION update_leg_owner_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET scope_version = DEFAULT
  WHERE id = coalesce(NEW.owner_user_id, OLD.owner_user_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_leg_owner_version AFTER INSERT OR UPDATE OR DELETE ON travel_legs
  FOR EACH ROW EXECUTE FUNCTION update_leg_owner_version();

-- A self-entered leg survives the loss of its event or block: the triggers
-- below detach it, whether the deletion or the leg reaches the server first.

CREATE FUNCTION filter_leg_references() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_own_event boolean;
BEGIN
  IF NEW.event_id IS DISTINCT FROM OLD.event_id THEN
    -- A removed member counts, because the leg can be queued before the removal.
    SELECT owner_user_id IS NOT DISTINCT FROM NEW.owner_user_id OR EXISTS (
      SELECT FROM memberships WHERE team_id = events.team_id AND user_id = NEW.owner_user_id)
    INTO is_own_event FROM events WHERE id = NEW.event_id FOR KEY SHARE;
    IF NOT FOUND THEN
      NEW.event_id := NULL;
    ELSIF NOT is_own_event THEN
      RAISE foreign_key_violation USING MESSAGE = 'event_id is not an event of the owner';
    END IF;
  END IF;
  -- The foreign key refuses the block of another user.
  IF NOT EXISTS (SELECT FROM personal_blocks WHERE id = NEW.block_id AND deleted_at IS NULL) THEN
    NEW.block_id := NULL;
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER filter_leg_references BEFORE INSERT OR UPDATE ON travel_legs
  FOR EACH ROW WHEN (NEW.owner_user_id IS NOT NULL) EXECUTE FUNCTION filter_leg_references();

CREATE FUNCTION detach_event_legs() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE travel_legs SET event_id = NULL WHERE event_id = OLD.id AND owner_user_id IS NOT NULL;
  RETURN OLD;
END
$$;

CREATE TRIGGER detach_event_legs BEFORE DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION detach_event_legs();

CREATE FUNCTION detach_block_legs() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE travel_legs SET block_id = NULL WHERE block_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER detach_block_legs AFTER UPDATE ON personal_blocks
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION detach_block_legs();
