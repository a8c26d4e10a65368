import { isUnspaced, listBigrams, listPrefixes, splitWords } from './tokenize';

/** A table with the columns `id`, `city_id`, `is_visible` and `search_vector`. */
export type SearchTable = 'businesses' | 'listings';

export interface SearchDocument {
  title: string;
  /** English labels, such as a category's name and synonyms. */
  keywords: string[];
  body: string;
}

export type SearchField = keyof SearchDocument;

// GIN indexes and planner statistics ignore tsvector weights, so a lexeme's tag names its field.
const FIELD_TAGS: Record<SearchField, string> = { title: '^', keywords: '#', body: '' };

export const SEARCH_FIELDS: SearchField[] = ['title', 'keywords', 'body'];

/** Quotes a term for a tsvector or tsquery literal. Terms of `splitWords` need no escaping. */
export function formatLexeme(field: SearchField, term: string): string {
  return `'${FIELD_TAGS[field]}${term}'`;
}

/** Adds the other spellings that people type: "wifi" for "Wi-Fi", "and" for "&". */
function listSpellings(text: string): string[] {
  const respelledText = text.replaceAll(' & ', ' and ').replace(/[-.&]/g, '');
  return [...new Set([text, respelledText])].flatMap(splitWords);
}

function listFieldWords(document: SearchDocument, field: SearchField): string[] {
  if (field !== 'keywords') return listSpellings(document[field]);

  const keywords = listSpellings(document.keywords.join(' '));
  return keywords.flatMap((word) => (/[a-rt-z]$/.test(word) ? [word, `${word}s`] : [word]));
}

function listIndexedTerms(word: string, field: SearchField): string[] {
  if (isUnspaced(word)) return [...word, ...listBigrams(word)];
  return field === 'body' ? [word] : listPrefixes(word);
}

/** The tsvector literal to store in `search_vector`. */
export function buildSearchVector(document: SearchDocument): string {
  const lexemes = SEARCH_FIELDS.flatMap((field) =>
    [...new Set(listFieldWords(document, field))]
      .flatMap((word) => listIndexedTerms(word, field))
      .map((term) => formatLexeme(field, term)),
  );
  return [...new Set(lexemes)].join(' ');
}

export function listDocumentWords(document: SearchDocument): string[] {
  return SEARCH_FIELDS.flatMap((field) => listFieldWords(document, field));
}
