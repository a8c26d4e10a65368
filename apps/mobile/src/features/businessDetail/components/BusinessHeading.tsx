import { getDistanceMeters, type Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBusinessDistance, formatHireCount, OpenStatusLine } from '@/features/businesses';
import { formatReplyTime, useCurrentTime, useDisclosure } from '@/lib';
import { Badge, Icon, RatingLine, Text, Touchable, useDevicePosition } from '@/ui';

import { HoursSheet } from './HoursSheet';

function useDistanceLabel(business: Business): string | null {
  const position = useDevicePosition();
  if (position) {
    const distanceMeters = getDistanceMeters(position, business);
    return formatBusinessDistance({ ...business, distanceMeters });
  }
  // Such a pin is the city centre itself.
  if (business.locationPrecision === 'city') return null;
  return `${formatBusinessDistance(business)} from the city centre`;
}

function ServiceBadges({ business }: { business: Business }): ReactNode {
  const { hireCount, medianReplySeconds } = business;
  if (hireCount === 0 && medianReplySeconds === null) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {hireCount > 0 ? (
        <Badge tone="primary" icon="checkmark-circle" label={formatHireCount(hireCount)} />
      ) : null}
      {medianReplySeconds === null ? null : (
        <Badge tone="primary" icon="flash" label={formatReplyTime(medianReplySeconds)} />
      )}
    </View>
  );
}

export function BusinessHeading({ business }: { business: Business }): ReactNode {
  const now = useCurrentTime();
  const hoursSheet = useDisclosure();
  const distanceLabel = useDistanceLabel(business);

  return (
    <View className="gap-1.5 px-4">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" weight="bold" className="shrink">
          {business.name}
        </Text>
        {business.isVerified ? (
          <View accessible role="img" aria-label="Verified business">
            <Icon name="checkmark-circle" size={22} color="primary" />
          </View>
        ) : null}
      </View>
      <RatingLine
        ratingAvg={business.ratingAvg}
        ratingCount={business.ratingCount}
        details={[business.categoryName, distanceLabel]}
        numberOfLines={3}
      />
      {business.hours ? (
        <>
          <Touchable
            accessibilityHint="Shows the week’s hours"
            onPress={hoursSheet.onOpen}
            containerClassName="-my-2.5 self-start"
            className="min-h-11 flex-row items-center gap-1"
          >
            <OpenStatusLine business={business} now={now} variant="detail" />
            <Icon name="chevron-down" size={15} color="secondary" />
          </Touchable>
          <HoursSheet {...hoursSheet} business={business} hours={business.hours} now={now} />
        </>
      ) : null}
      <ServiceBadges business={business} />
    </View>
  );
}
