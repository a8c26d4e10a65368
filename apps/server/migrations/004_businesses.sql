CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for an imported business that nobody has claimed.
  owner_id uuid,
  name text NOT NULL,
  category_id integer NOT NULL REFERENCES categories,
  description text NOT NULL,
  -- E.164, and the same number in its local notation.
  phone text,
  formatted_phone text,
  website text,
  -- Private to the owner when travels_to_customers is set.
  address text NOT NULL,
  district text,
  city_id integer NOT NULL REFERENCES cities,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_indexable_point(lat, lng)) STORED,
  location_precision text NOT NULL
    CHECK (location_precision IN ('address', 'street', 'postcode', 'district', 'city')),
  travels_to_customers boolean NOT NULL DEFAULT false,
  hours jsonb,
  logo_url text,
  photo_urls text[] NOT NULL DEFAULT '{}',
  rating_avg numeric(2, 1),
  rating_count integer NOT NULL DEFAULT 0,
  view_count integer NOT NULL DEFAULT 0,
  -- Distinct customers who accepted an offer.
  hire_count integer NOT NULL DEFAULT 0,
  -- NULL until the business has enough answered conversations.
  median_reply_seconds integer,
  -- From then on, too few of those conversations are recent.
  reply_time_expires_at timestamptz(3),
  verified_at timestamptz(3),
  attribution text,
  search_vector tsvector NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  -- Set while a moderator hides the row.
  hidden_reason text,
  owner_active boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (
    deleted_at IS NULL AND hidden_reason IS NULL AND owner_active
  ) STORED,
  FOREIGN KEY (owner_id, owner_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE,
  -- Referenced with ON UPDATE CASCADE by the content that a business publishes.
  UNIQUE (id, is_visible)
);
CREATE INDEX businesses_owner_idx ON businesses (owner_id, created_at, id);
