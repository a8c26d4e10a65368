import { formatLexeme, SEARCH_FIELDS, type SearchField } from './searchDocument';
import { isUnspaced, listBigrams, splitWords } from './tokenize';

/** tsquery literals that require every word. */
export interface TextQuery {
  inAnyField: string;
  /** Partitions the matches: by the title alone, with the keywords, and with the body. */
  tiers: string[];
}

function listQueryTerms(word: string): string[] {
  const bigrams = isUnspaced(word) ? listBigrams(word) : [];
  return bigrams.length > 0 ? bigrams : [word];
}

function formatAllTerms(terms: string[], fields: SearchField[]): string {
  return terms
    .map((term) => `(${fields.map((field) => formatLexeme(field, term)).join(' | ')})`)
    .join(' & ');
}

/** Matches the rows that have every term in `field` or a better one, and need `field` for that. */
function formatTier(terms: string[], field: SearchField): string {
  const betterFields = SEARCH_FIELDS.slice(0, SEARCH_FIELDS.indexOf(field));
  const allTerms = formatAllTerms(terms, [...betterFields, field]);
  if (betterFields.length === 0) return allTerms;

  const needsField = terms
    .map((term) => [field, ...betterFields].map((name) => formatLexeme(name, term)).join(' & !'))
    .join(' | ');
  // A redundant operand would skew the planner's estimate.
  return terms.length === 1 ? needsField : `${allTerms} & (${needsField})`;
}

export function buildTextQuery(words: string[]): TextQuery {
  const terms = [...new Set(words.flatMap(listQueryTerms))];
  return {
    inAnyField: formatAllTerms(terms, SEARCH_FIELDS),
    tiers: SEARCH_FIELDS.map((field) => formatTier(terms, field)),
  };
}

/** Returns null when `text` contains no letter or digit. */
export function parseTextQuery(text: string): TextQuery | null {
  const words = splitWords(text);
  return words.length > 0 ? buildTextQuery(words) : null;
}
