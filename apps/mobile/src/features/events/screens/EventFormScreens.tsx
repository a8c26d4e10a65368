import type { CityEvent } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { useCurrentCity } from '@/features/cities';
import { OwnedBusinessGate } from '@/features/promotions';
import { NotFoundScreen, ScreenQueryBoundary, SignInGate } from '@/ui';

import { EventForm } from '../components/EventForm';
import { convertEventToValues, createEmptyValues } from '../eventFormValues';
import { useEvent } from '../hooks';

/** Only moderators manage community events, which have no business. */
function CommunityEventGate({ children }: { children: ReactNode }): ReactNode {
  if (useCurrentUser()?.role === 'user') return <NotFoundScreen />;
  return <SignInGate>{children}</SignInGate>;
}

export function NewEventScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const { id: cityId, name: cityName, timeZone } = useCurrentCity();

  if (businessId) {
    return (
      <OwnedBusinessGate businessId={businessId}>
        {(business) => (
          <EventForm
            businessId={businessId}
            city={business}
            defaultValues={createEmptyValues(business.timeZone, business)}
          />
        )}
      </OwnedBusinessGate>
    );
  }

  return (
    <CommunityEventGate>
      <EventForm
        businessId={null}
        city={{ cityId, cityName, timeZone }}
        defaultValues={createEmptyValues(timeZone)}
      />
    </CommunityEventGate>
  );
}

function EditEventForm({ event }: { event: CityEvent }): ReactNode {
  const { id, businessId } = event;
  const form = (
    <EventForm
      eventId={id}
      businessId={businessId}
      city={event}
      defaultValues={convertEventToValues(event)}
    />
  );
  if (!businessId) return <CommunityEventGate>{form}</CommunityEventGate>;
  return <OwnedBusinessGate businessId={businessId}>{() => form}</OwnedBusinessGate>;
}

export function EditEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenQueryBoundary query={useEvent(id)} layout="form">
      {(event) => <EditEventForm event={event} />}
    </ScreenQueryBoundary>
  );
}
