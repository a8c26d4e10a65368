import { z } from 'zod';

const MAX_INTEGER_ID = 2_147_483_647;
const MIN_YEAR = '1970';
const MAX_YEAR = '2200';
// Fits nanoseconds and an offset. PostgreSQL rejects a much longer fraction.
const MAX_TIMESTAMP_LENGTH = 35;

function isSupportedYear(isoText: string): boolean {
  return isoText >= MIN_YEAR && isoText < MAX_YEAR;
}

export const uuidSchema = z.uuid('This id is not valid.').toLowerCase();
export const idParamsSchema = z.object({ id: uuidSchema });

export const cityIdSchema = z.int('Choose a city.').min(1).max(MAX_INTEGER_ID);
export const categoryIdSchema = z.int('Choose a category.').min(1).max(MAX_INTEGER_ID);

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .max(MAX_TIMESTAMP_LENGTH, 'Choose a date and time.')
  .refine(isSupportedYear, 'Choose a closer date.');
export const dateSchema = z.iso
  .date('Choose a date.')
  .refine(isSupportedYear, 'Choose a closer date.');

/** Reads a number from a query or path parameter, which arrives as text. */
export function createNumberParamSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const booleanParamSchema = z.stringbool();
export const cityIdParamSchema = createNumberParamSchema(cityIdSchema);
export const categoryIdParamSchema = createNumberParamSchema(categoryIdSchema);
