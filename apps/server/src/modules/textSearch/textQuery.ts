import { formatLexeme, SEARCH_FIELDS, type SearchField } from './searchDocument';
import { isUnspaced, listBigrams, splitWords } from './tokenize';

/** tsquery literals that require every word. Each matches a subset of the rows of the next. */
export interface TextQuery {
  inTitle: string;
  inTitleOrKeywords: string;
  inAnyField: string;
}

function listQueryTerms(word: string): string[] {
  const bigrams = isUnspaced(word) ? listBigrams(word) : [];
  return bigrams.length > 0 ? bigrams : [word];
}

function formatTsquery(terms: string[], fields: SearchField[]): string {
  return terms
    .map((term) => `(${fields.map((field) => formatLexeme(field, term)).join(' | ')})`)
    .join(' & ');
}

export function buildTextQuery(words: string[]): TextQuery {
  const terms = [...new Set(words.flatMap(listQueryTerms))];
  return {
    inTitle: formatTsquery(terms, ['title']),
    inTitleOrKeywords: formatTsquery(terms, ['title', 'keywords']),
    inAnyField: formatTsquery(terms, SEARCH_FIELDS),
  };
}

/** Returns null when `text` contains no letter or digit. */
export function parseTextQuery(text: string): TextQuery | null {
  const words = splitWords(text);
  return words.length > 0 ? buildTextQuery(words) : null;
}
