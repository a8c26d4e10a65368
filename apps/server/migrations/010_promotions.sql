CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  image_url text,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  hidden_reason text,
  business_visible boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND business_visible) STORED,
  CHECK (ends_at > starts_at),
  FOREIGN KEY (business_id, business_visible) REFERENCES businesses (id, is_visible)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX campaigns_business_idx ON campaigns (business_id, ends_at);

CREATE TABLE stories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  media_url text NOT NULL,
  caption text,
  campaign_id uuid REFERENCES campaigns ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  hidden_reason text,
  business_visible boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND business_visible) STORED,
  FOREIGN KEY (business_id, business_visible) REFERENCES businesses (id, is_visible)
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid,
  title text NOT NULL,
  description text NOT NULL,
  venue_name text NOT NULL,
  image_url text,
  city_id integer NOT NULL REFERENCES cities,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  cancelled_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  hidden_reason text,
  business_visible boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND business_visible) STORED,
  CHECK (ends_at > starts_at),
  FOREIGN KEY (business_id, business_visible) REFERENCES businesses (id, is_visible)
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE TABLE event_interests (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
