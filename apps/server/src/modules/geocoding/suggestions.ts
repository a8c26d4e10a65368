import type { AddressSuggestion, City } from '@townlane/contract';

import type { Database } from '../../db/query';
import { attachGeometries } from './geometryQueries';
import { locateOnStreet } from './locate';
import { matchStreets } from './matchStreets';
import { parseAddress, type Interpretation } from './parseAddress';
import { findArea, listStreetsByWords, type Street } from './queries';
import { parseStreetName, standardizeWords } from './streetName';
import { STANDARD_FORMS } from './streetVocabulary';

const MAX_SUGGESTION_COUNT = 8;
const MAX_SEARCH_COUNT = 6;
const MIN_EXPANDED_PREFIX_LENGTH = 3;

interface Candidate {
  street: Street;
  interpretation: Interpretation;
}

/** The last token may be incomplete, so "stre" matches both "Streeter" and "St". */
function buildTsquery(tokens: string[]): string {
  const prefix = tokens.at(-1) ?? '';
  const completions = [...STANDARD_FORMS]
    .filter(
      ([spelling]) => prefix.length >= MIN_EXPANDED_PREFIX_LENGTH && spelling.startsWith(prefix),
    )
    .map(([, standardForm]) => standardForm);
  const alternatives = [`${prefix}:*`, standardizeWords([prefix]).join(' & '), ...completions];
  return [...standardizeWords(tokens.slice(0, -1)), `(${alternatives.join(' | ')})`].join(' & ');
}

/** Completes the interpretation that uses the most tokens and still matches a street. */
async function listCompletions(
  db: Database,
  cityId: number,
  interpretations: Interpretation[],
): Promise<Candidate[]> {
  const searches = interpretations.slice(0, MAX_SEARCH_COUNT).map(({ streetTokens }) => ({
    tsquery: buildTsquery(streetTokens),
    coreName: parseStreetName(streetTokens).coreWords.join(' '),
  }));
  const streets = await listStreetsByWords(db, cityId, searches, MAX_SUGGESTION_COUNT);
  const candidateLists = interpretations.map((interpretation, index) =>
    streets
      .filter((street) => street.searchIndex === index)
      .map((street) => ({ street, interpretation })),
  );
  return candidateLists.find((candidates) => candidates.length > 0) ?? [];
}

/** Matches a complete name that has a typo. Each street appears once, with its closest match. */
async function listSimilarStreets(
  db: Database,
  cityId: number,
  interpretations: Interpretation[],
): Promise<Candidate[]> {
  const matches = await matchStreets(db, cityId, interpretations);
  return matches
    .filter((match) => match === matches.find(({ street }) => street === match.street))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function formatAddress({ street, interpretation }: Candidate): string {
  const number = interpretation.houseNumber?.label.toUpperCase().replace('BIS', ' bis');
  if (!number) return street.name;
  return interpretation.isNumberFirst ? `${number} ${street.name}` : `${street.name} ${number}`;
}

/** Completes a partly typed address, with the streets that have its house number first. */
export async function suggestAddresses(
  db: Database,
  city: City,
  text: string,
): Promise<AddressSuggestion[]> {
  const address = parseAddress(text, city);
  const area = await findArea(db, city, address.possiblePostcodes, address.possibleDistrictNames);
  const completions = await listCompletions(db, city.id, address.interpretations);
  const candidates =
    completions.length > 0
      ? completions
      : await listSimilarStreets(db, city.id, address.interpretations);

  const suggestions = (await attachGeometries(db, city.id, candidates)).flatMap((candidate) => {
    const result = locateOnStreet(candidate, candidate.interpretation.houseNumber, area);
    return result ? [{ address: formatAddress(candidate), ...result }] : [];
  });
  return [
    ...suggestions.filter(({ precision }) => precision === 'address'),
    ...suggestions.filter(({ precision }) => precision !== 'address'),
  ];
}
