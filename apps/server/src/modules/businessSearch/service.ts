import {
  mergeBounds,
  type Business,
  type BusinessCount,
  type BusinessFilterQuery,
  type BusinessMap,
  type BusinessSearchPage,
  type BusinessSearchQuery,
  type City,
  type Coordinates,
} from '@townlane/contract';

import type { Context } from '../../context';
import { serializePage, type JsonText } from '../../db/jsonText';
import { createPage } from '../../db/pagination';
import { listBusinessesByIds, serializeVisibleBusinesses } from '../businesses';
import { getCity } from '../cities';
import { searchWithCorrection, type TextSearchResult } from '../textSearch';
import { mergeOverlappingClusters } from './clusters';
import type { BusinessFilter } from './filter';
import { countMatches, listSortPositions } from './listQueries';
import { listGridCells } from './mapQueries';
import { parseSearchCursor } from './parseSearchCursor';
import { resolveFilter } from './resolveFilter';

/** Runs `listRows` with the filters of `query`, correcting its text if needed. */
async function runSearch<Row>(
  context: Context,
  city: City,
  query: BusinessFilterQuery,
  listRows: (filter: BusinessFilter, tiers?: string[]) => Promise<Row[]>,
): Promise<TextSearchResult<Row>> {
  const filter = await resolveFilter(context, city, query);
  const scope = { table: 'businesses', cityId: city.id } as const;
  return searchWithCorrection(context.db, scope, query.q, (textQuery) =>
    listRows({ ...filter, tsquery: textQuery?.inAnyField }, textQuery?.tiers),
  );
}

export async function searchBusinesses(
  context: Context,
  query: BusinessSearchQuery,
): Promise<JsonText<BusinessSearchPage>> {
  const { sort, limit } = query;
  const after = parseSearchCursor(query.cursor, sort);
  const offset = after?.offset ?? 0;
  const city = await getCity(context.db, query.cityId);
  const origin = { lat: query.lat ?? city.lat, lng: query.lng ?? city.lng };

  const { rows, correctedQuery } = await runSearch(context, city, query, (filter, tiers) =>
    listSortPositions(context.db, {
      filter,
      sort,
      tiers,
      origin,
      after,
      offset,
      rowCount: limit + 1,
    }),
  );
  const { items, nextCursor } = createPage(rows, limit, (position) => ({
    ...position,
    sort,
    offset: offset + limit,
  }));
  const businessIds = items.map((position) => position.id);
  const businesses = await serializeVisibleBusinesses(context.db, businessIds, origin, context.now);
  return serializePage(businesses, {
    nextCursor,
    isDistanceFromCityCenter: query.lat === undefined,
    correctedQuery,
  });
}

/** The start of the rating order, where businesses with fewer than 3 reviews come last. */
export async function listTopRatedBusinesses(
  context: Context,
  city: City,
  origin: Coordinates | null,
  limit: number,
): Promise<Business[]> {
  const positions = await listSortPositions(context.db, {
    filter: { cityId: city.id },
    sort: 'rating',
    origin: city,
    after: null,
    rowCount: limit,
  });
  const businessIds = positions.map((position) => position.id);
  return listBusinessesByIds(context, businessIds, origin);
}

export async function countBusinesses(
  context: Context,
  query: BusinessFilterQuery,
): Promise<BusinessCount> {
  const city = await getCity(context.db, query.cityId);
  const { rows } = await runSearch(context, city, query, async (filter) => {
    const count = await countMatches(context.db, filter);
    return count > 0 ? [{ count }] : [];
  });
  return rows[0] ?? { count: 0 };
}

export async function getBusinessMap(
  context: Context,
  query: BusinessFilterQuery,
): Promise<BusinessMap> {
  const city = await getCity(context.db, query.cityId);
  const { rows, correctedQuery } = await runSearch(context, city, query, async (filter) =>
    mergeOverlappingClusters(await listGridCells(context.db, filter)),
  );
  const bounds = rows.length > 0 ? rows.map((cluster) => cluster.bounds).reduce(mergeBounds) : null;
  return { items: rows, bounds, correctedQuery };
}
