export interface BundledTable {
  /** A CSV file or a gzipped JSON Lines file in data/. */
  fileName: string;
  /** Runs before the first batch. */
  resetSql?: string;
  /** Runs for each batch of rows, which `$1` holds as a JSON array. */
  insertSql: string;
  /** Runs after the last batch. */
  finalizeSql: string;
}

/** In foreign key order. Cities and categories are never deleted, because users' rows refer to them. */
export const BUNDLED_TABLES: BundledTable[] = [
  {
    fileName: 'categories.csv',
    insertSql: `
      INSERT INTO categories (id, parent_id, name, icon, synonyms, quote_hint)
      SELECT id, nullif(parent_id, '')::integer, name, icon, string_to_array(synonyms, '|'),
        nullif(quote_hint, '')
      FROM json_to_recordset($1)
        AS source (id integer, parent_id text, name text, icon text, synonyms text, quote_hint text)
      ON CONFLICT (id) DO UPDATE
      SET parent_id = excluded.parent_id, name = excluded.name, icon = excluded.icon,
        synonyms = excluded.synonyms, quote_hint = excluded.quote_hint`,
    finalizeSql: 'ANALYZE categories',
  },
  {
    fileName: 'cities.jsonl.gz',
    insertSql: `
      INSERT INTO cities (id, name, folded_name, alternate_names, name_words, qualifier_words,
        region, country_code, country, time_zone, currency, population, lat, lng)
      SELECT id, name, folded_name, alternate_names,
        array_to_string(folded_name || alternate_names, ' ')::tsvector, qualifier_words,
        region, country_code, country, time_zone, currency, population, lat, lng
      FROM json_populate_recordset(NULL::cities, $1)
      ON CONFLICT (id) DO UPDATE
      SET name = excluded.name, folded_name = excluded.folded_name,
        alternate_names = excluded.alternate_names, name_words = excluded.name_words,
        qualifier_words = excluded.qualifier_words, region = excluded.region,
        country_code = excluded.country_code, country = excluded.country,
        time_zone = excluded.time_zone, currency = excluded.currency,
        population = excluded.population, lat = excluded.lat, lng = excluded.lng`,
    finalizeSql: `
      SELECT gin_clean_pending_list('cities_name_words_idx');
      ANALYZE cities (id, name_words, lat, population)`,
  },
  {
    fileName: 'districts.jsonl.gz',
    resetSql: 'DELETE FROM districts',
    insertSql: `
      INSERT INTO districts (city_id, name, folded_name, lat, lng)
      SELECT city_id, name, folded_name, lat, lng
      FROM json_populate_recordset(NULL::districts, $1)`,
    finalizeSql: 'ANALYZE districts (city_id)',
  },
  {
    fileName: 'streets.jsonl.gz',
    insertSql: `
      INSERT INTO streets (city_id, street_key, name, core_name, lookup_keys, search_words,
        centerline)
      SELECT city_id, street_key, name, core_name, lookup_keys, search_words, centerline
      FROM json_populate_recordset(NULL::streets, $1)
      ON CONFLICT (city_id, street_key) DO UPDATE
      SET name = excluded.name, core_name = excluded.core_name, lookup_keys = excluded.lookup_keys,
        search_words = excluded.search_words, centerline = excluded.centerline`,
    finalizeSql: 'ANALYZE streets',
  },
  {
    fileName: 'address_blocks.jsonl.gz',
    resetSql: 'DELETE FROM address_blocks WHERE is_bundled',
    insertSql: `
      INSERT INTO address_blocks (city_id, street_key, block_index, postcode, is_bundled, houses,
        lat, lng)
      SELECT city_id, street_key, block_index, '', true, houses, lat, lng
      FROM json_populate_recordset(NULL::address_blocks, $1)`,
    finalizeSql: 'ANALYZE address_blocks (city_id, street_key)',
  },
  {
    fileName: 'postcodes.jsonl.gz',
    insertSql: `
      INSERT INTO postcodes (country_code, postcode, lat, lng)
      SELECT country_code, postcode, lat, lng
      FROM json_populate_recordset(NULL::postcodes, $1)
      ON CONFLICT (country_code, postcode) DO UPDATE SET lat = excluded.lat, lng = excluded.lng`,
    finalizeSql: 'ANALYZE postcodes (country_code, postcode)',
  },
];
