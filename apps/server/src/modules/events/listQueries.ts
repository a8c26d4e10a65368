import { MAX_EVENT_DAYS, type CityEvent } from '@townlane/contract';
import { subHours } from 'date-fns';

import type { TimeKeyset } from '../../db/pagination';
import { queryRows, SqlParameters, type Database } from '../../db/query';
import { buildKeysetSql } from '../promotions';
import { EVENT_COLUMNS_SQL } from './queries';

export type EventFilter =
  | { scope: 'city'; cityId: number; endsAfter: Date; startsBefore?: Date }
  /** `business` lists the upcoming events, and `owner` lists all. */
  | { scope: 'business' | 'owner'; businessId: string; endsAfter: Date }
  /** Keeps cancelled events, so that people who planned to go can see why not to. */
  | { scope: 'interested'; userId: string; endsAfter: Date };

function listConditions(parameters: SqlParameters, filter: EventFilter): string[] {
  if (filter.scope === 'owner') {
    return [`event.business_id = ${parameters.addValue(filter.businessId)}`];
  }

  const conditions = [
    'event.is_visible',
    `event.ends_at > ${parameters.addValue(filter.endsAfter)}`,
    // Implied by the maximum duration. It starts the index scan after older events.
    `event.starts_at > ${parameters.addValue(subHours(filter.endsAfter, MAX_EVENT_DAYS * 24))}`,
  ];
  if (filter.scope === 'interested') {
    const userIdSql = parameters.addValue(filter.userId);
    return [
      ...conditions,
      `event.id IN (SELECT event_id FROM event_interests WHERE user_id = ${userIdSql})`,
    ];
  }

  conditions.push('event.cancelled_at IS NULL');
  if (filter.scope !== 'city') {
    return [...conditions, `event.business_id = ${parameters.addValue(filter.businessId)}`];
  }
  if (filter.startsBefore) {
    conditions.push(`event.starts_at < ${parameters.addValue(filter.startsBefore)}`);
  }
  return [...conditions, `event.city_id = ${parameters.addValue(filter.cityId)}`];
}

export function listEvents(
  db: Database,
  filter: EventFilter,
  after: TimeKeyset | null,
  rowCount: number,
): Promise<CityEvent[]> {
  const parameters = new SqlParameters();
  return queryRows(
    db,
    `SELECT ${EVENT_COLUMNS_SQL}
     FROM events event
     JOIN cities city ON city.id = event.city_id
     WHERE ${listConditions(parameters, filter).join(' AND ')}
     ${buildKeysetSql(parameters, {
       timeColumn: 'event.starts_at',
       idColumn: 'event.id',
       direction: filter.scope === 'owner' ? 'DESC' : 'ASC',
       after,
       rowCount,
     })}`,
    parameters.values,
  );
}
