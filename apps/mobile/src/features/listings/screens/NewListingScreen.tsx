import {
  createBlankListingFields,
  listingKindSchema,
  type Business,
  type ListingKind,
} from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBusiness } from '@/features/businesses';
import { useCity, useCurrentCity } from '@/features/cities';
import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { ListingForm } from '../form/ListingForm';

function BlankForm({ kind, business }: { kind: ListingKind; business?: Business }): ReactNode {
  const currentCity = useCurrentCity();
  const cityQuery = useCity(business?.cityId ?? currentCity.id);
  return (
    <ScreenQueryBoundary query={cityQuery} layout="form">
      {(city) => (
        <ListingForm
          initialFields={{
            ...createBlankListingFields(kind, city),
            pricePeriod: 'hour',
            businessId: business?.id ?? null,
            district: business?.district ?? null,
          }}
        />
      )}
    </ScreenQueryBoundary>
  );
}

function BusinessForm({ kind, businessId }: { kind: ListingKind; businessId: string }): ReactNode {
  return (
    <ScreenQueryBoundary query={useBusiness(businessId)} layout="form">
      {(business) => <BlankForm kind={kind} business={business} />}
    </ScreenQueryBoundary>
  );
}

export function NewListingScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; businessId?: string }>();
  const kind = listingKindSchema.safeParse(params.kind).data ?? 'product';
  return (
    <SignInGate>
      {params.businessId ? (
        <BusinessForm kind={kind} businessId={params.businessId} />
      ) : (
        <BlankForm kind={kind} />
      )}
    </SignInGate>
  );
}
