import { getListingFields } from '@townlane/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDataOwnerId } from '@/auth';
import { hrefs } from '@/lib';
import { ScreenQueryBoundary, SignInGate } from '@/ui';

import { ListingForm } from '../form/ListingForm';
import { useListing } from '../hooks';

function EditListing(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useDataOwnerId();
  return (
    <ScreenQueryBoundary query={useListing(id)} layout="form">
      {(listing) =>
        listing.ownerId === userId ? (
          <ListingForm existing={listing} initialFields={getListingFields(listing)} />
        ) : (
          <Redirect href={hrefs.listing(listing.id)} />
        )
      }
    </ScreenQueryBoundary>
  );
}

export function EditListingScreen(): ReactNode {
  return (
    <SignInGate>
      <EditListing />
    </SignInGate>
  );
}
