import { roundCoordinates, type Business, type Coordinates } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';

/** Rounds the pins of a business's listings, which are exact while its address is public. */
export async function roundListingPins(db: Database, businessId: string): Promise<void> {
  const pins = await queryRows<Coordinates & { id: string }>(
    db,
    `SELECT id, lat, lng FROM listings
     WHERE business_id = $1 AND location_source = 'pin'
     FOR NO KEY UPDATE`,
    [businessId],
  );
  const roundedPins = pins.map((pin) => ({ id: pin.id, ...roundCoordinates(pin) }));
  await db.query(
    `UPDATE listings SET lat = pin.lat, lng = pin.lng
     FROM json_to_recordset($1) AS pin (id uuid, lat float8, lng float8)
     WHERE listings.id = pin.id`,
    [JSON.stringify(roundedPins)],
  );
}

/** Gives the events at the address of `premises` the business's district and its stored point. */
export async function concealEventVenues(db: Database, premises: Business): Promise<void> {
  await db.query(
    `UPDATE events event
     SET address = coalesce(business.district, ''), lat = business.lat, lng = business.lng,
       location_precision = business.location_precision
     FROM businesses business
     WHERE business.id = $1 AND event.business_id = $1 AND event.city_id = business.city_id
       AND event.address = $2`,
    [premises.id, premises.address],
  );
}
