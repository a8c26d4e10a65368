import { listingAttrsSchema, pricePeriodSchema, type ListingKind } from '@townlane/contract';
import { z } from 'zod';

import { readDemoRows } from '../readDemoRows';

const KILOMETERS_PER_MILE = 1.609344;
const SQUARE_METERS_PER_SQUARE_FOOT = 0.09290304;

const listingRowSchema = z
  .looseObject({
    title: z.string(),
    /** "customer", a business's name, or blank for a resident. */
    seller: z.string(),
    district: z.string(),
    ageHours: z.coerce.number(),
    status: z.enum(['', 'draft', 'closed']),
    dollars: z.coerce.number(),
    period: pricePeriodSchema.or(z.literal('')),
    images: z.string().transform((text) => text.split(' ').filter(Boolean)),
    description: z.string(),
    rooms: z.coerce.number().optional(),
    squareFeet: z.coerce.number().optional(),
    year: z.coerce.number().optional(),
    miles: z.coerce.number().optional(),
  })
  .transform((row) => ({
    ...row,
    attrs: listingAttrsSchema.parse({
      ...row,
      areaSqm: row.squareFeet && row.squareFeet * SQUARE_METERS_PER_SQUARE_FOOT,
      mileageKm: row.miles && Math.round(row.miles * KILOMETERS_PER_MILE),
    }),
  }));
export type ListingRow = z.infer<typeof listingRowSchema>;

export function readListingRows(kind: ListingKind): ListingRow[] {
  return readDemoRows(`listings/${kind}.csv`, listingRowSchema);
}
