import { queryRows, type Database } from '../../db/query';
import type { SearchTable } from './searchDocument';
import { buildTextQuery } from './textQuery';

const MAX_SAMPLED_ROW_COUNT = 100;
const MAX_CANDIDATE_COUNT = 5;

/** Identifies one dictionary. */
export interface SearchScope {
  table: SearchTable;
  cityId: number;
}

export interface CandidateFilter {
  /** A candidate starts with `prefix` or ends with `suffix`. */
  prefix: string;
  suffix: string;
  /** A candidate matches one of these LIKE patterns, as a whole or at its start. */
  wordPatterns: string[];
  prefixPatterns: string[];
}

export async function insertMissingWords(
  db: Database,
  { table, cityId }: SearchScope,
  sourceIdByWord: Map<string, string>,
): Promise<void> {
  // The count probes the index once a word, where NOT EXISTS would read the whole dictionary.
  await db.query(
    `INSERT INTO search_words (source_table, city_id, word, source_id)
     SELECT $1, $2, entry.word, entry.source_id
     FROM unnest($3::text[], $4::uuid[]) AS entry (word, source_id)
     WHERE 0 = (
       SELECT count(*) FROM search_words
       WHERE source_table = $1 AND city_id = $2 AND word = entry.word
     )`,
    [table, cityId, [...sourceIdByWord.keys()], [...sourceIdByWord.values()]],
  );
}

/** Words that match a pattern in full come first, then the shortest. */
export function listCandidateWords(
  db: Database,
  { table, cityId }: SearchScope,
  { prefix, suffix, wordPatterns, prefixPatterns }: CandidateFilter,
): Promise<{ word: string; isFullMatch: boolean }[]> {
  return queryRows(
    db,
    `SELECT word, word LIKE ANY ($5) AS "isFullMatch"
     FROM search_words
     WHERE source_table = $1 AND city_id = $2
       AND (word LIKE $3 || '%' OR reverse(word) LIKE reverse($4) || '%')
       AND word LIKE ANY ($6)
     GROUP BY word
     ORDER BY "isFullMatch" DESC, length(word), word
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [table, cityId, prefix, suffix, wordPatterns, [...wordPatterns, ...prefixPatterns]],
  );
}

/** True if the row that the dictionary names for `word` is visible and still contains it. */
export async function hasVisibleSource(
  db: Database,
  { table, cityId }: SearchScope,
  word: string,
): Promise<boolean> {
  const rows = await queryRows<{ isMatch: boolean | null }>(
    db,
    `SELECT (
       SELECT is_visible AND city_id = $2 AND search_vector @@ $4::tsquery
       FROM ${table} WHERE id = entry.source_id
     ) AS "isMatch"
     FROM search_words entry
     WHERE source_table = $1 AND city_id = $2 AND word = $3`,
    [table, cityId, word, buildTextQuery([word]).inAnyField],
  );
  return rows.some((row) => row.isMatch);
}

/** The ids of up to MAX_SAMPLED_ROW_COUNT visible rows that match `word`. */
export async function sampleMatchingIds(
  db: Database,
  { table, cityId }: SearchScope,
  word: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM ${table}
     WHERE is_visible AND city_id = $1 AND search_vector @@ $2::tsquery
     LIMIT ${MAX_SAMPLED_ROW_COUNT}`,
    [cityId, buildTextQuery([word]).inAnyField],
  );
  return rows.map((row) => row.id);
}

export function listSearchScopes(db: Database): Promise<SearchScope[]> {
  return queryRows(
    db,
    'SELECT DISTINCT city_id AS "cityId", source_table AS "table" FROM search_words',
  );
}

/** Deletes and returns the words whose source row is gone or no longer contains them. */
export async function deleteOrphanedWords(
  db: Database,
  { table, cityId }: SearchScope,
): Promise<string[]> {
  const rows = await queryRows<{ word: string }>(
    db,
    `DELETE FROM search_words entry
     WHERE source_table = $1 AND city_id = $2 AND NOT EXISTS (
       SELECT FROM ${table} source
       WHERE source.id = entry.source_id AND source.city_id = $2
         AND source.search_vector @@ format($3, entry.word)::tsquery
     )
     RETURNING word`,
    [table, cityId, buildTextQuery(['%1$s']).inAnyField],
  );
  return rows.map((row) => row.word);
}
