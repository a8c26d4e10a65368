CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_type text NOT NULL CHECK (subject_type IN ('business', 'listing', 'quote_request')),
  -- Also set for a listing that is posted in a business's name.
  business_id uuid REFERENCES businesses ON DELETE SET NULL,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  request_id uuid REFERENCES quote_requests ON DELETE SET NULL,
  customer_id uuid REFERENCES users ON DELETE SET NULL,
  -- The business owner or the seller.
  provider_id uuid REFERENCES users ON DELETE SET NULL,
  last_sequence_number integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  -- The first message, if the customer sent it, and the provider's first message after that.
  inquired_at timestamptz(3),
  replied_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (customer_id <> provider_id)
);
-- No index covers a column that a message changes, which keeps those updates heap-only.
CREATE UNIQUE INDEX conversations_business_subject_idx
  ON conversations (business_id, customer_id, provider_id) WHERE subject_type = 'business';
CREATE UNIQUE INDEX conversations_listing_subject_idx
  ON conversations (listing_id, customer_id, provider_id) WHERE listing_id IS NOT NULL;
CREATE UNIQUE INDEX conversations_request_subject_idx
  ON conversations (request_id, business_id, provider_id) WHERE request_id IS NOT NULL;
CREATE INDEX conversations_business_idx ON conversations (business_id);
CREATE INDEX conversations_customer_idx ON conversations (customer_id, provider_id);
CREATE INDEX conversations_provider_idx ON conversations (provider_id);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('customer', 'provider')),
  last_read_sequence_number integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  -- Orders the member's list. NULL until they open the conversation or it has a message.
  last_activity_at timestamptz(3),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_user_idx
  ON conversation_members (user_id, last_activity_at, conversation_id);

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
  CONSTRAINT messages_client_id_key UNIQUE (sender_id, client_id),
  -- The included columns serve a business's daily message counts.
  UNIQUE (conversation_id, sequence_number) INCLUDE (sender_id, created_at)
);

CREATE TABLE socket_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX socket_tokens_session_idx ON socket_tokens (session_id);
