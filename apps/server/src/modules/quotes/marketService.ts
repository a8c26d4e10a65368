import type { QuoteMarket, QuoteMarketQuery } from '@townlane/contract';
import { subHours } from 'date-fns';

import type { Context } from '../../context';
import { getLeafCategory } from '../categories';
import { getCity } from '../cities';
import {
  countMatchingBusinesses,
  countOpenCityRequests,
  findPriceQuartiles,
} from './marketQueries';

const PRICE_SAMPLE_HOURS = 365 * 24;

/** A quartile can equal one business's exact price, so only two significant digits are shown. */
function roundPrice(price: number): number {
  return Math.round(Number(price.toPrecision(2)));
}

export async function getQuoteMarket(
  { db, now }: Context,
  customerId: string,
  query: QuoteMarketQuery,
): Promise<QuoteMarket> {
  const { currency } = await getCity(db, query.cityId);
  await getLeafCategory(db, query.categoryId);

  const businessCount = await countMatchingBusinesses(db, customerId, query);
  const quartiles = await findPriceQuartiles(db, query, subHours(now, PRICE_SAMPLE_HOURS));
  const usualPriceRange = quartiles && {
    low: roundPrice(quartiles.first),
    high: roundPrice(quartiles.third),
    currency,
  };
  return { businessCount, usualPriceRange };
}

/** The requests that wait for offers in a city, counted up to MAX_EXACT_COUNT + 1. */
export function countOpenRequests({ db, now }: Context, cityId: number): Promise<number> {
  return countOpenCityRequests(db, cityId, now);
}
