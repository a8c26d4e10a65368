import { getDistanceMeters, type City, type GeocodeResult } from '@townlane/contract';

import type { Database } from '../../db/query';
import { attachGeometries, type StreetGeometry } from './geometryQueries';
import type { HouseNumber } from './houseNumber';
import { createResult, interpolateHouse, locateHouse, locateOnStreet } from './locate';
import { MATCH_TIERS, matchStreets, type StreetMatch } from './matchStreets';
import { parseAddress } from './parseAddress';
import { findArea, type Area } from './queries';

const MAX_VARIANT_DISTANCE_METERS = 300;

type LocatedMatch = StreetMatch & StreetGeometry;

function mergeGeometries(matches: LocatedMatch[], tier: number): StreetGeometry {
  const tierMatches = matches.filter((match) => match.tier === tier);
  return {
    houses: tierMatches.flatMap((match) => match.houses),
    points: tierMatches.flatMap((match) => match.points),
  };
}

/**
 * Source data often lists one street under variants, such as "North Main" and "North Main St".
 * A variant's house counts unless the numbers of the typed street put it somewhere else.
 */
function locateVariantHouse(
  street: StreetGeometry,
  variants: StreetGeometry,
  number: HouseNumber,
  area: Area | null,
): GeocodeResult | null {
  const house = locateHouse(variants.houses, number, area);
  if (!house) return null;

  const estimate = interpolateHouse(street.houses, number.value);
  const referencePoints = estimate ? [estimate] : [...street.houses, ...street.points];
  const isSameStreet = referencePoints.some(
    (point) => getDistanceMeters(point, house) <= MAX_VARIANT_DISTANCE_METERS,
  );
  if (isSameStreet) return house;
  return estimate ? null : createResult(house, 'street');
}

/** Locates the matches of one interpretation, which are sorted by tier. */
function locateInterpretation(matches: LocatedMatch[], area: Area | null): GeocodeResult | null {
  const [bestMatch] = matches;
  if (!bestMatch) return null;

  const { tier, interpretation } = bestMatch;
  const { houseNumber } = interpretation;
  // "Lincoln Park" means the district, not the street N Lincoln Park W.
  if (!houseNumber && interpretation.streetTokens.join(' ') === area?.districtName) return null;

  const street = mergeGeometries(matches, tier);
  const result = locateOnStreet(street, houseNumber, area);
  if (tier === MATCH_TIERS.uncertain) return result && createResult(result, 'street');
  const isFullName = tier === MATCH_TIERS.identical || tier === MATCH_TIERS.typo;
  if (!isFullName || result?.precision === 'address') return result;

  // The next tier holds the abbreviated forms of the same name.
  const variants = mergeGeometries(matches, tier + 1);
  const variantHouse = houseNumber && locateVariantHouse(street, variants, houseNumber, area);
  return variantHouse ?? result ?? locateOnStreet(variants, houseNumber, area);
}

/** Of equally close interpretations, such as "20 Oak Ave" and "20 Oak Ave 2", a known house wins. */
function locateMatches(matches: LocatedMatch[], area: Area | null): GeocodeResult | null {
  const bestMatches = matches.filter((match) => match.tier === matches[0]?.tier);
  const interpretations = new Set(bestMatches.map((match) => match.interpretation));
  const results = [...interpretations].map((interpretation) =>
    locateInterpretation(
      matches.filter((match) => match.interpretation === interpretation),
      area,
    ),
  );
  return results.find((result) => result?.precision === 'address') ?? results[0] ?? null;
}

/** Returns the most precise location known for `addressText`, down to the centre of `city`. */
export async function geocodeAddress(
  db: Database,
  city: City,
  addressText: string,
): Promise<GeocodeResult> {
  const address = parseAddress(addressText, city);
  const area = await findArea(db, city, address.possiblePostcodes, address.possibleDistrictNames);
  const matches = await matchStreets(db, city.id, address.interpretations);
  const streetResult = locateMatches(await attachGeometries(db, city.id, matches), area);
  return streetResult ?? createResult(area ?? city, area?.precision ?? 'city');
}
