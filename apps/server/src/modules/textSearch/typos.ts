import type { Database } from '../../db/query';
import {
  hasVisibleSource,
  listCandidateWords,
  sampleMatchingIds,
  type CandidateFilter,
  type SearchScope,
} from './queries';
import { isUnspaced } from './tokenize';

// One edit to a shorter word, or to a number, too often changes the meaning.
const CORRECTABLE_WORD_PATTERN = /^\P{N}{4,}$/u;
// An unfinished word needs more letters before a typo in it can be recognized.
const MIN_EDITED_PREFIX_LENGTH = 6;

export function isCorrectable(word: string): boolean {
  return CORRECTABLE_WORD_PATTERN.test(word) && !isUnspaced(word);
}

/** Describes the words that are one insertion, deletion, substitution or transposition away. */
function buildCandidateFilter(word: string): CandidateFilter {
  const letters = Array.from(word);
  const edits = letters.flatMap((letter, index) => [
    letters.toSpliced(index, 0, '_'),
    letters.toSpliced(index, 1),
    letters.toSpliced(index, 1, '_'),
    letters.toSpliced(index, 1).toSpliced(index + 1, 0, letter),
  ]);
  const wordPatterns = [`${word}_`, ...edits.map((edit) => edit.join(''))];
  const prefixes = letters.length >= MIN_EDITED_PREFIX_LENGTH ? wordPatterns : [word];
  // No single edit changes the letters on both sides of the middle one.
  const middleIndex = Math.floor(letters.length / 2);
  return {
    prefix: letters.slice(0, middleIndex).join(''),
    suffix: letters.slice(middleIndex + 1).join(''),
    wordPatterns,
    prefixPatterns: prefixes.map((prefix) => `${prefix}%`),
  };
}

/** Returns `word` if a visible row matches it, else its most frequent correction, else null. */
export async function correctWord(
  db: Database,
  scope: SearchScope,
  word: string,
): Promise<string | null> {
  if (!isCorrectable(word)) return word;
  // Sampling a frequent word reads its whole posting list, which this lookup avoids.
  if (await hasVisibleSource(db, scope, word)) return word;
  if ((await sampleMatchingIds(db, scope, word)).length > 0) return word;

  const candidates = await listCandidateWords(db, scope, buildCandidateFilter(word));
  const [firstCandidate, secondCandidate] = candidates;
  const hasSecondFullMatch = secondCandidate?.isFullMatch ?? false;
  if (
    firstCandidate &&
    !hasSecondFullMatch &&
    (await hasVisibleSource(db, scope, firstCandidate.word))
  ) {
    return firstCandidate.word;
  }

  let best: { word: string; rowCount: number } | null = null;
  for (const candidate of candidates) {
    if (best && !candidate.isFullMatch) break;
    const rowCount = (await sampleMatchingIds(db, scope, candidate.word)).length;
    if (rowCount > (best?.rowCount ?? 0)) best = { word: candidate.word, rowCount };
  }
  return best?.word ?? null;
}
