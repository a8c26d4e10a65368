// In a shorter word, one edit too often makes another real name.
const MIN_TYPO_WORD_LENGTH = 4;
// Bounds the number of keys that a long name has.
const MAX_KEY_LETTER_COUNT = 10;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** True when one inserted, deleted, replaced or transposed letter turns `typed` into `expected`. */
export function isOneEditApart(typed: string, expected: string): boolean {
  if (typed === expected || Math.abs(typed.length - expected.length) > 1) return false;
  if (extractDigits(typed) !== extractDigits(expected)) return false;

  let index = 0;
  while (typed[index] === expected[index]) index += 1;
  const typedRest = typed.slice(index);
  const expectedRest = expected.slice(index);
  const transposedRest = typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2);
  return (
    typedRest.slice(1) === expectedRest ||
    typedRest === expectedRest.slice(1) ||
    typedRest.slice(1) === expectedRest.slice(1) ||
    transposedRest === expectedRest
  );
}

export function isTypoOf(typedName: string, expectedName: string): boolean {
  const isLongEnough = Math.max(typedName.length, expectedName.length) >= MIN_TYPO_WORD_LENGTH;
  return isLongEnough && isOneEditApart(typedName, expectedName);
}

function extractKeyLetters(name: string): string[] {
  return Array.from(name.replace(/\d/g, '')).slice(0, MAX_KEY_LETTER_COUNT);
}

export function createLookupKey(name: string): string {
  return extractKeyLetters(name).join('') + extractDigits(name);
}

/** Lists the key of `name` and its forms with one letter deleted. A name and its typo share one. */
export function listTypoKeys(name: string): string[] {
  const letters = name.length < MIN_TYPO_WORD_LENGTH ? [] : extractKeyLetters(name);
  const digits = extractDigits(name);
  const deletions = letters.map((_, index) => letters.toSpliced(index, 1).join('') + digits);
  return [createLookupKey(name), ...deletions];
}
