import { getDistanceMeters } from '@townlane/contract';

import { foldName } from '../cities';
import type { RegisteredBusiness } from './businessStagingQueries';
import type { SourceBusiness } from './parseBusinessRow';

const MAX_PIN_DISTANCE_METERS = 100;
// The pin of a business that travels to customers is rounded.
const MAX_ROUNDED_PIN_DISTANCE_METERS = 400;

/** The comparison key of a business name. A name without letters or digits is its own key. */
export function foldBusinessName(name: string): string {
  return foldName(name).replaceAll(' ', '') || name;
}

/** True for "12 Main St" and "12 Main St, Springfield". */
function isSameAddress(first: string, second: string): boolean {
  const firstKey = `${foldName(first)} `;
  const secondKey = `${foldName(second)} `;
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

function isSameLocation(business: RegisteredBusiness, { address, point }: SourceBusiness): boolean {
  if (address && isSameAddress(address, business.address)) return true;
  if (!point || business.locationPrecision === 'city') return false;

  const maxDistanceMeters = business.travelsToCustomers
    ? MAX_ROUNDED_PIN_DISTANCE_METERS
    : MAX_PIN_DISTANCE_METERS;
  return getDistanceMeters(business, point) <= maxDistanceMeters;
}

/** Finds the business that an owner registered before its source row was imported. */
export class RegisteredBusinessIndex {
  private readonly businessesByName = new Map<string, RegisteredBusiness[]>();

  constructor(businesses: RegisteredBusiness[]) {
    for (const business of businesses) {
      const key = foldBusinessName(business.name);
      const candidates = this.businessesByName.get(key) ?? [];
      candidates.push(business);
      this.businessesByName.set(key, candidates);
    }
  }

  findBusinessId(source: SourceBusiness): string | null {
    const candidates = this.businessesByName.get(foldBusinessName(source.name));
    return candidates?.find((business) => isSameLocation(business, source))?.id ?? null;
  }
}
