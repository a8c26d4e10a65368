export { recordSearchWords } from './dictionary';
export { pruneSearchWordsJob } from './jobs';
export { buildSearchVector, type SearchDocument } from './searchDocument';
export { searchWithCorrection, type TextSearchResult } from './searchWithCorrection';
export { parseTextQuery, type TextQuery } from './textQuery';
export { isUnspaced, splitWords } from './tokenize';
