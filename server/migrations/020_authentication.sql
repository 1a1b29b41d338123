-- Up Migration

-- gridcall_user has no grant and no policy on these tables: only the owner reads them.

CREATE TABLE credentials (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  password_hash text NOT NULL,
  password_set_at timestamptz NOT NULL DEFAULT now(),
  email_verified_at timestamptz
);

CREATE INDEX ON credentials (password_set_at) WHERE email_verified_at IS NULL;

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verification', 'passwordReset')),
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- One family is one sign-in on one device. It outlives the purge without its user_id, so that a
-- device that returns later receives ACCOUNT_DELETED and erases its data.
CREATE TABLE token_families (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The refresh token presented last. It and its direct successors are valid.
  current_token_hash bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);

CREATE INDEX ON token_families (user_id);

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES token_families ON DELETE CASCADE,
  parent_token_hash bytea,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON refresh_tokens (family_id);
CREATE INDEX ON refresh_tokens (expires_at);

-- The columns and their order are those of rate-limiter-flexible. Unlogged, because every request
-- writes here and losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  -- Epoch milliseconds.
  expire bigint
);

ALTER TABLE credentials ENABLE ROW LEVEL SECURITY;
ALTER TABLE email_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE token_families ENABLE ROW LEVEL SECURITY;
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;
ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;
