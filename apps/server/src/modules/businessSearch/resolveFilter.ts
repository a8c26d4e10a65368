import {
  getMinuteOfWeek,
  type Bounds,
  type BusinessFilterQuery,
  type City,
} from '@townlane/contract';

import type { Context } from '../../context';
import { getLeafCategoryIds } from '../categories';
import type { BusinessFilter } from './filter';

function getViewport({ north, south, east, west }: BusinessFilterQuery): Bounds | undefined {
  if (north === undefined || south === undefined) return undefined;
  if (east === undefined || west === undefined) return undefined;
  return { north, south, east, west };
}

/** Converts every filter of a request except its text. */
export async function resolveFilter(
  { db, now }: Context,
  city: City,
  query: BusinessFilterQuery,
): Promise<BusinessFilter> {
  return {
    cityId: city.id,
    leafCategoryIds: query.categoryId ? await getLeafCategoryIds(db, query.categoryId) : undefined,
    openAtMinute: query.openNow ? getMinuteOfWeek(now, city.timeZone) : undefined,
    minRating: query.minRating,
    bounds: getViewport(query),
  };
}
