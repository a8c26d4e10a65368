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
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES quote_requests ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  price bigint NOT NULL CHECK (price >= 0),
  duration_days integer NOT NULL CHECK (duration_days > 0),
  note text NOT NULL,
  valid_until date NOT NULL,
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'withdrawn', 'accepted', 'rejected')),
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3)
);

-- The businesses that a request reaches. Readers add the request's status and expiry.
CREATE VIEW quote_request_matches AS
  SELECT request.id AS request_id, business.id AS business_id, business.owner_id
  FROM quote_requests request
  JOIN businesses business
    ON business.city_id = request.city_id AND business.category_id = request.category_id
  WHERE request.is_visible
    AND business.is_visible
    AND business.owner_id <> request.customer_id
    AND NOT EXISTS (
      SELECT FROM blocked_pairs
      WHERE user_id = request.customer_id AND other_user_id = business.owner_id
    );
