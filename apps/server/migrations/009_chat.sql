CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_type text NOT NULL CHECK (subject_type IN ('business', 'listing', 'quote_request')),
  business_id uuid REFERENCES businesses ON DELETE SET NULL,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  request_id uuid REFERENCES quote_requests ON DELETE SET NULL,
  last_sequence_number integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The provider is the business owner or the seller.
  role text NOT NULL CHECK (role IN ('customer', 'provider')),
  last_read_sequence_number integer NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  text text,
  image_url text,
  created_at timestamptz(3) NOT NULL,
  hidden_reason text,
  CHECK ((text IS NULL) <> (image_url IS NULL)),
  UNIQUE (sender_id, client_id),
  UNIQUE (conversation_id, sequence_number)
);
