CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('business', 'listing')),
  target_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, target_type, target_id)
);
CREATE INDEX favourites_target_idx ON favourites (target_id);
