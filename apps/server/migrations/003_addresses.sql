CREATE TABLE streets (
  city_id integer NOT NULL REFERENCES cities,
  -- The folded name with standard abbreviations, such as "n halsted st".
  street_key text NOT NULL,
  name text NOT NULL,
  -- The distinctive part of street_key, such as "halsted".
  core_name text NOT NULL,
  -- Two names that are one typo apart share a lookup key.
  lookup_keys text[] NOT NULL,
  search_words tsvector NOT NULL,
  -- [lat, lng] points along a street that is bundled without house numbers.
  centerline jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (city_id, street_key)
);
CREATE INDEX streets_lookup_keys_idx ON streets USING gin (city_id, lookup_keys)
  WITH (fastupdate = off);
CREATE INDEX streets_search_words_idx ON streets USING gin (city_id, search_words)
  WITH (fastupdate = off);

-- A row holds up to 100 consecutive house numbers, which loads far faster than a row for each.
CREATE TABLE address_blocks (
  city_id integer NOT NULL,
  street_key text NOT NULL,
  -- The house number divided by 100.
  block_index integer NOT NULL,
  -- Empty when unknown.
  postcode text NOT NULL,
  -- Keeps a reload of the bundled data from changing an operator's import.
  is_bundled boolean NOT NULL,
  -- Maps a house number to its distinct locations: {"108r": [[lat, lng]]}.
  houses jsonb NOT NULL,
  -- The location of the middle house.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (city_id, street_key, block_index, postcode, is_bundled),
  FOREIGN KEY (city_id, street_key) REFERENCES streets
);

CREATE TABLE postcodes (
  country_code text NOT NULL,
  -- Folded, without spaces or hyphens.
  postcode text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (country_code, postcode)
);
