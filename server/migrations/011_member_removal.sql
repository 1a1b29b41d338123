-- Up Migration

-- Takes a removed member, or an invitee who declined, out of the team's plans.
-- The edited rows keep their updated_at, so that this does not supersede a
-- manager's queued edit of them.
CREATE FUNCTION clear_member_references() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  team_event_ids uuid[];
BEGIN
  PERFORM FROM teams WHERE id = NEW.team_id FOR NO KEY UPDATE;
  team_event_ids := ARRAY(SELECT id FROM events WHERE team_id = NEW.team_id);

  DELETE FROM event_assignments WHERE membership_id = NEW.id;
  DELETE FROM travel_legs WHERE membership_id = NEW.id;
  UPDATE schedule_items
  SET assignee_ids = array_remove(assignee_ids, NEW.id), needs_assignee = assignee_ids = ARRAY[NEW.id]
  WHERE event_id = ANY (team_event_ids) AND NEW.id = ANY (assignee_ids);
  UPDATE hotels SET member_ids = array_remove(member_ids, NEW.id)
  WHERE event_id = ANY (team_event_ids) AND NEW.id = ANY (member_ids);
  UPDATE vehicles SET driver_membership_id = NULL
  WHERE team_id = NEW.team_id AND driver_membership_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER clear_member_references AFTER UPDATE ON memberships
  FOR EACH ROW
  WHEN (OLD.status IN ('invited', 'active') AND NEW.status IN ('declined', 'removed'))
  EXECUTE FUNCTION clear_member_references();
