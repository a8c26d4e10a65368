-- The dictionary of typo correction. It has no unique constraint, so concurrent writers never
-- wait for each other; readers ignore the rare duplicate.
CREATE TABLE search_words (
  source_table text NOT NULL CHECK (source_table IN ('businesses', 'listings')),
  city_id integer NOT NULL,
  word text COLLATE "C" NOT NULL,
  -- One row that contains the word. Pruning rechecks a word only when that row has lost it.
  source_id uuid NOT NULL
);
CREATE INDEX search_words_prefix_idx ON search_words (city_id, source_table, word);
-- The predicate keeps an exact lookup from choosing this index in a city without statistics.
CREATE INDEX search_words_suffix_idx ON search_words (city_id, source_table, reverse(word))
  WHERE reverse(word) IS NOT NULL;

-- The open minutes of the week, counted from Monday 00:00, like the contract's listWeekRanges.
CREATE FUNCTION convert_hours_to_minutes(hours jsonb) RETURNS int4multirange
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN (
    -- The copy that is shifted back by a week wraps Sunday night into Monday.
    SELECT range_agg(int4range(open_minute - shift, close_minute - shift))
      * int4multirange(int4range(0, 7 * 1440))
    FROM unnest(ARRAY['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'])
        WITH ORDINALITY AS weekday (name, number),
      jsonb_to_recordset(hours -> weekday.name) AS opening (open time, close time),
      LATERAL (
        SELECT ((number - 1) * 1440 + extract(epoch FROM open) / 60)::integer AS open_minute,
          ((number - (close > open)::integer) * 1440 + extract(epoch FROM close) / 60)::integer
            AS close_minute
      ) minutes,
      unnest(ARRAY[0, 7 * 1440]) AS shift
  );

-- The hours of the week, from 0 to 167, that overlap `minutes`.
CREATE FUNCTION list_hour_buckets(minutes int4multirange) RETURNS smallint[]
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN ARRAY(
    SELECT bucket::smallint
    FROM generate_series(0, 167) AS bucket
    WHERE minutes && int4range(bucket * 60, (bucket + 1) * 60)
  );

ALTER TABLE businesses
  -- Orders by whether there are 3 reviews, then by the average, then by the review count.
  ADD COLUMN rating_rank integer NOT NULL GENERATED ALWAYS AS (
    (rating_count >= 3)::integer * 100000000
      + coalesce(rating_avg, 0) * 10000000
      + least(rating_count, 999999)
  ) STORED,
  ADD COLUMN open_minutes int4multirange
    GENERATED ALWAYS AS (convert_hours_to_minutes(hours)) STORED,
  -- A coarse form of open_minutes that has accurate statistics and that GIN can index.
  ADD COLUMN open_hour_buckets smallint[]
    GENERATED ALWAYS AS (list_hour_buckets(convert_hours_to_minutes(hours))) STORED;

-- Keeps search_vector in the row, so that testing it needs no TOAST lookup or decompression.
ALTER TABLE businesses SET (toast_tuple_target = 8160);
ALTER TABLE listings SET (toast_tuple_target = 8160);

-- With the default sample, a rare word looks common enough to scan a whole city for it. A larger
-- one slows planning, which decompresses the word list several times.
ALTER TABLE listings ALTER search_vector SET STATISTICS 300;

-- The trailing columns let a scan apply the filters without reading the table.
CREATE INDEX businesses_rating_idx ON businesses
  (city_id, rating_rank, id, category_id, rating_avg, lat, lng)
  INCLUDE (open_minutes) WHERE is_visible;
CREATE INDEX businesses_newest_idx ON businesses
  (city_id, created_at, id, category_id, rating_avg, lat, lng)
  INCLUDE (open_minutes) WHERE is_visible;
CREATE INDEX businesses_category_rating_idx ON businesses
  (city_id, category_id, rating_rank, id, rating_avg, lat, lng)
  INCLUDE (open_minutes) WHERE is_visible;
CREATE INDEX businesses_category_newest_idx ON businesses
  (city_id, category_id, created_at, id, rating_avg, lat, lng)
  INCLUDE (open_minutes) WHERE is_visible;
CREATE INDEX businesses_map_idx ON businesses (city_id, lat, lng, category_id, rating_avg)
  INCLUDE (open_minutes, id, rating_rank, created_at, point) WHERE is_visible;
CREATE INDEX businesses_distance_idx ON businesses USING gist (city_id, point)
  INCLUDE (id, rating_avg, open_minutes, lat, lng) WHERE is_visible;
-- Its predicate reserves this index for category filters. Without one, its scans are slow.
CREATE INDEX businesses_category_distance_idx ON businesses
  USING gist (city_id, category_id, point) INCLUDE (id, rating_avg, open_minutes, lat, lng)
  WHERE is_visible AND category_id > 0;
CREATE INDEX businesses_text_idx ON businesses
  USING gin (city_id, search_vector, open_hour_buckets)
  WITH (fastupdate = off) WHERE is_visible;
