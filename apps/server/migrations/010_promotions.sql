-- Campaigns and stories reference this key with ON UPDATE CASCADE, so that they follow a business
-- to another city and a city's list is one index scan.
CREATE UNIQUE INDEX businesses_city_visibility_key ON businesses (id, city_id, is_visible);

CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  city_id integer NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  badge text,
  image_url text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  hidden_reason text,
  business_visible boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND business_visible) STORED,
  CHECK (ends_at > starts_at),
  FOREIGN KEY (business_id, city_id, business_visible)
    REFERENCES businesses (id, city_id, is_visible) ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX campaigns_business_idx ON campaigns (business_id, ends_at, id);
CREATE INDEX campaigns_city_idx ON campaigns (city_id, ends_at, id, starts_at) WHERE is_visible;

CREATE TABLE stories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  city_id integer NOT NULL,
  media_url text NOT NULL,
  caption text,
  campaign_id uuid REFERENCES campaigns ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  hidden_reason text,
  business_visible boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND business_visible) STORED,
  FOREIGN KEY (business_id, city_id, business_visible)
    REFERENCES businesses (id, city_id, is_visible) ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX stories_business_idx ON stories (business_id, expires_at, id);
CREATE INDEX stories_city_idx ON stories (city_id, expires_at, id) WHERE is_visible;
CREATE INDEX stories_campaign_idx ON stories (campaign_id) WHERE campaign_id IS NOT NULL;

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for a community event, which moderators manage.
  business_id uuid,
  title text NOT NULL,
  description text NOT NULL,
  venue_name text NOT NULL,
  address text NOT NULL,
  image_url text,
  city_id integer NOT NULL REFERENCES cities,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  location_precision text NOT NULL
    CHECK (location_precision IN ('address', 'street', 'postcode', 'district', 'city')),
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
CREATE INDEX events_business_idx ON events (business_id, starts_at, id);
CREATE INDEX events_city_idx ON events (city_id, starts_at, id, ends_at)
  WHERE is_visible AND cancelled_at IS NULL;

CREATE TABLE event_interests (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL,
  user_active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, user_id) INCLUDE (user_active),
  FOREIGN KEY (user_id, user_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX event_interests_user_idx ON event_interests (user_id);

-- view_date is a date in the time zone of the business's city.
CREATE TABLE business_daily_views (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  view_date date NOT NULL,
  view_count integer NOT NULL,
  PRIMARY KEY (business_id, view_date)
);

-- Who has been counted today. viewer_id is a user's id or an install id.
CREATE TABLE business_viewers (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  viewer_id uuid NOT NULL,
  -- The end of the view's day, after which a job deletes the row.
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (business_id, viewer_id, expires_at)
);
