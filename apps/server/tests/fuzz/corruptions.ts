import fc from 'fast-check';

import { resolveSchema } from './jsonSchema';

const RANDOM_VALUE_COUNT = 2;
let nextSeed = Number(process.env.FUZZ_SEED ?? 1) * 100_000;

const DEEP_VALUE = JSON.parse('['.repeat(200) + ']'.repeat(200));
const WRONG_TYPES = [undefined, null, true, '', ['a', 'b'], { toString: 1 }];
const NUMBERS = [0, -1, 1.5, 2 ** 31 - 1, -(2 ** 31), 2 ** 53 - 1, 1e308, 5e-324, 'NaN'];
const IDS = [7, 'a\0', '00000000-0000-4000-8000-000000000000'];
const TEXTS = [7, 'a\0b', 'a\ud800', '\u0301\u200b', `'"\\%_:*&|!(<`, '__proto__', '9'.repeat(30)];
const DATES = ['0000-01-01', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];
const TIMES = ['T23:59:60Z', 'T00:00:00+23:59', 'T23:59:59-23:59', `T00:00:00.${'9'.repeat(200)}Z`];

function listTextValues(text: string, { maxLength = 300 }) {
  if (/^[0-9a-f-]{36}$/.test(text)) return IDS;
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    const [date, time] = [text.slice(0, 10), text.slice(10)];
    return [...DATES.map((other) => other + time), ...TIMES.map((other) => date + other)];
  }
  // U+20000 takes four bytes, and U+FDFA normalizes to 18 characters.
  return [...TEXTS, ...['\u{20000}', '\ufdfa'].map((character) => character.repeat(maxLength))];
}

function listRandomValues(value: unknown) {
  const sameType = typeof value === 'number' ? fc.double() : fc.string({ unit: 'binary' });
  return fc.sample(fc.oneof(sameType, fc.jsonValue({ maxDepth: 2 })), {
    seed: nextSeed++,
    numRuns: RANDOM_VALUE_COUNT,
  });
}

function listReplacements(value: unknown, schema) {
  const bounds = [schema.minimum, schema.maximum].filter((bound) => bound !== undefined);
  const replacements = [...WRONG_TYPES, ...bounds, ...listRandomValues(value)];
  if (schema.enum) return [...replacements, ...schema.enum, 'constructor'];
  if (typeof value === 'number') return [...replacements, ...NUMBERS];
  if (typeof value === 'string') return [...replacements, ...listTextValues(value, schema)];
  return [...replacements, DEEP_VALUE];
}

/** Returns copies of the object or array `container`, each with one part replaced at any depth. */
export function corruptParts(container: object, unresolvedSchema?) {
  const schema = resolveSchema(unresolvedSchema);
  return Object.entries(container).flatMap(([key, part]) =>
    corruptValue(part, schema.properties?.[key] ?? schema.items).map((replacement) =>
      Array.isArray(container)
        ? container.with(Number(key), replacement)
        : { ...container, [key]: replacement },
    ),
  );
}

export function corruptValue(value: unknown, schema?) {
  const replacements = listReplacements(value, resolveSchema(schema));
  if (typeof value !== 'object' || value === null) return replacements;
  return [...replacements, ...corruptParts(value, schema)];
}

/** Returns cursors that keep the encoding and shape of `cursor`. */
export function forgeCursors(cursor: string) {
  const keyset = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return corruptValue(keyset).map((forgedKeyset) =>
    Buffer.from(JSON.stringify(forgedKeyset ?? null)).toString('base64url'),
  );
}
