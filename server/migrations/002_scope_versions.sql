-- Up Migration

-- Every update of a scope's root row advances its version. A change to another
-- row of the scope updates the root row through a trigger, which leaves
-- updated_at alone, so it never makes an edit of the root row lose.
CREATE FUNCTION advance_scope_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.scope_version := greatest(
    clock_timestamp(), OLD.scope_version + interval '1 microsecond');
  RETURN NEW;
END
$$;

CREATE TRIGGER advance_scope_version BEFORE UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION advance_scope_version();

-- Lets a trigger fail like a constraint; the API maps the name to an error code.
CREATE FUNCTION raise_violation(constraint_name text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    CONSTRAINT = constraint_name,
    MESSAGE = format('The row violates %s', constraint_name);
END
$$;
