import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExternalApps } from '@/device';
import { hasExactLocation } from '@/features/businesses';
import { MapThumbnail, Text, Touchable } from '@/ui';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4';

export function LocationSection({ business }: { business: Business }): ReactNode {
  const { openDirections } = useExternalApps();
  const isApproximate = !hasExactLocation(business);

  const content = (
    <>
      <View className="flex-1">
        <Text weight="semibold">
          {business.travelsToCustomers ? 'Travels to customers' : business.address}
        </Text>
        <Text variant="meta" color="subtle">
          {[business.district, business.cityName].filter(Boolean).join(', ')}
        </Text>
        {isApproximate ? (
          <Text variant="meta" color="subtle">
            The map shows the general area.
          </Text>
        ) : null}
      </View>
      <MapThumbnail position={business} isApproximate={isApproximate} className="h-20 w-28" />
    </>
  );

  if (business.travelsToCustomers) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Opens your maps app"
      onPress={() => openDirections(business)}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
