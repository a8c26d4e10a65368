import type { Database } from '../../db/query';
import type { Interpretation } from './parseAddress';
import { listStreetsByLookupKeys, type Street } from './queries';
import { listLookupKeys, parseStreetName, type StreetName } from './streetName';
import { STANDARD_FORMS } from './streetVocabulary';
import { isTypoOf } from './typos';

const MAX_MATCH_COUNT = 8;
const LONG_SPELLINGS = [...STANDARD_FORMS.keys()].filter((spelling) => spelling.length >= 4);
const COMPOUND_TYPE = 'strasse';

/** How far a typed name is from a street's name. Lower is closer. */
export const MATCH_TIERS = {
  identical: 0,
  /** One of the names omits a type, a direction or a title. */
  abbreviated: 1,
  typo: 2,
  /** The type or direction differs, or only the end of the name was typed. */
  uncertain: 3,
};

export interface StreetMatch {
  street: Street;
  interpretation: Interpretation;
  tier: number;
}

interface TypedName {
  interpretation: Interpretation;
  name: StreetName;
  isCorrected: boolean;
}

/** Corrects a typo in a generic word, such as "stret" or "kantstrase". */
function listCorrections(token: string): string[] {
  if (STANDARD_FORMS.has(token) || token.endsWith(COMPOUND_TYPE)) return [];
  const compounds = [-1, 0, 1]
    .map((lengthDifference) => COMPOUND_TYPE.length + lengthDifference)
    .filter((length) => token.length > length && isTypoOf(token.slice(-length), COMPOUND_TYPE))
    .map((length) => token.slice(0, -length) + COMPOUND_TYPE);
  return [...LONG_SPELLINGS.filter((spelling) => isTypoOf(token, spelling)), ...compounds];
}

function listTypedNames(interpretation: Interpretation): TypedName[] {
  const tokens = interpretation.streetTokens;
  const correctedNames = tokens.flatMap((token, index) =>
    listCorrections(token).map((correction) => parseStreetName(tokens.with(index, correction))),
  );
  return [
    { interpretation, name: parseStreetName(tokens), isCorrected: false },
    ...correctedNames.map((name) => ({ interpretation, name, isCorrected: true })),
  ];
}

function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every((word) => otherWords.includes(word));
}

function areCompatible(first: string[], second: string[]): boolean {
  return isSubset(first, second) || isSubset(second, first);
}

function findMatchTier({ name: typed, isCorrected }: TypedName, known: StreetName): number | null {
  const typedCore = typed.coreWords.join('');
  const knownCore = known.coreWords.join('');
  const isCompatible =
    areCompatible(typed.types, known.types) && areCompatible(typed.directions, known.directions);

  if (isCorrected) return typedCore === knownCore && isCompatible ? MATCH_TIERS.typo : null;
  if (typed.key === known.key) return MATCH_TIERS.identical;
  if (typedCore === knownCore)
    return isCompatible ? MATCH_TIERS.abbreviated : MATCH_TIERS.uncertain;
  if (!isCompatible) return null;
  if (isTypoOf(typedCore, knownCore)) return MATCH_TIERS.typo;

  const hasSameLastWord = typed.coreWords.at(-1) === known.coreWords.at(-1);
  return hasSameLastWord && isSubset(typed.coreWords, known.coreWords)
    ? MATCH_TIERS.uncertain
    : null;
}

/** Returns the streets that match the best of `interpretations`, closest first. */
export async function matchStreets(
  db: Database,
  cityId: number,
  interpretations: Interpretation[],
): Promise<StreetMatch[]> {
  const typedNames = interpretations.flatMap(listTypedNames);
  const lookupKeys = new Set(typedNames.flatMap(({ name }) => listLookupKeys(name)));
  const streets = await listStreetsByLookupKeys(db, cityId, [...lookupKeys]);

  const matches = streets.flatMap((street) => {
    const knownName = parseStreetName(street.key.split(' '));
    return typedNames.flatMap((typedName) => {
      const tier = findMatchTier(typedName, knownName);
      return tier === null ? [] : [{ street, interpretation: typedName.interpretation, tier }];
    });
  });
  matches.sort(
    (first, second) =>
      first.tier - second.tier ||
      interpretations.indexOf(first.interpretation) -
        interpretations.indexOf(second.interpretation),
  );
  return matches
    .filter((match) => match.interpretation === matches[0]?.interpretation)
    .slice(0, MAX_MATCH_COUNT);
}
