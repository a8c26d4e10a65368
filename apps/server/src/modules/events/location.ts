import { type Business, type City, type EventFields, findPoint } from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Database } from '../../db/query';
import { locateBusiness } from '../businesses';
import type { EventLocation } from './queries';

/** The business's own premises, without the street of an owner who works from home. */
export function getBusinessLocation(business: Business): EventLocation {
  const { lat, lng, locationPrecision } = business;
  const address = business.travelsToCustomers ? (business.district ?? '') : business.address;
  return { address, lat, lng, locationPrecision };
}

/** Resolves the address and pin of a request. Without either, the venue is `fallback`. */
export async function locateEvent(
  db: Database,
  city: City,
  input: Pick<EventFields, 'address' | 'lat' | 'lng'>,
  fallback: EventLocation | null,
): Promise<EventLocation> {
  const { address = '' } = input;
  const pin = findPoint(input);
  if (!pin && !address) {
    if (!fallback) throw createFieldError('address', 'Fill this in.');
    return fallback;
  }
  const point = await locateBusiness(db, city, { address, pin, travelsToCustomers: false });
  return { address, lat: point.lat, lng: point.lng, locationPrecision: point.locationPrecision };
}

/** The location after an edit. A new address without a pin is geocoded again. */
export async function relocateEvent(
  db: Database,
  city: City,
  event: EventLocation,
  changes: Pick<EventFields, 'address' | 'lat' | 'lng'>,
): Promise<EventLocation> {
  const { address = event.address, lat = event.lat, lng = event.lng } = changes;
  const unmoved = { address, lat, lng, locationPrecision: event.locationPrecision };
  const isUnchanged = address === event.address && lat === event.lat && lng === event.lng;
  return isUnchanged ? unmoved : locateEvent(db, city, { ...changes, address }, unmoved);
}
