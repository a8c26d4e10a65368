import { foldText } from '@townlane/contract';

const UNIT_WORDS =
  'apt|apartment|unit|suite|ste|floor|fl|room|rm|bldg|building|apto|piso|local|oficina|whg';

const IGNORED_PATTERNS = [
  /\b\d+(st|nd|rd|th) (floor|fl)\b/g,
  // "Apt. 2B", "Unit 2-1", "Suite C". Four digits at most, so that "FL 33101" keeps its postcode.
  new RegExp(`\\b(${UNIT_WORDS})([\\s.#]*\\d{1,4}[a-z]?|[\\s.#]+[a-z]\\d*)(-\\w+)?\\b`, 'g'),
  /\([^)]*\)|\brear\b/g,
  // A cross street: "esq. Andes".
  /\b(esq|esquina)\b[^,]*/g,
  // The label of a house number: "Nr. 5", "Nº 841".
  /\b(no|nr|nro|num|n°)[\s.:]*(?=\d+[a-z]?\b)/g,
];

// A number with its suffix ("108r", "9-b", "457-471", "1/2", "31st"), or a word.
const TOKEN_PATTERN = /\d+(?:[a-z]{1,3}\b)?(?:[-/]\d+[a-z]?|-[a-z]\b)?|[\p{L}\p{M}\p{N}]+/gu;

/** Splits an address into folded tokens for each comma-separated segment, without unit numbers. */
export function tokenizeAddress(text: string): string[][] {
  const foldedText = foldText(text.replaceAll('½', ' 1/2'))
    .replace(/(?<=\d) ?[-–] ?(?=\d+[a-z]?\b)/g, '-')
    .replace(/(?<=\p{L}{3})(?=\d)/gu, ' ');
  return IGNORED_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), foldedText)
    .split(/[,;\n]/)
    .map((segment): string[] => segment.match(TOKEN_PATTERN) ?? [])
    .filter((tokens) => tokens.length > 0);
}

/** Removes case, spaces, hyphens and the extension of a ZIP+4 code. */
export function normalizePostcode(text: string): string {
  return foldText(text)
    .replace(/^(\d{5})-\d{4}$/, '$1')
    .replace(/[^a-z\d]/g, '');
}
