import type { City } from '@townlane/contract';

import { foldName, splitFoldedWords } from '../cities';
import { parseHouseNumber, type HouseNumber } from './houseNumber';
import { standardizeWords } from './streetName';
import { isDirection, isStreetType } from './streetVocabulary';
import { normalizePostcode, tokenizeAddress } from './tokenize';

// "12", "108r", "9bis" and "457-471", but not "31st".
const HOUSE_NUMBER_PATTERN = /^\d+(?!st|nd|rd|th)[a-z]{0,3}([-/]\w+)?$/;
const NUMBER_SUFFIX_PATTERN = /^([a-z]|bis|\d\/\d)$/;
const NUMERIC_POSTCODE_PATTERN = /^\d{5}/;
const MAX_STREET_TOKEN_COUNT = 12;
const MAX_INTERPRETATION_COUNT = 16;

/** One way to divide an address. "18 de Julio 841" has several, and the street table decides. */
export interface Interpretation {
  streetTokens: string[];
  houseNumber: HouseNumber | null;
  isNumberFirst: boolean;
}

export interface ParsedAddress {
  /** Those that use the most tokens come first. */
  interpretations: Interpretation[];
  possiblePostcodes: string[];
  possibleDistrictNames: string[];
}

/** Lists each prefix of `tokens` at which a street name can end when no comma follows it. */
function listStreetPrefixes(tokens: string[], city: City): string[][] {
  const localityWords = [city.name, city.region ?? ''].map((name) => splitFoldedWords(name)[0]);
  return tokens.flatMap((token, index) => {
    const nextToken = tokens[index + 1];
    const canEnd =
      nextToken === undefined ||
      /^\d/.test(nextToken) ||
      localityWords.includes(nextToken) ||
      standardizeWords([token]).some(isStreetType);
    const isLeadingWord =
      index === 0 &&
      (isStreetType(token) || isDirection(token) || HOUSE_NUMBER_PATTERN.test(token));
    return canEnd && !(isLeadingWord && nextToken) ? [tokens.slice(0, index + 1)] : [];
  });
}

/** "1840 N Halsted St", "108 R Hope St", "12, rue de Rivoli". */
function interpretLeadingNumber(number: string, following: string[], city: City): Interpretation[] {
  const [suffix = '', ...afterSuffix] = following;
  const divisions = [{ numberText: number, tokens: following }];
  if (NUMBER_SUFFIX_PATTERN.test(suffix) && !isDirection(suffix)) {
    divisions.push({ numberText: `${number} ${suffix}`, tokens: afterSuffix });
  }
  return divisions.flatMap(({ numberText, tokens }) =>
    listStreetPrefixes(tokens, city).map((streetTokens) => ({
      streetTokens,
      houseNumber: parseHouseNumber(numberText),
      isNumberFirst: true,
    })),
  );
}

/** "Kantstraße 30", "Colonia 1234 bis", "Calle Mayor, 5". */
function interpretTrailingNumber(
  number: string,
  streetTokens: string[],
  nextToken = '',
): Interpretation[] {
  if (streetTokens.length === 0 || NUMERIC_POSTCODE_PATTERN.test(number)) return [];
  const numberText = NUMBER_SUFFIX_PATTERN.test(nextToken) ? `${number} ${nextToken}` : number;
  return [{ streetTokens, houseNumber: parseHouseNumber(numberText), isNumberFirst: false }];
}

function countUsedTokens({ streetTokens, houseNumber }: Interpretation): number {
  return streetTokens.length + (houseNumber ? 1 : 0);
}

/** "Chicago, IL 60614" must not match W Chicago Ave, but "35 Rhode Island" names a street. */
function isLocality({ streetTokens, houseNumber }: Interpretation, city: City): boolean {
  const name = streetTokens.join(' ');
  const hasHouseNumber = houseNumber && !NUMERIC_POSTCODE_PATTERN.test(houseNumber.label);
  return name === foldName(city.name) || (name === foldName(city.region ?? '') && !hasHouseNumber);
}

function listInterpretations(segments: string[][], city: City): Interpretation[] {
  const interpretations: Interpretation[] = listStreetPrefixes(segments[0] ?? [], city).map(
    (streetTokens) => ({ streetTokens, houseNumber: null, isNumberFirst: false }),
  );
  for (const [segmentIndex, tokens] of segments.entries()) {
    for (const [index, token] of tokens.entries()) {
      if (!HOUSE_NUMBER_PATTERN.test(token)) continue;
      const preceding = index > 0 ? tokens.slice(0, index) : segments[segmentIndex - 1];
      const following = tokens.length > 1 ? tokens.slice(index + 1) : segments[segmentIndex + 1];
      interpretations.push(
        ...interpretLeadingNumber(token, following ?? [], city),
        ...interpretTrailingNumber(token, preceding ?? [], tokens[index + 1]),
      );
    }
  }

  return interpretations
    .filter(({ streetTokens }) => streetTokens.length <= MAX_STREET_TOKEN_COUNT)
    .filter((interpretation) => !isLocality(interpretation, city))
    .slice(0, MAX_INTERPRETATION_COUNT)
    .sort((first, second) => countUsedTokens(second) - countUsedTokens(first));
}

/** A postcode is one token with a digit, or two, as in "SW1A 1AA". */
function listPossiblePostcodes(tokens: string[], interpretations: Interpretation[]): string[] {
  const houseNumberIndex = tokens.findIndex((token) =>
    interpretations.some(({ houseNumber }) => houseNumber?.label === token),
  );
  return tokens
    .flatMap((token, index) =>
      /\d/.test(token) && index !== houseNumberIndex
        ? [token, tokens.slice(index, index + 2).join('')]
        : [],
    )
    .map(normalizePostcode);
}

export function parseAddress(text: string, city: City): ParsedAddress {
  const segments = tokenizeAddress(text);
  const interpretations = listInterpretations(segments, city);
  return {
    interpretations,
    possiblePostcodes: listPossiblePostcodes(segments.flat(), interpretations),
    possibleDistrictNames: segments
      .map((tokens) => tokens.filter((token) => !NUMERIC_POSTCODE_PATTERN.test(token)).join(' '))
      .flatMap((name) => [name, name.replace(foldName(city.name), '').trim()]),
  };
}
