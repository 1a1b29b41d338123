-- Up Migration

-- A job holds only the id of its row here, because pg-boss archives job data. The row is deleted
-- when the SMTP server accepts the mail.
CREATE TABLE queued_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient text NOT NULL,
  -- The signed-in user who caused the mail; an invite contains that user's name.
  sender_user_id uuid REFERENCES users ON DELETE CASCADE,
  template text NOT NULL,
  parameters jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON queued_mails (recipient);
CREATE INDEX ON queued_mails (sender_user_id);

ALTER TABLE queued_mails ENABLE ROW LEVEL SECURITY;
