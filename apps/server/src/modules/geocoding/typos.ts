// In a shorter word, one edit too often makes another real name.
const MIN_TYPO_WORD_LENGTH = 4;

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

/** Returns `word` and its forms with one letter deleted. A word and its typo share one of them. */
export function listDeletionVariants(word: string): string[] {
  const characters = Array.from(word);
  if (characters.length < MIN_TYPO_WORD_LENGTH) return [word];
  const variants = characters.flatMap((character, index) =>
    /\d/.test(character) ? [] : [characters.toSpliced(index, 1).join('')],
  );
  return [word, ...variants];
}
