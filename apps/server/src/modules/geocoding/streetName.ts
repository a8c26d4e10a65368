import { isDirection, isOptionalWord, isStreetType, STANDARD_FORMS } from './streetVocabulary';
import { tokenizeAddress } from './tokenize';
import { createLookupKey, listTypoKeys } from './typos';

export interface StreetName {
  /** Every word in its standard form: "n halsted st". */
  key: string;
  /** The words that tell this street from others: ["halsted"]. */
  coreWords: string[];
  types: string[];
  directions: string[];
}

/** The columns of `streets` that derive from the name. */
export interface StreetRow {
  street_key: string;
  name: string;
  core_name: string;
  lookup_keys: string[];
  search_words: string;
}

/** Abbreviates `tokens`, splits "kantstrasse" into "kant st", and shortens "31st" to "31". */
export function standardizeWords(tokens: string[]): string[] {
  return tokens
    .flatMap((token) => token.split(/(?<=..)(?=(?:strasse|straat|str)$)/))
    .map((word) => STANDARD_FORMS.get(word) ?? word.replace(/(?<=\d)(st|nd|rd|th)$/, ''));
}

function selectCoreWords(words: string[]): string[] {
  const nameWords = words.filter((word) => !isStreetType(word));
  const coreWords = nameWords.filter((word) => !isDirection(word) && !isOptionalWord(word));
  if (coreWords.length > 0) return coreWords;
  // "W North Ave" and "Court St" consist of generic words alone.
  return nameWords.length > 0 ? nameWords.slice(-1) : words.slice(0, 1);
}

export function parseStreetName(tokens: string[]): StreetName {
  const words = standardizeWords(tokens);
  return {
    key: words.join(' '),
    coreWords: selectCoreWords(words),
    types: words.filter(isStreetType),
    directions: words.filter(isDirection),
  };
}

/** A name shares a key with its typos, and with a longer name that ends in the same word. */
export function listLookupKeys({ coreWords }: StreetName): string[] {
  const lastWordKey = createLookupKey(coreWords.at(-1) ?? '');
  return [...new Set([...listTypoKeys(coreWords.join('')), lastWordKey])];
}

/** Returns null when `name` has no words. */
export function createStreetRow(name: string): StreetRow | null {
  const tokens = tokenizeAddress(name).flat();
  if (tokens.length === 0) return null;

  const streetName = parseStreetName(tokens);
  return {
    street_key: streetName.key,
    name,
    core_name: streetName.coreWords.join(' '),
    lookup_keys: listLookupKeys(streetName),
    search_words: [streetName.key, ...tokens].join(' '),
  };
}
