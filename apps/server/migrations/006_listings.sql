CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  business_id uuid,
  kind text NOT NULL CHECK (kind IN ('realestate', 'car', 'product', 'service', 'job')),
  deal_type text NOT NULL CHECK (deal_type IN ('sale', 'rent')),
  title text NOT NULL,
  description text NOT NULL,
  price bigint CHECK (price >= 0),
  price_period text,
  currency text NOT NULL,
  city_id integer NOT NULL REFERENCES cities,
  district text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  attrs jsonb NOT NULL DEFAULT '{}',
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
  FOREIGN KEY (owner_id, owner_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE,
  FOREIGN KEY (business_id, business_visible) REFERENCES businesses (id, is_visible)
    ON UPDATE CASCADE ON DELETE CASCADE
);
