CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  author_id uuid NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  reply_text text,
  replied_at timestamptz(3),
  -- These two outlive a deleted reply, so that the next one inherits a hide.
  reply_id uuid,
  reply_hidden_reason text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- A deleted review keeps its row, without its text, so that a repost inherits hidden_reason.
  deleted_at timestamptz(3),
  hidden_reason text,
  author_active boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (
    deleted_at IS NULL AND hidden_reason IS NULL AND author_active
  ) STORED,
  FOREIGN KEY (author_id, author_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE,
  UNIQUE (business_id, author_id),
  CHECK (reply_text IS NULL OR reply_id IS NOT NULL)
);
CREATE UNIQUE INDEX reviews_reply_key ON reviews (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX reviews_author_idx ON reviews (author_id);
CREATE INDEX reviews_newest_idx ON reviews (business_id, created_at, id) WHERE is_visible;
CREATE INDEX reviews_stars_idx ON reviews (business_id, stars, created_at, id) WHERE is_visible;
CREATE INDEX reviews_unanswered_idx ON reviews (business_id) WHERE is_visible AND reply_text IS NULL;
