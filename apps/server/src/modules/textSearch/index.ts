export { pruneSearchWords, recordSearchWords } from './dictionary';
export { buildSearchVector, type SearchDocument } from './searchDocument';
export { searchWithCorrection } from './searchWithCorrection';
export { parseTextQuery, type TextQuery } from './textQuery';
