import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExternalApps } from '@/device';
import { useReviewAction } from '@/features/reviews';
import { Icon, Text, Touchable, type SheetAction } from '@/ui';

function ActionTile({ label, icon, onPress }: SheetAction): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      fillsHeight
      containerClassName="flex-1"
      className="min-h-16 items-center justify-center gap-1 rounded-md bg-field px-0.5 py-2.5"
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="meta" weight="semibold" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTiles({ business }: { business: Business }): ReactNode {
  const { callPhone, openDirections } = useExternalApps();
  const reviewAction = useReviewAction(business);
  const { phone } = business;

  return (
    <View className="flex-row gap-2 px-4">
      {phone ? (
        <ActionTile label="Call" icon="call-outline" onPress={() => callPhone(phone)} />
      ) : null}
      {business.travelsToCustomers ? null : (
        <ActionTile
          label="Directions"
          icon="navigate-outline"
          onPress={() => openDirections(business)}
        />
      )}
      {reviewAction ? <ActionTile {...reviewAction} /> : null}
    </View>
  );
}
