-- Up Migration

-- A job holds only the id of its row here, because pg-boss archives job data. The row is deleted
-- when the SMTP server accepts the mail.
CREATE TABLE queued_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient text NOT NULL,
  -- The signed-in user who caused the mail; an invite contains that user's name.
  sender_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The invite that the mail announces.
  membership_id uuid REFERENCES memberships ON DELETE CASCADE,
  template text NOT NULL,
  parameters jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON queued_mails (recipient);
CREATE INDEX ON queued_mails (sender_user_id);
CREATE INDEX ON queued_mails (membership_id);

ALTER TABLE queued_mails ENABLE ROW LEVEL SECURITY;

-- An invite to a mistyped address can be withdrawn before its mail is sent.
CREATE FUNCTION delete_invite_mails() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM queued_mails WHERE membership_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_invite_mails AFTER UPDATE ON memberships
  FOR EACH ROW WHEN (NEW.status = 'removed') EXECUTE FUNCTION delete_invite_mails();
