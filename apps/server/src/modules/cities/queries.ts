import type { City } from '@townlane/contract';

import { queryOptionalRow, type Database } from '../../db/query';

const CITY_COLUMNS = `city.id, city.name, city.region, city.country_code AS "countryCode",
  city.country, city.time_zone AS "timeZone", city.currency, city.lat, city.lng`;

export function findCityById(db: Database, cityId: number): Promise<City | null> {
  return queryOptionalRow(db, `SELECT ${CITY_COLUMNS} FROM cities city WHERE city.id = $1`, [
    cityId,
  ]);
}
