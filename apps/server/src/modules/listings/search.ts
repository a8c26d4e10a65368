import type {
  Coordinates,
  ListingCount,
  ListingQuery,
  ListingSearch,
  ListingSearchPage,
  City,
} from '@townlane/contract';

import type { Context } from '../../context';
import { serializePage, type JsonText } from '../../db/jsonText';
import { createPage, parseCursor } from '../../db/pagination';
import type { Database } from '../../db/query';
import { getCity } from '../cities';
import { searchWithCorrection } from '../textSearch';
import type { ListingCriteria } from './conditions';
import { serializePublicListings } from './queries';
import {
  countMatchingListings,
  distanceKeysetSchema,
  listKeysetsByDistance,
  listKeysetsByNewest,
  listKeysetsByPrice,
  priceKeysetSchema,
  newestKeysetSchema,
} from './searchQueries';

/** Runs `listRows` for `search`, and again with corrected text if that finds nothing. */
function runSearch<Row>(
  { db, now }: Context,
  city: City,
  search: ListingSearch,
  listRows: (criteria: ListingCriteria) => Promise<Row[]>,
): Promise<{ rows: Row[]; correctedQuery: string | null }> {
  const currency = search.currency ?? city.currency;
  return searchWithCorrection(db, { table: 'listings', cityId: city.id }, search.q, (textQuery) =>
    listRows({ ...search, currency, textQuery, now }),
  );
}

function listKeysets(
  db: Database,
  criteria: ListingCriteria,
  origin: Coordinates,
  { sort = 'newest', cursor, limit }: ListingQuery,
): Promise<{ id: string }[]> {
  if (sort === 'newest')
    return listKeysetsByNewest(db, criteria, parseCursor(cursor, newestKeysetSchema), limit + 1);
  if (sort === 'distance') {
    const after = parseCursor(cursor, distanceKeysetSchema);
    return listKeysetsByDistance(db, criteria, origin, after, limit + 1);
  }
  return listKeysetsByPrice(db, criteria, parseCursor(cursor, priceKeysetSchema), limit + 1);
}

export async function searchListings(
  context: Context,
  query: ListingQuery,
): Promise<JsonText<ListingSearchPage>> {
  const { db, now } = context;
  const city = await getCity(db, query.cityId);
  const origin = { lat: query.lat ?? city.lat, lng: query.lng ?? city.lng };
  const { rows, correctedQuery } = await runSearch(context, city, query, (criteria) =>
    listKeysets(db, criteria, origin, query),
  );

  const { items, nextCursor } = createPage(rows, query.limit, (keyset) => keyset);
  const ids = items.map((keyset) => keyset.id);
  const listings = await serializePublicListings(db, ids, origin, now);
  return serializePage(listings, { nextCursor, correctedQuery });
}

export async function countListings(
  context: Context,
  search: ListingSearch,
): Promise<ListingCount> {
  const city = await getCity(context.db, search.cityId);
  const { rows } = await runSearch(context, city, search, async (criteria) => {
    const count = await countMatchingListings(context.db, criteria);
    return count > 0 ? [count] : [];
  });
  return { count: rows[0] ?? 0 };
}
