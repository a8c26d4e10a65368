import { z } from 'zod';

import { readDemoRows } from '../readDemoRows';
import { scheduleNameSchema } from './schedules';

const businessRowSchema = z.object({
  name: z.string(),
  categoryId: z.coerce.number(),
  address: z.string(),
  schedule: scheduleNameSchema,
  /** Emoji characters and product photo file names. The first is the logo. */
  images: z.string().transform((text) => text.split(' ').filter(Boolean)),
  description: z.string(),
  /** The newest review. A business without one has no reviews at all. */
  review: z.string(),
});
export type BusinessRow = z.infer<typeof businessRowSchema>;

const reviewRowSchema = z.object({
  /** A top-level category's reviews suit all of its children. */
  categoryId: z.coerce.number(),
  stars: z.coerce.number(),
  text: z.string(),
  reply: z.string(),
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

export function readBusinessRows(): BusinessRow[] {
  return readDemoRows('businesses/businesses.csv', businessRowSchema);
}

export function readReviewRows(): ReviewRow[] {
  return readDemoRows('businesses/reviews.csv', reviewRowSchema);
}
