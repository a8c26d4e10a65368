import type { Rejection } from './ImportReport';

// How databases, spreadsheets and data frames export a missing value.
const MISSING_VALUES = new Set([
  'NULL',
  'null',
  '\\N',
  'NA',
  'N/A',
  'n/a',
  '#N/A',
  'NaN',
  'nan',
  'None',
  '-',
]);
// Zero-width spaces, control characters other than whitespace, and lone surrogates.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\uFEFF\p{Surrogate}]|(?!\s)\p{Control}/gu;

/** A data row with its trimmed values, or the reason that it cannot be read. */
export type SourceRow<Column extends string> = { lineNumber: number } & (
  { values: Record<Column, string> } | Rejection
);

/** Returns text that PostgreSQL can store, and "" for a missing value. */
export function cleanValue(text: string): string {
  const value = text.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFC').trim();
  return MISSING_VALUES.has(value) ? '' : value;
}
