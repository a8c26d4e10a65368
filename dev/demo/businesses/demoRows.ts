import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { ROOT_DIRECTORY } from '../../paths';
import { scheduleNameSchema } from './schedules';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/demo/businesses');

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

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, fileName));
  return z.array(rowSchema).parse(parse(text, { columns: true, delimiter: '|' }));
}

export function readBusinessRows(): BusinessRow[] {
  return readRows('businesses.csv', businessRowSchema);
}

export function readReviewRows(): ReviewRow[] {
  return readRows('reviews.csv', reviewRowSchema);
}
