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
CREATE INDEX search_words_suffix_idx ON search_words (city_id, source_table, reverse(word))
  INCLUDE (word);
