import {
  getPeriodDurationMs,
  getPeriodStatus,
  MAX_EVENT_DAYS,
  type CreateEventInput,
  type EventDetail,
  type Period,
  type UpdateEventInput,
} from '@townlane/contract';
import { milliseconds } from 'date-fns';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { consumeDailyCap } from '../../rateLimits';
import { getOwnedBusiness } from '../businesses';
import { getCity } from '../cities';
import { assertValidPeriod } from '../promotions';
import { screenContent } from '../reports';
import { deleteAttachments, replaceAttachments } from '../uploads';
import { getBusinessLocation, locateEvent, relocateEvent } from './location';
import {
  deleteEventRow,
  deleteInterest,
  findEventById,
  insertEvent,
  insertInterest,
  lockEvent,
  markEventCancelled,
  updateEventRow,
  type Viewer,
} from './queries';

function assertEventPeriod(period: Period): void {
  assertValidPeriod(period);
  if (getPeriodDurationMs(period) > milliseconds({ days: MAX_EVENT_DAYS })) {
    throw createFieldError('endsAt', `An event can last up to ${MAX_EVENT_DAYS} days.`);
  }
}

function assertUpcoming(event: EventDetail, now: Date): void {
  if (event.cancelledAt) throw new ApiError('event_cancelled');
  if (getPeriodStatus(event, now) === 'ended') throw new ApiError('event_ended');
}

export async function getEvent(
  context: Context,
  viewer: Viewer | null,
  id: string,
): Promise<EventDetail> {
  const event = await findEventById(context.db, id, viewer);
  if (!event) throw new ApiError('not_found');
  return event;
}

export async function createEvent(
  context: Context,
  user: Viewer,
  input: CreateEventInput,
): Promise<EventDetail> {
  const { db, now } = context;
  if (!input.businessId && user.role !== 'moderator') {
    throw createFieldError('businessId', 'Choose the business that organises this event.');
  }
  const business = input.businessId
    ? await getOwnedBusiness(context, user.id, input.businessId)
    : null;
  const cityId = input.cityId ?? business?.cityId;
  if (!cityId) throw createFieldError('cityId', 'Choose a city.');
  assertEventPeriod(input);

  const city = await getCity(db, cityId);
  const premises = business?.cityId === cityId ? getBusinessLocation(business) : null;
  const location = await locateEvent(db, city, input, premises);
  const venueName = input.venueName ?? business?.name ?? city.name;
  await consumeDailyCap(context, user.id, 'events');

  const id = await insertEvent(db, business, { ...input, ...location, cityId, venueName }, now);
  await replaceAttachments(db, user.id, { type: 'event', id }, { imageUrl: input.imageUrl });
  await screenContent(context, 'event', id);
  return getEvent(context, user, id);
}

async function lockManagedEvent(context: Context, user: Viewer, id: string): Promise<EventDetail> {
  await lockEvent(context.db, id);
  const event = await getEvent(context, user, id);
  if (!event.canManage) throw new ApiError('forbidden');
  return event;
}

export async function updateEvent(
  context: Context,
  user: Viewer,
  id: string,
  changes: UpdateEventInput,
): Promise<EventDetail> {
  const { db, now } = context;
  const event = await lockManagedEvent(context, user, id);
  assertUpcoming(event, now);
  const fields = { ...event, ...changes };
  assertEventPeriod(fields);

  const location = await relocateEvent(db, await getCity(db, event.cityId), event, changes);
  await updateEventRow(db, id, { ...fields, ...location });
  await replaceAttachments(db, user.id, { type: 'event', id }, { imageUrl: fields.imageUrl });
  await screenContent(context, 'event', id);
  return getEvent(context, user, id);
}

export async function cancelEvent(
  context: Context,
  user: Viewer,
  id: string,
): Promise<EventDetail> {
  const event = await lockManagedEvent(context, user, id);
  if (event.cancelledAt) return event;
  assertUpcoming(event, context.now);

  await markEventCancelled(context.db, id, context.now);
  await enqueueJob(context.db, 'notify_event_cancelled', { eventId: id });
  return getEvent(context, user, id);
}

export async function deleteEvent(context: Context, user: Viewer, id: string): Promise<void> {
  await lockManagedEvent(context, user, id);
  await deleteEventRow(context.db, id);
  await deleteAttachments(context.db, { type: 'event', id });
}

export async function addInterest(
  context: Context,
  user: Viewer,
  id: string,
): Promise<EventDetail> {
  assertUpcoming(await getEvent(context, user, id), context.now);
  await insertInterest(context.db, id, user.id, context.now);
  return getEvent(context, user, id);
}

export async function removeInterest(
  context: Context,
  user: Viewer,
  id: string,
): Promise<EventDetail> {
  await deleteInterest(context.db, id, user.id);
  return getEvent(context, user, id);
}
