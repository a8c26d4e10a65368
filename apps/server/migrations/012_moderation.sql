ALTER TABLE users ADD COLUMN suspension_reason text;
CREATE INDEX users_suspended_idx ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_deletion_idx ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL;

CREATE DOMAIN report_target_type AS text CHECK (VALUE IN (
  'review', 'review_reply', 'listing', 'story', 'business', 'campaign', 'event', 'quote_request',
  'offer_note', 'message', 'user'
));

-- The contract's ContentSnapshot.
CREATE FUNCTION build_snapshot(title text, body text, facts text[], image_urls text[]) RETURNS jsonb
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN jsonb_build_object(
    'title', title,
    'text', nullif(body, ''),
    'facts', array_remove(array_remove(facts, NULL), ''),
    'imageUrls', array_remove(image_urls, NULL)
  );

-- Every reportable record in one shape. Read it by target_type and target_id.
CREATE VIEW reportable_content (
  target_type, target_id, author_id, business_id, is_visible, snapshot
) AS
  SELECT 'review', id, author_id, business_id, is_visible,
    build_snapshot(NULL, text, '{}', '{}') || jsonb_build_object('stars', stars)
  FROM reviews WHERE deleted_at IS NULL
  UNION ALL
  SELECT 'review_reply', reply_id, (SELECT owner_id FROM businesses WHERE id = business_id),
    business_id, is_visible AND reply_hidden_reason IS NULL,
    build_snapshot(NULL, reply_text, '{}', '{}')
  FROM reviews WHERE reply_text IS NOT NULL
  UNION ALL
  SELECT 'listing', id, owner_id, business_id, is_visible,
    build_snapshot(title, description, ARRAY[attrs ->> 'make', attrs ->> 'model', district], photo_urls)
      || jsonb_build_object('price', price, 'currency', currency)
  FROM listings
  UNION ALL
  SELECT 'story', id, (SELECT owner_id FROM businesses WHERE id = business_id), business_id,
    is_visible, build_snapshot(NULL, caption, '{}', ARRAY[media_url])
  FROM stories
  UNION ALL
  SELECT 'business', id, owner_id, id, is_visible,
    build_snapshot(
      name,
      description,
      ARRAY[CASE WHEN NOT travels_to_customers THEN address END, formatted_phone, website],
      array_append(photo_urls, logo_url)
    )
  FROM businesses WHERE deleted_at IS NULL
  UNION ALL
  SELECT 'campaign', id, (SELECT owner_id FROM businesses WHERE id = business_id), business_id,
    is_visible, build_snapshot(title, body, ARRAY[badge], ARRAY[image_url])
  FROM campaigns
  UNION ALL
  SELECT 'event', id, (SELECT owner_id FROM businesses WHERE id = business_id), business_id,
    is_visible, build_snapshot(title, description, ARRAY[venue_name, address], ARRAY[image_url])
  FROM events
  UNION ALL
  SELECT 'quote_request', id, customer_id, NULL, is_visible,
    build_snapshot(title, description, ARRAY[district], photo_urls)
  FROM quote_requests
  UNION ALL
  SELECT 'offer_note', id, (SELECT owner_id FROM businesses WHERE id = business_id), business_id,
    status <> 'withdrawn' AND note_hidden_reason IS NULL, build_snapshot(NULL, note, '{}', '{}')
  FROM offers WHERE note <> ''
  UNION ALL
  SELECT 'message', id, sender_id, NULL, hidden_reason IS NULL,
    build_snapshot(NULL, text, '{}', ARRAY[image_url])
  FROM messages
  UNION ALL
  SELECT 'user', id, id, NULL, is_active, build_snapshot(display_name, NULL, '{}', ARRAY[avatar_url])
  FROM users;

-- A snapshot's images are attached with the type 'report' and the id of its row, here and in
-- moderation_actions. author_id and business_id make a row go with the account that it describes.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL when a watched term raised the report.
  reporter_id uuid REFERENCES users ON DELETE CASCADE,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid REFERENCES users ON DELETE CASCADE,
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  snapshot jsonb NOT NULL,
  reason text NOT NULL,
  details text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  outcome text CHECK (outcome IN ('hidden', 'dismissed')),
  resolver_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'open') = (outcome IS NULL))
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, reporter_id) NULLS NOT DISTINCT
  WHERE status = 'open';
CREATE INDEX reports_queue_idx ON reports (created_at, id) INCLUDE (target_id) WHERE status = 'open';
CREATE INDEX reports_target_idx ON reports (target_id, status, created_at, id) INCLUDE (reason);
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_resolver_idx ON reports (resolver_id);
CREATE INDEX reports_author_idx ON reports (author_id);
CREATE INDEX reports_business_idx ON reports (business_id);

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN (
    'hide', 'dismiss', 'restore', 'suspend', 'reinstate', 'purge', 'add_term', 'remove_term',
    'approve_claim', 'reject_claim'
  )),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  target_type report_target_type,
  target_id uuid,
  author_id uuid REFERENCES users ON DELETE CASCADE,
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  snapshot jsonb,
  reason text,
  term text,
  -- True for a hide or a suspension that has not been undone.
  is_in_effect boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX moderation_actions_history_idx ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_target_idx ON moderation_actions (target_id) WHERE is_in_effect;
CREATE INDEX moderation_actions_moderator_idx ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_author_idx ON moderation_actions
  (author_id, type, is_in_effect, target_id);
CREATE INDEX moderation_actions_business_idx ON moderation_actions (business_id);

CREATE TABLE watched_terms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  text text NOT NULL,
  folded_text text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL
);
