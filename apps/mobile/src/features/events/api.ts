import type {
  CityEvent,
  CreateEventInput,
  EventDetail,
  EventFields,
  Page,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchCityEvents(
  api: ApiClient,
  query: { cityId: number; from?: string; to?: string; cursor: string | undefined },
): Promise<Page<CityEvent>> {
  return api.get('/events', query);
}

export function fetchBusinessEvents(
  api: ApiClient,
  businessId: string,
  query?: { all: boolean; cursor: string | undefined },
): Promise<Page<CityEvent>> {
  return api.get(`/businesses/${businessId}/events`, query);
}

export function fetchMyEvents(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<CityEvent>> {
  return api.get('/me/events', { cursor });
}

export function fetchEvent(api: ApiClient, eventId: string): Promise<EventDetail> {
  return api.get(`/events/${eventId}`);
}

export function createEvent(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateEventInput>,
): Promise<EventDetail> {
  return api.post('/events', input, { idempotencyKey });
}

export function updateEvent(
  api: ApiClient,
  eventId: string,
  fields: EventFields,
): Promise<EventDetail> {
  return api.patch(`/events/${eventId}`, fields);
}

export function cancelEvent(api: ApiClient, eventId: string): Promise<EventDetail> {
  return api.post(`/events/${eventId}/cancel`);
}

export function deleteEvent(api: ApiClient, eventId: string): Promise<void> {
  return api.delete(`/events/${eventId}`);
}

export function setInterest(
  api: ApiClient,
  eventId: string,
  isInterested: boolean,
): Promise<EventDetail> {
  const path = `/events/${eventId}/interest`;
  return isInterested ? api.put(path) : api.delete(path);
}
