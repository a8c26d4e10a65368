CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A coordinate as a 3D unit vector. Chord length orders points like great-circle distance.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[
    cos(radians(lat)) * cos(radians(lng)),
    cos(radians(lat)) * sin(radians(lng)),
    sin(radians(lat))
  ]);

-- A unit vector widened by micrometres, for GiST. When zero-volume points arrive in spatial order,
-- cube splits pages so unevenly that the index grows tenfold and inserts take milliseconds.
CREATE FUNCTION to_indexable_point(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube_enlarge(to_unit_vector(lat, lng), 1e-12, 0);

CREATE FUNCTION convert_chord_to_meters(chord double precision) RETURNS double precision
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN 2 * 6371008.8 * asin(least(chord / 2, 1));

-- The checksum of each file in data/ when it was last loaded.
CREATE TABLE bundled_files (
  file_name text PRIMARY KEY,
  checksum text NOT NULL
);

CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  folded_name text NOT NULL,
  -- Folded names in other languages, such as "munchen" for Munich.
  alternate_names text[] NOT NULL,
  -- The words of folded_name and alternate_names.
  name_words tsvector NOT NULL,
  -- The folded words and codes of the region and country.
  qualifier_words tsvector NOT NULL,
  region text,
  country_code text NOT NULL,
  country text NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  point cube GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED
);
CREATE INDEX cities_name_words_idx ON cities USING gin (name_words);
CREATE INDEX cities_lat_idx ON cities (lat);
CREATE INDEX cities_population_idx ON cities ((-population), id, country_code);

CREATE TABLE districts (
  city_id integer NOT NULL REFERENCES cities,
  name text NOT NULL,
  folded_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (city_id, folded_name)
);

CREATE TABLE categories (
  id integer PRIMARY KEY,
  parent_id integer REFERENCES categories,
  name text NOT NULL,
  icon text NOT NULL,
  synonyms text[] NOT NULL,
  quote_hint text
);
