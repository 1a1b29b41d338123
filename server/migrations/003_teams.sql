-- Up Migration

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name required_name NOT NULL,
  colour text NOT NULL CHECK (colour ~ '^#[0-9A-Fa-f]{6}$'),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  scope_version timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX ON teams (created_by);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- Null until acceptance, so a manager cannot tell whether an address has an
  -- account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- Stored in lower case, like users.email.
  invite_email text NOT NULL CHECK (char_length(invite_email) BETWEEN 3 AND 254),
  role text NOT NULL DEFAULT 'crew' CHECK (role IN ('manager', 'crew')),
  job_title optional_name NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'invited'
    CHECK (status IN ('invited', 'active', 'declined', 'removed')),
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  UNIQUE (id, team_id),
  CHECK (status = 'removed' OR (status = 'active') = (user_id IS NOT NULL))
);

CREATE INDEX ON memberships (team_id, status);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (invite_email);
CREATE UNIQUE INDEX unique_member_email ON memberships (team_id, invite_email)
  WHERE status IN ('invited', 'active');

-- Policies call these as `= ANY (ARRAY(SELECT ...))`, which runs once for each
-- statement. They are SECURITY DEFINER because a policy on memberships that
-- reads memberships recurses, and PL/pgSQL because it caches the plan.

CREATE FUNCTION list_own_memberships() RETURNS TABLE (id uuid, team_id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT own.id, own.team_id FROM memberships AS own
    WHERE user_id = get_current_user_id() AND status = 'active';
END
$$;

CREATE FUNCTION list_managed_team_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT team_id FROM memberships
    WHERE user_id = get_current_user_id() AND status = 'active' AND role = 'manager';
END
$$;

ALTER TABLE teams ENABLE ROW LEVEL SECURITY;
ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;

CREATE POLICY manager_access ON teams TO gridcall_user
  USING (id = ANY (ARRAY(SELECT list_managed_team_ids())));
CREATE POLICY crew_read ON teams FOR SELECT TO gridcall_user
  USING (id = ANY (ARRAY(SELECT team_id FROM list_own_memberships())));

CREATE POLICY manager_access ON memberships TO gridcall_user
  USING (team_id = ANY (ARRAY(SELECT list_managed_team_ids())));
CREATE POLICY crew_read ON memberships FOR SELECT TO gridcall_user
  USING (user_id = (SELECT get_current_user_id()) AND status = 'active');
CREATE POLICY invite_only ON memberships AS RESTRICTIVE FOR INSERT TO gridcall_user
  WITH CHECK (status = 'invited' AND user_id IS NULL);

-- Members with their names and without addresses. security_barrier stops a
-- caller's predicate from running on rows that the view excludes.
CREATE VIEW team_members WITH (security_barrier) AS
  SELECT memberships.id, team_id, user_id, display_name, role, job_title, status,
    memberships.updated_at
  FROM memberships LEFT JOIN users ON users.id = user_id
  WHERE team_id = ANY (ARRAY(SELECT team_id FROM list_own_memberships()))
    AND (status = 'active'
      OR status <> 'removed' AND team_id = ANY (ARRAY(SELECT list_managed_team_ids())));

-- All that an invitee learns of a team. Only a verified address can sign in.
CREATE VIEW pending_invites WITH (security_barrier) AS
  SELECT memberships.id, team_id, teams.name AS team_name, teams.colour AS team_colour,
    role, job_title, greatest(memberships.updated_at, teams.updated_at) AS changed_at
  FROM memberships JOIN teams ON teams.id = team_id
  WHERE status = 'invited'
    AND invite_email = (SELECT email FROM users WHERE id = get_current_user_id());

GRANT EXECUTE ON FUNCTION list_own_memberships, list_managed_team_ids TO gridcall_user;
GRANT SELECT ON team_members, pending_invites TO gridcall_user;
GRANT SELECT, DELETE, UPDATE (name, colour, updated_at, updated_device_id)
  ON teams TO gridcall_user;
-- With UPDATE on user_id, a manager could read a stranger's busy dates.
GRANT SELECT, INSERT, UPDATE (role, job_title, status, updated_at, updated_device_id)
  ON memberships TO gridcall_user;

CREATE TRIGGER advance_scope_version BEFORE UPDATE ON teams
  FOR EACH ROW EXECUTE FUNCTION advance_scope_version();

CREATE FUNCTION update_team_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE teams SET scope_version = DEFAULT WHERE id = coalesce(NEW.team_id, OLD.team_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_team_version AFTER INSERT OR UPDATE OR DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION update_team_version();

CREATE FUNCTION update_member_team_versions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE teams SET scope_version = DEFAULT
  WHERE id IN (SELECT team_id FROM memberships WHERE user_id = NEW.id AND status = 'active');
  RETURN NULL;
END
$$;

CREATE TRIGGER update_member_team_versions AFTER UPDATE OF display_name ON users
  FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name)
  EXECUTE FUNCTION update_member_team_versions();
