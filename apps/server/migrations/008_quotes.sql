CREATE TABLE quote_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  category_id integer NOT NULL REFERENCES categories,
  city_id integer NOT NULL REFERENCES cities,
  district text,
  title text NOT NULL,
  description text NOT NULL,
  photo_urls text[] NOT NULL DEFAULT '{}',
  needed_by date,
  budget bigint CHECK (budget >= 0),
  currency text NOT NULL,
  -- An open request is expired from expires_at on.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'awarded', 'cancelled')),
  accepted_offer_id uuid,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  hidden_reason text,
  customer_active boolean NOT NULL DEFAULT true,
  is_visible boolean GENERATED ALWAYS AS (hidden_reason IS NULL AND customer_active) STORED,
  FOREIGN KEY (customer_id, customer_active) REFERENCES users (id, is_active)
    ON UPDATE CASCADE ON DELETE CASCADE,
  -- An awarded request loses its offer only when the winner's account is purged.
  CHECK (status = 'awarded' OR accepted_offer_id IS NULL)
);
CREATE INDEX quote_requests_customer_idx ON quote_requests (customer_id, created_at, id);
-- Every request has the same lifetime, so expires_at orders them as created_at does, and one range
-- scan also skips the expired ones.
CREATE INDEX quote_requests_open_idx ON quote_requests (city_id, category_id, expires_at, id)
  WHERE status = 'open' AND is_visible;
CREATE INDEX quote_requests_open_city_idx ON quote_requests (city_id, expires_at)
  WHERE status = 'open' AND is_visible;
CREATE INDEX quote_requests_awarded_idx ON quote_requests (city_id, category_id, expires_at)
  WHERE status = 'awarded' AND is_visible;
CREATE INDEX quote_requests_accepted_offer_idx ON quote_requests (accepted_offer_id)
  WHERE accepted_offer_id IS NOT NULL;

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES quote_requests ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  price bigint NOT NULL CHECK (price >= 0),
  duration_days integer NOT NULL CHECK (duration_days > 0),
  note text NOT NULL,
  note_hidden_reason text,
  valid_until date NOT NULL,
  -- The end of valid_until in the city's time zone.
  expires_at timestamptz(3) NOT NULL,
  -- A sent offer is rejected from its request's expires_at on.
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'withdrawn', 'accepted', 'rejected')),
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  CHECK ((status = 'accepted') = (accepted_at IS NOT NULL))
);
CREATE INDEX offers_request_idx ON offers (request_id, price, id);
CREATE INDEX offers_business_idx ON offers (business_id, created_at, request_id);
CREATE INDEX offers_won_idx ON offers (business_id, created_at, request_id) INCLUDE (accepted_at)
  WHERE status = 'accepted';
CREATE UNIQUE INDEX offers_current_idx ON offers (request_id, business_id)
  WHERE status <> 'withdrawn';
CREATE UNIQUE INDEX offers_accepted_idx ON offers (request_id) WHERE status = 'accepted';

ALTER TABLE quote_requests ADD FOREIGN KEY (accepted_offer_id) REFERENCES offers ON DELETE SET NULL;

CREATE TABLE quote_request_dismissals (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  request_id uuid NOT NULL REFERENCES quote_requests ON DELETE CASCADE,
  PRIMARY KEY (business_id, request_id)
);
CREATE INDEX quote_request_dismissals_request_idx ON quote_request_dismissals (request_id);

CREATE INDEX businesses_matching_idx ON businesses (city_id, category_id, owner_id)
  WHERE is_visible AND owner_id IS NOT NULL;

-- The businesses that receive a customer's request. An unclaimed one has no owner to answer it.
-- The planner inlines this function, so conditions on its result reach the indexes.
CREATE FUNCTION list_matching_businesses(
  request_city_id integer, request_category_id integer, request_customer_id uuid
) RETURNS TABLE (business_id uuid, owner_id uuid)
  LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT business.id, business.owner_id
  FROM businesses business
  WHERE business.city_id = request_city_id
    AND business.category_id = request_category_id
    AND business.is_visible
    AND business.owner_id <> request_customer_id
    AND NOT EXISTS (
      SELECT FROM blocked_pairs
      WHERE user_id = request_customer_id AND other_user_id = business.owner_id
    );
END;

-- The businesses that a request reaches. Readers add the request's status and expiry.
CREATE VIEW quote_request_matches AS
  SELECT request.id AS request_id, business.business_id, business.owner_id
  FROM quote_requests request,
    list_matching_businesses(request.city_id, request.category_id, request.customer_id) business
  WHERE request.is_visible;

-- What "Hired N times" counts and "Verified hire" marks.
CREATE VIEW hires AS
  SELECT request.id AS request_id, request.customer_id, offer.business_id
  FROM offers offer
  JOIN quote_requests request ON request.id = offer.request_id
  WHERE offer.status = 'accepted' AND request.is_visible;
