import {
  addDaysToDate,
  eventFieldsSchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  getLocalDate,
  parseLocalDateTime,
  type Business,
  type CityEvent,
  type GeocodeResult,
} from '@townlane/contract';
import type { z } from 'zod';

export const eventFormSchema = eventFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({ address: geocodeQuerySchema.shape.address, pin: geocodeResultSchema.nullable() });
export type EventFormValues = z.input<typeof eventFormSchema>;

function getPin({ lat, lng, locationPrecision }: Business | CityEvent): GeocodeResult {
  return { lat, lng, precision: locationPrecision };
}

/** Tomorrow evening, at the business's premises unless its street is private. */
export function createEmptyValues(timeZone: string, business?: Business): EventFormValues {
  const tomorrow = addDaysToDate(getLocalDate(new Date(), timeZone), 1);
  const premises = business?.travelsToCustomers ? undefined : business;
  return {
    title: '',
    description: '',
    imageUrl: null,
    startsAt: parseLocalDateTime(tomorrow, '18:00', timeZone).toISOString(),
    endsAt: parseLocalDateTime(tomorrow, '20:00', timeZone).toISOString(),
    venueName: premises?.name ?? '',
    address: premises?.address ?? '',
    pin: premises ? getPin(premises) : null,
  };
}

export function convertEventToValues(event: CityEvent): EventFormValues {
  const { title, description, imageUrl, startsAt, endsAt, venueName, address } = event;
  return { title, description, imageUrl, startsAt, endsAt, venueName, address, pin: getPin(event) };
}
