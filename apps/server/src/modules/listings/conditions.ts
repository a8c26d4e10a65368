import type { ListingFilters } from '@townlane/contract';

import type { SqlParameters } from '../../db/query';
import { buildActiveListingSql } from '../../db/visibilitySql';
import type { TextQuery } from '../textSearch';

export interface ListingCriteria extends ListingFilters {
  cityId: number;
  /** The currency of the price range. */
  currency: string;
  textQuery: TextQuery | null;
  now: Date;
}

/** The conditions, on the alias `listing`, of the public listings that match `criteria`. */
export function buildListingConditions(
  criteria: ListingCriteria,
  parameters: SqlParameters,
): string[] {
  const { minPrice, maxPrice, minRooms, minYear, maxYear, maxMileageKm, jobType } = criteria;
  const conditions = [buildActiveListingSql('listing', parameters.addValue(criteria.now))];

  function addComparison(comparisonSql: string, value: unknown): void {
    if (value !== undefined) conditions.push(`${comparisonSql} ${parameters.addValue(value)}`);
  }
  addComparison('listing.city_id =', criteria.cityId);
  addComparison('listing.kind =', criteria.kind);
  addComparison('listing.deal_type =', criteria.dealType);
  addComparison('listing.comparable_price >=', minPrice);
  addComparison('listing.comparable_price <=', maxPrice);
  addComparison('listing.rooms >=', minRooms);
  addComparison('listing.year >=', minYear);
  addComparison('listing.year <=', maxYear);
  addComparison('listing.mileage_km <=', maxMileageKm);
  addComparison('listing.job_type =', jobType);
  addComparison('listing.search_vector @@', criteria.textQuery?.inAnyField);
  if ((minPrice ?? maxPrice) !== undefined) addComparison('listing.currency =', criteria.currency);

  // An attribute filter implies its kind. Stating the kind lets the planner use that kind's index.
  if (minRooms !== undefined) conditions.push(`listing.kind = 'realestate'`);
  if ((minYear ?? maxYear ?? maxMileageKm) !== undefined) conditions.push(`listing.kind = 'car'`);
  if (jobType !== undefined) conditions.push(`listing.kind = 'job'`);
  return conditions;
}
