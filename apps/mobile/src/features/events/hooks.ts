import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CityEvent, CreateEventInput, EventDetail } from '@townlane/contract';
import { router } from 'expo-router';

import {
  getPagedItems,
  INLINE_ERROR_META,
  invalidateScopes,
  seedQuery,
  usePagedQuery,
  type CreateRequest,
  type PagedQuery,
  type QueryScope,
  type ScopedQueryKey,
} from '@/api';
import { useCurrentUser } from '@/auth';
import { dropEndedItems, dropEndedPageItems } from '@/features/promotions';
import { hrefs } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import {
  cancelEvent,
  createEvent,
  deleteEvent,
  fetchBusinessEvents,
  fetchCityEvents,
  fetchEvent,
  fetchMyEvents,
  setInterest,
  updateEvent,
} from './api';
import type { DateRange } from './dateFilter';

const EVENT_SCOPES: QueryScope[] = ['events', 'dashboard', 'home'];
const MY_EVENTS_QUERY_KEY: ScopedQueryKey = ['events', 'mine'];

function getEventQueryKey(eventId: string): ScopedQueryKey {
  return ['events', 'detail', eventId];
}

function storeChangedEvent(queryClient: QueryClient, event: EventDetail): void {
  queryClient.setQueryData(getEventQueryKey(event.id), event);
  invalidateScopes(queryClient, EVENT_SCOPES);
}

export function useCityEvents(cityId: number, range: DateRange, now: Date): PagedQuery<CityEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['events', 'city', cityId, range],
    fetchPage: (cursor) => fetchCityEvents(api, { cityId, ...range, cursor }),
    selectPage: (page) => dropEndedPageItems(page, now),
  });
}

export function useMyEvents(now: Date): PagedQuery<CityEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: MY_EVENTS_QUERY_KEY,
    fetchPage: (cursor) => fetchMyEvents(api, cursor),
    selectPage: (page) => dropEndedPageItems(page, now),
    enabled: useCurrentUser() !== null,
  });
}

export function useOwnerEvents(businessId: string): PagedQuery<CityEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['events', 'owner', businessId],
    fetchPage: (cursor) => fetchBusinessEvents(api, businessId, { all: true, cursor }),
    enabled: useCurrentUser() !== null,
  });
}

/** Empty until the events have loaded. */
export function useUpcomingEvents(businessId: string, now: Date): CityEvent[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['events', 'business', businessId],
    queryFn: () => fetchBusinessEvents(api, businessId),
  });
  return dropEndedItems(data?.items ?? [], now);
}

export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const api = useApi();
  return useQuery({ queryKey: getEventQueryKey(eventId), queryFn: () => fetchEvent(api, eventId) });
}

/** Opens an event's screen, which paints at once from the list's copy and then refetches. */
export function useOpenEvent(): (event: CityEvent) => void {
  const { queryClient } = useRuntime();
  const user = useCurrentUser();
  return (event) => {
    const myEvents = getPagedItems<CityEvent>(queryClient.getQueryData(MY_EVENTS_QUERY_KEY));
    const isInterested = user !== null && myEvents.some(({ id }) => id === event.id);
    const canManage = event.business
      ? event.business.ownerId === user?.id
      : user?.role === 'moderator';
    const queryKey = getEventQueryKey(event.id);
    const cachedEvent = queryClient.getQueryData<EventDetail>(queryKey);
    seedQuery<EventDetail>(queryClient, queryKey, {
      isInterested,
      ...cachedEvent,
      ...event,
      canManage,
    });
    router.navigate(hrefs.event(event.id));
  };
}

/** Updates the event with `eventId`, or creates one without it. */
export function useSaveEvent(
  eventId: string | undefined,
): UseMutationResult<EventDetail, Error, CreateRequest<CreateEventInput>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) =>
      eventId ? updateEvent(api, eventId, request.input) : createEvent(api, request),
    meta: INLINE_ERROR_META,
    onSuccess: (event) => storeChangedEvent(queryClient, event),
  });
}

export function useCancelEvent(): UseMutationResult<EventDetail, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (eventId) => cancelEvent(api, eventId),
    onSuccess: (event) => storeChangedEvent(queryClient, event),
  });
}

export function useDeleteEvent(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (eventId) => deleteEvent(api, eventId),
    onSuccess: () => invalidateScopes(queryClient, EVENT_SCOPES),
  });
}

export function useSetInterest(eventId: string): UseMutationResult<EventDetail, Error, boolean> {
  const { api, queryClient, services } = useRuntime();
  return useMutation({
    mutationFn: (isInterested) => setInterest(api, eventId, isInterested),
    // Mutations that share a scope run in order, so the last tap wins.
    scope: { id: `interest:${eventId}` },
    onMutate: () => services.haptics.playSelection(),
    onSuccess: (event) => storeChangedEvent(queryClient, event),
  });
}
