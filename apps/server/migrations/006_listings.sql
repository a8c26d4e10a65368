-- Index scans compare an enum three times as fast as text.
CREATE TYPE listing_kind AS ENUM ('realestate', 'car', 'product', 'service', 'job');
CREATE TYPE deal_type AS ENUM ('sale', 'rent');

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  business_id uuid,
  kind listing_kind NOT NULL,
  deal_type deal_type NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  price bigint CHECK (price >= 0),
  price_period text CHECK (price_period IN ('hour', 'day', 'week', 'month', 'year')),
  -- What filters and sorts compare: for a job, the monthly pay of a 40-hour week, capped at the
  -- largest price.
  comparable_price bigint GENERATED ALWAYS AS (
    CASE
      WHEN kind <> 'job' OR price IS NULL THEN price
      ELSE least(999999999999999, price * CASE price_period
        WHEN 'hour' THEN 2080 WHEN 'day' THEN 260 WHEN 'week' THEN 52 WHEN 'month' THEN 12 ELSE 1
      END / 12)
    END
  ) STORED,
  currency text COLLATE "C" NOT NULL,
  city_id integer NOT NULL REFERENCES cities,
  district text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  location_source text NOT NULL CHECK (location_source IN ('pin', 'district', 'city')),
  -- Listings without a pin share a centre, and a distance page would have to read every tied row.
  -- An offset of about 10 cm, derived from id, gives them an order that the index knows.
  point cube GENERATED ALWAYS AS (
    to_indexable_point(lat + uuid_hash(id) % 1000 / 1e9, lng + uuid_hash(id) / 1000 % 1000 / 1e9)
  ) STORED,
  attrs jsonb NOT NULL DEFAULT '{}',
  rooms integer GENERATED ALWAYS AS ((attrs -> 'rooms')::integer) STORED,
  year integer GENERATED ALWAYS AS ((attrs -> 'year')::integer) STORED,
  -- 0 for other kinds. With NULL, the planner would count the share of cars twice.
  mileage_km integer GENERATED ALWAYS AS (coalesce((attrs -> 'mileageKm')::integer, 0)) STORED,
  job_type text GENERATED ALWAYS AS (attrs ->> 'jobType') STORED,
  search_vector tsvector NOT NULL,
  photo_urls text[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
  created_at timestamptz(3) NOT NULL,
  published_at timestamptz(3),
  expires_at timestamptz(3),
  hidden_reason text,
  owner_active boolean NOT NULL DEFAULT true,
  business_visible boolean NOT NULL DEFAULT true,
  -- Readers also compare expires_at with the current time.
  is_visible boolean GENERATED ALWAYS AS (
    status = 'active' AND hidden_reason IS NULL AND owner_active AND business_visible
  ) STORED,
  CHECK (status = 'draft' OR num_nulls(price, published_at, expires_at) = 0),
  FOREIGN KEY (owner_id, owner_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (business_id, business_visible) REFERENCES businesses (id, is_visible)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX listings_owner_idx ON listings (owner_id, created_at, id);
CREATE INDEX listings_business_idx ON listings (business_id, created_at, id)
  WHERE business_id IS NOT NULL;

-- Each sort has an index for one kind and one for all kinds. The filter columns follow the sort
-- key, so a page of ids is found without reading the table. is_visible is a key, not a predicate,
-- because the planner ignores the statistics below when it estimates a partial index.
CREATE INDEX listings_kind_newest_idx ON listings (
  city_id, kind, is_visible, published_at, id,
  deal_type, comparable_price, rooms, year, mileage_km, job_type, currency, expires_at
);
CREATE INDEX listings_newest_idx ON listings (
  city_id, is_visible, published_at, id, deal_type, comparable_price, currency, expires_at
);

CREATE INDEX listings_kind_price_idx ON listings (
  city_id, kind, is_visible, currency, comparable_price, id,
  rooms, year, mileage_km, job_type, expires_at
) INCLUDE (published_at, point);
CREATE INDEX listings_price_idx ON listings (
  city_id, is_visible, currency, comparable_price, id, deal_type, expires_at
) INCLUDE (published_at, point);
-- Rents are lower than sale prices, so a shared order would pass all of one to reach the other.
CREATE INDEX listings_deal_price_idx ON listings (
  city_id, kind, deal_type, is_visible, currency, comparable_price, id,
  rooms, year, mileage_km, job_type, expires_at
) INCLUDE (published_at, point);

-- A GiST scan can skip the kind, so the distance sort needs only one index.
CREATE INDEX listings_distance_idx ON listings USING gist (
  city_id, kind, point, deal_type, comparable_price, rooms, year, mileage_km, is_visible
) INCLUDE (id, currency, job_type, expires_at);

-- A text scan reads the city's whole posting list, which an index for each kind keeps short.
CREATE INDEX listings_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible;
CREATE INDEX listings_realestate_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible AND kind = 'realestate';
CREATE INDEX listings_car_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible AND kind = 'car';
CREATE INDEX listings_product_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible AND kind = 'product';
CREATE INDEX listings_service_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible AND kind = 'service';
CREATE INDEX listings_job_text_idx ON listings USING gin (city_id, search_vector)
  WITH (fastupdate = off) WHERE is_visible AND kind = 'job';

-- Correlated columns. Without these the planner expects one row where thousands match.
CREATE STATISTICS listings_currency_stats (mcv) ON city_id, currency FROM listings;
CREATE STATISTICS listings_kind_stats (mcv) ON kind, deal_type, rooms, year, job_type FROM listings;
