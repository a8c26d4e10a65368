import type { Database } from '../../db/query';
import { listCorrections } from './corrections';
import type { Interpretation } from './parseAddress';
import { listStreetsByLookupKeys, type Street } from './queries';
import { listLookupKeys, parseStreetName, type StreetName } from './streetName';
import { createLookupKey, isTypoOf } from './typos';

const MAX_MATCH_COUNT = 12;

/** How far a typed name is from a street's name. Lower is closer. */
export const MATCH_TIERS = {
  identical: 0,
  /** One of the names omits a type, a direction or a title. */
  abbreviated: 1,
  typo: 2,
  abbreviatedTypo: 3,
  /** The type or direction differs, or only the end of the name was typed. */
  uncertain: 4,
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

function listTypedNames(interpretation: Interpretation): TypedName[] {
  const tokens = interpretation.streetTokens;
  const correctedNames = listCorrections(tokens).map(parseStreetName);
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

function listGenericWords(name: StreetName): string[] {
  return [...name.directions, ...name.types];
}

function findMatchTier({ name: typed, isCorrected }: TypedName, known: StreetName): number | null {
  const typedCore = typed.coreWords.join('');
  const knownCore = known.coreWords.join('');
  const isCompatible =
    areCompatible(typed.types, known.types) && areCompatible(typed.directions, known.directions);

  const hasSameGenericWords = listGenericWords(typed).join() === listGenericWords(known).join();
  const typoTier = hasSameGenericWords ? MATCH_TIERS.typo : MATCH_TIERS.abbreviatedTypo;

  if (isCorrected) return typedCore === knownCore && isCompatible ? typoTier : null;
  if (!isCompatible) return typedCore === knownCore ? MATCH_TIERS.uncertain : null;
  if (typed.key === known.key) return MATCH_TIERS.identical;
  if (typedCore === knownCore) return MATCH_TIERS.abbreviated;
  if (isTypoOf(typedCore, knownCore)) return typoTier;

  const hasSameLastWord = typed.coreWords.at(-1) === known.coreWords.at(-1);
  return hasSameLastWord && isSubset(typed.coreWords, known.coreWords)
    ? MATCH_TIERS.uncertain
    : null;
}

/** Returns the streets that match any of `interpretations`, closest first. */
export async function matchStreets(
  db: Database,
  cityId: number,
  interpretations: Interpretation[],
): Promise<StreetMatch[]> {
  const typedNames = interpretations.flatMap(listTypedNames);
  const lookupKeys = new Set(
    typedNames.flatMap(({ name, isCorrected }) =>
      isCorrected ? [createLookupKey(name.coreWords.join(''))] : listLookupKeys(name),
    ),
  );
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
  return matches.slice(0, MAX_MATCH_COUNT);
}
