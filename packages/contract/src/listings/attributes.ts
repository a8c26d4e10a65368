import { z } from 'zod';

import { createTextSchema } from '../common';
import type { ListingKind } from './kinds';

export const PROPERTY_TYPE_LABELS = {
  apartment: 'Apartment',
  house: 'House',
  room: 'Room',
  commercial: 'Commercial',
  land: 'Land',
};
export const FUEL_LABELS = {
  gasoline: 'Gasoline',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
};
export const TRANSMISSION_LABELS = { automatic: 'Automatic', manual: 'Manual' };
export const PRODUCT_TYPE_LABELS = {
  furniture: 'Furniture',
  home_garden: 'Home and garden',
  electronics: 'Electronics',
  sports: 'Sports and outdoors',
  clothing: 'Clothing and shoes',
  kids: 'Baby and kids',
  hobbies: 'Hobbies',
  tools: 'Tools',
};
export const CONDITION_LABELS = {
  new: 'New',
  like_new: 'Like new',
  used: 'Used',
  for_parts: 'For parts',
};
export const JOB_TYPE_LABELS = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  contract: 'Contract',
  temporary: 'Temporary',
  internship: 'Internship',
};
export const WORKPLACE_LABELS = { on_site: 'On-site', hybrid: 'Hybrid', remote: 'Remote' };

export const CAR_YEAR_MESSAGE = 'Enter the model year, such as 2019.';

function createChoiceSchema<Value extends string>(
  labels: Record<Value, string>,
): z.ZodType<Value, Value> {
  return z.enum(Object.keys(labels) as Value[], 'Choose one of the options.');
}

export const roomsSchema = z
  .int('Enter the number of rooms.')
  .min(0)
  .max(100, 'Enter at most 100 rooms.');
export const carYearSchema = z.int(CAR_YEAR_MESSAGE).min(1900).max(2200);
export const mileageKmSchema = z
  .int('Enter the mileage.')
  .min(0)
  .max(3_000_000, 'That mileage is too high.');
export const jobTypeSchema = createChoiceSchema(JOB_TYPE_LABELS);

const shortTextSchema = createTextSchema({ min: 0, max: 40 });

/** The attributes of each kind, as publishing requires them. */
export const LISTING_ATTRS_SCHEMAS = {
  realestate: z.object({
    /** 0 is a studio. */
    rooms: roomsSchema,
    areaSqm: z
      .number('Enter the area.')
      .positive()
      .max(100_000_000, 'That area is too large.')
      .nullish(),
    propertyType: createChoiceSchema(PROPERTY_TYPE_LABELS).nullish(),
  }),
  car: z.object({
    year: carYearSchema,
    mileageKm: mileageKmSchema,
    make: shortTextSchema.nullish(),
    model: shortTextSchema.nullish(),
    fuel: createChoiceSchema(FUEL_LABELS).nullish(),
    transmission: createChoiceSchema(TRANSMISSION_LABELS).nullish(),
  }),
  product: z.object({
    productType: createChoiceSchema(PRODUCT_TYPE_LABELS).nullish(),
    condition: createChoiceSchema(CONDITION_LABELS).nullish(),
  }),
  service: z.object({}),
  job: z.object({
    jobType: jobTypeSchema,
    workplace: createChoiceSchema(WORKPLACE_LABELS).nullish(),
  }),
};

/** The attributes of all kinds, each optional, as a draft holds them. */
export const listingAttrsSchema = z
  .object({
    ...LISTING_ATTRS_SCHEMAS.realestate.shape,
    ...LISTING_ATTRS_SCHEMAS.car.shape,
    ...LISTING_ATTRS_SCHEMAS.product.shape,
    ...LISTING_ATTRS_SCHEMAS.job.shape,
    rooms: roomsSchema.nullable(),
    year: carYearSchema.nullable(),
    mileageKm: mileageKmSchema.nullable(),
    jobType: jobTypeSchema.nullable(),
  })
  .partial();
export type ListingAttrs = z.infer<typeof listingAttrsSchema>;

/** Keeps the attributes that belong to `kind` and have a value. */
export function selectKindAttrs(kind: ListingKind, attrs: ListingAttrs): ListingAttrs {
  const { shape } = LISTING_ATTRS_SCHEMAS[kind];
  return Object.fromEntries(
    Object.entries(attrs).filter(
      ([name, value]) => name in shape && value !== null && value !== '',
    ),
  );
}
