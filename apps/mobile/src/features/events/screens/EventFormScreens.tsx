import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { useCurrentCity } from '@/features/cities';
import { OwnedBusinessGate, UnavailableScreen } from '@/features/promotions';
import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { EventForm } from '../components/EventForm';
import { convertEventToValues, createEmptyValues } from '../eventFormValues';
import { useEvent } from '../hooks';

export function NewEventScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const user = useCurrentUser();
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

  // Only moderators post community events, which have no business.
  if (user?.role === 'user') return <UnavailableScreen />;
  return (
    <SignInGate>
      <EventForm
        businessId={null}
        city={{ cityId, cityName, timeZone }}
        defaultValues={createEmptyValues(timeZone)}
      />
    </SignInGate>
  );
}

export function EditEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const query = useEvent(id);
  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout="form">
        {(event) =>
          user && !event.canManage ? (
            <UnavailableScreen />
          ) : (
            <EventForm
              eventId={id}
              businessId={event.businessId}
              city={event}
              defaultValues={convertEventToValues(event)}
            />
          )
        }
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
