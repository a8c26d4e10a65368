-- A notification holds no text. Each reader looks up its subject, whose table depends on the type,
-- so content that is hidden or deleted later leaves nothing behind.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  subject_id uuid NOT NULL,
  -- Distinguishes the events of a subject that can have several, such as a listing's expiry times.
  subject_time timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE NULLS NOT DISTINCT (subject_id, user_id, type, subject_time)
);
CREATE INDEX notifications_user_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_idx ON notifications (created_at);

-- Every topic and channel is on until it has a row here.
CREATE TABLE notification_opt_outs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  topic text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('push', 'email')),
  PRIMARY KEY (user_id, channel, topic)
);

CREATE TABLE push_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  token text NOT NULL UNIQUE
);

-- One email, or one push to one device, that is still to be sent. A job deletes each row that it
-- has sent, so its retry sends only the rest.
CREATE TABLE notification_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a message, which has no notifications row.
  notification_id uuid,
  type text NOT NULL,
  subject_id uuid NOT NULL,
  subject_time timestamptz(3),
  channel text NOT NULL CHECK (channel IN ('push', 'email')),
  push_token_id uuid REFERENCES push_tokens ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  CHECK ((channel = 'push') = (push_token_id IS NOT NULL))
);
CREATE INDEX notification_deliveries_user_idx ON notification_deliveries (user_id);
CREATE INDEX notification_deliveries_token_idx ON notification_deliveries (push_token_id)
  WHERE push_token_id IS NOT NULL;

-- The time of the first unread message that has not been pushed, and emailed. The statement that
-- stores a message sets them, and a poll collects them.
ALTER TABLE conversation_members
  ADD COLUMN push_pending_since timestamptz(3),
  ADD COLUMN email_pending_since timestamptz(3);
CREATE INDEX conversation_members_push_idx ON conversation_members (push_pending_since)
  WHERE push_pending_since IS NOT NULL;
CREATE INDEX conversation_members_email_idx ON conversation_members (email_pending_since)
  WHERE email_pending_since IS NOT NULL;

CREATE INDEX listings_expiry_idx ON listings (expires_at) WHERE is_visible;

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The contract's ListingSearch, which has no coordinates.
  search jsonb NOT NULL,
  search_key text NOT NULL,
  city_id integer NOT NULL REFERENCES cities,
  has_alerts boolean NOT NULL DEFAULT true,
  -- Listings published after seen_at are new to the user, and after checked_at to the alert job.
  seen_at timestamptz(3) NOT NULL,
  checked_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, search_key)
);

CREATE TABLE saved_search_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  saved_search_id uuid NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
  listing_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX saved_search_alerts_search_idx ON saved_search_alerts (saved_search_id, created_at);
