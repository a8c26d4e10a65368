import { z } from 'zod';

export interface TextLimits {
  min: number;
  max: number;
}

export const TITLE_LIMITS: TextLimits = { min: 5, max: 100 };
export const DESCRIPTION_LIMITS: TextLimits = { min: 0, max: 3000 };

// With the u flag, the range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL's text and jsonb types reject NUL and lone surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\u0000') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Trimmed text whose length in code points is within `limits`. Use it for all free text. */
export function createTextSchema({ min, max }: TextLimits): z.ZodString {
  const tooShortMessage = min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`;
  return z
    .string({ error: 'Fill this in.' })
    .trim()
    .refine(isStorableText, 'Remove the unsupported characters.')
    .refine((text) => countCodePoints(text) >= min, tooShortMessage)
    .refine((text) => countCodePoints(text) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

export const titleSchema = createTextSchema(TITLE_LIMITS);
export const descriptionSchema = createTextSchema(DESCRIPTION_LIMITS);
export const searchTextSchema = createTextSchema({ min: 0, max: 100 });
