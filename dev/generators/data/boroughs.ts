import type { Place } from './places';

/**
 * GeoNames lists the boroughs of these cities as cities, which would split one market.
 * A key is an admin code path (country.admin1.admin2.admin3), and its value the city's id.
 */
const CITY_IDS_BY_ADMIN_PATH: Record<string, number> = {
  'DE.04': 2911298, // Hamburg
  'DE.16': 2950159, // Berlin
  'ES.29.M.28079': 3117735, // Madrid
  'GB.ENG.GLA': 2643743, // London
  HK: 1819729, // Hong Kong
  'IN.07': 1273294, // Delhi
  'JP.40': 1850147, // Tokyo
  'KR.11': 1835848, // Seoul
  'MX.09': 3530597, // Mexico City
  'PL.78.1465': 756135, // Warsaw
  'RU.48': 524901, // Moscow
  'RU.66': 498817, // Saint Petersburg
  SG: 1880252, // Singapore
  'TH.40': 1609350, // Bangkok
  'TR.34': 745044, // Istanbul
  'US.DC': 4140963, // Washington
  'US.NY.005': 5128581, // New York City: the Bronx
  'US.NY.047': 5128581, // Brooklyn
  'US.NY.061': 5128581, // Manhattan
  'US.NY.081': 5128581, // Queens
  'US.NY.085': 5128581, // Staten Island
  'UY.10': 3441575, // Montevideo
};

/** Returns the id of the city whose administrative area holds `place`, if the table has it. */
export function findParentCityId(place: Place): number | undefined {
  const codes = [place.countryCode, place.admin1, place.admin2, place.admin3];
  return codes
    .map((_, index) => CITY_IDS_BY_ADMIN_PATH[codes.slice(0, index + 1).join('.')])
    .find((cityId) => cityId !== undefined && cityId !== place.id);
}
