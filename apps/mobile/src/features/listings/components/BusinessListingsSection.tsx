import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPagedItems } from '@/api';
import { hrefs } from '@/lib';

import { useSellerListings } from '../hooks';
import { ListingsSection } from './ListingsSection';

export function BusinessListingsSection({ businessId }: { businessId: string }): ReactNode {
  const query = useSellerListings({ type: 'business', id: businessId });
  return (
    <ListingsSection
      title="Listings"
      listings={getPagedItems(query.data)}
      onSeeAll={() => router.navigate(hrefs.sellerListings('business', businessId))}
    />
  );
}
