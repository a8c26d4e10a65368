import { MAX_BADGE_COUNT } from '@townlane/contract';

import { queryRows, SqlParameters, type Database } from '../../db/query';
import { buildListingConditions } from '../listings';
import { parseTextQuery } from '../textSearch';
import type { SavedSearchRow } from './queries';

export interface MatchScope extends Pick<
  SavedSearchRow,
  'id' | 'userId' | 'search' | 'cityCurrency'
> {
  publishedAfter: string;
  publishedUntil: string;
}

export interface Matches {
  savedSearchId: string;
  /** The newest, up to MAX_BADGE_COUNT + 1. */
  listingIds: string[];
}

function buildMatchesSql(scope: MatchScope, now: Date, parameters: SqlParameters): string {
  const { search } = scope;
  const currency = search.currency ?? scope.cityCurrency;
  const textQuery = parseTextQuery(search.q ?? '');
  const conditions = buildListingConditions({ ...search, currency, textQuery, now }, parameters);
  const userIdSql = parameters.addValue(scope.userId);
  return `
    SELECT ${parameters.addValue(scope.id)}::uuid AS "savedSearchId", ARRAY(
      SELECT listing.id
      FROM listings listing
      WHERE ${conditions.join(' AND ')}
        AND listing.published_at > ${parameters.addValue(scope.publishedAfter)}
        AND listing.published_at <= ${parameters.addValue(scope.publishedUntil)}
        AND listing.owner_id <> ${userIdSql}
        AND listing.owner_id NOT IN (
          SELECT other_user_id FROM blocked_pairs WHERE user_id = ${userIdSql}
        )
      ORDER BY listing.published_at DESC
      LIMIT ${MAX_BADGE_COUNT + 1}
    ) AS "listingIds"`;
}

/** Runs all of `scopes` in one statement. The user's own listings and blocked sellers never match. */
export async function listMatches(
  db: Database,
  scopes: MatchScope[],
  now: Date,
): Promise<Matches[]> {
  if (scopes.length === 0) return [];

  const parameters = new SqlParameters();
  const selects = scopes.map((scope) => buildMatchesSql(scope, now, parameters));
  return queryRows(db, selects.join(' UNION ALL '), parameters.values);
}
