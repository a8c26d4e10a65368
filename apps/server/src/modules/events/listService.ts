import {
  addDaysToDate,
  dateSchema,
  parseLocalDateTime,
  type BusinessPromotionsQuery,
  type CityEvent,
  type EventListQuery,
  type Page,
  type PageQuery,
} from '@townlane/contract';
import { max } from 'date-fns';

import { createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { getCity } from '../cities';
import { getListScope } from '../promotions';
import { listEvents, type EventFilter } from './listQueries';

async function getEventPage(
  context: Context,
  filter: EventFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<CityEvent>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listEvents(context.db, filter, after, limit + 1);
  return createPage(rows, limit, (row) => [row.startsAt, row.id]);
}

/** The city's next events, including those in progress. */
export function listUpcomingEvents(
  context: Context,
  cityId: number,
  limit: number,
): Promise<CityEvent[]> {
  return listEvents(context.db, { scope: 'city', cityId, endsAfter: context.now }, null, limit);
}

/** Reads a timestamp as it is, and a date as the `start` or `end` of that day in `timeZone`. */
function parseRangeBound(bound: string, edge: 'start' | 'end', timeZone: string): Date {
  if (!dateSchema.safeParse(bound).success) return new Date(bound);
  return parseLocalDateTime(edge === 'start' ? bound : addDaysToDate(bound, 1), '00:00', timeZone);
}

/** The events that have not ended and that overlap the range. */
export async function getCityEventPage(
  context: Context,
  query: EventListQuery,
): Promise<Page<CityEvent>> {
  const { id: cityId, timeZone } = await getCity(context.db, query.cityId);
  const from = query.from ? parseRangeBound(query.from, 'start', timeZone) : undefined;
  const to = query.to ? parseRangeBound(query.to, 'end', timeZone) : undefined;
  if (from && to && to <= from) throw createFieldError('to', 'Choose a later date.');

  const endsAfter = from ? max([from, context.now]) : context.now;
  return getEventPage(context, { scope: 'city', cityId, endsAfter, startsBefore: to }, query);
}

export async function getBusinessEventPage(
  context: Context,
  viewerId: string | null,
  businessId: string,
  query: BusinessPromotionsQuery,
): Promise<Page<CityEvent>> {
  const scope = await getListScope(context, viewerId, businessId, query);
  return getEventPage(context, { scope, businessId, endsAfter: context.now }, query);
}

export function getInterestedEventPage(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<CityEvent>> {
  return getEventPage(context, { scope: 'interested', userId, endsAfter: context.now }, query);
}
