CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  avatar_url text,
  phone text,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  current_city_id integer REFERENCES cities,
  terms_accepted_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  is_active boolean GENERATED ALWAYS AS (
    suspended_at IS NULL AND deletion_requested_at IS NULL
  ) STORED,
  -- Content tables reference (id, is_active) with ON UPDATE CASCADE. That copies the flag to each
  -- of the user's rows, where a partial index can test it.
  UNIQUE (id, is_active)
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The column names and order are those that rate-limiter-flexible expects; expire is in epoch ms.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);

-- Each block in both directions.
CREATE VIEW blocked_pairs AS
  SELECT blocker_id AS user_id, blocked_id AS other_user_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

CREATE TABLE uploads (
  url text PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX uploads_uploader_idx ON uploads (uploader_id);

-- The records that show an upload. They decide who may fetch it.
CREATE TABLE upload_attachments (
  url text NOT NULL REFERENCES uploads ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN (
    'user', 'business', 'listing', 'campaign', 'story', 'event',
    'quote_request', 'message', 'report', 'claim'
  )),
  target_id uuid NOT NULL,
  PRIMARY KEY (url, target_type, target_id)
);
CREATE INDEX upload_attachments_target_idx ON upload_attachments (target_type, target_id);
