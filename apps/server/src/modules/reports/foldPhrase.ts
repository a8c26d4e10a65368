import { isUnspaced, splitWords } from '../textSearch';

const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Folded words joined by spaces. In a script without spaces, each character counts as a word. */
export function foldPhrase(text: string): string {
  return splitWords(text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .flatMap((word) => (isUnspaced(word) ? Array.from(word) : word))
    .join(' ');
}
