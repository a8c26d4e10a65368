import { splitFoldedWords } from '../cities';

// Longer words are truncated in documents and queries alike, which bounds the number of prefixes.
const MAX_WORD_LENGTH = 24;

const UNSPACED_SCRIPTS = [
  'Han',
  'Hiragana',
  'Katakana',
  'Hangul',
  'Thai',
  'Lao',
  'Khmer',
  'Myanmar',
]
  .map((script) => `\\p{Script_Extensions=${script}}`)
  .join('');
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_SCRIPTS}]`, 'u');
const SCRIPT_RUN_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]+|[^${UNSPACED_SCRIPTS}]+`, 'gu');

/** True for a run of a script that does not separate its words with spaces. */
export function isUnspaced(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}

function truncateWord(word: string): string {
  if (word.length <= MAX_WORD_LENGTH || isUnspaced(word)) return word;
  return Array.from(word).slice(0, MAX_WORD_LENGTH).join('');
}

/** Splits text into folded words, which contain only letters, marks and digits. */
export function splitWords(text: string): string[] {
  return splitFoldedWords(text)
    .flatMap((word) => word.match(SCRIPT_RUN_PATTERN) ?? [])
    .map(truncateWord);
}

export function listPrefixes(word: string): string[] {
  const characters = Array.from(word);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export function listBigrams(word: string): string[] {
  const characters = Array.from(word);
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}
