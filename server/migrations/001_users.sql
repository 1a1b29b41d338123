-- Up Migration

-- Signed-in requests run as gridcall_user. Roles are cluster-wide, so a
-- migration of another database can create or grant this one concurrently.
DO $$
DECLARE
  -- PostgreSQL 16 separates the right to SET ROLE from membership.
  required_privilege text := CASE
    WHEN current_setting('server_version_num')::integer >= 160000 THEN 'SET'
    ELSE 'MEMBER'
  END;
BEGIN
  IF to_regrole('gridcall_user') IS NULL THEN
    BEGIN
      CREATE ROLE gridcall_user NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      NULL;
    END;
  END IF;
  IF NOT pg_has_role('gridcall_user', required_privilege) THEN
    BEGIN
      GRANT gridcall_user TO CURRENT_USER;
    EXCEPTION WHEN unique_violation THEN
      NULL;
    END;
  END IF;
END
$$;

GRANT USAGE ON SCHEMA public TO gridcall_user;

-- A function is callable by gridcall_user only through an explicit grant.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

-- The API trims text before it stores it; char_length counts code points.
CREATE DOMAIN required_name AS text
  CHECK (btrim(VALUE) <> '' AND char_length(VALUE) <= 80);
CREATE DOMAIN optional_name AS text CHECK (char_length(VALUE) <= 80);
CREATE DOMAIN short_text AS text CHECK (char_length(VALUE) <= 200);
CREATE DOMAIN note_text AS text CHECK (char_length(VALUE) <= 1000);
CREATE DOMAIN time_zone_name AS text
  CHECK (char_length(VALUE) BETWEEN 1 AND 64);

-- On a pooled connection the setting is '' after its first transaction.
CREATE FUNCTION get_current_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('app.user_id', true), '')::uuid;

GRANT EXECUTE ON FUNCTION get_current_user_id TO gridcall_user;

-- Three columns recur on the synchronized tables:
--   updated_at         the time of the last edit, which decides last-write-wins
--   updated_device_id  the device that made that edit
--   scope_version      on the root row of a scope, set by triggers whenever a
--                      row of the scope changes; a clock value, so a database
--                      restore never reuses one
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Stored in lower case.
  email text NOT NULL UNIQUE CHECK (char_length(email) BETWEEN 3 AND 254),
  display_name required_name NOT NULL,
  home_tz time_zone_name NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  updated_device_id uuid,
  scope_version timestamptz NOT NULL DEFAULT clock_timestamp()
);

ALTER TABLE users ENABLE ROW LEVEL SECURITY;

CREATE POLICY owner_access ON users TO gridcall_user
  USING (id = (SELECT get_current_user_id()));

GRANT SELECT, UPDATE (display_name, home_tz, updated_at, updated_device_id)
  ON users TO gridcall_user;
