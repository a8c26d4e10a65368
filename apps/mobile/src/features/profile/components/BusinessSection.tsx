import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser, useWriteGuard } from '@/auth';
import { BusinessImage, useMyBusinesses } from '@/features/businesses';
import { formatCount, hrefs } from '@/lib';
import { InvitationCard, Row, RowGroup } from '@/ui';

/** An owner's way to the dashboard, and everyone else's invitation to register. */
export function BusinessSection(): ReactNode {
  const guardWrite = useWriteGuard();
  const user = useCurrentUser();
  const businesses = useMyBusinesses().data ?? [];
  const [firstBusiness] = businesses;

  if (!user || !firstBusiness) {
    return (
      <InvitationCard
        illustration="store"
        title="Register your business"
        message="It’s free. Get found, and receive quote requests."
        onPress={() => guardWrite(() => router.navigate(hrefs.newBusiness))}
      />
    );
  }
  return (
    <RowGroup>
      <Row
        label="Owner dashboard"
        description={
          businesses.length === 1
            ? firstBusiness.name
            : formatCount(businesses.length, 'business', 'businesses')
        }
        descriptionLineCount={2}
        leading={<BusinessImage business={firstBusiness} className="my-1 size-12 rounded-md" />}
        onPress={() => router.navigate(hrefs.dashboard())}
      />
    </RowGroup>
  );
}
