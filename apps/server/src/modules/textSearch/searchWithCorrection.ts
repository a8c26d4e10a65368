import type { Database } from '../../db/query';
import type { SearchScope } from './queries';
import { buildTextQuery, type TextQuery } from './textQuery';
import { splitWords } from './tokenize';
import { correctWord } from './typos';

// Bounds the statements that one request runs.
const MAX_CORRECTED_WORD_COUNT = 6;

export interface TextSearchResult<Row> {
  rows: Row[];
  /** The text that was searched in place of the user's, or null. */
  correctedQuery: string | null;
}

/** Returns null when no word needs a correction, or when one has none. */
async function correctWords(
  db: Database,
  scope: SearchScope,
  words: string[],
): Promise<string[] | null> {
  if (words.length > MAX_CORRECTED_WORD_COUNT) return null;

  const correctedWords: string[] = [];
  for (const word of words) {
    const correctedWord = await correctWord(db, scope, word);
    if (correctedWord === null) return null;
    correctedWords.push(correctedWord);
  }
  return correctedWords.some((word, index) => word !== words[index]) ? correctedWords : null;
}

/**
 * Runs `listRows` for `text` and, if that finds nothing, for its correction. `listRows` receives
 * null for empty text; text of symbols alone matches nothing. A correction is reported only with
 * rows, so it never reveals a word of hidden content.
 */
export async function searchWithCorrection<Row>(
  db: Database,
  scope: SearchScope,
  text: string | undefined,
  listRows: (textQuery: TextQuery | null) => Promise<Row[]>,
): Promise<TextSearchResult<Row>> {
  if (!text) return { rows: await listRows(null), correctedQuery: null };

  const words = splitWords(text);
  if (words.length === 0) return { rows: [], correctedQuery: null };

  const exactResult = { rows: await listRows(buildTextQuery(words)), correctedQuery: null };
  if (exactResult.rows.length > 0) return exactResult;

  const correctedWords = await correctWords(db, scope, words);
  if (!correctedWords) return exactResult;

  const rows = await listRows(buildTextQuery(correctedWords));
  if (rows.length === 0) return exactResult;
  return { rows, correctedQuery: correctedWords.join(' ') };
}
