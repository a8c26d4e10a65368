-- The source rows that were imported. An entry outlives every change to its business, including a
-- purge, so that a later import neither duplicates nor recreates it.
CREATE TABLE import_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  city_id integer NOT NULL REFERENCES cities,
  folded_name text COLLATE "C" NOT NULL,
  -- The address and the coordinates are NULL when the source row has none.
  folded_address text COLLATE "C",
  source_lat double precision,
  source_lng double precision,
  business_id uuid REFERENCES businesses ON DELETE SET NULL
);
CREATE INDEX import_entries_position_idx ON import_entries (city_id, folded_name, source_lat)
  WHERE source_lat IS NOT NULL;
CREATE INDEX import_entries_address_idx ON import_entries (city_id, folded_name, folded_address)
  WHERE folded_address IS NOT NULL;
CREATE INDEX import_entries_business_idx ON import_entries (business_id);

CREATE TABLE business_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  claimant_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phone text NOT NULL,
  formatted_phone text NOT NULL,
  proof text NOT NULL,
  photo_urls text[] NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  rejection_reason text,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE UNIQUE INDEX business_claims_pending_key ON business_claims (business_id, claimant_id)
  WHERE status = 'pending';
CREATE INDEX business_claims_queue_idx ON business_claims (created_at, id) WHERE status = 'pending';
CREATE INDEX business_claims_business_idx ON business_claims (business_id);
CREATE INDEX business_claims_claimant_idx ON business_claims (claimant_id, business_id);

-- The claims that wait for a moderator.
CREATE VIEW queued_claims AS
  SELECT claim.*
  FROM business_claims claim
  JOIN users claimant ON claimant.id = claim.claimant_id AND claimant.is_active
  JOIN businesses business ON business.id = claim.business_id AND business.is_visible
  WHERE claim.status = 'pending';
