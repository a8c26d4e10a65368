import { LISTING_LIFETIME_DAYS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth';
import { useMyBusinesses } from '@/features/businesses';
import { useCity } from '@/features/cities';
import { formatCount } from '@/lib';
import { SHADOWS } from '@/theme';
import { Notice, Row } from '@/ui';

import { CARD_BODIES } from '../cards/ListingCard';
import { KINDS } from '../kinds';
import { STEP_INDEXES } from './steps';
import { normalizeFormValues, type ListingFormProps } from './values';

interface PreviewStepProps extends ListingFormProps {
  onEditStep: (stepIndex: number) => void;
}

export function PreviewStep({ form, onEditStep }: PreviewStepProps): ReactNode {
  const listing = normalizeFormValues(form.getValues());
  const user = useCurrentUser();
  const cityName = useCity(listing.cityId).data?.name ?? '';
  const business = useMyBusinesses().data?.find(({ id }) => id === listing.businessId);
  const sellerName = business?.name ?? user?.displayName ?? '';
  const location = listing.district || cityName;
  const layout = KINDS[listing.kind].cardLayout;
  const Body = CARD_BODIES[layout];

  return (
    <>
      <View className="items-center rounded-xl bg-page p-3">
        <View
          className={`bg-card ${layout === 'tile' ? 'my-2 w-56 rounded-md' : 'w-full rounded-lg'}`}
          style={SHADOWS.card}
        >
          <Body
            listing={listing}
            caption={[location, 'just now']}
            sellerName={sellerName}
            logoUrl={business?.logoUrl}
          />
        </View>
      </View>
      <View className="-mx-4 -my-2">
        <Row
          icon="person-outline"
          label="Posted as"
          value={sellerName}
          onPress={() => onEditStep(STEP_INDEXES.kind)}
        />
        <Row
          icon="images-outline"
          label="Photos and text"
          value={formatCount(listing.photoUrls.length, 'photo')}
          onPress={() => onEditStep(STEP_INDEXES.description)}
        />
        <Row
          icon="location-outline"
          label="Location"
          value={location}
          onPress={() => onEditStep(STEP_INDEXES.location)}
        />
        <Row
          icon="pricetag-outline"
          label="Price and details"
          onPress={() => onEditStep(STEP_INDEXES.details)}
        />
      </View>
      <Notice
        icon="time-outline"
        message={`It stays up for ${LISTING_LIFETIME_DAYS} days, for free. People reach you in Messages, and never see your email.`}
      />
    </>
  );
}
