import type { Business, CityEvent, EventDetail, User } from '@townlane/contract';

import { queryOptionalRow, queryRow, type Database } from '../../db/query';
import { buildPublisherSql } from '../promotions';

export type Viewer = Pick<User, 'id' | 'role'>;
export type EventLocation = Pick<CityEvent, 'address' | 'lat' | 'lng' | 'locationPrecision'>;

type EventValues = EventLocation &
  Pick<CityEvent, 'title' | 'description' | 'venueName' | 'startsAt' | 'endsAt'> & {
    imageUrl?: string | null;
  };

/** The SELECT list of a `CityEvent`, from rows named `event` and `city`. */
export const EVENT_COLUMNS_SQL = `event.id, event.business_id AS "businessId",
  ${buildPublisherSql('event.business_id')} AS business,
  event.title, event.description, event.image_url AS "imageUrl", event.venue_name AS "venueName",
  event.address, event.city_id AS "cityId", city.name AS "cityName", city.time_zone AS "timeZone",
  event.lat, event.lng, event.location_precision AS "locationPrecision",
  event.starts_at AS "startsAt", event.ends_at AS "endsAt", event.cancelled_at AS "cancelledAt",
  (
    SELECT count(*) FROM event_interests WHERE event_id = event.id AND user_active
  ) AS "interestedCount",
  event.hidden_reason AS "hiddenReason"`;

// $2 is the viewer's id, and $3 whether they are a moderator.
const CAN_MANAGE_SQL = `CASE WHEN event.business_id IS NULL THEN $3
  ELSE (business.owner_id = $2 AND business.deleted_at IS NULL) IS TRUE END`;

/** A visible event, or a hidden one that `viewer` manages. */
export function findEventById(
  db: Database,
  eventId: string,
  viewer: Viewer | null,
): Promise<EventDetail | null> {
  return queryOptionalRow(
    db,
    `SELECT ${EVENT_COLUMNS_SQL}, ${CAN_MANAGE_SQL} AS "canManage",
       EXISTS (SELECT FROM event_interests WHERE event_id = $1 AND user_id = $2) AS "isInterested"
     FROM events event
     JOIN cities city ON city.id = event.city_id
     LEFT JOIN businesses business ON business.id = event.business_id
     WHERE event.id = $1 AND (event.is_visible OR ${CAN_MANAGE_SQL})`,
    [eventId, viewer?.id, viewer?.role === 'moderator'],
  );
}

function listColumnValues(event: EventValues): unknown[] {
  return [
    event.title,
    event.description,
    event.imageUrl,
    event.venueName,
    event.address,
    event.lat,
    event.lng,
    event.locationPrecision,
    new Date(event.startsAt),
    new Date(event.endsAt),
  ];
}

export async function insertEvent(
  db: Database,
  business: Business | null,
  event: EventValues & { cityId: number },
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO events (
       title, description, image_url, venue_name, address, lat, lng, location_precision, starts_at,
       ends_at, city_id, business_id, business_visible, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     RETURNING id`,
    [...listColumnValues(event), event.cityId, business?.id, business?.status !== 'hidden', now],
  );
  return row.id;
}

export async function lockEvent(db: Database, eventId: string): Promise<void> {
  await db.query('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
}

export async function updateEventRow(
  db: Database,
  eventId: string,
  event: EventValues,
): Promise<void> {
  await db.query(
    `UPDATE events
     SET title = $1, description = $2, image_url = $3, venue_name = $4, address = $5, lat = $6,
       lng = $7, location_precision = $8, starts_at = $9, ends_at = $10
     WHERE id = $11`,
    [...listColumnValues(event), eventId],
  );
}

export async function markEventCancelled(db: Database, eventId: string, now: Date): Promise<void> {
  await db.query('UPDATE events SET cancelled_at = $2 WHERE id = $1', [eventId, now]);
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await db.query('DELETE FROM events WHERE id = $1', [eventId]);
}

export async function insertInterest(
  db: Database,
  eventId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO event_interests (event_id, user_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [eventId, userId, now],
  );
}

export async function deleteInterest(db: Database, eventId: string, userId: string): Promise<void> {
  await db.query('DELETE FROM event_interests WHERE event_id = $1 AND user_id = $2', [
    eventId,
    userId,
  ]);
}
